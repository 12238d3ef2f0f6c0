import { screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';

import { buildAssignments, buildRitualLog } from '@/tests/support/records';

import {
  dismissSheet,
  failStorageWrites,
  fillField,
  getButton,
  launchApp,
  listUploadedRecords,
  pressButton,
  pressControl,
  restartApp,
  saveMoods,
} from './support';

test('the toast gives the streak when the day is complete', async () => {
  await launchApp({ profile: { assignments: buildAssignments('2027-02-10', ['morning']) } });
  await pressButton('Done: Morning');
  await saveMoods(2, 4);
  expect(screen.getByRole('alert', { name: 'Logged. Streak: 1 day.' })).toBeVisible();
});

test('the toast says what is left when the day is incomplete', async () => {
  await launchApp();
  await pressButton('Done: Morning');
  await saveMoods(2, 4);
  expect(
    screen.getByText('Logged. Streak: 0 days. Your evening ritual is left today.'),
  ).toBeVisible();
});

test('completing plays the success haptic', async () => {
  await launchApp();
  await pressButton('Done: Morning');
  await saveMoods(2, 4);
  expect(notificationAsync).toHaveBeenCalledWith('success');
});

test('both moods are required', async () => {
  const services = await launchApp();
  await pressButton('Done: Morning');
  await pressControl('radio', 'Mood before: 2 of 5');

  await pressButton('Save');

  expect(screen.getByRole('alert', { name: 'Pick a number from 1 to 5.' })).toBeVisible();
  expect(await listUploadedRecords(services, 'ritualLogs')).toEqual([]);
});

test('a note of 301 characters is refused', async () => {
  const services = await launchApp();
  await pressButton('Done: Morning');
  await fillField('Note', 'a'.repeat(301));

  await saveMoods(2, 4);

  expect(screen.getByText('Shorten this to 300 characters or fewer.')).toBeVisible();
  expect(await listUploadedRecords(services, 'ritualLogs')).toEqual([]);
});

test('case 3: a second attempt in another time zone edits the first', async () => {
  setTimeZone('Asia/Singapore');
  const services = await launchApp({ now: '2027-02-10T08:00' });
  await pressButton('Done: Morning');
  await saveMoods(2, 3);
  setTimeZone('America/Los_Angeles');
  jest.setSystemTime(new Date('2027-02-10T09:00'));
  await restartApp(services);

  await pressButton('Morning · mood 2 to 3');
  await saveMoods(3, 4);

  expect(await listUploadedRecords(services, 'ritualLogs')).toMatchObject([
    { localDate: '2027-02-10', moodBefore: 3, moodAfter: 4 },
  ]);
});

test('Yesterday is not offered when that slot was done', async () => {
  await launchApp({
    profile: { assignments: buildAssignments('2027-02-09') },
    ritualLogs: [buildRitualLog({ localDate: '2027-02-09' })],
  });
  await pressButton('Done: Morning');
  expect(screen.queryByRole('radio', { name: 'Yesterday' })).toBeNull();
});

test('case 11: backdating leaves today pending with its reminder', async () => {
  const services = await launchApp({ now: '2027-02-11T06:30', permission: 'granted' });
  await pressButton('Done: Morning');
  await pressControl('radio', 'Yesterday');

  await saveMoods(2, 4);

  expect(await listUploadedRecords(services, 'ritualLogs')).toMatchObject([
    { id: '2027-02-10_morning' },
  ]);
  expect(getButton('Done: Morning')).toBeVisible();
  expect(services.reminderScheduler.state.getState().reminders[0].id).toBe('2027-02-11_morning');
});

test('a failed save keeps the sheet and its note', async () => {
  const services = await launchApp();
  await pressButton('Done: Morning');
  await fillField('Note', 'hard start');
  failStorageWrites(services);

  await saveMoods(2, 4);

  expect(screen.getByRole('alert', { name: /^That didn’t save/ })).toBeVisible();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('hard start');
});

test('dismissing the sheet asks before dropping a note', async () => {
  await launchApp();
  await pressButton('Done: Morning');
  await fillField('Note', 'hard start');

  await dismissSheet();
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('hard start');
});
