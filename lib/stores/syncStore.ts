import { sum } from 'es-toolkit/math/sum';
import { sumBy } from 'es-toolkit/math/sumBy';
import { Mutex } from 'es-toolkit/promise/mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { WriteDeniedError, type RemoteJournal } from '@/lib/services/remoteJournal';
import { flushQueue } from '@/lib/sync/flushQueue';
import type { LocalCollection } from '@/lib/sync/localCollection';
import { PULL_STATE_NAME, type MemberStorage } from '@/lib/sync/memberStorage';
import { pullChanges, pullStateSchema } from '@/lib/sync/pullChanges';
import { computeRetryDelayMs } from '@/lib/sync/retryDelay';
import { runEveryStep, type SyncStep } from '@/lib/sync/runEveryStep';
import { syncProfile } from '@/lib/sync/syncProfile';
import { createSyncTimer } from '@/lib/sync/syncTimer';
import { waitForAll } from '@/lib/sync/waitForAll';

import type { LoadingStore } from './loadingStore';
import type { ProfileStore } from './profileStore';

export interface SyncState {
  isSyncing: boolean;
  /** Whether the latest attempt was interrupted by a network or storage error. */
  hasFailed: boolean;
  /** Whether the latest attempt failed or left refused writes in the queue. */
  needsRetry: boolean;
  /** Queued records, plus one if the profile has queued fields. */
  pendingCount: number;
  /** Whether the server has answered a profile read, so that a null profile means a new account. */
  isProfileChecked: boolean;
  /** Progress of the first download on this device; null at other times. */
  download: { storedCount: number; totalCount: number } | null;
  isAccountDeleted: boolean;
}

/** `flush` and `sync` run one at a time, never reject, and resolve to whether they completed. */
export interface SyncStore {
  state: StoreApi<SyncState>;
  /** Exchanges the profile and uploads the write queue. */
  flush(): Promise<boolean>;
  /** Flushes, then pulls every collection. */
  sync(): Promise<boolean>;
  /** Resolves to whether this device has ever held all of the server's records. */
  isFirstDownloadComplete(): Promise<boolean>;
  requestUpload(delayMs: number): void;
  /** Enables uploads after saves and retries with backoff. Returns the function that disables them. */
  startTimers(): () => void;
}

interface SyncStoreOptions {
  remote: RemoteJournal;
  memberStorage: MemberStorage;
  profile: ProfileStore;
  collections: LocalCollection[];
  loading: LoadingStore;
  getNowMs: () => number;
}

export function createSyncStore({
  remote,
  memberStorage,
  profile,
  collections,
  loading,
  getNowMs,
}: SyncStoreOptions): SyncStore {
  const state = createStore<SyncState>(() => ({
    isSyncing: false,
    hasFailed: false,
    needsRetry: false,
    pendingCount: 0,
    isProfileChecked: false,
    download: null,
    isAccountDeleted: false,
  }));
  const pullState = memberStorage.createValue(PULL_STATE_NAME, {
    schema: pullStateSchema,
    initialValue: { cursors: {}, isFirstDownloadComplete: false },
  });
  const mutex = new Mutex();
  const uploadTimer = createSyncTimer(flush);
  const retryTimer = createSyncTimer(sync);
  let failureCount = 0;

  function updatePendingCount(): number {
    const recordCount = sumBy(
      collections,
      (collection) => collection.listPendingDocuments().length,
    );
    const pendingCount = recordCount + Number(profile.state.getState().isPending);
    state.setState({ pendingCount });
    return pendingCount;
  }

  async function exchangeProfile(): Promise<void> {
    try {
      await syncProfile(remote, profile.local);
    } catch (error) {
      // Like a denied record, denied fields stay queued without failing the attempt.
      if (!(error instanceof WriteDeniedError)) throw error;
    }
    state.setState({ isProfileChecked: true });
  }

  async function uploadChanges(): Promise<void> {
    const flushSteps = collections.map((collection) => () => flushQueue(remote, collection));
    await runEveryStep([exchangeProfile, ...flushSteps]);
    updatePendingCount();
  }

  function onPageStored(documentCount: number): void {
    state.setState(({ download }) => ({
      download: download && {
        ...download,
        storedCount: Math.min(download.storedCount + documentCount, download.totalCount),
      },
    }));
  }

  async function downloadChanges(): Promise<void> {
    const { isFirstDownloadComplete } = await pullState.read();
    if (!isFirstDownloadComplete && !state.getState().download) {
      const counts = await Promise.all(collections.map(({ name }) => remote.countDocuments(name)));
      const totalCount = sum(counts);
      if (totalCount > 0) state.setState({ download: { storedCount: 0, totalCount } });
    }
    const context = { remote, pullState, getNowMs, onPageStored };
    await waitForAll(collections.map((collection) => pullChanges(context, collection)));
    if (isFirstDownloadComplete) return;
    await pullState.update((current) => ({ ...current, isFirstDownloadComplete: true }));
    state.setState({ download: null });
  }

  /** The queue is stored inside the records, so every month must be read to find all of it. */
  async function loadQueue(): Promise<void> {
    const isLoaded = await loading.loadHistory();
    updatePendingCount();
    if (!isLoaded) throw new Error('The write queue is incomplete: a storage key is unreadable');
  }

  /** The first request also ends the attempt early when the server is unreachable. */
  async function runServerSteps(steps: SyncStep[]): Promise<void> {
    if (await remote.isAccountDeleted()) state.setState({ isAccountDeleted: true });
    else await runEveryStep(steps);
  }

  function scheduleRetry(hasFailed: boolean): void {
    // A save made during the attempt has its own upload scheduled, and is not a failure.
    const hasUnscheduledWrites = updatePendingCount() > 0 && !uploadTimer.isScheduled();
    const needsRetry = hasFailed || hasUnscheduledWrites;
    state.setState({ needsRetry });
    failureCount = needsRetry ? failureCount + 1 : 0;
    if (needsRetry) retryTimer.schedule(computeRetryDelayMs(failureCount));
  }

  async function runAttempt(serverSteps: SyncStep[]): Promise<boolean> {
    await mutex.acquire();
    try {
      state.setState({ isSyncing: true });
      const attempt = runEveryStep([loadQueue, () => runServerSteps(serverSteps)]);
      const [result] = await Promise.allSettled([attempt]);
      const hasFailed = result.status === 'rejected';
      scheduleRetry(hasFailed);
      state.setState({ isSyncing: false, hasFailed });
      return !hasFailed;
    } finally {
      mutex.release();
    }
  }

  function flush(): Promise<boolean> {
    return runAttempt([uploadChanges]);
  }

  function sync(): Promise<boolean> {
    return runAttempt([uploadChanges, downloadChanges]);
  }

  function setTimersEnabled(isEnabled: boolean): void {
    uploadTimer.setEnabled(isEnabled);
    retryTimer.setEnabled(isEnabled);
  }

  return {
    state,
    flush,
    sync,
    isFirstDownloadComplete: async () => (await pullState.read()).isFirstDownloadComplete,
    requestUpload(delayMs) {
      updatePendingCount();
      uploadTimer.schedule(delayMs);
    },
    startTimers() {
      setTimersEnabled(true);
      return () => setTimersEnabled(false);
    },
  };
}
