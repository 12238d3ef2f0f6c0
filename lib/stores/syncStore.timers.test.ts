import { WriteDeniedError } from '@/lib/services/remoteJournal';
import { buildDump, buildHijack } from '@/tests/support/records';
import { createDevice, interceptNextCall } from '@/tests/support/syncDevice';

import { DUMP_UPLOAD_DELAY_MS } from './collectionStore';
import { UPLOAD_DELAY_MS } from './storeContext';

let device;
let stopTimers;
let attemptTimesMs;

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  device = createDevice();
  stopTimers = device.stores.sync.startTimers();
  attemptTimesMs = [];
  device.stores.sync.state.subscribe((state, previous) => {
    if (state.isSyncing && !previous.isSyncing) attemptTimesMs.push(Date.now());
  });
});

afterEach(() => jest.useRealTimers());

test('a save is uploaded without a manual sync', async () => {
  await device.save('hijacks', buildHijack());

  await jest.advanceTimersByTimeAsync(UPLOAD_DELAY_MS);

  expect(device.server.listDocuments('hijacks')).toHaveLength(1);
});

test('a dump that is saved every 3 seconds is uploaded once per upload delay', async () => {
  while (Date.now() < 2 * DUMP_UPLOAD_DELAY_MS) {
    await device.save('dumps', buildDump({ plainText: `text at ${Date.now()}` }));
    await jest.advanceTimersByTimeAsync(3_000);
  }

  expect(attemptTimesMs).toEqual([DUMP_UPLOAD_DELAY_MS, 2 * DUMP_UPLOAD_DELAY_MS]);
});

test('a dump saved during its upload waits for the upload delay', async () => {
  await device.save('dumps', buildDump({ plainText: 'one' }));
  interceptNextCall(device.remote, 'writeDocument', async (sendRequest) => {
    await device.save('dumps', buildDump({ plainText: 'two' }));
    await sendRequest();
  });

  await jest.runAllTimersAsync();

  expect(attemptTimesMs).toEqual([DUMP_UPLOAD_DELAY_MS, 2 * DUMP_UPLOAD_DELAY_MS]);
});

test('an unreachable server is retried with exponential backoff', async () => {
  device.isOnline = false;
  await device.sync();

  await jest.advanceTimersByTimeAsync(15_000);

  expect(attemptTimesMs).toEqual([0, 1_000, 3_000, 7_000, 15_000]);
});

test('a denied record is retried with exponential backoff', async () => {
  jest.spyOn(device.remote, 'writeDocument').mockRejectedValue(new WriteDeniedError());
  await device.save('hijacks', buildHijack());

  await jest.advanceTimersByTimeAsync(10_000);

  expect(attemptTimesMs.map((timeMs) => timeMs - UPLOAD_DELAY_MS)).toEqual([
    0, 1_000, 3_000, 7_000,
  ]);
});

test('retries empty the queue and end once the server is reachable', async () => {
  device.isOnline = false;
  await device.save('hijacks', buildHijack());
  await jest.advanceTimersByTimeAsync(10_000);

  device.isOnline = true;
  await jest.runAllTimersAsync();

  expect(device.getSyncState()).toMatchObject({ pendingCount: 0, hasFailed: false });
});

test('a successful attempt resets the backoff', async () => {
  device.isOnline = false;
  await device.sync();
  await jest.advanceTimersByTimeAsync(2_000);
  device.isOnline = true;
  await jest.advanceTimersByTimeAsync(8_000);

  device.isOnline = false;
  await device.sync();
  await jest.advanceTimersByTimeAsync(1_000);

  expect(attemptTimesMs).toEqual([0, 1_000, 3_000, 10_000, 11_000]);
});

test('stopping the timers cancels uploads and retries', async () => {
  device.isOnline = false;
  await device.sync();
  await device.save('hijacks', buildHijack());

  stopTimers();

  expect(jest.getTimerCount()).toBe(0);
});
