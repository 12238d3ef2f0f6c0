import { isDump, MAX_STORED_DUMP_TEXT_LENGTH, type Dump } from './dump';
import { mergeDumpContent } from './dumpMerge';
import { computeNextUpdatedAt, isTombstone, type RecordBase, type Tombstone } from './record';

/** What a restore does with one record. Only a decision with a `document` writes anything. */
export type RestoreDecision =
  | { outcome: 'new' | 'updated'; document: RecordBase }
  | { outcome: 'present' | 'deleted' | 'tooLong'; document: null };

function decideInsertion(record: RecordBase, tombstone: Tombstone | undefined): RestoreDecision {
  if (tombstone && tombstone.updatedAt >= record.updatedAt) {
    return { outcome: 'deleted', document: null };
  }
  if (!isDump(record)) return { outcome: 'new', document: record };
  // The file's revision counts writes to another account, or to this one at an earlier time.
  const dump: Dump = { ...record, revision: tombstone?.revision ?? 0 };
  return { outcome: 'new', document: dump };
}

function decideDumpMerge(restored: Dump, stored: Dump): RestoreDecision {
  const content =
    restored.updatedAt > stored.updatedAt
      ? mergeDumpContent(stored, restored)
      : mergeDumpContent(restored, stored);
  if (content.body === stored.body && content.mood === stored.mood) {
    return { outcome: 'present', document: null };
  }
  // The merge may have truncated the stored text.
  if (restored.plainText.length + stored.plainText.length >= MAX_STORED_DUMP_TEXT_LENGTH) {
    return { outcome: 'tooLong', document: null };
  }
  const updatedAt = computeNextUpdatedAt(restored.updatedAt, stored.updatedAt);
  return { outcome: 'updated', document: { ...stored, ...content, updatedAt } };
}

/**
 * Compares a file's `record` with the `stored` record or tombstone of the same id. The record keeps
 * its `updatedAt`, so it also loses to a newer server copy that this device has not pulled.
 */
export function decideRestore(record: RecordBase, stored: RecordBase | undefined): RestoreDecision {
  if (!stored || isTombstone(stored)) return decideInsertion(record, stored);
  if (isDump(record) && isDump(stored)) return decideDumpMerge(record, stored);
  return record.updatedAt > stored.updatedAt
    ? { outcome: 'updated', document: record }
    : { outcome: 'present', document: null };
}
