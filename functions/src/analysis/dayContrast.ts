import { round, sum } from 'es-toolkit/math';
import { upperFirst } from 'es-toolkit/string';

import type { BlindSpotKind } from '@/lib/domain/report';

import type { Hypothesis } from './hypothesis';
import { computeHijacksPerDay, listHijacks, listIds, type JournalDay } from './journal';
import { shuffleValues } from './random';
import { estimatePValue } from './significance';
import { formatCount } from './wording';

const MIN_DAY_COUNT = 3;

interface DaySet {
  days: JournalDay[];
  /** Labels the set's bar in the comparison. */
  label: string;
  /** An adverbial phrase, such as "at the weekend". */
  circumstance: string;
}

interface DayContrast {
  kind: BlindSpotKind;
  title: string;
  exposed: DaySet;
  baseline: DaySet;
}

function describeDaySet({ days, circumstance }: DaySet): string {
  const hijackCount = formatCount(listHijacks(days).length, 'hijack');
  return `${upperFirst(circumstance)}, you logged ${hijackCount} in ${days.length} days.`;
}

/**
 * Tests whether the `exposed` days have more hijacks than the `baseline` days. Whole days are
 * permuted, so one bad day is one observation. Returns null if either set is too small.
 */
export function testDayContrast({
  kind,
  title,
  exposed,
  baseline,
}: DayContrast): Hypothesis | null {
  if (Math.min(exposed.days.length, baseline.days.length) < MIN_DAY_COUNT) return null;

  const hijackCounts = [...exposed.days, ...baseline.days].map((day) => day.hijacks.length);
  const sumExposed = (counts: number[]): number => sum(counts.slice(0, exposed.days.length));
  return {
    pValue: estimatePValue(sumExposed(hijackCounts), (random) =>
      sumExposed(shuffleValues(hijackCounts, random)),
    ),
    circumstance: exposed.circumstance,
    blindSpot: {
      kind,
      title,
      description: `${describeDaySet(exposed)} ${describeDaySet(baseline)}`,
      comparison: {
        unit: 'perDay',
        values: [exposed, baseline].map(({ label, days }) => ({
          label,
          value: round(computeHijacksPerDay(days), 1),
        })),
      },
      entryIds: listIds(listHijacks(exposed.days)),
    },
  };
}
