import { chunk } from 'es-toolkit/array/chunk';

import type { RecordBase } from '@/lib/domain/record';
import { WriteDeniedError, type RemoteJournal } from '@/lib/services/remoteJournal';

import type { EntryUpdate, LocalCollection } from './localCollection';
import {
  acknowledgeUpload,
  hasRevision,
  reconcileAbsentDocument,
  reconcileEntry,
} from './reconcileEntry';

export const CONCURRENT_REQUEST_COUNT = 10;

/** Sends one request per document and stores each result. Stops after a batch with a failure. */
async function sendInBatches(
  collection: LocalCollection,
  documents: RecordBase[],
  sendRequest: (document: RecordBase) => Promise<EntryUpdate>,
): Promise<void> {
  for (const batch of chunk(documents, CONCURRENT_REQUEST_COUNT)) {
    const results = await Promise.allSettled(batch.map(sendRequest));
    await collection.updateEntries(
      results.filter((result) => result.status === 'fulfilled').map((result) => result.value),
    );
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) throw failure.reason;
  }
}

/**
 * Returns the document to send. A dump takes the next revision and is stored as sent, so that after
 * a lost response the device recognises its own write instead of merging with it.
 */
async function prepareUpload(
  collection: LocalCollection,
  document: RecordBase,
): Promise<RecordBase> {
  if (!hasRevision(document)) return document;
  const upload = { ...document, revision: document.revision + 1 };
  await collection.updateEntries([
    { id: upload.id, apply: (current) => current && { ...current, unconfirmedUpload: upload } },
  ]);
  return upload;
}

/**
 * Uploads the pending documents of `collection` in separate writes, so that a denied document stays
 * queued without blocking another. Rejects on the first network or storage error.
 */
export async function flushQueue(
  remote: RemoteJournal,
  collection: LocalCollection,
): Promise<void> {
  const deniedIds = new Set<string>();

  async function readServerCopy({ id }: RecordBase): Promise<EntryUpdate> {
    const remoteDocument = await remote.readDocument(collection.name, id);
    if (!remoteDocument) return { id, apply: reconcileAbsentDocument };
    return { id, apply: (current) => reconcileEntry(current, remoteDocument) };
  }

  async function uploadDocument(document: RecordBase): Promise<EntryUpdate> {
    const upload = await prepareUpload(collection, document);
    try {
      await remote.writeDocument(collection.name, upload);
      return { id: upload.id, apply: (current) => acknowledgeUpload(current, upload) };
    } catch (error) {
      if (!(error instanceof WriteDeniedError)) throw error;
    }
    // Stale and invalid writes are both denied. Only the server's copy distinguishes them.
    deniedIds.add(upload.id);
    return readServerCopy(upload);
  }

  await sendInBatches(collection, collection.listUnconfirmedUploads(), readServerCopy);
  await sendInBatches(collection, collection.listPendingDocuments(), uploadDocument);
  // A denied dump is now based on the server's revision, so a second write can succeed at once.
  const rebasedDumps = collection
    .listPendingDocuments()
    .filter((document) => hasRevision(document) && deniedIds.has(document.id));
  await sendInBatches(collection, rebasedDumps, uploadDocument);
}
