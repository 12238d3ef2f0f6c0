import { screen, within } from '@testing-library/react-native';

import {
  advanceTime,
  getButton,
  launchApp,
  pressButton,
  pressControl,
  queryButton,
  restartApp,
  setConnected,
  SUBSCRIBED,
} from './support';

function launchPaywall(storeControls = {}) {
  return launchApp({
    url: '/paywall',
    configureServices: ({ appStore }) => appStore.controls.setState(storeControls),
  });
}

test('the terms follow the chosen plan', async () => {
  await launchPaywall();
  expect(screen.getByText('7 days free, then $39.99 a year until you cancel.')).toBeVisible();
  await pressControl('radio', 'Monthly');
  expect(screen.getByText('7 days free, then $6.99 a month until you cancel.')).toBeVisible();
});

test.each([
  [{ delayMs: 5_000 }, 'Getting prices…'],
  [{ shouldFail: true }, 'The plans didn’t load.'],
  [{ hasPlans: false }, 'No plans are available.'],
])('a store with %j shows "%s" and no purchase button', async (storeControls, expectedText) => {
  await launchPaywall(storeControls);
  expect(screen.getByText(expectedText)).toBeVisible();
  expect(queryButton('Start trial')).toBeNull();
});

test('offline, the paywall says so until the connection returns', async () => {
  await launchPaywall();
  await setConnected(false);
  expect(screen.getByText("You're offline.")).toBeVisible();
  await setConnected(true);
  expect(getButton('Start trial')).toBeEnabled();
});

test('the button is busy during a purchase', async () => {
  const { appStore } = await launchPaywall();
  appStore.controls.setState({ delayMs: 5_000 });
  await pressButton('Start trial');
  expect(getButton('Start trial')).toBeBusy();
});

test.each([
  [{ shouldCancel: true }, 'Start trial', /^Purchase cancelled/],
  [{ shouldFail: true }, 'Start trial', /^That didn’t go through/],
  [{}, 'Restore', /^There is no subscription to restore/],
])(
  'with %j, "%s" explains why nothing was unlocked',
  async (storeControls, buttonName, expectedMessage) => {
    const { appStore } = await launchPaywall();
    appStore.controls.setState(storeControls);
    await pressButton(buttonName);
    expect(screen.getByRole('alert', { name: expectedMessage })).toBeVisible();
  },
);

test('a purchase lands on the screen that the member was opening', async () => {
  await launchApp({ url: '/dashboard' });
  await pressButton('Run pattern analysis, needs a subscription');
  await pressButton('Start trial');
  expect(screen.getByRole('heading', { name: 'insights' })).toBeVisible();
});

test('Profile shows the trial and its end date after a purchase', async () => {
  await launchApp({ url: '/profile', now: '2027-02-10T08:00' });
  await pressButton('See plans');
  await pressButton('Start trial');
  expect(within(getButton('Free trial')).getByText('Ends 17 Feb')).toBeVisible();
});

test('Manage opens the store', async () => {
  const { appStore } = await launchApp({ url: '/profile', profile: SUBSCRIBED });
  await pressButton('Manage');
  expect(appStore.controls.getState().manageCount).toBe(1);
});

test('a known entitlement holds offline until it expires', async () => {
  const profile = { ...SUBSCRIBED, entitlementExpiresAt: Date.parse('2027-02-10T08:02Z') };
  const services = await launchApp({ now: '2027-02-10T08:00', profile });
  await setConnected(false);
  await restartApp(services, '/insights');
  expect(screen.getByRole('heading', { name: 'insights' })).toBeVisible();

  await advanceTime(120_000);

  expect(screen.getByRole('heading', { name: 'see the whole pattern' })).toBeVisible();
});
