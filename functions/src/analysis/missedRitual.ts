import { addLocalDays } from '@/lib/domain/localDate';
import { isSlotDone, isSlotOutstanding } from '@/lib/domain/slotState';

import { testDayContrast } from './dayContrast';
import type { Hypothesis } from './hypothesis';
import type { Journal } from './journal';

/** Compares the days after missed and done evenings. The evening before the first day is unknown. */
export function testMissedEvening({ days, slotHistory }: Journal): Hypothesis | null {
  const [afterMissed, afterDone] = [isSlotOutstanding, isSlotDone].map((hasState) =>
    days
      .slice(1)
      .filter((day) => hasState(slotHistory, 'evening', addLocalDays(day.localDate, -1))),
  );
  return testDayContrast({
    kind: 'missedRitual',
    title: 'The day after a missed evening',
    exposed: {
      days: afterMissed,
      label: 'After missed',
      circumstance: 'after a missed evening ritual',
    },
    baseline: { days: afterDone, label: 'After done', circumstance: 'after a completed one' },
  });
}

/** Compares the days of missed and done mornings. The last day's morning may still be open. */
export function testMissedMorning({ days, slotHistory }: Journal): Hypothesis | null {
  const [missedDays, doneDays] = [isSlotOutstanding, isSlotDone].map((hasState) =>
    days.slice(0, -1).filter((day) => hasState(slotHistory, 'morning', day.localDate)),
  );
  return testDayContrast({
    kind: 'missedRitual',
    title: 'Days with a missed morning',
    exposed: {
      days: missedDays,
      label: 'When missed',
      circumstance: 'on days without a morning ritual',
    },
    baseline: { days: doneDays, label: 'When done', circumstance: 'with one' },
  });
}
