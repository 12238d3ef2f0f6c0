import { MAX_STORED_DUMP_BODY_LENGTH } from '@/lib/domain/dump';
import { addLocalDays } from '@/lib/domain/localDate';
import { DUMP_PULL_PAGE_SIZE } from '@/lib/firebase/firestoreJournal';
import { buildDump, buildHijack, buildUrge } from '@/tests/support/records';
import { dropNextResponse, failCalls, interceptNextCall } from '@/tests/support/syncDevice';

import { closeDevices, signInTwoDevices, syncInOrder } from './emulatorDevices';

let first;
let second;

beforeEach(async () => {
  [first, second] = await signInTwoDevices();
});

afterEach(closeDevices);

const isHijackKey = (key) => key.includes('/hijacks/');

test('an interrupted flush uploads the remainder after a restart', async () => {
  await first.saveAll(
    'hijacks',
    Array.from({ length: 25 }, () => buildHijack()),
  );
  let writeCount = 0;
  const restoreWrites = failCalls(first.remote, 'writeDocument', () => ++writeCount > 12);
  await first.flush();
  expect(first.getSyncState()).toMatchObject({ hasFailed: true, pendingCount: 13 });

  restoreWrites();
  first.restart();
  await syncInOrder(first, second);

  expect(second.listRecords('hijacks')).toHaveLength(25);
});

test('a write whose response is lost leaves the queue on retry', async () => {
  await first.save('hijacks', buildHijack());
  dropNextResponse(first, 'writeDocument');
  expect(await first.flush()).toBe(false);

  await syncInOrder(first, second);

  expect(first.getSyncState().pendingCount).toBe(0);
  expect(second.listRecords('hijacks')).toHaveLength(1);
});

test('an interrupted pull downloads the remainder after a restart', async () => {
  const dumps = Array.from({ length: DUMP_PULL_PAGE_SIZE + 5 }, (_, index) =>
    buildDump({ localDate: addLocalDays('2027-01-20', index) }),
  );
  await first.saveAll('dumps', dumps);
  await first.flush();
  const restorePulls = failCalls(second.remote, 'listChanges', (_, after) => after !== null);
  await second.sync();
  expect(second.listRecords('dumps')).toHaveLength(DUMP_PULL_PAGE_SIZE);

  restorePulls();
  second.restart();
  await second.sync();

  expect(second.listRecords('dumps')).toEqual(first.listRecords('dumps'));
});

test('an edit made during a flush is uploaded by the next one', async () => {
  const hijack = buildHijack();
  await first.save('hijacks', hijack);
  interceptNextCall(first.remote, 'writeDocument', async (sendRequest) => {
    await first.save('hijacks', { ...hijack, trigger: 'edited' });
    await sendRequest();
  });
  await first.flush();

  await syncInOrder(first, second);

  expect(second.listRecords('hijacks')).toMatchObject([{ trigger: 'edited' }]);
});

test('a queued record survives a failed storage read', async () => {
  await first.save('hijacks', buildHijack({ trigger: 'queued' }));
  first.restart();
  const restoreReads = failCalls(first.storage, 'getItem', isHijackKey);
  expect(await first.sync()).toBe(false);

  restoreReads();
  await syncInOrder(first, second);

  expect(second.listRecords('hijacks')).toMatchObject([{ trigger: 'queued' }]);
});

test('a page is downloaded again after a failed storage write', async () => {
  await first.save('hijacks', buildHijack());
  await first.flush();
  const restoreWrites = failCalls(second.storage, 'setItem', isHijackKey);
  expect(await second.sync()).toBe(false);

  restoreWrites();
  await second.sync();

  expect(second.listRecords('hijacks')).toHaveLength(1);
});

test('a dump over the 1 MiB document limit stays queued and blocks no other record', async () => {
  await first.save('dumps', buildDump({ body: '日'.repeat(MAX_STORED_DUMP_BODY_LENGTH) }));
  await first.save('urges', buildUrge());

  await syncInOrder(first, second);

  expect(first.getSyncState().pendingCount).toBe(1);
  expect(second.listRecords('urges')).toHaveLength(1);
});
