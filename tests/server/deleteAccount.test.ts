import { Timestamp } from 'firebase-admin/firestore';

import { adminAuth, adminFirestore } from '@/dev/emulatorAdmin';
import indexConfig from '@/firestore.indexes.json';
import { createDeleteAccount } from '@/functions/src/deleteAccount';
import { COLLECTION_NAMES } from '@/lib/domain/collections';
import { HOUR_MS } from '@/lib/domain/localDate';
import { buildHijack } from '@/tests/support/records';
import { buildProfileFields, interceptNextCall } from '@/tests/support/syncDevice';

import { closeDevices, signInDevice } from './sync/emulatorDevices';

const ID_TOKEN_LIFETIME_MS = HOUR_MS;
const FULL_ACCOUNT = {
  hasAuthUser: true,
  hasProfile: true,
  collectionCount: COLLECTION_NAMES.length,
};
const DELETED_ACCOUNT = { hasAuthUser: false, hasProfile: false, collectionCount: 0 };

const deleteAccount = createDeleteAccount({ firestore: adminFirestore, auth: adminAuth });

function callDeleteAccount(userId, data = {}) {
  return deleteAccount.run({ auth: { uid: userId }, data });
}

/** Returns a signed-in device whose member has a profile and a document in every collection. */
async function createAccount() {
  const device = await signInDevice();
  const { userId, appleSub } = device.stores.member;
  await device.saveProfile(buildProfileFields());
  await device.save('hijacks', buildHijack());
  await device.flush();
  await Promise.all(
    COLLECTION_NAMES.map((name) =>
      adminFirestore.collection(`users/${userId}/${name}`).add({ userId }),
    ),
  );
  return { device, userId, appleSub };
}

async function describeAccount(userId) {
  const profileReference = adminFirestore.doc(`users/${userId}`);
  const { users } = await adminAuth.getUsers([{ uid: userId }]);
  return {
    hasAuthUser: users.length > 0,
    hasProfile: (await profileReference.get()).exists,
    collectionCount: (await profileReference.listCollections()).length,
  };
}

afterEach(async () => {
  jest.restoreAllMocks();
  await closeDevices();
});

test('refuses a signed-out caller', async () => {
  await expect(deleteAccount.run({ data: {} })).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('removes every document and the auth user', async () => {
  const { userId } = await createAccount();

  await callDeleteAccount(userId);

  expect(await describeAccount(userId)).toEqual(DELETED_ACCOUNT);
});

test('leaves another member untouched, even one named in the request', async () => {
  const { userId } = await createAccount();
  const other = await createAccount();

  await callDeleteAccount(userId, { userId: other.userId });

  expect(await describeAccount(other.userId)).toEqual(FULL_ACCOUNT);
  expect(await other.device.remote.isAccountDeleted()).toBe(false);
});

test('leaves a marker that holds only a TTL beyond the lifetime of an ID token', async () => {
  const { userId } = await createAccount();

  await callDeleteAccount(userId);

  const marker = (await adminFirestore.doc(`deletedAccounts/${userId}`).get()).data();
  expect(marker).toEqual({ expiresAt: expect.any(Timestamp) });
  expect(marker.expiresAt.toMillis()).toBeGreaterThan(Date.now() + ID_TOKEN_LIFETIME_MS);
  expect(indexConfig.fieldOverrides).toContainEqual(
    expect.objectContaining({
      collectionGroup: 'deletedAccounts',
      fieldPath: 'expiresAt',
      ttl: true,
    }),
  );
});

test('succeeds again after the account is deleted', async () => {
  const { userId } = await createAccount();
  await callDeleteAccount(userId);

  await expect(callDeleteAccount(userId)).resolves.toBeUndefined();
});

test('has blocked writes and kept the auth user when removing documents fails', async () => {
  const { device, userId } = await createAccount();
  jest.spyOn(adminFirestore, 'recursiveDelete').mockRejectedValueOnce(new Error('unavailable'));

  await expect(callDeleteAccount(userId)).rejects.toThrow('unavailable');

  expect(await device.remote.isAccountDeleted()).toBe(true);
  expect(await describeAccount(userId)).toMatchObject({ hasAuthUser: true });
});

test.each([
  ['recursiveDelete', adminFirestore],
  ['deleteUser', adminAuth],
])('completes on retry after %s fails', async (methodName, service) => {
  const { userId } = await createAccount();
  jest.spyOn(service, methodName).mockRejectedValueOnce(new Error('unavailable'));
  await expect(callDeleteAccount(userId)).rejects.toThrow('unavailable');

  await callDeleteAccount(userId);

  expect(await describeAccount(userId)).toEqual(DELETED_ACCOUNT);
});

test('a second device learns of the deletion on its next sync', async () => {
  const { userId, appleSub } = await createAccount();
  const secondDevice = await signInDevice(appleSub);
  await callDeleteAccount(userId);

  await secondDevice.sync();

  expect(secondDevice.getSyncState().isAccountDeleted).toBe(true);
});

test('a second device that is already flushing cannot bring records back', async () => {
  const { userId, appleSub } = await createAccount();
  const secondDevice = await signInDevice(appleSub);
  await secondDevice.saveProfile(buildProfileFields());
  await secondDevice.save('hijacks', buildHijack());
  interceptNextCall(secondDevice.remote, 'readProfile', async (sendRequest) => {
    await callDeleteAccount(userId);
    return sendRequest();
  });

  await secondDevice.flush();

  expect(secondDevice.getSyncState()).toMatchObject({ hasFailed: false, pendingCount: 2 });
  expect(await describeAccount(userId)).toEqual(DELETED_ACCOUNT);
});

test('signing in again with the same Apple ID starts an empty account', async () => {
  const { userId, appleSub } = await createAccount();
  await callDeleteAccount(userId);

  const device = await signInDevice(appleSub);
  await device.sync();

  expect(device.getSyncState()).toMatchObject({ isProfileChecked: true, isAccountDeleted: false });
  expect(device.getProfile()).toBeNull();
  expect(device.listRecords('hijacks')).toEqual([]);
});
