import { buildHijack } from '@/tests/support/records';
import { createDevice, failCalls, interceptNextCall } from '@/tests/support/syncDevice';

import { PULL_STATE_NAME } from './memberStorage';
import { PULL_OVERLAP_MS, pullChanges, pullStateSchema } from './pullChanges';

let device;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-02-10T12:00Z') });
  device = createDevice();
});

afterEach(() => jest.useRealTimers());

function putHijacks(count) {
  for (let index = 0; index < count; index++) device.server.putDocument('hijacks', buildHijack());
}

/** Pulls from the stored cursor, and returns the size of each page read. */
async function pullHijacks() {
  const pageSizes = [];
  const pullState = device.stores.memberStorage.createValue(PULL_STATE_NAME, {
    schema: pullStateSchema,
    initialValue: { cursors: {}, isFirstDownloadComplete: false },
  });
  const onPageStored = (documentCount) => pageSizes.push(documentCount);
  const context = { remote: device.remote, pullState, getNowMs: device.getNowMs, onPageStored };
  await pullChanges(context, device.stores.journal.hijacks.local);
  return pageSizes;
}

test('reads every page', async () => {
  device.server.pageSize = 2;
  putHijacks(5);

  expect(await pullHijacks()).toEqual([2, 2, 1]);
  expect(device.listRecords('hijacks')).toHaveLength(5);
});

test('finds a write that became visible after one with a later syncedAt', async () => {
  putHijacks(2);
  interceptNextCall(device.remote, 'listChanges', async (sendRequest) => {
    const page = await sendRequest();
    return { ...page, documents: page.documents.slice(1) };
  });
  await pullHijacks();
  jest.advanceTimersByTime(2 * PULL_OVERLAP_MS);

  await pullHijacks();

  expect(device.listRecords('hijacks')).toHaveLength(2);
});

test('rereads only the documents within the overlap', async () => {
  putHijacks(5);
  jest.advanceTimersByTime(2 * PULL_OVERLAP_MS);
  putHijacks(1);
  await pullHijacks();

  expect(await pullHijacks()).toEqual([1]);
});

test('keeps the overlap after a pull that starts before it has elapsed', async () => {
  putHijacks(3);
  await pullHijacks();
  jest.advanceTimersByTime(PULL_OVERLAP_MS - 1);
  await pullHijacks();

  expect(await pullHijacks()).toEqual([3]);
});

test.each([1, 4, 5])(
  'an idle pull reads none of %i documents once the overlap is dropped',
  async (count) => {
    device.server.pageSize = 2;
    putHijacks(count);
    await pullHijacks();
    jest.advanceTimersByTime(PULL_OVERLAP_MS);
    await pullHijacks();

    expect(await pullHijacks()).toEqual([]);
  },
);

test('reads only new documents once the overlap is dropped', async () => {
  putHijacks(3);
  await pullHijacks();
  jest.advanceTimersByTime(PULL_OVERLAP_MS);
  await pullHijacks();
  putHijacks(1);

  expect(await pullHijacks()).toEqual([1]);
});

test('the cursor does not pass a page that was not stored', async () => {
  putHijacks(1);
  jest.advanceTimersByTime(2 * PULL_OVERLAP_MS);
  putHijacks(1);
  const restoreWrites = failCalls(device.storage, 'setItem', (key) => key.includes('/hijacks/'));
  await expect(pullHijacks()).rejects.toThrow();

  restoreWrites();

  expect(await pullHijacks()).toEqual([2]);
});

test('keeps an edit saved while the page was in transit', async () => {
  const hijack = buildHijack({ updatedAt: 1 });
  device.server.putDocument('hijacks', hijack);
  interceptNextCall(device.remote, 'listChanges', async (sendRequest) => {
    await device.save('hijacks', { ...hijack, trigger: 'edited' });
    return sendRequest();
  });

  await pullHijacks();

  expect(device.listRecords('hijacks')).toMatchObject([{ trigger: 'edited' }]);
});
