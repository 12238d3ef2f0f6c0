import { maxBy, partition } from 'es-toolkit/array';

import { getWeekdayIndex } from '@/lib/domain/localDate';

import { testDayContrast } from './dayContrast';
import type { Hypothesis } from './hypothesis';
import { computeHijacksPerDay, type Journal, type JournalDay } from './journal';

const WEEKDAY_NAMES = 'Sundays Mondays Tuesdays Wednesdays Thursdays Fridays Saturdays'.split(' ');
const WEEKEND_INDEXES = [0, 6];
const WEEKEND_WORDING = { label: 'Weekends', circumstance: 'at weekends' };
const WORKWEEK_WORDING = { label: 'Weekdays', circumstance: 'on weekdays' };

function partitionDays(journal: Journal, weekdayIndexes: number[]): [JournalDay[], JournalDay[]] {
  return partition(journal.days, (day) => weekdayIndexes.includes(getWeekdayIndex(day.localDate)));
}

export function testWeekend(journal: Journal): Hypothesis | null {
  const [weekendDays, otherDays] = partitionDays(journal, WEEKEND_INDEXES);
  return testDayContrast({
    kind: 'dayOfWeek',
    title: 'The weekend',
    exposed: { days: weekendDays, ...WEEKEND_WORDING },
    baseline: { days: otherDays, ...WORKWEEK_WORDING },
  });
}

export function testWorkweek(journal: Journal): Hypothesis | null {
  const [weekendDays, otherDays] = partitionDays(journal, WEEKEND_INDEXES);
  return testDayContrast({
    kind: 'dayOfWeek',
    title: 'Monday to Friday',
    exposed: { days: otherDays, ...WORKWEEK_WORDING },
    baseline: { days: weekendDays, ...WEEKEND_WORDING },
  });
}

export function testBusiestWeekday(journal: Journal): Hypothesis | null {
  const computeRate = (index: number): number =>
    computeHijacksPerDay(partitionDays(journal, [index])[0]);
  const weekdayIndex = maxBy([...WEEKDAY_NAMES.keys()], computeRate) ?? 0;
  const name = WEEKDAY_NAMES[weekdayIndex];
  const [days, otherDays] = partitionDays(journal, [weekdayIndex]);
  const hypothesis = testDayContrast({
    kind: 'dayOfWeek',
    title: name,
    exposed: { days, label: name, circumstance: `on ${name}` },
    baseline: { days: otherDays, label: 'Other days', circumstance: 'in the rest of the week' },
  });
  // The weekday is the best of seven, so its p-value takes a Bonferroni correction.
  return hypothesis && { ...hypothesis, pValue: hypothesis.pValue * WEEKDAY_NAMES.length };
}
