import { createStore, type StoreApi } from 'zustand/vanilla';

import type { NotificationPermission, PushService, ReceivedPush } from '@/lib/services/pushService';

const FAKE_PUSH_TOKEN = 'fake-push-token';

export interface FakePushControls {
  /** Setting it is like changing the permission in Settings. */
  permission: NotificationPermission;
  /** What the member chooses when prompted. */
  promptResult: Exclude<NotificationPermission, 'undetermined'>;
  token: string | null;
}

export interface FakePush extends PushService {
  controls: StoreApi<FakePushControls>;
  /** The name of each method called, oldest first. */
  calls: (keyof PushService)[];
  simulatePush(push: ReceivedPush): void;
}

export function createFakePush(initialControls: Partial<FakePushControls> = {}): FakePush {
  const controls = createStore<FakePushControls>(() => ({
    permission: 'undetermined',
    promptResult: 'granted',
    token: FAKE_PUSH_TOKEN,
    ...initialControls,
  }));
  const calls: FakePush['calls'] = [];
  const pushListeners = new Set<(push: ReceivedPush) => void>();

  return {
    controls,
    calls,
    async getPermission() {
      calls.push('getPermission');
      return controls.getState().permission;
    },
    async requestPermission() {
      calls.push('requestPermission');
      const { permission, promptResult } = controls.getState();
      if (permission === 'undetermined') controls.setState({ permission: promptResult });
      return controls.getState().permission;
    },
    async getToken() {
      calls.push('getToken');
      return controls.getState().token;
    },
    onReceive(listener) {
      calls.push('onReceive');
      pushListeners.add(listener);
      return () => void pushListeners.delete(listener);
    },
    simulatePush(push) {
      for (const listener of pushListeners) listener(push);
    },
  };
}
