import { buildDump, buildHijack, USER_ID } from '@/tests/support/records';
import { createDevice } from '@/tests/support/syncDevice';

import { selectRecords } from './collectionStore';

let device;

beforeEach(() => {
  device = createDevice();
  device.getNowMs = () => 5_000;
});

const listPendingHijacks = () => device.stores.journal.hijacks.local.listPendingDocuments();

test('a save sets userId and updatedAt', async () => {
  await device.save('hijacks', buildHijack({ userId: 'another-member', updatedAt: 1 }));

  expect(device.listRecords('hijacks')).toMatchObject([{ userId: USER_ID, updatedAt: 5_000 }]);
});

test('updatedAt increases when the clock is behind the previous stamp', async () => {
  const hijack = buildHijack();
  await device.save('hijacks', hijack);
  device.getNowMs = () => 1_000;

  await device.save('hijacks', hijack);

  expect(device.listRecords('hijacks')).toMatchObject([{ updatedAt: 5_001 }]);
});

test('a save is one write, of its own month, that includes the pending flag', async () => {
  await device.save('hijacks', buildHijack({ localDate: '2027-01-31' }));
  const setItem = jest.spyOn(device.storage, 'setItem');

  await device.save('hijacks', buildHijack({ localDate: '2027-02-01' }));

  expect(setItem).toHaveBeenCalledTimes(1);
  const [key, text] = setItem.mock.lastCall;
  expect(key).toBe(device.getStorageKey('hijacks/2027-02'));
  expect(JSON.parse(text).value).toMatchObject([
    { document: { localDate: '2027-02-01' }, isPending: true },
  ]);
});

test('a record keeps its key when its date moves to another month', async () => {
  const hijack = buildHijack({ localDate: '2027-02-01' });
  await device.save('hijacks', hijack);

  await device.save('hijacks', { ...hijack, localDate: '2027-01-31' });

  expect([...device.storage.values.keys()]).toEqual([device.getStorageKey('hijacks/2027-02')]);
});

test('concurrent saves are all queued after a restart', async () => {
  await device.saveAll('hijacks', [buildHijack(), buildHijack(), buildHijack()]);

  device.restart();
  await device.stores.loading.loadHistory();

  expect(listPendingHijacks()).toHaveLength(3);
});

test('a save into a month that is not loaded keeps its other records', async () => {
  await device.save('hijacks', buildHijack());
  device.restart();

  await device.save('hijacks', buildHijack());

  expect(device.listRecords('hijacks')).toHaveLength(2);
});

test.each(['getItem', 'setItem'])(
  'a save rejects and changes nothing when %s fails',
  async (methodName) => {
    jest.spyOn(device.storage, methodName).mockRejectedValueOnce(new Error('I/O error'));

    await expect(device.save('hijacks', buildHijack())).rejects.toThrow('I/O error');

    expect(device.listRecords('hijacks')).toEqual([]);
    expect(device.storage.values.size).toBe(0);
  },
);

test('an invalid record is not stored', async () => {
  await expect(device.save('hijacks', buildHijack({ trigger: ' ' }))).rejects.toThrow();

  expect(device.storage.values.size).toBe(0);
});

test('a new dump starts at revision 0 whatever its draft holds', async () => {
  await device.save('dumps', buildDump({ revision: 7 }));

  expect(device.listRecords('dumps')).toMatchObject([{ revision: 0 }]);
});

test('remove queues a tombstone without content', async () => {
  const hijack = buildHijack();
  await device.save('hijacks', hijack);

  await device.remove('hijacks', hijack.id);

  expect(device.listRecords('hijacks')).toEqual([]);
  expect(listPendingHijacks()).toEqual([
    { id: hijack.id, userId: USER_ID, updatedAt: 5_001, deleted: true },
  ]);
});

test('remove ignores an unknown id', async () => {
  await device.remove('hijacks', '2027-02-10_unknown');

  expect(listPendingHijacks()).toEqual([]);
});

test('selectRecords returns the same array for the same state', async () => {
  await device.save('hijacks', buildHijack());
  const state = device.stores.journal.hijacks.state.getState();

  expect(selectRecords(state)).toBe(selectRecords(state));
});
