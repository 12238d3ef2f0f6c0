import { noop } from 'es-toolkit/function/noop';
import { randomUUID } from 'expo-crypto';
import { useIsFocused } from 'expo-router';
import { createContext, useMemo, useState, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import type { CollectionName, RecordTypes } from '@/lib/domain/collections';
import { hasActiveEntitlement } from '@/lib/domain/entitlement';
import type { JournalEntries } from '@/lib/domain/feed';
import { toLocalDate } from '@/lib/domain/localDate';
import type { Profile } from '@/lib/domain/profile';
import { buildRecordId } from '@/lib/domain/record';
import { buildSlotHistory, type SlotHistory } from '@/lib/domain/slotState';
import { computeStreak, type Streak } from '@/lib/domain/streak';
import { useRequiredContext } from '@/lib/services/useRequiredContext';

import type { AppStores } from './appStores';
import { useClock, useToday } from './clock';
import { selectRecord, selectRecords } from './collectionStore';
import type { LoadStatus } from './loadingStore';
import type { SyncState } from './syncStore';

export const StoresContext = createContext<AppStores | null>(null);

export function useStores(): AppStores {
  return useRequiredContext(StoresContext, 'StoresContext');
}

/** For screens after onboarding, where a profile always exists. */
export function useProfile(): Profile {
  const profile = useStore(useStores().profile.state, (state) => state.profile);
  if (!profile) throw new Error('useProfile was called while the profile is null');
  return profile;
}

const subscribeToNothing = (): (() => void) => noop;

/**
 * Returns a collection's records, unordered. A screen without focus does not follow changes, so
 * an autosave in the editor does not re-render the Log or the Dashboard behind it.
 */
export function useRecords<Name extends CollectionName>(name: Name): RecordTypes[Name][] {
  const { state } = useStores().journal[name];
  const subscribe = useIsFocused() ? state.subscribe : subscribeToNothing;
  return useSyncExternalStore(subscribe, () => selectRecords(state.getState()));
}

export function useJournalEntries(): JournalEntries {
  const hijacks = useRecords('hijacks');
  const ritualLogs = useRecords('ritualLogs');
  const dumps = useRecords('dumps');
  const urges = useRecords('urges');
  return useMemo(
    () => ({ hijacks, ritualLogs, dumps, urges }),
    [hijacks, ritualLogs, dumps, urges],
  );
}

export function useRecord<Name extends CollectionName>(
  name: Name,
  id: string,
): RecordTypes[Name] | undefined {
  return useStore(useStores().journal[name].state, (state) => selectRecord(state, id));
}

/** Returns an id that is fixed for the component's lifetime, so that saving twice makes one record. */
export function useNewRecordId(): string {
  const [id] = useState(createRecordId);
  return id;
}

export function createRecordId(): string {
  return buildRecordId(toLocalDate(new Date()), randomUUID());
}

export function useHistoryStatus(): LoadStatus {
  return useStore(useStores().loading.state, (state) => state.historyStatus);
}

export function useSyncState<T>(selectValue: (state: SyncState) => T): T {
  return useStore(useStores().sync.state, selectValue);
}

export function useIsSubscribed(): boolean {
  const profile = useProfile();
  return useClock(() => hasActiveEntitlement(profile, Date.now()));
}

export function useSlotHistory(): SlotHistory {
  const ritualLogs = useRecords('ritualLogs');
  const { assignments } = useProfile();
  return useMemo(() => buildSlotHistory(ritualLogs, assignments), [ritualLogs, assignments]);
}

export function useStreak(): Streak {
  const ritualLogs = useRecords('ritualLogs');
  const { assignments } = useProfile();
  const today = useToday();
  return useMemo(
    () => computeStreak({ ritualLogs, assignments, today }),
    [ritualLogs, assignments, today],
  );
}

/** Returns whether entries are still being read from the device or downloaded for the first time. */
export function useIsJournalLoading(): boolean {
  const isDownloading = useSyncState((state) => state.download !== null && !state.hasFailed);
  return useHistoryStatus() === 'loading' || isDownloading;
}
