import { union } from 'es-toolkit/array/union';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  profileFieldSchema,
  profileSchema,
  type Profile,
  type ProfileFields,
} from '@/lib/domain/profile';
import { computeNextUpdatedAt } from '@/lib/domain/record';
import type { StoredValue } from '@/lib/sync/storedValue';
import { localProfileSchema, type LocalProfile } from '@/lib/sync/syncProfile';

import { UPLOAD_DELAY_MS, type StoreContext } from './storeContext';

export interface ProfileState {
  /** Null until the member has onboarded or the profile is downloaded. */
  profile: Profile | null;
  isPending: boolean;
}

export interface ProfileStore {
  state: StoreApi<ProfileState>;
  local: StoredValue<LocalProfile | null>;
  /** Stores and queues the fields of `changes` that differ. The first save needs every field. */
  save(changes: Partial<ProfileFields>): Promise<void>;
}

export function createProfileStore({
  userId,
  memberStorage,
  getNowMs,
  requestUpload,
}: StoreContext): ProfileStore {
  const state = createStore<ProfileState>(() => ({ profile: null, isPending: false }));
  const local = memberStorage.createValue('profile', {
    schema: localProfileSchema.nullable(),
    initialValue: null,
    onChange(value) {
      if (!value) return;
      state.setState({ profile: value.profile, isPending: value.pendingFields.length > 0 });
    },
  });

  function applyChanges(
    current: LocalProfile | null,
    changes: Partial<ProfileFields>,
  ): LocalProfile | null {
    const previous = current?.profile;
    const profile = profileSchema.parse({
      id: userId,
      fieldUpdatedAt: {},
      ...previous,
      ...changes,
    });
    const changedFields = profileFieldSchema.options.filter(
      (field) => !isEqual(profile[field], previous?.[field]),
    );
    if (changedFields.length === 0) return current;

    const fieldUpdatedAt = { ...profile.fieldUpdatedAt };
    for (const field of changedFields) {
      fieldUpdatedAt[field] = computeNextUpdatedAt(getNowMs(), fieldUpdatedAt[field]);
    }
    return {
      profile: { ...profile, fieldUpdatedAt },
      pendingFields: union(current?.pendingFields ?? [], changedFields),
    };
  }

  return {
    state,
    local,
    async save(changes) {
      await local.update((current) => applyChanges(current, changes));
      if (state.getState().isPending) requestUpload(UPLOAD_DELAY_MS);
    },
  };
}
