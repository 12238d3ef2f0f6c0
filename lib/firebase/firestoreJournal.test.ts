import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore/lite';

import { EMULATOR_PORTS, EMULATOR_PROJECT_ID, LOOPBACK_HOST } from '@/dev/emulatorConfig';
import { WriteDeniedError } from '@/lib/services/remoteJournal';
import { buildHijack, buildProfile, USER_ID } from '@/tests/support/records';

import { createFirestoreJournal, REQUEST_TIMEOUT_MS } from './firestoreJournal';

const CALLS = [
  ['writeDocument', ['hijacks', buildHijack()]],
  ['readDocument', ['hijacks', '2027-02-10_1']],
  ['listChanges', ['hijacks', null]],
  ['countDocuments', ['hijacks']],
  ['readProfile', []],
  ['writeProfileFields', [buildProfile(), ['displayName']]],
  ['isAccountDeleted', []],
];

let app;
let journal;
let fetchMock;

beforeEach(() => {
  fetchMock = jest
    .spyOn(globalThis, 'fetch')
    .mockRejectedValue(new TypeError('Network request failed'));
  app = initializeApp({ projectId: EMULATOR_PROJECT_ID });
  const firestore = getFirestore(app);
  connectFirestoreEmulator(firestore, LOOPBACK_HOST, EMULATOR_PORTS.firestore);
  journal = createFirestoreJournal(firestore, USER_ID, jest.fn());
});

afterEach(async () => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  await deleteApp(app);
});

test.each(CALLS)('%s rejects without a network', async (methodName, parameters) => {
  await expect(journal[methodName](...parameters)).rejects.toThrow('Network request failed');
});

test.each(CALLS)(
  '%s times out when the server does not respond',
  async (methodName, parameters) => {
    jest.useFakeTimers();
    fetchMock.mockReturnValue(new Promise(() => {}));

    const outcome = journal[methodName](...parameters).catch((error) => error);
    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

    expect(await outcome).toMatchObject({ name: 'TimeoutError' });
  },
);

test.each([
  [400, true],
  [403, true],
  [429, false],
  [503, false],
])('a write answered with HTTP %i is denied: %s', async (status, expected) => {
  fetchMock.mockResolvedValue(new Response('{}', { status }));

  const error = await journal.writeDocument('hijacks', buildHijack()).catch((reason) => reason);

  expect(error instanceof WriteDeniedError).toBe(expected);
});

test('a failed write logs no journal text', async () => {
  const warn = jest.spyOn(console, 'warn');

  await expect(journal.writeDocument('hijacks', buildHijack())).rejects.toThrow();

  expect(warn).not.toHaveBeenCalled();
});
