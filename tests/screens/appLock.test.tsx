import { fireEvent, screen } from '@testing-library/react-native';

import {
  emitEvent,
  fillField,
  launchApp,
  openTab,
  pressButton,
  restartApp,
  setAppState,
} from './support';

const LOCKED = 'your journal is locked';

function setLockSwitch(isEnabled) {
  return emitEvent(() =>
    fireEvent(screen.getByRole('switch', { name: 'App lock' }), 'valueChange', isEnabled),
  );
}

/** Turns the lock on, after which Face ID fails until the test says otherwise. */
async function launchWithLock() {
  const services = await launchApp({ url: '/profile' });
  await setLockSwitch(true);
  services.deviceLock.authenticate.mockClear().mockResolvedValue(false);
  return services;
}

async function leaveAndReturn() {
  await setAppState('background');
  await setAppState('active');
}

test('the journal is covered in the app switcher even without the lock', async () => {
  await launchApp();
  await setAppState('inactive');
  expect(screen.queryByText('good morning, Sam')).toBeNull();
});

test('without the lock, returning asks for nothing', async () => {
  await launchApp();
  await leaveAndReturn();
  expect(screen.getByText('good morning, Sam')).toBeVisible();
});

test('returning from the background is locked', async () => {
  await launchWithLock();
  await leaveAndReturn();
  expect(screen.getByText(LOCKED)).toBeVisible();
  expect(screen.queryByText('Sam')).toBeNull();
});

test.each(['/', '/hijack', '/urge'])(
  'launching on %s renders nothing of the journal',
  async (url) => {
    await restartApp(await launchWithLock(), url);
    expect(screen.getByRole('heading', { includeHiddenElements: true })).toHaveTextContent(LOCKED);
  },
);

test('unlocking continues to the linked screen', async () => {
  const services = await launchWithLock();
  await restartApp(services, '/hijack');
  services.deviceLock.authenticate.mockResolvedValue(true);

  await pressButton('Unlock');

  expect(screen.getByRole('heading', { name: 'what happened?' })).toBeVisible();
});

test('locking keeps typed text', async () => {
  const { deviceLock } = await launchWithLock();
  await openTab('today');
  await pressButton('I got hijacked');
  await fillField('Trigger', 'late email');
  deviceLock.authenticate.mockResolvedValue(true);

  await leaveAndReturn();

  expect(screen.getByLabelText('Trigger')).toHaveDisplayValue('late email');
});

test('a cancelled Face ID prompt does not prompt again by itself', async () => {
  const { deviceLock } = await launchWithLock();
  await leaveAndReturn();

  await setAppState('inactive');
  await setAppState('active');

  expect(deviceLock.authenticate).toHaveBeenCalledTimes(1);
});

test('turning the lock off needs authentication', async () => {
  await launchWithLock();
  await setLockSwitch(false);
  expect(screen.getByRole('switch', { name: 'App lock' })).toBeChecked();
});

test('the lock cannot be turned on without a passcode', async () => {
  const { deviceLock } = await launchApp({ url: '/profile' });
  deviceLock.isAvailable.mockResolvedValue(false);
  await setLockSwitch(true);
  expect(screen.getByRole('alert', { name: /^Set a passcode/ })).toBeVisible();
});

test('removing the passcode does not lock the member out', async () => {
  const { deviceLock } = await launchWithLock();
  deviceLock.isAvailable.mockResolvedValue(false);
  await leaveAndReturn();
  expect(screen.getByRole('heading', { name: 'profile' })).toBeVisible();
});
