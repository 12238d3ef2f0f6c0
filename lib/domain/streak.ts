import { sortBy } from 'es-toolkit/array/sortBy';

import type { Assignment } from './assignments';
import type { Slot } from './fields';
import { toDayNumber } from './localDate';
import type { SlotLog } from './slotState';

export interface StreakInput {
  ritualLogs: readonly SlotLog[];
  assignments: readonly Assignment[];
  today: string;
}

export interface Streak {
  current: number;
  best: number;
}

function indexDoneSlotsByDate(ritualLogs: readonly SlotLog[]): Map<string, Slot | 'both'> {
  const doneSlotsByDate = new Map<string, Slot | 'both'>();
  for (const { localDate, slot } of ritualLogs) {
    const doneSlots = doneSlotsByDate.get(localDate) ?? slot;
    doneSlotsByDate.set(localDate, doneSlots === slot ? slot : 'both');
  }
  return doneSlotsByDate;
}

/**
 * Returns, ascending, the dates up to `today` that have a log and no outstanding slot. It walks
 * dates and `assignments` together, because both grow with the history.
 */
function listCompleteDates({ ritualLogs, assignments, today }: StreakInput): string[] {
  const doneSlotsByDate = indexDoneSlotsByDate(ritualLogs);
  const upcomingAssignments = sortBy(assignments, ['fromDate']).reverse();
  const isAssigned = { morning: false, evening: false };
  const completeDates: string[] = [];
  let nextAssignment = upcomingAssignments.pop();
  for (const localDate of [...doneSlotsByDate.keys()].sort()) {
    if (localDate > today) break;
    while (nextAssignment && nextAssignment.fromDate <= localDate) {
      isAssigned[nextAssignment.slot] = nextAssignment.ritualId !== null;
      nextAssignment = upcomingAssignments.pop();
    }
    const doneSlots = doneSlotsByDate.get(localDate);
    const hasOutstandingSlot =
      (doneSlots === 'morning' && isAssigned.evening) ||
      (doneSlots === 'evening' && isAssigned.morning);
    if (!hasOutstandingSlot) completeDates.push(localDate);
  }
  return completeDates;
}

/**
 * Returns the lengths of the current and the longest run of complete dates. An incomplete `today`
 * does not end the current run. Logs dated after `today`, possible after travel, are ignored.
 */
export function computeStreak({ ritualLogs, assignments, today }: StreakInput): Streak {
  let best = 0;
  let runLength = 0;
  let lastDayNumber = -Infinity;
  for (const localDate of listCompleteDates({ ritualLogs, assignments, today })) {
    const dayNumber = toDayNumber(localDate);
    runLength = dayNumber === lastDayNumber + 1 ? runLength + 1 : 1;
    best = Math.max(best, runLength);
    lastDayNumber = dayNumber;
  }
  const isRunCurrent = lastDayNumber >= toDayNumber(today) - 1;
  return { current: isRunCurrent ? runLength : 0, best };
}
