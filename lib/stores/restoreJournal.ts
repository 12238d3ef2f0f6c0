import { groupBy } from 'es-toolkit/array/groupBy';
import { mapValues } from 'es-toolkit/object/mapValues';
import { pick } from 'es-toolkit/object/pick';

import {
  parseExportFile,
  type FileFailureCause,
  type FileRecord,
  type InvalidRecord,
} from '@/lib/domain/parseExportFile';
import {
  RESTORABLE_COLLECTION_NAMES,
  type RestorableCollectionName,
} from '@/lib/domain/parseExportRecord';
import type { ProfileFields } from '@/lib/domain/profile';
import { getMonth, type RecordBase } from '@/lib/domain/record';
import { buildRestoredProfileChanges, type RestorableProfile } from '@/lib/domain/restoreProfile';
import { decideRestore } from '@/lib/domain/restoreRecord';
import type { EntryUpdate, LocalCollection } from '@/lib/sync/localCollection';

import type { MemberStores } from './memberStores';
import { UPLOAD_DELAY_MS } from './storeContext';

export interface RestoreCounts {
  newCount: number;
  updatedCount: number;
  /** Records that the journal holds in the same or a newer version. */
  presentCount: number;
  /** Records that the member deleted after the file's version. They stay deleted. */
  deletedCount: number;
}

export interface RestorePreview {
  status: 'ready';
  counts: Record<RestorableCollectionName, RestoreCounts>;
  invalidRecords: InvalidRecord[];
  skippedReportCount: number;
  /** Whether the file adds assignment history or a missing Shadow description. */
  hasProfileChanges: boolean;
  /** The new and updated records. */
  recordsToRestore: FileRecord[];
  profile: RestorableProfile | null;
}

export type RestoreFailureCause = FileFailureCause | 'journalUnreadable';

export interface RestoreFailure {
  status: 'failed';
  cause: RestoreFailureCause;
}

export interface RestoreProgress {
  restoredCount: number;
  totalCount: number;
}

/** Reads through updates that change nothing, because a store's state omits tombstones. */
async function readDocuments(
  collection: LocalCollection,
  ids: string[],
): Promise<Map<string, RecordBase>> {
  const documentsById = new Map<string, RecordBase>();
  const apply: EntryUpdate['apply'] = (current) => {
    if (current) documentsById.set(current.document.id, current.document);
    return current;
  };
  await collection.updateEntries(ids.map((id) => ({ id, apply })));
  return documentsById;
}

function getProfileChanges(
  stores: MemberStores,
  restored: RestorableProfile | null,
): Partial<ProfileFields> {
  const { profile } = stores.profile.state.getState();
  return profile && restored ? buildRestoredProfileChanges(profile, restored) : {};
}

/** Decides again when it is applied, because the entry may have changed since the preview. */
function buildEntryUpdate({ record }: FileRecord): EntryUpdate {
  return {
    id: record.id,
    apply(current) {
      const { document } = decideRestore(record, current?.document);
      return document ? { ...current, document, isPending: true } : current;
    },
  };
}

/** Returns what restoring the export file `text` would change, without writing anything. */
export async function previewRestore(
  stores: MemberStores,
  text: string,
  now = new Date(),
): Promise<RestorePreview | RestoreFailure> {
  const file = parseExportFile(text, { userId: stores.member.userId, nowMs: now.getTime() });
  if (file.status === 'failed') return file;
  const isHistoryLoaded = await stores.loading.loadHistory();
  if (!isHistoryLoaded) return { status: 'failed', cause: 'journalUnreadable' };

  const preview: RestorePreview = {
    status: 'ready',
    counts: mapValues(pick(stores.journal, RESTORABLE_COLLECTION_NAMES), () => ({
      newCount: 0,
      updatedCount: 0,
      presentCount: 0,
      deletedCount: 0,
    })),
    invalidRecords: file.invalidRecords,
    skippedReportCount: file.reportCount,
    hasProfileChanges: Object.keys(getProfileChanges(stores, file.profile)).length > 0,
    recordsToRestore: [],
    profile: file.profile,
  };
  for (const collectionName of RESTORABLE_COLLECTION_NAMES) {
    const fileRecords = file.records.filter((record) => record.collectionName === collectionName);
    const ids = fileRecords.map(({ record }) => record.id);
    const storedDocuments = await readDocuments(stores.journal[collectionName].local, ids);
    for (const fileRecord of fileRecords) {
      const { record, index } = fileRecord;
      const { outcome, document } = decideRestore(record, storedDocuments.get(record.id));
      if (document) preview.recordsToRestore.push(fileRecord);
      if (outcome === 'tooLong') {
        preview.invalidRecords.push({ collectionName, index, reason: 'tooLong', field: 'body' });
      } else {
        preview.counts[collectionName][`${outcome}Count`] += 1;
      }
    }
  }
  return preview;
}

/**
 * Stores and queues the previewed changes, with one write per collection and month. Rejects if a
 * write fails; the earlier writes stay, and calling it again completes the restore.
 */
export async function applyRestore(
  stores: MemberStores,
  { recordsToRestore, profile }: RestorePreview,
  onProgress: (progress: RestoreProgress) => void,
): Promise<void> {
  const profileChanges = getProfileChanges(stores, profile);
  if (Object.keys(profileChanges).length > 0) await stores.profile.save(profileChanges);

  const batches = groupBy(
    recordsToRestore,
    ({ collectionName, record }) => `${collectionName}/${getMonth(record.id)}`,
  );
  let restoredCount = 0;
  try {
    for (const batch of Object.values(batches)) {
      const { local } = stores.journal[batch[0].collectionName];
      await local.updateEntries(batch.map(buildEntryUpdate));
      restoredCount += batch.length;
      onProgress({ restoredCount, totalCount: recordsToRestore.length });
    }
  } finally {
    stores.sync.requestUpload(UPLOAD_DELAY_MS);
  }
}
