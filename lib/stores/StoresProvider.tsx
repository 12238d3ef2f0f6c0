import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { Member } from '@/lib/domain/member';
import { useServices } from '@/lib/services/services';

import { completeAccountDeletion } from './accountActions';
import { createAppStores } from './appStores';
import { useToday } from './clock';
import { useAppState, useIsOffline } from './deviceState';
import { StoresContext, useStores, useSyncState } from './hooks';

const PULL_INTERVAL_MS = 60_000;

/** Connects the stores to the app's lifecycle and the network state. */
function StoreLifecycle(): null {
  const services = useServices();
  const stores = useStores();
  const { sync, reminders, subscription } = stores;
  const isInBackground = useAppState() === 'background';
  const isOffline = useIsOffline();
  const today = useToday();
  const isAccountDeleted = useSyncState((state) => state.isAccountDeleted);

  useEffect(() => sync.startTimers(), [sync]);
  useEffect(() => reminders.start(), [reminders]);
  useEffect(() => subscription.start(), [subscription]);

  // `isOffline` is a dependency so that reconnecting syncs at once.
  useEffect(() => {
    if (isInBackground) {
      if (sync.state.getState().pendingCount > 0) void sync.flush();
      return;
    }
    void sync.sync();
    const intervalId = setInterval(sync.sync, PULL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [sync, isInBackground, isOffline]);

  useEffect(() => {
    if (!isInBackground) void reminders.refresh();
  }, [reminders, isInBackground, today]);

  useEffect(() => {
    if (!isAccountDeleted || isOffline || isInBackground) return;
    completeAccountDeletion(stores, services).catch(services.reportError);
  }, [isAccountDeleted, isOffline, isInBackground, stores, services]);

  return null;
}

interface StoresProviderProps {
  member: Member;
  children: ReactNode;
}

/** Creates one member's stores. Render it with `key={member.userId}`. */
export function StoresProvider({ member, children }: StoresProviderProps): ReactNode {
  const services = useServices();
  const [stores] = useState(() => createAppStores(services, member));
  const isLoaded = useStore(stores.loading.state, (state) => state.recentStatus === 'loaded');

  useEffect(() => {
    void stores.loading.loadRecent();
    void stores.appLock.loadSetting();
  }, [stores]);

  return (
    <StoresContext value={stores}>
      {children}
      {isLoaded && <StoreLifecycle />}
    </StoresContext>
  );
}
