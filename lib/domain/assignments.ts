import { z } from 'zod/v3';

import { idSchema, localDateSchema, slotSchema, type Slot } from './fields';
import { addLocalDays, toLocalDate } from './localDate';
import { isSlotClosed } from './slotHours';

/** From `fromDate` until the slot's next assignment, `slot` has `ritualId`; null means none. */
export const assignmentSchema = z.object({
  slot: slotSchema,
  ritualId: idSchema.nullable(),
  fromDate: localDateSchema,
});

export type Assignment = z.infer<typeof assignmentSchema>;

/** Returns the ritual assigned to `slot` on `localDate`. `assignments` may be in any order. */
export function getAssignedRitualId(
  assignments: readonly Assignment[],
  slot: Slot,
  localDate: string,
): string | null {
  let latest: Assignment | undefined;
  for (const assignment of assignments) {
    if (assignment.slot !== slot || assignment.fromDate > localDate) continue;
    if (!latest || assignment.fromDate >= latest.fromDate) latest = assignment;
  }
  return latest?.ritualId ?? null;
}

/** Adds an assignment that starts today while `slot` is open, otherwise tomorrow. */
export function addAssignment(
  assignments: readonly Assignment[],
  slot: Slot,
  ritualId: string | null,
  now: Date,
): Assignment[] {
  const today = toLocalDate(now);
  const fromDate = isSlotClosed(slot, today, now) ? addLocalDays(today, 1) : today;
  const retained = assignments.filter(
    (assignment) => assignment.slot !== slot || assignment.fromDate < fromDate,
  );
  return [...retained, { slot, ritualId, fromDate }];
}

/** Returns the union of two histories; `preferred` wins where slot and `fromDate` are equal. */
export function mergeAssignments(
  preferred: readonly Assignment[],
  other: readonly Assignment[],
): Assignment[] {
  const additions = other.filter(
    ({ slot, fromDate }) =>
      !preferred.some((assignment) => assignment.slot === slot && assignment.fromDate === fromDate),
  );
  return [...preferred, ...additions];
}
