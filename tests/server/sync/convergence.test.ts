import * as fc from 'fast-check';

import { buildDump, buildHijack } from '@/tests/support/records';
import { buildProfileFields } from '@/tests/support/syncDevice';

import { closeDevices, signInTwoDevices, syncInOrder } from './emulatorDevices';

const SEED = 20_270_210;
const RUN_COUNT = 15;
const TEST_TIMEOUT_MS = 180_000;

const HIJACK_IDS = ['2027-01-31_a', '2027-02-10_b'];
const DUMP_ID = buildDump().id;

function buildOperationArbitrary(type, weight, fields = {}) {
  const arbitrary = fc.record({ type: fc.constant(type), deviceIndex: fc.nat(1), ...fields });
  return { weight, arbitrary };
}

const operationsArbitrary = fc.array(
  fc.oneof(
    buildOperationArbitrary('saveHijack', 3, { id: fc.constantFrom(...HIJACK_IDS) }),
    buildOperationArbitrary('removeHijack', 2, { id: fc.constantFrom(...HIJACK_IDS) }),
    buildOperationArbitrary('appendToDump', 4),
    buildOperationArbitrary('removeDump', 1),
    buildOperationArbitrary('saveProfileField', 2, {
      field: fc.constantFrom('displayName', 'shadowDescription'),
    }),
    buildOperationArbitrary('syncDevice', 4),
    buildOperationArbitrary('flushWithoutResponses', 2),
    buildOperationArbitrary('toggleConnection', 1),
    buildOperationArbitrary('restartDevice', 2),
  ),
  { minLength: 10, maxLength: 30, size: 'max' },
);

function listDumpWords(device) {
  return device.listRecords('dumps').flatMap((dump) => dump.plainText.split(/\s+/));
}

/** Each handler acts on `device` and records in `expected` what the final state must hold. */
const OPERATION_HANDLERS = {
  async saveHijack({ device, expected, id, word }) {
    await device.save('hijacks', buildHijack({ id, trigger: word }));
    expected.triggersById[id] = word;
  },
  async removeHijack({ device, expected, id }) {
    if (!device.listRecords('hijacks').some((hijack) => hijack.id === id)) return;
    await device.remove('hijacks', id);
    delete expected.triggersById[id];
  },
  async appendToDump({ device, expected, word }) {
    const words = [...listDumpWords(device), word];
    const body = words.map((line) => `<div>${line}</div>`).join('');
    await device.save(
      'dumps',
      buildDump({ body, plainText: words.join('\n'), wordCount: words.length }),
    );
    expected.dumpWords.push(word);
  },
  async removeDump({ device, expected }) {
    if (device.listRecords('dumps').length === 0) return;
    await device.remove('dumps', DUMP_ID);
    expected.dumpWords = [];
  },
  async saveProfileField({ device, expected, field, word }) {
    await device.saveProfile({ [field]: word });
    expected.profileFields[field] = word;
  },
  syncDevice: ({ device }) => device.sync(),
  async flushWithoutResponses({ device }) {
    const { writeDocument } = device.remote;
    device.remote.writeDocument = async (...parameters) => {
      await writeDocument(...parameters);
      throw new Error('The response to writeDocument was dropped');
    };
    await device.flush();
    device.remote.writeDocument = writeDocument;
  },
  toggleConnection({ device }) {
    device.isOnline = !device.isOnline;
  },
  async restartDevice({ device }) {
    device.restart();
    await device.stores.loading.loadHistory();
  },
};

/** Runs `operations` ten seconds apart on a shared clock, and returns the expected final state. */
async function runOperations(devices, operations) {
  let nowMs = Date.parse('2027-02-10T08:00Z');
  for (const device of devices) device.getNowMs = () => nowMs;
  await devices[0].saveProfile(buildProfileFields());
  for (const device of devices) await device.flush();

  const expected = { triggersById: {}, dumpWords: [], profileFields: {} };
  for (const [index, { type, deviceIndex, ...fields }] of operations.entries()) {
    nowMs += 10_000;
    const word = `(${index})`;
    await OPERATION_HANDLERS[type]({ device: devices[deviceIndex], expected, word, ...fields });
  }
  return expected;
}

async function checkConvergence(operations) {
  const [first, second] = await signInTwoDevices();
  const expected = await runOperations([first, second], operations);

  first.isOnline = true;
  second.isOnline = true;
  await syncInOrder(first, second, first);

  expect(second.listRecords('hijacks')).toEqual(first.listRecords('hijacks'));
  expect(second.listRecords('dumps')).toEqual(first.listRecords('dumps'));
  expect(second.getProfile()).toEqual(first.getProfile());
  expect([first, second].map((device) => device.getSyncState().pendingCount)).toEqual([0, 0]);

  const triggerEntries = first.listRecords('hijacks').map(({ id, trigger }) => [id, trigger]);
  expect(Object.fromEntries(triggerEntries)).toEqual(expected.triggersById);
  expect(first.listRecords('dumps')).toHaveLength(expected.dumpWords.length > 0 ? 1 : 0);
  expect(listDumpWords(first)).toEqual(expect.arrayContaining(expected.dumpWords));
  expect(first.getProfile()).toMatchObject(expected.profileFields);
}

test(
  'two devices converge and lose a save only to a later edit or delete',
  async () => {
    const property = fc
      .asyncProperty(operationsArbitrary, checkConvergence)
      .afterEach(closeDevices);
    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
  },
  TEST_TIMEOUT_MS,
);
