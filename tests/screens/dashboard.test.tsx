import { fireEvent, screen } from '@testing-library/react-native';

import { buildHijack, buildRitualLogs } from '@/tests/support/records';

import {
  emitEvent,
  getButton,
  launchApp,
  openTab,
  pressButton,
  pressControl,
  SUBSCRIBED,
} from './support';

function buildHijacks(...triggers) {
  return triggers.map((trigger) => buildHijack({ trigger }));
}

async function mergeTriggers(firstLabel, secondLabel) {
  await pressButton('See all triggers, or merge two');
  await pressControl('checkbox', firstLabel);
  await pressControl('checkbox', secondLabel);
  await pressButton('Merge these two');
}

test('consistency shows a dash when no slot is assigned', async () => {
  await launchApp({ url: '/dashboard', profile: { assignments: [] } });
  expect(screen.getByRole('img', { name: 'Consistency over 7 days: –' })).toBeVisible();
});

test('a free member sees the true streak', async () => {
  await launchApp({ url: '/dashboard', ritualLogs: buildRitualLogs('2027-01-21', '2027-02-09') });
  expect(screen.getByRole('img', { name: 'Current streak: 20' })).toBeVisible();
});

test('the locked part of a chart leads to the paywall', async () => {
  await launchApp({ url: '/dashboard' });
  await emitEvent(() =>
    fireEvent.press(screen.getAllByRole('button', { name: 'Unlock history' })[0]),
  );
  expect(getButton('Start trial')).toBeVisible();
});

test('tapping a point shows its value', async () => {
  await launchApp({
    url: '/dashboard',
    profile: SUBSCRIBED,
    hijacks: [buildHijack({ localDate: '2027-02-03' })],
  });
  const chart = screen.getByRole('slider', {
    name: 'Hijacks per week, oldest first: 0, 0, 0, 0, 0, 0, 1, 0',
  });
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });

  fireEvent(chart, 'responderGrant', { nativeEvent: { locationX: 260 } });

  expect(screen.getByText('Week of 1 Feb: 1')).toBeVisible();
});

test('a deleted hijack leaves the chart at once', async () => {
  await launchApp({ url: '/dashboard', hijacks: buildHijacks('late email') });
  await openTab('log');
  await pressButton('late email');
  await pressButton('Delete entry');
  await pressButton('Delete');

  await openTab('dashboard');

  expect(screen.getByText('This week: 0')).toBeVisible();
});

describe('after merging two triggers', () => {
  beforeEach(async () => {
    await launchApp({
      url: '/dashboard',
      hijacks: buildHijacks('slack ping', 'late email', 'late email'),
    });
    await mergeTriggers('slack ping', 'late email');
  });

  test('they count as the more frequent one', () => {
    expect(screen.getByRole('checkbox')).toHaveTextContent(/late email3 hijacks/);
  });

  test('the top triggers show only that one', async () => {
    await pressButton('Back');
    expect(screen.getByText('late email')).toBeVisible();
    expect(screen.queryByText('slack ping')).toBeNull();
  });

  test('the hijack form offers only that one', async () => {
    await pressButton('Back');
    await openTab('today');
    await pressButton('I got hijacked');
    expect(screen.queryByRole('checkbox', { name: 'slack ping' })).toBeNull();
  });

  test('Undo separates them', async () => {
    await pressButton('Undo merging slack ping');
    expect(screen.getAllByRole('checkbox')).toHaveLength(2);
  });
});

test.each([
  ['a free member', {}, '1 hijack'],
  ['a subscriber', SUBSCRIBED, '2 hijacks'],
])('the trigger list counts only the days that %s may see', async (_, profile, expectedText) => {
  const hijacks = [
    buildHijack({ localDate: '2027-02-03' }),
    buildHijack({ localDate: '2027-02-04' }),
  ];
  await launchApp({ url: '/triggers', now: '2027-02-10T08:00', profile, hijacks });
  expect(screen.getByText(expectedText)).toBeVisible();
});
