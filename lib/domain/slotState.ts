import { getAssignedRitualId, type Assignment } from './assignments';
import { SLOTS, type Slot } from './fields';
import { toLocalDate } from './localDate';
import type { RitualLog } from './ritualLog';
import { isSlotClosed } from './slotHours';

export type SlotState = 'pending' | 'done' | 'missed';
export type SlotLog = Pick<RitualLog, 'localDate' | 'slot'>;

/** What the slot rules need to know about a member, indexed for lookup by date. */
export interface SlotHistory {
  assignments: readonly Assignment[];
  doneDates: Record<Slot, ReadonlySet<string>>;
}

const doneDatesByLogs = new WeakMap<readonly SlotLog[], SlotHistory['doneDates']>();

function indexDoneDates(ritualLogs: readonly SlotLog[]): SlotHistory['doneDates'] {
  const doneDates = { morning: new Set<string>(), evening: new Set<string>() };
  for (const log of ritualLogs) doneDates[log.slot].add(log.localDate);
  return doneDates;
}

/** Callers that pass the same `ritualLogs` array share one index, so it must not be mutated. */
export function buildSlotHistory(
  ritualLogs: readonly SlotLog[],
  assignments: readonly Assignment[],
): SlotHistory {
  const doneDates = doneDatesByLogs.get(ritualLogs) ?? indexDoneDates(ritualLogs);
  doneDatesByLogs.set(ritualLogs, doneDates);
  return { assignments, doneDates };
}

export function isSlotDone(history: SlotHistory, slot: Slot, localDate: string): boolean {
  return history.doneDates[slot].has(localDate);
}

/** Returns whether `slot` was assigned on `localDate` and has no log. */
export function isSlotOutstanding(history: SlotHistory, slot: Slot, localDate: string): boolean {
  return (
    !isSlotDone(history, slot, localDate) &&
    getAssignedRitualId(history.assignments, slot, localDate) !== null
  );
}

/** An unassigned slot is never missed: it stays pending, and counts only if it gets a log. */
export function getSlotState(
  history: SlotHistory,
  slot: Slot,
  localDate: string,
  now: Date,
): SlotState {
  if (isSlotDone(history, slot, localDate)) return 'done';
  const isMissed =
    isSlotOutstanding(history, slot, localDate) && isSlotClosed(slot, localDate, now);
  return isMissed ? 'missed' : 'pending';
}

/** Returns the slots that still need a log for today to count towards the streak. */
export function listOutstandingSlots(history: SlotHistory, now: Date): Slot[] {
  return SLOTS.filter((slot) => isSlotOutstanding(history, slot, toLocalDate(now)));
}
