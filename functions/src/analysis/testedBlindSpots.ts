import { uniqBy } from 'es-toolkit/array';

import { testBusiestWeekday, testWeekend, testWorkweek } from './dayOfWeek';
import type { Hypothesis } from './hypothesis';
import { countDates, type Journal } from './journal';
import { testMissedEvening, testMissedMorning } from './missedRitual';
import { selectSignificant } from './significance';
import { testTimeOfDay } from './timeOfDay';

export const MIN_TESTED_HIJACK_COUNT = 8;
export const MIN_TESTED_DATE_COUNT = 5;

/** `weight` is the test's percentage of the false-positive budget. */
const WEIGHTED_TESTS = [
  { runTest: testWeekend, weight: 34 },
  { runTest: testMissedEvening, weight: 30 },
  { runTest: testTimeOfDay, weight: 24 },
  { runTest: testBusiestWeekday, weight: 6 },
  { runTest: testMissedMorning, weight: 4 },
  { runTest: testWorkweek, weight: 2 },
];

export function hasTestableHijacks({ hijacks }: Journal): boolean {
  return hijacks.length >= MIN_TESTED_HIJACK_COUNT && countDates(hijacks) >= MIN_TESTED_DATE_COUNT;
}

/** Returns the supported hypotheses, strongest first, and at most one of each kind. */
export function findSupportedHypotheses(journal: Journal): Hypothesis[] {
  if (!hasTestableHijacks(journal)) return [];
  const results = WEIGHTED_TESTS.map(({ runTest, weight }) => {
    const hypothesis = runTest(journal);
    return { hypothesis, weight, pValue: hypothesis?.pValue ?? 1 };
  });
  const hypotheses = selectSignificant(results).flatMap(({ hypothesis }) => hypothesis ?? []);
  return uniqBy(hypotheses, ({ blindSpot }) => blindSpot.kind);
}
