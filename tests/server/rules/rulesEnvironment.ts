import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { deleteApp, initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  getFirestore,
  setDoc,
  setLogLevel,
} from 'firebase/firestore/lite';

import { EMULATOR_PORTS, LOOPBACK_HOST } from '@/dev/emulatorConfig';

const PROJECT_ID = 'demo-halflight-rules';

/** The emulator lets requests with this token bypass the rules, as the Admin SDK does. */
const SERVER_TOKEN = 'owner';

const apps = [];

/** Returns a client on the SDK that the app uses, signed out if `mockUserToken` is undefined. */
function createClient(mockUserToken) {
  const app = initializeApp({ projectId: PROJECT_ID }, randomUUID());
  apps.push(app);
  const firestore = getFirestore(app);
  connectFirestoreEmulator(firestore, LOOPBACK_HOST, EMULATOR_PORTS.firestore, { mockUserToken });
  return {
    firestore,
    getDocument: (documentPath) => getDoc(doc(firestore, documentPath)),
    listDocuments: (collectionPath) => getDocs(collection(firestore, collectionPath)),
    setDocument: (documentPath, data) => setDoc(doc(firestore, documentPath), data),
    mergeDocument: (documentPath, data) =>
      setDoc(doc(firestore, documentPath), data, { merge: true }),
    deleteDocument: (documentPath) => deleteDoc(doc(firestore, documentPath)),
  };
}

/** Returns a unique `userId` and a client for each kind of caller. */
export function createClients() {
  const userId = randomUUID();
  return {
    userId,
    owner: createClient({ sub: userId }),
    otherMember: createClient({ sub: randomUUID() }),
    signedOut: createClient(undefined),
    server: createClient(SERVER_TOKEN),
  };
}

/** Loads `firestore.rules` before the tests of the calling file, and closes its clients after. */
export function setUpRules() {
  beforeAll(async () => {
    // The SDK logs every denied request.
    setLogLevel('silent');
    const rules = readFileSync(path.resolve(__dirname, '../../../firestore.rules'), 'utf8');
    const environment = await initializeTestEnvironment({
      projectId: PROJECT_ID,
      firestore: { host: LOOPBACK_HOST, port: EMULATOR_PORTS.firestore, rules },
    });
    await environment.cleanup();
  });

  afterAll(() => Promise.all(apps.map(deleteApp)));
}
