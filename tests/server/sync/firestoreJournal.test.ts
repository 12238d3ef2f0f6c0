import { FieldValue } from 'firebase-admin/firestore';

import { adminFirestore } from '@/dev/emulatorAdmin';
import { PULL_PAGE_SIZE } from '@/lib/firebase/firestoreJournal';
import { buildHijack } from '@/tests/support/records';

import { closeDevices, signInDevice } from './emulatorDevices';

let device;

beforeEach(async () => {
  device = await signInDevice();
});

afterEach(closeDevices);

/** Stores `hijacks` in one commit, which gives them all the same `syncedAt`. */
async function seedHijacks(hijacks) {
  const { userId } = device.stores.member;
  const batch = adminFirestore.batch();
  for (const hijack of hijacks) {
    const reference = adminFirestore.doc(`users/${userId}/hijacks/${hijack.id}`);
    batch.set(reference, { ...hijack, userId, syncedAt: FieldValue.serverTimestamp() });
  }
  await batch.commit();
}

test('paging skips no document among those with equal syncedAt', async () => {
  await seedHijacks(Array.from({ length: PULL_PAGE_SIZE + 1 }, () => buildHijack()));

  await device.sync();

  expect(device.listRecords('hijacks')).toHaveLength(PULL_PAGE_SIZE + 1);
});

test('the page after the last position is empty', async () => {
  await seedHijacks([buildHijack()]);
  const { lastPosition } = await device.remote.listChanges('hijacks', null);

  const page = await device.remote.listChanges('hijacks', lastPosition);

  expect(page).toEqual({ documents: [], lastPosition: null, hasMore: false });
});

test('an invalid document is reported and blocks no other', async () => {
  await seedHijacks([buildHijack({ intensity: 9 }), buildHijack({ intensity: 2 })]);

  await device.sync();

  expect(device.listRecords('hijacks')).toMatchObject([{ intensity: 2 }]);
  expect(device.reportError).toHaveBeenCalledTimes(1);
});

test('a delete leaves no content on the server', async () => {
  const hijack = buildHijack();
  await seedHijacks([hijack]);
  await device.sync();

  await device.remove('hijacks', hijack.id);
  await device.flush();

  const { userId } = device.stores.member;
  const snapshot = await adminFirestore.doc(`users/${userId}/hijacks/${hijack.id}`).get();
  expect(Object.keys(snapshot.data()).sort()).toEqual([
    'deleted',
    'id',
    'syncedAt',
    'updatedAt',
    'userId',
  ]);
});

test('text that ends in half of a surrogate pair is uploaded', async () => {
  await device.save('hijacks', buildHijack({ trigger: 'late 🌗'.slice(0, -1) }));

  await device.flush();

  expect(device.getSyncState()).toMatchObject({ hasFailed: false, pendingCount: 0 });
});
