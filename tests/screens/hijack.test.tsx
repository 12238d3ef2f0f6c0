import { fireEvent, screen } from '@testing-library/react-native';

import { buildHijack } from '@/tests/support/records';

import {
  emitEvent,
  failStorageWrites,
  fillField,
  fillHijack,
  getButton,
  launchApp,
  listUploadedRecords,
  logHijack,
  pickTime,
  pressButton,
  pressControl,
} from './support';

test('a repeat hijack takes four taps and no typing', async () => {
  const services = await launchApp({
    hijacks: [buildHijack({ trigger: 'late email', behaviour: 'doom scrolling' })],
  });

  await pressButton('I got hijacked');
  await pressControl('checkbox', 'late email');
  await pressControl('checkbox', 'doom scrolling');
  await pressButton('Save');

  const expectedHijack = { trigger: 'late email', behaviour: 'doom scrolling' };
  expect(await listUploadedRecords(services, 'hijacks')).toMatchObject([
    expectedHijack,
    expectedHijack,
  ]);
});

test('every field is trimmed and saved', async () => {
  const services = await launchApp({ url: '/hijack' });
  await fillHijack(' late email ', 'doom scrolling ');
  await fillField('What followed · optional', ' up late');
  await pressControl('radio', 'Intensity: 5 of 5');
  await pressButton('Add a tag');
  await fillField('New tag', ' work ');
  await pressButton('Change the time: Now');
  await pickTime('2027-02-08T22:30');

  await pressButton('Save');

  expect(await listUploadedRecords(services, 'hijacks')).toMatchObject([
    {
      trigger: 'late email',
      behaviour: 'doom scrolling',
      aftermath: 'up late',
      intensity: 5,
      tags: ['work'],
      localDate: '2027-02-08',
      localTime: '22:30',
    },
  ]);
});

test.each([
  ['Trigger', '  ', 'Name what set it off.'],
  ['Trigger', '🌗'.repeat(101), 'Shorten this to 200 characters or fewer.'],
  ['What the Shadow did', '', 'Say what the Shadow did.'],
  ['What the Shadow did', 'a'.repeat(201), 'Shorten this to 200 characters or fewer.'],
  ['What followed · optional', 'a'.repeat(301), 'Shorten this to 300 characters or fewer.'],
  ['New tag', 'a'.repeat(31), 'Shorten this to 30 characters or fewer.'],
])(
  'an invalid value of "%s" shows an error and saves nothing (%#)',
  async (label, text, expectedError) => {
    const services = await launchApp({ url: '/hijack' });
    await fillHijack();
    await pressButton('Add a tag');
    await fillField(label, text);

    await pressButton('Save');

    expect(screen.getByRole('alert', { name: expectedError })).toBeVisible();
    expect(await listUploadedRecords(services, 'hijacks')).toEqual([]);
  },
);

test('an eleventh tag is refused', async () => {
  const hijack = buildHijack({ tags: [...'abcdefghij'] });
  await launchApp({ url: `/hijacks/${hijack.id}`, hijacks: [hijack] });
  await pressButton('Add a tag');
  await fillField('New tag', 'k');

  await pressButton('Save');

  expect(screen.getByRole('alert', { name: /up to 10 tags/ })).toBeVisible();
});

test.each([
  ['2027-02-10T08:01', 'That time hasn’t happened yet.'],
  ['2027-02-03T07:59', 'Pick a time within the last 7 days.'],
])('the time %s is refused', async (time, expectedError) => {
  await launchApp({ url: '/hijack', now: '2027-02-10T08:00' });
  await pressButton('Change the time: Now');
  await pickTime(time);
  expect(screen.getByRole('alert', { name: expectedError })).toBeVisible();
});

test('the text of a hijack older than 7 days stays editable', async () => {
  const hijack = buildHijack({ localDate: '2026-11-03', trigger: 'late email' });
  const services = await launchApp({ url: '/log', hijacks: [hijack] });
  await pressButton('late email');
  await fillField('Trigger', 'early email');

  await pressButton('Save');

  expect(await listUploadedRecords(services, 'hijacks')).toMatchObject([
    { trigger: 'early email', occurredAt: hijack.occurredAt },
  ]);
});

test('a double tap on Save makes one entry', async () => {
  const services = await launchApp({ url: '/hijack' });
  await fillHijack();

  await emitEvent(() => {
    fireEvent.press(getButton('Save'));
    fireEvent.press(getButton('Save'));
  });

  expect(await listUploadedRecords(services, 'hijacks')).toHaveLength(1);
});

test('leaving a changed form asks before discarding', async () => {
  await launchApp();
  await pressButton('I got hijacked');
  await fillField('Trigger', 'late email');

  await pressButton('Close');
  expect(screen.getByText('Discard your changes?')).toBeVisible();
  await pressButton('Discard');

  expect(screen.getByText('good morning, Sam')).toBeVisible();
});

test('a failed save keeps the form and its text', async () => {
  const services = await launchApp();
  failStorageWrites(services);

  await logHijack('late email');

  expect(screen.getByRole('alert', { name: /^That didn’t save/ })).toBeVisible();
  expect(screen.getByLabelText('Trigger')).toHaveDisplayValue('late email');
});
