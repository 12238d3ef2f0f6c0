import { screen } from '@testing-library/react-native';

import { buildHijack } from '@/tests/support/records';

import {
  advanceTime,
  fillField,
  getButton,
  launchApp,
  listJournalKeys,
  pressButton,
  setConnected,
} from './support';

async function confirmDeletion() {
  await fillField('Type DELETE to confirm', 'DELETE');
  await pressButton('Delete everything');
}

test('the screen says that billing continues', async () => {
  await launchApp({ url: '/delete-account' });
  expect(screen.getByText('Billing continues until you cancel it with Apple.')).toBeVisible();
});

test('deleting requires typing DELETE', async () => {
  await launchApp({ url: '/delete-account' });
  await fillField('Type DELETE to confirm', 'delete');
  expect(getButton('Delete everything')).toBeDisabled();
});

test('deleting is unavailable offline', async () => {
  await launchApp({ url: '/delete-account' });
  await fillField('Type DELETE to confirm', 'DELETE');
  await setConnected(false);
  expect(getButton('Delete everything')).toBeDisabled();
});

test('deleting revokes the Apple token and clears the device', async () => {
  const services = await launchApp({ url: '/delete-account', hijacks: [buildHijack()] });

  await confirmDeletion();

  expect(services.apple.revokeToken).toHaveBeenCalledWith(
    'test-authorization-code',
    'firebase-id-token',
  );
  expect(services.functions.deleteAccount).toHaveBeenCalled();
  expect(listJournalKeys(services)).toEqual([]);
});

test('cancelling Apple’s confirmation deletes nothing', async () => {
  const { apple, functions } = await launchApp({ url: '/delete-account' });
  apple.requestCredential.mockResolvedValue(null);
  await confirmDeletion();
  expect(functions.deleteAccount).not.toHaveBeenCalled();
});

test('a failed revocation deletes nothing', async () => {
  const { apple, functions } = await launchApp({ url: '/delete-account' });
  apple.revokeToken.mockRejectedValue(new Error('status 503'));
  await confirmDeletion();
  expect(functions.deleteAccount).not.toHaveBeenCalled();
});

test('a failed deletion can be retried', async () => {
  const { functions } = await launchApp({ url: '/delete-account' });
  functions.deleteAccount.mockRejectedValueOnce(new Error('internal'));
  await confirmDeletion();
  expect(screen.getByRole('alert', { name: /safe to try again/ })).toBeVisible();

  await pressButton('Delete everything');

  expect(getButton('Sign in with Apple')).toBeVisible();
});

test('a device that finds the deletion marker finishes the deletion and clears itself', async () => {
  const services = await launchApp({ hijacks: [buildHijack()] });
  services.server.isAccountDeleted = true;

  await advanceTime(60_000);

  expect(services.functions.deleteAccount).toHaveBeenCalled();
  expect(listJournalKeys(services)).toEqual([]);
});
