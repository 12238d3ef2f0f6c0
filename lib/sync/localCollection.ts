import { groupBy } from 'es-toolkit/array/groupBy';
import { noop } from 'es-toolkit/function/noop';
import { z } from 'zod/v3';

import type { CollectionName } from '@/lib/domain/collections';
import { getMonth, type RecordBase } from '@/lib/domain/record';

import type { MemberStorage } from './memberStorage';
import type { StoredValue } from './storedValue';
import { waitForAll } from './waitForAll';

/** A record or tombstone on the device. The entries with `isPending` are the write queue. */
export interface LocalEntry {
  document: RecordBase;
  isPending: boolean;
  /** A dump as last sent, kept until the server is known to hold it or a competing revision. */
  unconfirmedUpload?: RecordBase;
}

export interface EntryUpdate {
  id: string;
  /** Returns the entry to store. Returning `current` itself changes nothing. */
  apply(current: LocalEntry | undefined): LocalEntry | undefined;
}

/** One collection on the device, stored as one value per month of record creation. */
export interface LocalCollection {
  name: CollectionName;
  /** Returns the months that `storageNames` holds for this collection. */
  listMonths(storageNames: string[]): string[];
  loadMonth(month: string): Promise<unknown>;
  /** Reads `months` as one batch. Rejects if a read fails, once the other months are loaded. */
  loadMonths(months: string[]): Promise<void>;
  /** Applies `updates` with one storage write per affected month. */
  updateEntries(updates: EntryUpdate[]): Promise<void>;
  /** Returns the queued documents of the loaded months. */
  listPendingDocuments(): RecordBase[];
  listUnconfirmedUploads(): RecordBase[];
}

/** Documents are validated when saved or pulled, so a launch does not validate each one again. */
const monthSchema = z.custom<LocalEntry[]>(Array.isArray);

function applyUpdates(entries: LocalEntry[], updates: EntryUpdate[]): LocalEntry[] {
  const entriesById = new Map(entries.map((entry) => [entry.document.id, entry]));
  let hasChanges = false;
  for (const { id, apply } of updates) {
    const current = entriesById.get(id);
    const next = apply(current);
    if (!next || next === current) continue;
    entriesById.set(id, next);
    hasChanges = true;
  }
  return hasChanges ? [...entriesById.values()] : entries;
}

/**
 * `onMonthChange` receives each month that is read or written. `onBatchEnd` follows each write, but
 * only the last read of a batch, so that loading the history notifies a screen once.
 */
export function createLocalCollection(
  memberStorage: MemberStorage,
  name: CollectionName,
  onMonthChange: (month: string, entries: LocalEntry[]) => void,
  onBatchEnd: () => void = noop,
): LocalCollection {
  const namePrefix = `${name}/`;
  const valuesByMonth = new Map<string, StoredValue<LocalEntry[]>>();
  const pendingEntriesByMonth = new Map<string, LocalEntry[]>();

  function getMonthValue(month: string): StoredValue<LocalEntry[]> {
    const existingValue = valuesByMonth.get(month);
    if (existingValue) return existingValue;
    let isLoaded = false;
    const value = memberStorage.createValue(namePrefix + month, {
      schema: monthSchema,
      initialValue: [],
      onChange(entries) {
        const pendingEntries = entries.filter((entry) => entry.isPending);
        if (pendingEntries.length > 0) pendingEntriesByMonth.set(month, pendingEntries);
        else pendingEntriesByMonth.delete(month);
        onMonthChange(month, entries);
        if (isLoaded) onBatchEnd();
        isLoaded = true;
      },
    });
    valuesByMonth.set(month, value);
    return value;
  }

  function loadMonths(months: string[]): Promise<void> {
    return waitForAll(months.map((month) => getMonthValue(month).read())).finally(onBatchEnd);
  }

  function updateMonth(month: string, updates: EntryUpdate[]): Promise<void> {
    return getMonthValue(month).update((entries) => {
      // `entries` may just have been read, and a dump draft must adopt them before it is written.
      onBatchEnd();
      return applyUpdates(entries, updates);
    });
  }

  function listPendingEntries(): LocalEntry[] {
    return [...pendingEntriesByMonth.values()].flat();
  }

  return {
    name,
    listMonths: (storageNames) =>
      storageNames
        .filter((storageName) => storageName.startsWith(namePrefix))
        .map((storageName) => storageName.slice(namePrefix.length)),
    loadMonth: (month) => loadMonths([month]),
    loadMonths,
    async updateEntries(updates) {
      const updatesByMonth = groupBy(updates, (update) => getMonth(update.id));
      await waitForAll(
        Object.entries(updatesByMonth).map(([month, monthUpdates]) =>
          updateMonth(month, monthUpdates),
        ),
      );
    },
    listPendingDocuments: () => listPendingEntries().map((entry) => entry.document),
    listUnconfirmedUploads: () =>
      listPendingEntries().flatMap((entry) => entry.unconfirmedUpload ?? []),
  };
}
