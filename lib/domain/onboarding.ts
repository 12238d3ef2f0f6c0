import { addAssignment } from './assignments';
import { SLOTS, type Slot } from './fields';
import type { Member } from './member';
import type { IdentityFormValues, ProfileFields, ReminderTimes } from './profile';

export type RitualIds = Record<Slot, string | null>;

export const NO_RITUALS: RitualIds = { morning: null, evening: null };

interface OnboardingAnswers {
  identity: IdentityFormValues;
  ritualIds: RitualIds;
  reminderTimes: ReminderTimes;
}

export function buildInitialProfile(
  { appleSub, email }: Member,
  { identity, ritualIds, reminderTimes }: OnboardingAnswers,
  now: Date,
): ProfileFields {
  const assignedSlots = SLOTS.filter((slot) => ritualIds[slot] !== null);
  return {
    ...identity,
    ...reminderTimes,
    appleSub,
    email,
    createdAt: now.getTime(),
    morningRitualId: ritualIds.morning,
    eveningRitualId: ritualIds.evening,
    assignments: assignedSlots.flatMap((slot) => addAssignment([], slot, ritualIds[slot], now)),
    timezone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    pushToken: null,
    nextPushAt: null,
  };
}
