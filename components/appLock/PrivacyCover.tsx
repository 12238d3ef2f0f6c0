import { useEffect, type ReactNode } from 'react';
import { AppState, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { SplashView } from '@/components/shell/SplashView';
import { useIsAppHidden } from '@/lib/stores/deviceState';
import { useStores } from '@/lib/stores/hooks';

import { LockScreen } from './LockScreen';

/**
 * Hides the journal in the app switcher and while the app lock is closed. After the first unlock
 * the screens stay mounted behind the cover, so that locking discards no typed text.
 */
export function PrivacyCover({ children }: { children: ReactNode }): ReactNode {
  const { appLock } = useStores();
  const { isEnabled, isLocked, hasBeenUnlocked } = useStore(appLock.state);
  const isCovered = useIsAppHidden() || isLocked;

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (nextState) => {
      if (nextState === 'background') appLock.lockIfEnabled();
    });
    return () => subscription.remove();
  }, [appLock]);

  useEffect(() => {
    if (isLocked) void KeyboardController.dismiss();
  }, [isLocked]);

  return (
    <View className="flex-1">
      <View className="flex-1" aria-hidden={isCovered}>
        {hasBeenUnlocked && children}
      </View>
      {isCovered && (
        <View className="absolute inset-0">
          {isLocked && isEnabled ? <LockScreen /> : <SplashView />}
        </View>
      )}
    </View>
  );
}
