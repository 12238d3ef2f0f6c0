import exportFixture from '@/tests/fixtures/exportFormatVersion1.json';
import { buildHijack } from '@/tests/support/records';
import { createSyncedDevice, createUnloadedDevice, NOW } from '@/tests/support/restoreDevice';

import { exportJournal } from './exportJournal';

async function exportJson(device, now = NOW) {
  return JSON.parse((await exportJournal(device, now)).text);
}

test('writes formatVersion 1, without the push token and the sync stamps', async () => {
  const profile = { ...exportFixture.profile, pushToken: 'token', fieldUpdatedAt: { email: 1 } };
  const device = await createSyncedDevice({ profile, ...exportFixture.collections });
  expect(await exportJson(device, new Date(exportFixture.exportedAt))).toEqual(exportFixture);
});

test('names the file by the local date', async () => {
  setTimeZone('America/Los_Angeles');
  const { fileName } = await exportJournal(
    await createSyncedDevice(),
    new Date('2027-02-11T02:00Z'),
  );
  expect(fileName).toBe('halflight-2027-02-10.json');
});

test('includes an unsynced record while offline', async () => {
  const device = await createSyncedDevice();
  device.server.isReachable = false;
  await device.journal.hijacks.save(buildHijack({ trigger: 'no signal' }));
  expect((await exportJson(device)).collections.hijacks).toMatchObject([{ trigger: 'no signal' }]);
});

test('omits a deleted record', async () => {
  const hijack = buildHijack();
  const device = await createSyncedDevice({ hijacks: [hijack] });
  await device.journal.hijacks.remove(hijack.id);
  expect((await exportJson(device)).collections.hijacks).toEqual([]);
});

test('includes a month that is not loaded yet', async () => {
  const hijacks = [buildHijack({ localDate: '2020-01-01' })];
  const { storage } = await createSyncedDevice({ hijacks });
  expect((await exportJson(createUnloadedDevice({ storage }))).collections.hijacks).toEqual(
    hijacks,
  );
});

test('rejects when a key cannot be read', async () => {
  const { storage } = await createSyncedDevice({ hijacks: [buildHijack()] });
  jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('Read failed'));
  await expect(exportJson(createUnloadedDevice({ storage }))).rejects.toThrow('historyStatus');
});
