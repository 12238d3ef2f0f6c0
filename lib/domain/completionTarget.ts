import { getAssignedRitualId } from './assignments';
import type { Slot } from './fields';
import { addLocalDays, toLocalDate } from './localDate';
import type { RitualLog } from './ritualLog';
import { getDayPeriod } from './slotHours';
import { isSlotDone, type SlotHistory } from './slotState';

/** What a completion is logged as. */
export type CompletionTarget = Pick<RitualLog, 'ritualId' | 'slot' | 'localDate'>;

function findMissedYesterday(
  history: SlotHistory,
  slot: Slot,
  today: string,
): CompletionTarget | null {
  const localDate = addLocalDays(today, -1);
  const ritualId = getAssignedRitualId(history.assignments, slot, localDate);
  return ritualId && !isSlotDone(history, slot, localDate) ? { ritualId, slot, localDate } : null;
}

/** Returns yesterday's missed slot as the alternative to a `target` dated `today`. */
export function findBackdateTarget(
  history: SlotHistory,
  target: CompletionTarget,
  today: string,
): CompletionTarget | null {
  return target.localDate === today ? findMissedYesterday(history, target.slot, today) : null;
}

/** Returns last night's missed evening from 00:00 until 04:00, and null at other times. */
export function findLastNightTarget(history: SlotHistory, now: Date): CompletionTarget | null {
  if (getDayPeriod(now) !== 'night') return null;
  return findMissedYesterday(history, 'evening', toLocalDate(now));
}
