import { assert, property } from 'fast-check';

import { buildAssignments, buildRitualLog, buildRitualLogs } from '@/tests/support/records';
import {
  DATES,
  dateArbitrary,
  journalArbitrary,
  PROPERTY_OPTIONS,
  slotArbitrary,
  timeZoneArbitrary,
} from '@/tests/support/slotArbitraries';

import { getAssignedRitualId } from './assignments';
import { SLOTS } from './fields';
import { computeStreak } from './streak';

const assignments = buildAssignments('2027-02-01');
const firstThreeDays = buildRitualLogs('2027-02-01', '2027-02-03');
const fourthMorning = buildRitualLog({ localDate: '2027-02-04', slot: 'morning' });

test('an incomplete today does not end the streak', () => {
  const ritualLogs = [...firstThreeDays, fourthMorning];
  expect(computeStreak({ ritualLogs, assignments, today: '2027-02-04' }).current).toBe(3);
});

test('an incomplete yesterday ends the streak and keeps the best', () => {
  const ritualLogs = [...firstThreeDays, fourthMorning];
  expect(computeStreak({ ritualLogs, assignments, today: '2027-02-05' })).toEqual({
    current: 0,
    best: 3,
  });
});

test('case 5: assigning a second slot does not rescore the past', () => {
  const streak = computeStreak({
    ritualLogs: buildRitualLogs('2027-02-01', '2027-02-10', ['morning']),
    assignments: [
      ...buildAssignments('2027-02-01', ['morning']),
      ...buildAssignments('2027-02-11', ['evening']),
    ],
    today: '2027-02-11',
  });
  expect(streak.current).toBe(10);
});

test('a past date with no counted slot ends a streak', () => {
  const ritualLogs = [...firstThreeDays, buildRitualLog({ localDate: '2027-02-05' })];
  expect(computeStreak({ ritualLogs, assignments: [], today: '2027-02-05' })).toEqual({
    current: 1,
    best: 3,
  });
});

test('logs dated after today are ignored', () => {
  expect(computeStreak({ ritualLogs: firstThreeDays, assignments, today: '2027-02-02' })).toEqual({
    current: 2,
    best: 2,
  });
});

/** Applies the streak's definition to each date in turn. */
function computeReferenceStreak(journal) {
  const marks = DATES.filter((localDate) => localDate <= journal.today).map((localDate) => {
    const isDone = (slot) =>
      journal.ritualLogs.some((log) => log.slot === slot && log.localDate === localDate);
    const countedSlots = SLOTS.filter(
      (slot) => isDone(slot) || getAssignedRitualId(journal.assignments, slot, localDate),
    );
    return countedSlots.length > 0 && countedSlots.every(isDone) ? 'x' : '-';
  });
  const runLengths = marks
    .join('')
    .replace(/-$/, '')
    .split('-')
    .map((run) => run.length);
  return { current: runLengths.at(-1), best: Math.max(...runLengths) };
}

test('property: the streak equals its date-by-date definition in every time zone', () => {
  const streakProperty = property(journalArbitrary, timeZoneArbitrary, (journal, timeZone) => {
    setTimeZone(timeZone);
    expect(computeStreak(journal)).toEqual(computeReferenceStreak(journal));
  });
  assert(streakProperty, PROPERTY_OPTIONS);
});

test('property: adding a log never shortens the current streak', () => {
  const streakProperty = property(
    journalArbitrary,
    dateArbitrary,
    slotArbitrary,
    (journal, localDate, slot) => {
      const ritualLogs = [...journal.ritualLogs, { localDate, slot }];
      expect(computeStreak({ ...journal, ritualLogs }).current).toBeGreaterThanOrEqual(
        computeStreak(journal).current,
      );
    },
  );
  assert(streakProperty, PROPERTY_OPTIONS);
});
