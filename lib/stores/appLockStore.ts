import { z } from 'zod/v3';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DeviceLock } from '@/lib/services/deviceServices';
import type { MemberStorage } from '@/lib/sync/memberStorage';

export interface AppLockState {
  /** Null until the setting has been read. */
  isEnabled: boolean | null;
  isLocked: boolean;
  /** Whether the journal has been open at any time since launch. */
  hasBeenUnlocked: boolean;
}

export interface AppLockStore {
  state: StoreApi<AppLockState>;
  /** Reads the setting. An unreadable setting counts as enabled. */
  loadSetting(): Promise<void>;
  saveSetting(isEnabled: boolean): Promise<void>;
  lockIfEnabled(): void;
  /** A device whose passcode was removed cannot authenticate anyone, so it unlocks directly. */
  requestUnlock(promptMessage: string): Promise<void>;
}

export function createAppLockStore(
  memberStorage: MemberStorage,
  deviceLock: DeviceLock,
): AppLockStore {
  const state = createStore<AppLockState>(() => ({
    isEnabled: null,
    isLocked: true,
    hasBeenUnlocked: false,
  }));
  const setting = memberStorage.createValue('appLock', {
    schema: z.boolean(),
    initialValue: false,
  });

  return {
    state,
    async loadSetting() {
      const isEnabled = await setting.read().catch(() => true);
      state.setState({ isEnabled, isLocked: isEnabled, hasBeenUnlocked: !isEnabled });
    },
    async saveSetting(isEnabled) {
      await setting.update(() => isEnabled);
      state.setState({ isEnabled });
    },
    lockIfEnabled() {
      if (state.getState().isEnabled) state.setState({ isLocked: true });
    },
    async requestUnlock(promptMessage) {
      const isAllowed =
        !(await deviceLock.isAvailable()) || (await deviceLock.authenticate(promptMessage));
      if (isAllowed) state.setState({ isLocked: false, hasBeenUnlocked: true });
    },
  };
}
