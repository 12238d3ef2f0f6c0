import { screen } from '@testing-library/react-native';

import { buildTestCredential } from '@/dev/testLogins';
import { buildHijack, USER_ID } from '@/tests/support/records';

import {
  emitEvent,
  fillField,
  launchApp,
  listJournalKeys,
  logHijack,
  openTab,
  pressButton,
  restartApp,
  setConnected,
} from './support';

async function logHijackOffline() {
  await setConnected(false);
  await logHijack('late email');
  await openTab('profile');
}

test('a profile change made offline is uploaded later', async () => {
  const services = await launchApp({ url: '/profile' });
  await setConnected(false);
  await pressButton('Edit name and Shadow');
  await fillField('Your Shadow · optional', 'It says {{later}} & <b>waits</b>');
  await pressButton('Save');
  expect(screen.getByText('It says {{later}} & <b>waits</b>')).toBeVisible();

  await setConnected(true);

  expect(services.server.profile.shadowDescription).toBe('It says {{later}} & <b>waits</b>');
});

test('a name that looks like markup or a template stays text', async () => {
  await launchApp({ profile: { displayName: '<i>$& {{name}} $t(common.save)' } });
  expect(screen.getByText('good morning, <i>$& {{name}} $t(common.save)')).toBeVisible();
});

test('an offline export includes unsynced entries', async () => {
  const { files } = await launchApp();
  await logHijackOffline();

  await pressButton('Export your journal');

  const [, text] = files.shareJsonFile.mock.lastCall;
  expect(JSON.parse(text)).toMatchObject({
    formatVersion: 1,
    collections: { hijacks: [{ trigger: 'late email' }] },
  });
});

test('an export is refused while an interrupted first download is incomplete', async () => {
  const services = await launchApp({ isSignedIn: false, hijacks: [buildHijack()] });
  jest
    .spyOn(services.createRemoteJournal(USER_ID), 'listChanges')
    .mockRejectedValue(new Error('The request timed out'));
  await pressButton('Sign in with Apple');
  await setConnected(false);
  await restartApp(services, '/profile');

  await pressButton('Export your journal');

  expect(services.files.shareJsonFile).not.toHaveBeenCalled();
  expect(screen.getByRole('alert', { name: /still downloading/ })).toBeVisible();
});

describe('signing out', () => {
  test('uploads the queue first', async () => {
    const { server } = await launchApp();
    await logHijack();
    await openTab('profile');
    await pressButton('Sign out');
    expect(server.listDocuments('hijacks')).toHaveLength(1);
  });

  test('clears the journal and reminders from the device', async () => {
    const services = await launchApp({
      url: '/profile',
      permission: 'granted',
      hijacks: [buildHijack()],
    });
    await pressButton('Sign out');
    expect(listJournalKeys(services)).toEqual([]);
    expect(services.reminderScheduler.state.getState().reminders).toEqual([]);
  });

  test('warns with the count of unsynced entries', async () => {
    await launchApp();
    await logHijackOffline();
    await pressButton('Sign out');
    expect(screen.getByRole('heading', { name: '1 entry hasn’t synced' })).toBeVisible();
  });

  test('leaves nothing for the next member', async () => {
    const { apple } = await launchApp();
    await logHijackOffline();
    await pressButton('Sign out');
    await pressButton('Sign out anyway');
    await setConnected(true);
    apple.requestCredential.mockResolvedValue(buildTestCredential('member-2'));

    await pressButton('Sign in with Apple');

    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('');
  });
});

describe('when the server ends the session', () => {
  test('a synced journal is cleared', async () => {
    const services = await launchApp({ hijacks: [buildHijack()] });
    await emitEvent(services.auth.signOut);
    expect(listJournalKeys(services)).toEqual([]);
  });

  test('unsynced entries are uploaded at the next sign-in', async () => {
    const services = await launchApp();
    await logHijackOffline();
    await emitEvent(services.auth.signOut);
    await setConnected(true);

    await pressButton('Sign in with Apple');

    expect(services.server.listDocuments('hijacks')).toHaveLength(1);
  });
});
