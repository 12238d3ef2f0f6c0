import { createContext, useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';

import { MINUTE_MS, toLocalDate } from '@/lib/domain/localDate';
import { useRequiredContext } from '@/lib/services/useRequiredContext';

const ClockContext = createContext<StoreApi<{ now: Date }> | null>(null);

/** Publishes the time at the start of each minute and on every change of app state. */
export function ClockProvider({ children }: { children: ReactNode }): ReactNode {
  const [clock] = useState(() => createStore(() => ({ now: new Date() })));

  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout>;
    function publishTime(): void {
      const now = new Date();
      clock.setState({ now });
      clearTimeout(timeoutId);
      timeoutId = setTimeout(publishTime, MINUTE_MS - (now.getTime() % MINUTE_MS));
    }
    publishTime();
    const subscription = AppState.addEventListener('change', publishTime);
    return () => {
      subscription.remove();
      clearTimeout(timeoutId);
    };
  }, [clock]);

  return <ClockContext value={clock}>{children}</ClockContext>;
}

/** Returns a value derived from the time, and re-renders only when that value changes. */
export function useClock<T>(selectValue: (now: Date) => T): T {
  return useStore(useRequiredContext(ClockContext, 'ClockContext'), ({ now }) => selectValue(now));
}

export function useNow(): Date {
  return useClock((now) => now);
}

export function useToday(): string {
  return useClock(toLocalDate);
}
