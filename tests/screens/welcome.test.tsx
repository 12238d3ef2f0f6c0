import { screen } from '@testing-library/react-native';

import { getButton, launchApp, pressButton, restartApp, setConnected } from './support';

test('a new member goes to Onboarding', async () => {
  await launchApp({ isSignedIn: false, profile: null });
  await pressButton('Sign in with Apple');
  expect(screen.getByText('Step 1 of 3')).toBeVisible();
});

test('a returning member goes to Today', async () => {
  await launchApp({ isSignedIn: false });
  await pressButton('Sign in with Apple');
  expect(screen.getByRole('heading', { name: 'good morning, Sam' })).toBeVisible();
});

test('a cancelled sign-in stays on the screen without a message', async () => {
  const { apple } = await launchApp({ isSignedIn: false });
  apple.requestCredential.mockResolvedValue(null);

  await pressButton('Sign in with Apple');

  expect(getButton('Sign in with Apple')).toBeVisible();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a failed sign-in shows a toast', async () => {
  const { auth } = await launchApp({ isSignedIn: false });
  auth.signIn.mockRejectedValue(new Error('auth/network-request-failed'));

  await pressButton('Sign in with Apple');

  expect(screen.getByRole('alert', { name: 'Sign-in failed, try again.' })).toBeVisible();
});

test('an unreachable server is not read as a new account', async () => {
  await launchApp({ phoneState: { isConnected: false } });
  expect(screen.getByText('We can’t reach your journal.')).toBeVisible();

  await setConnected(true);

  expect(screen.getByText('good morning, Sam')).toBeVisible();
});

test('the journal opens offline before Firebase confirms the sign-in', async () => {
  const services = await launchApp();
  await setConnected(false);
  jest.spyOn(services.auth, 'onMemberChange').mockReturnValue(jest.fn());

  await restartApp(services);

  expect(screen.getByText('good morning, Sam')).toBeVisible();
});

test('the privacy notice opens before sign-in', async () => {
  await launchApp({ isSignedIn: false });
  await pressButton('Privacy');
  expect(screen.getByRole('heading', { name: 'privacy notice' })).toBeVisible();
});
