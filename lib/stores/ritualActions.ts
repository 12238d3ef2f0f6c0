import type { CustomRitual } from '@/lib/domain/customRitual';
import type { Slot } from '@/lib/domain/fields';
import { buildAssignmentChanges, listAssignedSlots, type Profile } from '@/lib/domain/profile';

import type { MemberStores } from './memberStores';

function getProfile(stores: MemberStores): Profile {
  const { profile } = stores.profile.state.getState();
  if (!profile) throw new Error('Cannot change assignments while the profile is null');
  return profile;
}

/** A null `ritualId` leaves `slot` empty. */
export function assignRitual(
  stores: MemberStores,
  slot: Slot,
  ritualId: string | null,
): Promise<void> {
  return stores.profile.save(
    buildAssignmentChanges(getProfile(stores), slot, ritualId, new Date()),
  );
}

/** Empties the ritual's slots and hides it, keeping the title for its logs. */
export async function removeCustomRitual(
  stores: MemberStores,
  ritual: CustomRitual,
): Promise<void> {
  for (const slot of listAssignedSlots(getProfile(stores), ritual.id)) {
    await assignRitual(stores, slot, null);
  }
  await stores.journal.customRituals.save({ ...ritual, steps: [], removedAt: Date.now() });
}
