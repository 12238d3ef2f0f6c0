import { z } from 'zod/v3';

import { addAssignment, assignmentSchema } from './assignments';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  idSchema,
  localTimeSchema,
  SLOTS,
  timestampSchema,
  type Slot,
} from './fields';

export const MAX_DISPLAY_NAME_LENGTH = 40;
export const MAX_SHADOW_DESCRIPTION_LENGTH = 500;
export const DEFAULT_REMINDER_TIMES = { morningReminder: '07:00', eveningReminder: '21:00' };

export const identityFormSchema = z.object({
  displayName: createRequiredTextSchema(MAX_DISPLAY_NAME_LENGTH),
  shadowDescription: createOptionalTextSchema(MAX_SHADOW_DESCRIPTION_LENGTH),
});

/** The fields of `users/{uid}` that its owner writes. */
export const profileFieldsSchema = identityFormSchema.extend({
  appleSub: z.string().min(1).max(255),
  email: z.string().max(320).nullable(),
  createdAt: timestampSchema,
  morningRitualId: idSchema.nullable(),
  eveningRitualId: idSchema.nullable(),
  assignments: z.array(assignmentSchema),
  morningReminder: localTimeSchema,
  eveningReminder: localTimeSchema,
  timezone: z.string().min(1).max(64),
  pushToken: z.string().max(4096).nullable(),
  /** The first reminder that the phone has not scheduled itself; null turns pushes off. */
  nextPushAt: timestampSchema.nullable(),
});

export const profileFieldSchema = profileFieldsSchema.keyof();

export const profileSchema = profileFieldsSchema.extend({
  id: z.string().min(1),
  /** One `updatedAt` per field, so that two devices can change different fields concurrently. */
  fieldUpdatedAt: z.record(profileFieldSchema, timestampSchema),
  // Only the server writes the remaining fields. They are absent until it does.
  entitlementActive: z.boolean().default(false),
  entitlementExpiresAt: timestampSchema.nullable().default(null),
  entitlementIsTrial: z.boolean().default(false),
  lastAnalysisAt: timestampSchema.nullable().default(null),
});

export type IdentityFormValues = z.infer<typeof identityFormSchema>;
export type ProfileFields = z.infer<typeof profileFieldsSchema>;
export type ProfileField = keyof ProfileFields;
export type Profile = z.infer<typeof profileSchema>;
export type ReminderTimes = Pick<Profile, 'morningReminder' | 'eveningReminder'>;

/** Returns the profile changes that assign `ritualId` to `slot` without rescoring the past. */
export function buildAssignmentChanges(
  profile: Pick<Profile, 'assignments'>,
  slot: Slot,
  ritualId: string | null,
  now: Date,
): Partial<ProfileFields> {
  return {
    [`${slot}RitualId`]: ritualId,
    assignments: addAssignment(profile.assignments, slot, ritualId, now),
  };
}

export function listAssignedSlots(profile: Profile, ritualId: string): Slot[] {
  return SLOTS.filter((slot) => profile[`${slot}RitualId`] === ritualId);
}
