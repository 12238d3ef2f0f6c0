import { pick } from 'es-toolkit/object/pick';
import { FirebaseError } from 'firebase/app';
import {
  collection,
  doc,
  documentId,
  getCount,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  setLogLevel,
  startAfter,
  Timestamp,
  type DocumentData,
  type Firestore,
  type QueryDocumentSnapshot,
} from 'firebase/firestore/lite';
import pTimeout from 'p-timeout';
import { z } from 'zod/v3';

import { RECORD_SCHEMAS, type CollectionName } from '@/lib/domain/collections';
import { profileSchema } from '@/lib/domain/profile';
import { tombstoneSchema, type RecordBase } from '@/lib/domain/record';
import type { ErrorReporter } from '@/lib/services/errorReporter';
import {
  WriteDeniedError,
  type RemoteJournal,
  type SyncPosition,
} from '@/lib/services/remoteJournal';

export const PULL_PAGE_SIZE = 200;
/** Dumps are far larger than other records, and a page must arrive within the timeout. */
export const DUMP_PULL_PAGE_SIZE = 25;
export const REQUEST_TIMEOUT_MS = 20_000;
const MICROS_PER_SECOND = 1_000_000;

/** The lite SDK reports HTTP 400, as for a document over 1 MiB, as `failed-precondition`. */
const DENIED_WRITE_CODES = ['permission-denied', 'failed-precondition'];

function limitDuration<T>(request: Promise<T>): Promise<T> {
  return pTimeout(request, { milliseconds: REQUEST_TIMEOUT_MS });
}

async function awaitWrite(request: Promise<void>, collectionName: string): Promise<void> {
  try {
    await limitDuration(request);
  } catch (error) {
    const isDenied = error instanceof FirebaseError && DENIED_WRITE_CODES.includes(error.code);
    throw isDenied ? new WriteDeniedError(`A write to ${collectionName} was denied`) : error;
  }
}

function getSyncPosition(snapshot: QueryDocumentSnapshot): SyncPosition {
  const { seconds, nanoseconds } = z.instanceof(Timestamp).parse(snapshot.get('syncedAt'));
  return { syncedAtMicros: seconds * MICROS_PER_SECOND + nanoseconds / 1_000, id: snapshot.id };
}

function toTimestamp(micros: number): Timestamp {
  return new Timestamp(
    Math.floor(micros / MICROS_PER_SECOND),
    (micros % MICROS_PER_SECOND) * 1_000,
  );
}

export function createFirestoreJournal(
  firestore: Firestore,
  userId: string,
  reportError: ErrorReporter,
): RemoteJournal {
  // The SDK logs the body of each failed request, which holds journal text.
  setLogLevel('silent');
  const profileReference = doc(firestore, 'users', userId);

  /** Reports a document that fails its schema and returns null, so that it blocks no other. */
  function parseDocument(collectionName: CollectionName, data: DocumentData): RecordBase | null {
    const schema = 'deleted' in data ? tombstoneSchema : RECORD_SCHEMAS[collectionName];
    const result = schema.safeParse(data);
    if (!result.success) reportError(result.error);
    return result.data ?? null;
  }

  return {
    writeDocument(collectionName, document) {
      const reference = doc(profileReference, collectionName, document.id);
      const request = setDoc(reference, { ...document, syncedAt: serverTimestamp() });
      return awaitWrite(request, collectionName);
    },

    async readDocument(collectionName, id) {
      const snapshot = await limitDuration(getDoc(doc(profileReference, collectionName, id)));
      return snapshot.exists() ? parseDocument(collectionName, snapshot.data()) : null;
    },

    async listChanges(collectionName, after) {
      const pageSize = collectionName === 'dumps' ? DUMP_PULL_PAGE_SIZE : PULL_PAGE_SIZE;
      const pageQuery = query(
        collection(profileReference, collectionName),
        orderBy('syncedAt'),
        orderBy(documentId()),
        ...(after ? [startAfter(toTimestamp(after.syncedAtMicros), after.id)] : []),
        limit(pageSize),
      );
      const { docs: snapshots } = await limitDuration(getDocs(pageQuery));
      const lastSnapshot = snapshots.at(-1);
      return {
        documents: snapshots
          .map((snapshot) => parseDocument(collectionName, snapshot.data()))
          .filter((document) => document !== null),
        lastPosition: lastSnapshot ? getSyncPosition(lastSnapshot) : null,
        hasMore: snapshots.length === pageSize,
      };
    },

    async countDocuments(collectionName) {
      const snapshot = await limitDuration(getCount(collection(profileReference, collectionName)));
      return snapshot.data().count;
    },

    async readProfile() {
      const snapshot = await limitDuration(getDoc(profileReference));
      // The server can store its own fields before a device has uploaded the profile.
      const hasClientFields = snapshot.get('fieldUpdatedAt') !== undefined;
      return hasClientFields ? profileSchema.parse(snapshot.data()) : null;
    },

    writeProfileFields(profile, fields) {
      const changes = {
        id: userId,
        ...pick(profile, fields),
        fieldUpdatedAt: pick(profile.fieldUpdatedAt, fields),
      };
      return awaitWrite(setDoc(profileReference, changes, { merge: true }), 'users');
    },

    async isAccountDeleted() {
      const snapshot = await limitDuration(getDoc(doc(firestore, 'deletedAccounts', userId)));
      return snapshot.exists();
    },
  };
}
