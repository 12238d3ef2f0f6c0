import { screen } from '@testing-library/react-native';

import { WriteDeniedError } from '@/lib/services/remoteJournal';
import { buildHijack, buildRitualLogs, USER_ID } from '@/tests/support/records';

import {
  advanceTime,
  getButton,
  launchApp,
  logHijack,
  pressButton,
  queryButton,
  restartApp,
  setAppState,
  setConnected,
} from './support';

test('nothing is shown while everything is synced', async () => {
  await launchApp();
  await logHijack();
  expect(queryButton('Retry')).toBeNull();
});

test('offline, the status counts the waiting entries', async () => {
  await launchApp();
  await setConnected(false);
  await logHijack();
  await logHijack();
  expect(screen.getByText('Offline · 2 entries waiting')).toBeVisible();
});

test('a queued entry survives a restart and flushes on reconnecting', async () => {
  const services = await launchApp();
  await setConnected(false);
  await logHijack('late email');
  await restartApp(services);

  await setConnected(true);

  expect(services.server.listDocuments('hijacks')).toMatchObject([{ trigger: 'late email' }]);
});

test('a refused entry is shown as waiting until Retry uploads it', async () => {
  const services = await launchApp();
  const writeDocument = jest.spyOn(services.createRemoteJournal(USER_ID), 'writeDocument');
  writeDocument.mockRejectedValue(new WriteDeniedError());
  await logHijack();
  await screen.findByText('Can’t sync · 1 entry waiting');
  writeDocument.mockRestore();

  await pressButton('Retry');

  expect(services.server.listDocuments('hijacks')).toHaveLength(1);
});

test('a first download shows its progress', async () => {
  const services = await launchApp({
    isSignedIn: false,
    hijacks: [buildHijack()],
    ritualLogs: buildRitualLogs('2027-02-09', '2027-02-09'),
  });
  const remote = services.createRemoteJournal(USER_ID);
  const { listChanges } = remote;
  const stalledRequest = new Promise(jest.fn());
  remote.listChanges = (name, after) =>
    name === 'hijacks' ? stalledRequest : listChanges(name, after);

  await pressButton('Sign in with Apple');

  expect(screen.getByText('Downloading 2 of 3 entries')).toBeVisible();
});

test('another device’s entry arrives within a minute', async () => {
  const { server } = await launchApp({ url: '/log' });
  server.putDocument('hijacks', buildHijack({ trigger: 'from the tablet' }));
  await advanceTime(60_000);
  expect(getButton('from the tablet')).toBeVisible();
});

test('another device’s entry arrives on returning to the foreground', async () => {
  const { server } = await launchApp({ url: '/log' });
  await setAppState('background');
  server.putDocument('hijacks', buildHijack({ trigger: 'from the tablet' }));
  await setAppState('active');
  expect(getButton('from the tablet')).toBeVisible();
});
