import type { z } from 'zod/v3';

import { getAssignedRitualId, mergeAssignments, type Assignment } from './assignments';
import { SLOTS } from './fields';
import { toLocalDate } from './localDate';
import { profileSchema, type Profile, type ProfileFields } from './profile';

/** The only profile fields that a restore reads. */
export const restorableProfileSchema = profileSchema.pick({
  id: true,
  assignments: true,
  shadowDescription: true,
});

export type RestorableProfile = z.infer<typeof restorableProfileSchema>;

/** Applies the `restored` history to the dates before `startDate`, and to no later date. */
function prependAssignments(
  current: Assignment[],
  restored: Assignment[],
  startDate: string,
): Assignment[] {
  const earlierAssignments = restored.filter(({ fromDate }) => fromDate < startDate);
  const merged = mergeAssignments(current, earlierAssignments);
  if (merged.length === current.length) return current;

  const startAssignments = SLOTS.map((slot) => ({
    slot,
    ritualId: getAssignedRitualId(current, slot, startDate),
    fromDate: startDate,
  }));
  return mergeAssignments(merged, startAssignments);
}

/** Returns what `restored` adds to `profile` without overriding a choice made in this account. */
export function buildRestoredProfileChanges(
  profile: Profile,
  restored: RestorableProfile,
): Partial<ProfileFields> {
  const changes: Partial<ProfileFields> = {};
  const startDate = toLocalDate(new Date(profile.createdAt));
  const assignments = prependAssignments(profile.assignments, restored.assignments, startDate);
  if (assignments !== profile.assignments) changes.assignments = assignments;

  const isOtherAccount = restored.id !== profile.id;
  if (isOtherAccount && !profile.shadowDescription && restored.shadowDescription) {
    changes.shadowDescription = restored.shadowDescription;
  }
  return changes;
}
