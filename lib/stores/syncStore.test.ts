import { uniq } from 'es-toolkit/array';

import { WriteDeniedError } from '@/lib/services/remoteJournal';
import { buildDump, buildHijack, buildProfile, buildUrge } from '@/tests/support/records';
import { buildProfileFields, createDevice, failCalls } from '@/tests/support/syncDevice';

let device;

beforeEach(() => {
  device = createDevice();
});

test('an unreachable server is not read as a new account', async () => {
  device.server.profile = buildProfile();
  device.isOnline = false;

  await device.sync();

  expect(device.getSyncState()).toMatchObject({ isProfileChecked: false, hasFailed: true });
});

test('a server without a profile is read as a new account', async () => {
  await device.sync();

  expect(device.getSyncState().isProfileChecked).toBe(true);
  expect(device.getProfile()).toBeNull();
});

test('pendingCount covers old months and the profile after an offline restart', async () => {
  await device.saveAll('hijacks', [buildHijack({ localDate: '2025-01-01' }), buildHijack()]);
  await device.saveProfile(buildProfileFields());
  device.restart();
  device.isOnline = false;

  await device.flush();

  expect(device.getSyncState().pendingCount).toBe(3);
});

test('concurrent attempts upload a record once', async () => {
  await device.save('hijacks', buildHijack());
  const writeDocument = jest.spyOn(device.remote, 'writeDocument');

  await Promise.all([device.sync(), device.flush(), device.sync()]);

  expect(writeDocument).toHaveBeenCalledTimes(1);
});

test.each(['flush', 'sync'])('%s uploads nothing to a deleted account', async (methodName) => {
  await device.save('hijacks', buildHijack());
  device.server.isAccountDeleted = true;

  await device[methodName]();

  expect(device.getSyncState().isAccountDeleted).toBe(true);
  expect(device.server.listDocuments('hijacks')).toEqual([]);
});

test('a flush fails while a month that could hold queued records is unreadable', async () => {
  device.storage.values.set(device.getStorageKey('hijacks/2025-01'), '{');

  expect(await device.flush()).toBe(false);
});

describe('other records are uploaded and downloaded', () => {
  async function expectUrgesToSync() {
    await device.save('urges', buildUrge());
    device.server.putDocument('urges', buildUrge());

    await device.sync();

    expect(device.server.listDocuments('urges')).toHaveLength(2);
    expect(device.listRecords('urges')).toHaveLength(2);
  }

  test.each(['profile', 'hijacks/2025-01'])('while the key %s is unreadable', async (name) => {
    device.storage.values.set(device.getStorageKey(name), '{');
    await expectUrgesToSync();
  });

  test('while the profile is denied', async () => {
    await device.saveProfile(buildProfileFields());
    jest.spyOn(device.remote, 'writeProfileFields').mockRejectedValue(new WriteDeniedError());
    await expectUrgesToSync();
  });

  test('while the upload of a dump keeps failing', async () => {
    await device.save('dumps', buildDump());
    failCalls(device.remote, 'writeDocument', (collectionName) => collectionName === 'dumps');
    await expectUrgesToSync();
  });
});

describe('download progress', () => {
  beforeEach(() => {
    device.server.pageSize = 2;
    for (let index = 0; index < 5; index++) device.server.putDocument('hijacks', buildHijack());
  });

  async function listProgressDuringSync() {
    const progress = [];
    device.stores.sync.state.subscribe(({ download }) => {
      if (download) progress.push(`${download.storedCount}/${download.totalCount}`);
    });
    await device.sync();
    return uniq(progress);
  }

  test('advances with each page of the first download, then ends', async () => {
    expect(await listProgressDuringSync()).toEqual(['0/5', '2/5', '4/5', '5/5']);
    expect(device.getSyncState().download).toBeNull();
  });

  test('returns after a restart that interrupted the first download', async () => {
    const restorePulls = failCalls(device.remote, 'listChanges', (_, after) => after !== null);
    await device.sync();
    restorePulls();
    device.restart();

    expect(await listProgressDuringSync()).toContain('5/5');
  });

  test('is absent from later syncs', async () => {
    await device.sync();
    device.restart();
    device.server.putDocument('hijacks', buildHijack());

    expect(await listProgressDuringSync()).toEqual([]);
  });
});
