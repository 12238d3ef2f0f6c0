import { screen } from '@testing-library/react-native';

import { buildHijack, buildPlan, buildUrge } from '@/tests/support/records';

import {
  advanceTime,
  fillField,
  getButton,
  launchApp,
  listUploadedRecords,
  openTab,
  pressButton,
  pressControl,
  setConnected,
} from './support';

test('the pause paces the breath, then asks how it went after 60 seconds', async () => {
  await launchApp();
  await pressButton('I feel the pull');
  expect(screen.getByText('breathe in')).toBeVisible();
  await advanceTime(59_000);
  expect(screen.getByText('breathe out')).toBeVisible();

  await advanceTime(1_000);

  expect(getButton('It passed')).toBeVisible();
});

test('the pause shows the member’s description of the Shadow', async () => {
  await launchApp({ url: '/urge', profile: { shadowDescription: 'It says one more minute.' } });
  expect(screen.getByText('It says one more minute.')).toBeVisible();
});

test('picking a trigger shows its plan', async () => {
  await launchApp({
    url: '/urge',
    plans: [buildPlan({ trigger: 'late email', action: 'close the laptop' })],
  });
  await pressControl('checkbox', 'late email');
  expect(screen.getByText('close the laptop')).toBeVisible();
});

describe('"It passed", offline and without a subscription,', () => {
  beforeEach(async () => {
    await launchApp({ url: '/urge' });
    await setConnected(false);
    await pressButton('Skip the pause');
    await pressButton('It passed');
  });

  test('appears in the Log', async () => {
    await openTab('log');
    expect(getButton('Urge resisted')).toBeVisible();
  });

  test('is counted on the Dashboard', async () => {
    await openTab('dashboard');
    expect(screen.getByText('1 urge resisted in 7 days')).toBeVisible();
  });
});

test('"It got me" opens the hijack form with the trigger, and stores no urge', async () => {
  const services = await launchApp({
    url: '/urge',
    hijacks: [buildHijack({ trigger: '50% off & more?' })],
  });
  await pressControl('checkbox', '50% off & more?');
  await pressButton('Skip the pause');

  await pressButton('It got me');

  expect(screen.getByLabelText('Trigger')).toHaveDisplayValue('50% off & more?');
  expect(await listUploadedRecords(services, 'urges')).toEqual([]);
});

test('a resisted urge is editable from the Log', async () => {
  await launchApp({ url: '/log', urges: [buildUrge({ trigger: null })] });
  await pressButton('Urge resisted');
  await fillField('Trigger · optional', 'bad sleep');
  await pressButton('Save');
  expect(getButton('Urge resisted')).toHaveTextContent(/bad sleep/);
});

test('a trigger that looks URL-encoded reaches the hijack form unchanged', async () => {
  const trigger = 'the link to shop/big%20sale';
  await launchApp({ url: '/urge', hijacks: [buildHijack({ trigger })] });
  await pressControl('checkbox', trigger);
  await pressButton('Skip the pause');
  await pressButton('It got me');
  expect(screen.getByLabelText('Trigger')).toHaveDisplayValue(trigger);
});
