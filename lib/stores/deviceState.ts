import { useNetInfo } from '@react-native-community/netinfo';
import { useSyncExternalStore } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export function useAppState(): AppStateStatus {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
}

/** Returns whether the app is in the background, in the app switcher or behind a system sheet. */
export function useIsAppHidden(): boolean {
  const appState = useAppState();
  return appState === 'inactive' || appState === 'background';
}

/** An unknown connection state counts as online. */
export function useIsOffline(): boolean {
  return useNetInfo().isConnected === false;
}
