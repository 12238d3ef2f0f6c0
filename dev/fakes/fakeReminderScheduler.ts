import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ReminderScheduler, ScheduledReminder } from '@/lib/services/reminderScheduler';

export interface FakeSchedulerState {
  reminders: readonly ScheduledReminder[];
}

/** Holds the pending reminders in `state` and never displays one. */
export interface FakeReminderScheduler extends ReminderScheduler {
  state: StoreApi<FakeSchedulerState>;
  /** The name of each method called, oldest first. */
  calls: (keyof ReminderScheduler)[];
  /** Without a listener, the tap is kept for the next one, like the tap that launches the app. */
  simulateTap(): void;
}

export function createFakeReminderScheduler(): FakeReminderScheduler {
  const state = createStore<FakeSchedulerState>(() => ({ reminders: [] }));
  const calls: FakeReminderScheduler['calls'] = [];
  const tapListeners = new Set<() => void>();
  let hasUndeliveredTap = false;

  function simulateTap(): void {
    hasUndeliveredTap = tapListeners.size === 0;
    for (const listener of tapListeners) listener();
  }

  return {
    state,
    calls,
    simulateTap,
    async replaceAll(reminders) {
      calls.push('replaceAll');
      state.setState({ reminders });
    },
    async cancelAll() {
      calls.push('cancelAll');
      state.setState({ reminders: [] });
    },
    onTap(listener) {
      calls.push('onTap');
      tapListeners.add(listener);
      if (hasUndeliveredTap) simulateTap();
      return () => void tapListeners.delete(listener);
    },
  };
}
