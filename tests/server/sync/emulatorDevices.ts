import { randomUUID } from 'node:crypto';

import { deleteApp, getApps } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';

import { createEmulatorClients } from '@/dev/emulatorClients';
import { buildTestCredential } from '@/dev/testLogins';
import { createFirebaseAuth } from '@/lib/firebase/firebaseAuth';
import { createFirestoreJournal } from '@/lib/firebase/firestoreJournal';
import { createDevice } from '@/tests/support/syncDevice';

/** Returns a device with its own sign-in to the emulators and the real Firestore adapter. */
export async function signInDevice(appleSub = randomUUID()) {
  const { auth, firestore } = createEmulatorClients({
    persistence: inMemoryPersistence,
    appName: randomUUID(),
  });
  await createFirebaseAuth(auth).signIn(buildTestCredential(appleSub));
  const { uid: userId, email } = auth.currentUser;
  const remote = createFirestoreJournal(firestore, userId, (error) => device.reportError(error));
  const device = createDevice({ remote, member: { userId, appleSub, email } });
  return device;
}

/** Returns two devices of one new member. */
export async function signInTwoDevices() {
  const appleSub = randomUUID();
  return [await signInDevice(appleSub), await signInDevice(appleSub)];
}

/** Syncs each of `devices` in turn, and fails the test if a sync does not complete. */
export async function syncInOrder(...devices) {
  for (const device of devices) expect(await device.sync()).toBe(true);
}

export async function closeDevices() {
  await Promise.all(getApps().map(deleteApp));
}
