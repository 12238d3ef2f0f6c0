import { screen, within } from '@testing-library/react-native';

import {
  buildAssignments,
  buildHijack,
  buildRitualLog,
  buildRitualLogs,
} from '@/tests/support/records';

import {
  advanceTime,
  getButton,
  launchApp,
  listUploadedRecords,
  logHijack,
  openTab,
  pressButton,
  queryButton,
  saveMoods,
  setAppState,
} from './support';

const SINCE_FEBRUARY_1 = {
  assignments: buildAssignments('2027-02-01'),
  createdAt: Date.parse('2027-02-01T06:00Z'),
};

function getBadge(ritualTitle, state) {
  return within(getButton(ritualTitle)).getByText(state);
}

test('the morning turns from pending to missed at noon, and keeps its Done button', async () => {
  await launchApp({ now: '2027-02-10T11:59:59' });
  expect(getBadge('One hard thing', 'Pending')).toBeVisible();

  await advanceTime(1_000);

  expect(getBadge('One hard thing', 'Missed')).toBeVisible();
  expect(getButton('Done: Morning')).toBeEnabled();
});

test('the date changes at midnight without a tap', async () => {
  await launchApp({ now: '2027-02-10T23:59:30' });
  await advanceTime(30_000);
  expect(screen.getByText('Thursday 11 February')).toBeVisible();
});

test('the greeting is current on returning to the foreground', async () => {
  await launchApp({ now: '2027-02-10T08:00' });
  await setAppState('background');
  jest.setSystemTime(new Date('2027-02-10T19:00'));

  await setAppState('active');

  expect(screen.getByText('good evening, Sam')).toBeVisible();
});

test('a morning ritual chosen at 15:00 is pending, not missed', async () => {
  await launchApp({ now: '2027-02-10T15:00', profile: { assignments: [] } });
  await pressButton('Choose a morning ritual');
  await pressButton('Square up');
  await pressButton('Set as morning');
  await pressButton('Back');

  await openTab('today');

  expect(getBadge('Square up', 'Pending')).toBeVisible();
});

test.each([
  [1, 'Sunday 7 February: 0 rituals done'],
  [2, 'Monday 8 February: 2 rituals done'],
])(
  'the week strip starts on the device’s first weekday %i',
  async (firstWeekday, expectedLabel) => {
    await launchApp({
      phoneState: { firstWeekday },
      ritualLogs: buildRitualLogs('2027-02-08', '2027-02-08'),
    });
    expect(screen.getAllByRole('img')[0]).toHaveAccessibleName(expectedLabel);
  },
);

test('case 1: Done on the leading card at 00:30 logs last night', async () => {
  const services = await launchApp({
    now: '2027-02-11T00:30',
    profile: { assignments: buildAssignments('2027-02-08') },
    ritualLogs: [
      ...buildRitualLogs('2027-02-08', '2027-02-09'),
      buildRitualLog({ localDate: '2027-02-10', slot: 'morning' }),
    ],
  });
  expect(screen.getAllByRole('button', { name: /^Done: / })[0]).toHaveAccessibleName(
    'Done: Last night',
  );

  await pressButton('Done: Last night');
  await saveMoods(2, 3);

  expect(screen.getByText('3-day streak')).toBeVisible();
  expect((await listUploadedRecords(services, 'ritualLogs')).at(-1).id).toBe('2027-02-10_evening');
});

test('three days without an entry bring a welcome back and one small step', async () => {
  await launchApp({
    profile: SINCE_FEBRUARY_1,
    hijacks: [buildHijack({ localDate: '2027-02-07' })],
  });
  await pressButton('Write one line');
  expect(screen.getByLabelText('Editor')).toBeVisible();
});

test('the welcome back disappears once anything is logged', async () => {
  await launchApp({ profile: SINCE_FEBRUARY_1 });
  expect(getButton('Write one line')).toBeVisible();

  await logHijack();

  expect(queryButton('Write one line')).toBeNull();
});
