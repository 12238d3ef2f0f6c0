import { union } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { z } from 'zod';

import { mergeAssignments, type Assignment } from '@/lib/domain/assignments';
import { SLOTS } from '@/lib/domain/fields';
import {
  profileFieldSchema,
  profileSchema,
  type Profile,
  type ProfileField,
} from '@/lib/domain/profile';
import { computeNextUpdatedAt } from '@/lib/domain/record';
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

/** Keeps both devices' history. Per slot, the device that chose its ritual last wins a shared date. */
function mergeAssignmentHistories(local: Profile, remote: Profile): Assignment[] {
  return SLOTS.flatMap((slot) => {
    const isLocalPreferred = isFieldNewer(local, remote, `${slot}RitualId`);
    const [preferred, other] = isLocalPreferred ? [local, remote] : [remote, local];
    return mergeAssignments(preferred.assignments, other.assignments).filter(
      (assignment) => assignment.slot === slot,
    );
  });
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

  const assignmentsUpdatedAt = computeNextUpdatedAt(
    fieldUpdatedAt.assignments ?? 0,
    remote.fieldUpdatedAt.assignments,
  );
  return {
    profile: {
      ...profile,
      assignments: mergeAssignmentHistories(local.profile, remote),
      fieldUpdatedAt: { ...fieldUpdatedAt, assignments: assignmentsUpdatedAt },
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
