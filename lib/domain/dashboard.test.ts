import {
  buildAssignments,
  buildHijack,
  buildRitualLog,
  buildRitualLogs,
  buildUrge,
} from '@/tests/support/records';

import { computeDashboard } from './dashboard';
import { toLocalDate } from './localDate';
import { buildSlotHistory } from './slotState';

function buildDashboard({ ritualLogs = [], assignments = [], ...input }) {
  const history = buildSlotHistory(ritualLogs, assignments);
  const defaults = {
    hijacks: [],
    urges: [],
    merges: [],
    today: '2027-02-10',
    firstWeekdayIndex: 1,
    isSubscribed: true,
  };
  return computeDashboard({ ...defaults, history, ...input });
}

test('consistency is done slots over assigned slots, rounded down', () => {
  const dashboard = buildDashboard({
    assignments: buildAssignments('2027-02-08'),
    ritualLogs: buildRitualLogs('2027-02-08', '2027-02-09'),
  });
  expect(dashboard.consistencyPercent).toBe(66);
});

test('a log in an unassigned slot cannot raise consistency above 100%', () => {
  const dashboard = buildDashboard({
    assignments: buildAssignments('2027-02-10', ['evening']),
    ritualLogs: buildRitualLogs('2027-02-10', '2027-02-10'),
  });
  expect(dashboard.consistencyPercent).toBe(100);
});

test('case 2: the bars around a clock change keep their dates', () => {
  setTimeZone('Europe/Berlin');
  const { ritualsPerDay } = buildDashboard({
    today: toLocalDate(new Date('2027-03-29T00:30')),
    ritualLogs: [
      ...buildRitualLogs('2027-03-27', '2027-03-27'),
      buildRitualLog({ localDate: '2027-03-28' }),
    ],
  });
  expect(ritualsPerDay.slice(-3, -1)).toEqual([
    { localDate: '2027-03-27', count: 2 },
    { localDate: '2027-03-28', count: 1 },
  ]);
});

test.each([
  [0, 2],
  [1, 1],
])(
  'case 8: with first weekday %i, this week has %i hijacks',
  (firstWeekdayIndex, expectedCount) => {
    const hijacks = [
      buildHijack({ localDate: '2027-02-07' }),
      buildHijack({ localDate: '2027-02-08' }),
    ];
    expect(
      buildDashboard({ hijacks, today: '2027-02-08', firstWeekdayIndex }).hijacksPerWeek.at(-1)
        .count,
    ).toBe(expectedCount);
  },
);

test('the top triggers are the three most frequent groups', () => {
  const hijacks = [
    'rain',
    'Late emails!',
    'late email',
    'late email',
    'bad sleep',
    'bad sleep',
    'traffic',
  ].map((trigger) => buildHijack({ trigger }));
  expect(buildDashboard({ hijacks }).topTriggers).toEqual([
    { label: 'late email', count: 3 },
    { label: 'bad sleep', count: 2 },
    { label: 'rain', count: 1 },
  ]);
});

test('free mode includes the seventh day', () => {
  const dashboard = buildDashboard({
    isSubscribed: false,
    hijacks: [buildHijack({ localDate: '2027-02-04' })],
  });
  expect(dashboard.topTriggers).toHaveLength(1);
});

test('free mode contains nothing older than 7 days', () => {
  const dashboard = buildDashboard({
    isSubscribed: false,
    ritualLogs: buildRitualLogs('2027-01-01', '2027-02-03'),
    hijacks: [buildHijack({ localDate: '2027-02-03' })],
    urges: [buildUrge({ localDate: '2027-02-03' })],
  });
  expect(dashboard).toEqual(buildDashboard({ isSubscribed: false }));
});
