import { chunk } from 'es-toolkit/array';

import type { RecordBase } from '@/lib/domain/record';
import { WriteDeniedError, type RemoteJournal } from '@/lib/services/remoteJournal';

import type { EntryUpdate, LocalCollection } from './localCollection';
import { acknowledgeUpload, hasRevision, reconcileEntry } from './reconcileEntry';

const CONCURRENT_WRITE_COUNT = 10;

/** Uploads `document` and returns the resulting local updates. Rejects if the server is unreachable. */
async function uploadDocument(
  remote: RemoteJournal,
  { name }: LocalCollection,
  document: RecordBase,
): Promise<EntryUpdate[]> {
  const { id } = document;
  const upload = hasRevision(document)
    ? { ...document, revision: document.revision + 1 }
    : document;
  try {
    await remote.writeDocument(name, upload);
    return [{ id, apply: (current) => acknowledgeUpload(current, upload) }];
  } catch (error) {
    if (!(error instanceof WriteDeniedError)) throw error;
  }
  // Stale and invalid writes are both denied. Only the server's copy distinguishes them.
  const remoteDocument = await remote.readDocument(name, id);
  if (!remoteDocument) return [];
  return [{ id, apply: (current) => reconcileEntry(current, remoteDocument) }];
}

/**
 * Uploads each pending document of `collection` once, in separate writes, so that a denied document
 * stays queued without blocking another. Rejects on the first network or storage error.
 */
export async function flushQueue(
  remote: RemoteJournal,
  collection: LocalCollection,
): Promise<void> {
  for (const documents of chunk(collection.listPendingDocuments(), CONCURRENT_WRITE_COUNT)) {
    const results = await Promise.allSettled(
      documents.map((document) => uploadDocument(remote, collection, document)),
    );
    await collection.updateEntries(
      results.flatMap((result) => (result.status === 'fulfilled' ? result.value : [])),
    );
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) throw failure.reason;
  }
}
