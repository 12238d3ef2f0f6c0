import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CollectionName } from '@/lib/domain/collections';
import { addLocalDays, toLocalDate } from '@/lib/domain/localDate';
import { getMonth } from '@/lib/domain/record';
import type { ErrorReporter } from '@/lib/services/errorReporter';
import type { LocalCollection } from '@/lib/sync/localCollection';
import type { MemberStorage } from '@/lib/sync/memberStorage';
import { waitForAll } from '@/lib/sync/waitForAll';

import type { ProfileStore } from './profileStore';

/** Today needs only the months of these collections that cover the last `RECENT_DAY_COUNT` days. */
const DEFERRED_COLLECTIONS: CollectionName[] = ['hijacks', 'dumps', 'urges', 'reports'];
const RECENT_DAY_COUNT = 30;

export type LoadStatus = 'loading' | 'loaded' | 'failed';

export interface JournalLoadState {
  recentStatus: LoadStatus;
  historyStatus: LoadStatus;
}

/** Both actions resolve to whether every key was read. Calling one again retries the failed keys. */
export interface LoadingStore {
  state: StoreApi<JournalLoadState>;
  /** Reads what Today needs from the device. */
  loadRecent(): Promise<boolean>;
  /** Reads everything from the device. */
  loadHistory(): Promise<boolean>;
}

interface LoadingStoreOptions {
  memberStorage: MemberStorage;
  profile: ProfileStore;
  collections: LocalCollection[];
  getNowMs: () => number;
  reportError: ErrorReporter;
}

export function createLoadingStore({
  memberStorage,
  profile,
  collections,
  getNowMs,
  reportError,
}: LoadingStoreOptions): LoadingStore {
  const state = createStore<JournalLoadState>(() => ({
    recentStatus: 'loading',
    historyStatus: 'loading',
  }));

  /** Reads every readable key, skipping deferred months before `firstMonth`; rejects if one fails. */
  async function readKeys(firstMonth: string): Promise<void> {
    const storageNames = await memberStorage.listNames();
    const monthReads = collections.map((collection) => {
      const isDeferred = DEFERRED_COLLECTIONS.includes(collection.name);
      const months = collection.listMonths(storageNames);
      return collection.loadMonths(months.filter((month) => !isDeferred || month >= firstMonth));
    });
    await waitForAll([profile.local.read(), ...monthReads]);
  }

  async function loadKeys(statusKey: keyof JournalLoadState, firstMonth: string): Promise<boolean> {
    if (state.getState()[statusKey] === 'loaded') return true;
    try {
      await readKeys(firstMonth);
      state.setState({ [statusKey]: 'loaded' });
      return true;
    } catch (error) {
      reportError(error);
      state.setState({ [statusKey]: 'failed' });
      return false;
    }
  }

  return {
    state,
    loadRecent() {
      const today = toLocalDate(new Date(getNowMs()));
      return loadKeys('recentStatus', getMonth(addLocalDays(today, -RECENT_DAY_COUNT)));
    },
    loadHistory: () => loadKeys('historyStatus', ''),
  };
}
