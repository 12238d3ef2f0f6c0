import { WriteDeniedError } from '@/lib/services/remoteJournal';
import { buildDump, buildHijack } from '@/tests/support/records';
import { createDevice, failCalls } from '@/tests/support/syncDevice';

import { CONCURRENT_REQUEST_COUNT, flushQueue } from './flushQueue';

let device;

beforeEach(() => {
  device = createDevice();
});

const getCollection = (name) => device.stores.journal[name].local;
const flushCollection = (name) => flushQueue(device.remote, getCollection(name));
const buildHijacks = (count) => Array.from({ length: count }, () => buildHijack());

test('limits the number of concurrent writes', async () => {
  await device.saveAll('hijacks', buildHijacks(25));
  const { writeDocument } = device.remote;
  let activeCount = 0;
  let maxActiveCount = 0;
  device.remote.writeDocument = async (...parameters) => {
    activeCount += 1;
    maxActiveCount = Math.max(maxActiveCount, activeCount);
    await writeDocument(...parameters);
    activeCount -= 1;
  };

  await flushCollection('hijacks');

  expect(maxActiveCount).toBe(CONCURRENT_REQUEST_COUNT);
});

test('a denied record stays queued and blocks no other', async () => {
  await device.saveAll('hijacks', [buildHijack({ trigger: 'denied' }), ...buildHijacks(24)]);
  const isDenied = (_, document) => document.trigger === 'denied';
  failCalls(device.remote, 'writeDocument', isDenied, new WriteDeniedError());

  await flushCollection('hijacks');

  expect(device.server.listDocuments('hijacks')).toHaveLength(24);
  expect(getCollection('hijacks').listPendingDocuments()).toMatchObject([{ trigger: 'denied' }]);
});

test('a stale record is replaced by the server copy', async () => {
  const hijack = buildHijack({ trigger: 'server', updatedAt: 2_000 });
  device.server.putDocument('hijacks', hijack);
  device.getNowMs = () => 1_000;
  await device.save('hijacks', { ...hijack, trigger: 'stale' });

  await flushCollection('hijacks');

  expect(device.listRecords('hijacks')).toEqual([hijack]);
  expect(getCollection('hijacks').listPendingDocuments()).toEqual([]);
});

test('sends no further batch after a network error', async () => {
  await device.saveAll('hijacks', buildHijacks(25));
  const writeDocument = jest.spyOn(device.remote, 'writeDocument');
  device.server.isReachable = false;

  await expect(flushCollection('hijacks')).rejects.toThrow();

  expect(writeDocument).toHaveBeenCalledTimes(CONCURRENT_REQUEST_COUNT);
});

test('each upload of a dump takes the next revision', async () => {
  await device.save('dumps', buildDump({ plainText: 'one' }));
  await flushCollection('dumps');
  await device.save('dumps', buildDump({ plainText: 'two' }));

  await flushCollection('dumps');

  expect(device.server.listDocuments('dumps')).toMatchObject([{ plainText: 'two', revision: 2 }]);
});

test('a conflicting dump is merged and uploaded in one flush', async () => {
  device.server.putDocument('dumps', buildDump({ plainText: 'one', revision: 1, updatedAt: 1 }));
  await device.save('dumps', buildDump({ plainText: 'two' }));

  await flushCollection('dumps');

  expect(device.server.listDocuments('dumps')).toMatchObject([{ plainText: 'one\ntwo' }]);
});

test('a dump based on a revision that the server lacks is uploaded as new', async () => {
  const document = buildDump({ revision: 7 });
  await getCollection('dumps').updateEntries([
    { id: document.id, apply: () => ({ document, isPending: true }) },
  ]);

  await flushCollection('dumps');

  expect(device.server.listDocuments('dumps')).toMatchObject([{ revision: 1 }]);
});
