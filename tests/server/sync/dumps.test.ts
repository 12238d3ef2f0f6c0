import { buildDump } from '@/tests/support/records';
import { dropNextResponse, interceptNextCall } from '@/tests/support/syncDevice';

import { closeDevices, signInTwoDevices, syncInOrder } from './emulatorDevices';

const DUMP_ID = buildDump().id;

let first;
let second;

beforeEach(async () => {
  [first, second] = await signInTwoDevices();
  let nowMs = 0;
  const advanceClock = () => (nowMs += 1_000);
  first.getNowMs = advanceClock;
  second.getNowMs = advanceClock;
});

afterEach(closeDevices);

function writeDump(device, plainText) {
  return device.save('dumps', buildDump({ plainText }));
}

/** Checks that the devices agree and have nothing queued, and returns the text of their dumps. */
function listConvergedTexts() {
  expect(second.listRecords('dumps')).toEqual(first.listRecords('dumps'));
  expect([first, second].map((device) => device.getSyncState().pendingCount)).toEqual([0, 0]);
  return first.listRecords('dumps').map((dump) => dump.plainText);
}

test('case 20: dumps written on two offline devices become one with both texts', async () => {
  await writeDump(first, 'on the train');
  await writeDump(second, 'at the desk');

  await syncInOrder(first, second, first);

  expect(listConvergedTexts()).toEqual([expect.stringMatching(/^on the train\s+at the desk$/)]);
});

test('a merge keeps both texts when the earlier one is uploaded last', async () => {
  await writeDump(first, 'on the train');
  await writeDump(second, 'at the desk');

  await syncInOrder(second, first, second);

  expect(listConvergedTexts()).toEqual([expect.stringMatching(/^on the train\s+at the desk$/)]);
});

test('an edit made after a download replaces the text without a merge', async () => {
  await writeDump(first, 'draft');
  await syncInOrder(first, second);
  await writeDump(second, 'rewritten');

  await syncInOrder(second, first);

  expect(listConvergedTexts()).toEqual(['rewritten']);
});

test('a retry after a lost response does not repeat the text', async () => {
  await writeDump(first, 'draft');
  dropNextResponse(first, 'writeDocument');
  await first.flush();

  await syncInOrder(first, second);

  expect(listConvergedTexts()).toEqual(['draft']);
});

test('text replaced after a lost response and a restart does not return', async () => {
  await writeDump(first, 'draft');
  dropNextResponse(first, 'writeDocument');
  await first.flush();
  first.restart();
  await writeDump(first, 'rewritten');

  await syncInOrder(first, second);

  expect(listConvergedTexts()).toEqual(['rewritten']);
});

test('text replaced during its upload does not return', async () => {
  await writeDump(first, 'draft');
  interceptNextCall(first.remote, 'writeDocument', async (sendRequest) => {
    await writeDump(first, 'rewritten');
    await sendRequest();
  });
  await first.flush();

  await syncInOrder(first, second);

  expect(listConvergedTexts()).toEqual(['rewritten']);
});

test('a delete wins over an earlier edit that it has not seen', async () => {
  await writeDump(first, 'draft');
  await syncInOrder(first, second);
  await writeDump(first, 'rewritten');
  await second.remove('dumps', DUMP_ID);

  await syncInOrder(first, second, first);

  expect(listConvergedTexts()).toEqual([]);
});

test('an edit wins over an earlier delete that it has not seen', async () => {
  await writeDump(first, 'draft');
  await syncInOrder(first, second);
  await first.remove('dumps', DUMP_ID);
  await writeDump(second, 'rewritten');

  await syncInOrder(first, second, first);

  expect(listConvergedTexts()).toEqual(['rewritten']);
});
