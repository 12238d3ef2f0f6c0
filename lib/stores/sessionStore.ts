import { createStore, type StoreApi } from 'zustand/vanilla';

import { memberSchema, type Member } from '@/lib/domain/member';
import type { Services } from '@/lib/services/services';
import { createStoredValue } from '@/lib/sync/storedValue';

import { countUnsyncedChanges } from './accountActions';
import { createMemberStores } from './memberStores';

export interface SessionState {
  isLoading: boolean;
  member: Member | null;
}

export interface SessionStore {
  state: StoreApi<SessionState>;
  /** Follows the sign-in. Returns the function that stops it. */
  start(): () => void;
}

type SessionServices = Pick<Services, 'storage' | 'auth' | 'createRemoteJournal' | 'reportError'>;

/**
 * Firebase confirms a persisted sign-in over the network before reporting it, which takes up to a
 * minute on a poor connection. The store therefore starts with the member it last saw.
 */
export function createSessionStore(services: SessionServices): SessionStore {
  const { storage, auth, reportError } = services;
  const state = createStore<SessionState>(() => ({ isLoading: true, member: null }));
  const lastMember = createStoredValue(storage, 'halflight/session', {
    schema: memberSchema.nullable(),
    initialValue: null,
  });

  async function restoreLastMember(): Promise<void> {
    const member = await lastMember.read();
    if (member && state.getState().isLoading) state.setState({ isLoading: false, member });
  }

  /** The server also ends sessions. Unsynced changes then wait for the member's next sign-in. */
  async function clearSyncedJournal(member: Member): Promise<void> {
    const remote = services.createRemoteJournal(member.userId);
    const stores = createMemberStores({ member, storage, remote, reportError });
    if ((await countUnsyncedChanges(stores)) === 0) await stores.memberStorage.clear();
  }

  async function applyMemberChange(member: Member | null): Promise<void> {
    state.setState({ isLoading: false, member });
    const previousMember = await lastMember.read();
    if (previousMember?.userId === member?.userId) return;
    await lastMember.update(() => member);
    if (previousMember) await clearSyncedJournal(previousMember);
  }

  return {
    state,
    start() {
      restoreLastMember().catch(reportError);
      return auth.onMemberChange((member) => void applyMemberChange(member).catch(reportError));
    },
  };
}
