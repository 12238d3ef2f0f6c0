import type { Assignment } from './assignments';
import { toDayNumber } from './localDate';
import { buildSlotHistory, isSlotOutstanding, type SlotHistory, type SlotLog } from './slotState';

export interface StreakInput {
  ritualLogs: readonly SlotLog[];
  assignments: readonly Assignment[];
  today: string;
}

export interface Streak {
  current: number;
  best: number;
}

/** Returns, ascending, the dates up to `today` that have a log and no outstanding slot. */
function listCompleteDates(history: SlotHistory, today: string): string[] {
  const loggedDates = new Set([...history.doneDates.morning, ...history.doneDates.evening]);
  return [...loggedDates]
    .filter(
      (localDate) =>
        localDate <= today &&
        !isSlotOutstanding(history, 'morning', localDate) &&
        !isSlotOutstanding(history, 'evening', localDate),
    )
    .sort();
}

/**
 * Returns the lengths of the current and the longest run of complete dates. An incomplete `today`
 * does not end the current run. Logs dated after `today`, possible after travel, are ignored.
 */
export function computeStreak({ ritualLogs, assignments, today }: StreakInput): Streak {
  let best = 0;
  let runLength = 0;
  let lastDayNumber = -Infinity;
  for (const localDate of listCompleteDates(buildSlotHistory(ritualLogs, assignments), today)) {
    const dayNumber = toDayNumber(localDate);
    runLength = dayNumber === lastDayNumber + 1 ? runLength + 1 : 1;
    best = Math.max(best, runLength);
    lastDayNumber = dayNumber;
  }
  const isRunCurrent = lastDayNumber >= toDayNumber(today) - 1;
  return { current: isRunCurrent ? runLength : 0, best };
}
