import { screen } from '@testing-library/react-native';

import {
  fillField,
  getButton,
  getUploadedProfile,
  launchApp,
  pickTime,
  pressButton,
  pressControl,
} from './support';

async function submitName() {
  await fillField('Your name', '  Zoë ');
  await pressButton('Continue');
}

test.each([
  ['Your name', '   ', 'Enter a name, even a short one.'],
  ['Your name', 'a'.repeat(41), 'Shorten this to 40 characters or fewer.'],
  ['Your Shadow · optional', 'a'.repeat(501), 'Shorten this to 500 characters or fewer.'],
])('an invalid value of "%s" stays on step 1 (%#)', async (label, text, expectedError) => {
  await launchApp({ profile: null });
  await fillField('Your name', 'Sam');
  await fillField(label, text);

  await pressButton('Continue');

  expect(screen.getByRole('alert', { name: expectedError })).toBeVisible();
});

test('Back keeps what was entered', async () => {
  await launchApp({ profile: null });
  await submitName();
  await pressButton('Back');
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Zoë');
});

test('the three steps create the profile', async () => {
  const services = await launchApp({ profile: null });
  await submitName();
  await pressButton('Choose an evening ritual');
  await pressControl('radio', 'Unclench');
  await pressButton('Continue');
  await pressButton('Evening reminder');
  await pickTime('2027-02-10T22:15');

  await pressButton('Turn on reminders');

  expect(await getUploadedProfile(services)).toMatchObject({
    appleSub: 'apple-member-1',
    displayName: 'Zoë',
    shadowDescription: null,
    morningRitualId: null,
    assignments: [{ slot: 'evening', ritualId: 'unclench', fromDate: '2027-02-10' }],
    morningReminder: '07:00',
    eveningReminder: '22:15',
    timezone: 'Europe/London',
  });
});

test('skipping reminders asks for no permission', async () => {
  const { push } = await launchApp({ profile: null });
  await submitName();
  await pressButton('Skip');
  await pressButton('Skip');
  expect(push.calls).not.toContain('requestPermission');
});

test('the flow ends at the paywall, and closing it opens Today', async () => {
  await launchApp({ profile: null });
  await submitName();
  await pressButton('Skip');
  await pressButton('Turn on reminders');
  expect(getButton('Start trial')).toBeVisible();

  await pressButton('Close');

  expect(screen.getByText('good morning, Zoë')).toBeVisible();
});
