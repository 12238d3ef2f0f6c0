import { createStore, type StoreApi } from 'zustand/vanilla';

import { RECORD_SCHEMAS, type CollectionName, type RecordTypes } from '@/lib/domain/collections';
import {
  computeNextUpdatedAt,
  getMonth,
  isTombstone,
  type RecordBase,
  type RecordDraft,
  type Tombstone,
} from '@/lib/domain/record';
import {
  createLocalCollection,
  type LocalCollection,
  type LocalEntry,
} from '@/lib/sync/localCollection';
import { hasRevision } from '@/lib/sync/reconcileEntry';

import { UPLOAD_DELAY_MS, type StoreContext } from './storeContext';

/** Autosave stores a dump every 3 seconds; its upload is less frequent. */
export const DUMP_UPLOAD_DELAY_MS = 15_000;

/** Read it with `selectRecords` or `selectRecord`. Every change creates a new state object. */
export interface CollectionState<T> {
  /** Updated in place, because a copy per write makes a download or flush quadratic in months. */
  recordsByMonth: Record<string, T[]>;
}

/** Every action resolves once the device holds the change, and rejects without changing `state`. */
export interface CollectionStore<T extends RecordBase> {
  state: StoreApi<CollectionState<T>>;
  local: LocalCollection;
  /** Creates or replaces the record `draft.id`. */
  save(draft: RecordDraft<T>): Promise<void>;
  /** Like `save`, but builds the draft from the stored record, with no pull in between. */
  update(id: string, buildDraft: (current: T | undefined) => RecordDraft<T>): Promise<void>;
  remove(id: string): Promise<void>;
}

const recordsByState = new WeakMap<CollectionState<unknown>, unknown[]>();

/** Returns all loaded records, unordered. The array is the same object until `state` changes. */
export function selectRecords<T>(state: CollectionState<T>): T[] {
  // `concat` copies each month as a block, whereas `flat` inspects every record.
  const records =
    recordsByState.get(state) ?? new Array<T>().concat(...Object.values(state.recordsByMonth));
  recordsByState.set(state, records);
  return records as T[];
}

export function selectRecord<T extends RecordBase>(
  state: CollectionState<T>,
  id: string,
): T | undefined {
  return state.recordsByMonth[getMonth(id)]?.find((record) => record.id === id);
}

function hasSameRecords<T>(first: T[], second: T[]): boolean {
  return first.length === second.length && first.every((record, index) => record === second[index]);
}

export function createCollectionStore<Name extends CollectionName>(
  name: Name,
  { userId, memberStorage, getNowMs, requestUpload }: StoreContext,
): CollectionStore<RecordTypes[Name]> {
  type StoredRecord = RecordTypes[Name];

  function toRecord(entry: LocalEntry | undefined): StoredRecord | undefined {
    return entry && !isTombstone(entry.document) ? (entry.document as StoredRecord) : undefined;
  }

  const recordsByMonth: Record<string, StoredRecord[]> = {};
  const state = createStore<CollectionState<StoredRecord>>(() => ({ recordsByMonth }));
  const local = createLocalCollection(memberStorage, name, setMonthRecords, publishChanges);
  let hasUnpublishedChanges = false;

  /** Ignores a write that changed only the queue, so that an upload makes no screen recompute. */
  function setMonthRecords(month: string, entries: LocalEntry[]): void {
    const records = entries.map(toRecord).filter((record) => record !== undefined);
    if (hasSameRecords(records, recordsByMonth[month] ?? [])) return;
    recordsByMonth[month] = records;
    hasUnpublishedChanges = true;
  }

  function publishChanges(): void {
    if (!hasUnpublishedChanges) return;
    hasUnpublishedChanges = false;
    state.setState({ recordsByMonth });
  }

  /** Returns the sync fields of the document that replaces `previous`. They override a draft's. */
  function buildSyncFields(previous: RecordBase | undefined): Omit<Tombstone, 'id' | 'deleted'> {
    const fields = { userId, updatedAt: computeNextUpdatedAt(getNowMs(), previous?.updatedAt) };
    if (name !== 'dumps') return fields;
    return { ...fields, revision: previous && hasRevision(previous) ? previous.revision : 0 };
  }

  async function enqueueDocument(
    id: string,
    buildDocument: (current: LocalEntry | undefined) => StoredRecord | Tombstone,
  ): Promise<void> {
    await local.updateEntries([
      {
        id,
        apply: (current) => ({ ...current, document: buildDocument(current), isPending: true }),
      },
    ]);
    requestUpload(name === 'dumps' ? DUMP_UPLOAD_DELAY_MS : UPLOAD_DELAY_MS);
  }

  const update: CollectionStore<StoredRecord>['update'] = (id, buildDraft) =>
    enqueueDocument(id, (current) =>
      RECORD_SCHEMAS[name].parse({
        ...buildDraft(toRecord(current)),
        ...buildSyncFields(current?.document),
      }),
    );

  return {
    state,
    local,
    update,
    save: (draft) => update(draft.id, () => draft),
    async remove(id) {
      await local.loadMonth(getMonth(id));
      if (!selectRecord(state.getState(), id)) return;
      await enqueueDocument(id, (current) => ({
        id,
        deleted: true,
        ...buildSyncFields(current?.document),
      }));
    },
  };
}
