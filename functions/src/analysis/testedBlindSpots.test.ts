import { range } from 'es-toolkit/math';

import { addLocalDays, getWeekdayIndex, listLocalDates } from '@/lib/domain/localDate';
import { buildAssignments, buildHijack, buildRitualLogs } from '@/tests/support/records';

import { buildJournal, listIds } from './journal';
import { selectEntries } from './selectEntries';
import { findSupportedHypotheses } from './testedBlindSpots';

const PERIOD = { periodStart: '2027-02-01', periodEnd: '2027-03-02' };
const DATES = listLocalDates(PERIOD.periodStart, PERIOD.periodEnd);
const SCATTERED_DATES = [1, 3, 7, 12, 16, 20, 25].map((index) => DATES[index]);
const ALL_LOGS = buildRitualLogs(PERIOD.periodStart, PERIOD.periodEnd);

function findBlindSpots(fields) {
  const assignments = buildAssignments(PERIOD.periodStart);
  const journal = buildJournal({
    ...PERIOD,
    ritualLogs: ALL_LOGS,
    dumps: [],
    assignments,
    ...fields,
  });
  return findSupportedHypotheses(journal).map(({ blindSpot }) => blindSpot);
}

/** Returns `dailyCount` hijacks on each of `dates`, spread evenly over the waking hours. */
function buildSpreadHijacks(dates, dailyCount) {
  return dates
    .flatMap((localDate) => range(dailyCount).map(() => localDate))
    .map((localDate, index) => {
      const hour = String(7 + ((index * 5) % 16)).padStart(2, '0');
      return buildHijack({ localDate, localTime: `${hour}:00` });
    });
}

function omitLogs(slot, dates) {
  return ALL_LOGS.filter((log) => log.slot !== slot || !dates.includes(log.localDate));
}

test('evenly spread hijacks have no blind spot', () => {
  expect(findBlindSpots({ hijacks: buildSpreadHijacks(DATES, 1) })).toEqual([]);
});

test('one bad Saturday night is no pattern', () => {
  const burst = range(20).map(() => buildHijack({ localDate: '2027-02-06', localTime: '21:00' }));
  expect(
    findBlindSpots({ hijacks: [...burst, ...buildSpreadHijacks(SCATTERED_DATES, 1)] }),
  ).toEqual([]);
});

test('finds a window that spans midnight', () => {
  const hijacks = DATES.slice(0, 20).map((localDate, index) =>
    buildHijack({ localDate, localTime: index < 10 ? '01:15' : '22:40' }),
  );
  expect(findBlindSpots({ hijacks })).toMatchObject([
    {
      kind: 'timeOfDay',
      description:
        '20 of your 20 hijacks came between half past ten at night and half past two in the morning.',
      entryIds: listIds(hijacks),
    },
  ]);
});

test.each([
  ['The weekend', [0, 6], 2],
  ['Mondays', [1], 3],
  ['Monday to Friday', [1, 2, 3, 4, 5], 1],
])('finds "%s"', (title, weekdayIndexes, dailyCount) => {
  const dates = DATES.filter((date) => weekdayIndexes.includes(getWeekdayIndex(date)));
  expect(findBlindSpots({ hijacks: buildSpreadHijacks(dates, dailyCount) })).toMatchObject([
    { kind: 'dayOfWeek', title },
  ]);
});

describe('missed rituals', () => {
  const hijacks = buildSpreadHijacks(SCATTERED_DATES, 2);
  const previousDates = SCATTERED_DATES.map((date) => addLocalDays(date, -1));

  test('compares the days after missed and done evenings', () => {
    expect(
      findBlindSpots({ hijacks, ritualLogs: omitLogs('evening', previousDates) }),
    ).toMatchObject([
      {
        kind: 'missedRitual',
        comparison: {
          unit: 'perDay',
          values: [
            { label: 'After missed', value: 2 },
            { label: 'After done', value: 0 },
          ],
        },
      },
    ]);
  });

  test('finds hijacks on the days of missed mornings', () => {
    expect(
      findBlindSpots({ hijacks, ritualLogs: omitLogs('morning', SCATTERED_DATES) }),
    ).toMatchObject([{ title: 'Days with a missed morning' }]);
  });

  test('an unassigned evening is not missed', () => {
    const ritualLogs = omitLogs('evening', previousDates);
    expect(findBlindSpots({ hijacks, ritualLogs, assignments: [] })).toEqual([]);
  });
});

test('days that the entry cap drops or truncates are left out', () => {
  const entries = { ritualLogs: ALL_LOGS, hijacks: buildSpreadHijacks(DATES, 13), dumps: [] };
  const { days } = buildJournal({ ...selectEntries(entries, PERIOD), assignments: [] });
  expect(days.map((day) => day.hijacks.length)).toEqual(Array(13).fill(13));
});
