import { sortBy } from 'es-toolkit/array/sortBy';
import { union } from 'es-toolkit/array/union';
import { pick } from 'es-toolkit/object/pick';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { z } from 'zod/v3';

import { mergeAssignments, type Assignment } from '@/lib/domain/assignments';
import { SLOTS, type Slot } from '@/lib/domain/fields';
import {
  profileFieldSchema,
  profileSchema,
  type Profile,
  type ProfileField,
} from '@/lib/domain/profile';
import type { RemoteJournal } from '@/lib/services/remoteJournal';

import type { StoredValue } from './storedValue';

export const localProfileSchema = z.object({
  profile: profileSchema,
  pendingFields: z.array(profileFieldSchema),
});

export type LocalProfile = z.infer<typeof localProfileSchema>;

function isFieldNewer(profile: Profile, other: Profile, field: ProfileField): boolean {
  return (profile.fieldUpdatedAt[field] ?? 0) > (other.fieldUpdatedAt[field] ?? 0);
}

/** Keeps both devices' history of `slot`. The ritual chosen last applies from its date onwards. */
function mergeSlotAssignments(local: Profile, remote: Profile, slot: Slot): Assignment[] {
  const field = `${slot}RitualId` as const;
  const [newer, older] = isFieldNewer(remote, local, field) ? [remote, local] : [local, remote];
  const newerHistory = newer.assignments.filter((assignment) => assignment.slot === slot);
  const olderHistory = older.assignments.filter((assignment) => assignment.slot === slot);
  const history = mergeAssignments(newerHistory, olderHistory);
  if (newerHistory.length === 0 || !isFieldNewer(newer, older, field)) return history;
  return history.filter(({ fromDate }) =>
    newerHistory.some((assignment) => assignment.fromDate >= fromDate),
  );
}

/** Returns `remote` overlaid with the pending local fields that are newer than the server's. */
export function reconcileProfile(local: LocalProfile | null, remote: Profile): LocalProfile {
  if (!local) return { profile: remote, pendingFields: [] };

  const pendingFields = local.pendingFields.filter((field) =>
    isFieldNewer(local.profile, remote, field),
  );
  const fieldUpdatedAt = {
    ...remote.fieldUpdatedAt,
    ...pick(local.profile.fieldUpdatedAt, pendingFields),
  };
  const profile = { ...remote, ...pick(local.profile, pendingFields), fieldUpdatedAt };
  if (!local.pendingFields.includes('assignments')) return { profile, pendingFields };

  const assignments = SLOTS.flatMap((slot) => mergeSlotAssignments(local.profile, remote, slot));
  // With the lowest valid stamp, the write is denied if another device writes after this merge.
  const assignmentsStamp = (remote.fieldUpdatedAt.assignments ?? 0) + 1;
  return {
    profile: {
      ...profile,
      assignments: sortBy(assignments, ['fromDate']),
      fieldUpdatedAt: { ...fieldUpdatedAt, assignments: assignmentsStamp },
    },
    pendingFields: union(pendingFields, ['assignments']),
  };
}

/** Adopts the server's profile, then uploads the fields that remain pending. */
export async function syncProfile(
  remote: RemoteJournal,
  localProfile: StoredValue<LocalProfile | null>,
): Promise<void> {
  const remoteProfile = await remote.readProfile();
  if (remoteProfile) {
    await localProfile.update((current) => {
      const reconciled = reconcileProfile(current, remoteProfile);
      return isEqual(reconciled, current) ? current : reconciled;
    });
  }

  const uploaded = await localProfile.read();
  if (!uploaded || uploaded.pendingFields.length === 0) return;
  await remote.writeProfileFields(uploaded.profile, uploaded.pendingFields);
  await localProfile.update(
    (current) =>
      current && {
        ...current,
        pendingFields: current.pendingFields.filter((field) =>
          isFieldNewer(current.profile, uploaded.profile, field),
        ),
      },
  );
}
