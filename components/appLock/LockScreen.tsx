import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { BrandMark } from '@/components/shared/BrandMark';
import { Button } from '@/components/shared/Button';
import { Screen } from '@/components/shared/Screen';
import { useAction } from '@/components/shared/useAction';
import { useAppState } from '@/lib/stores/deviceState';
import { useStores } from '@/lib/stores/hooks';

export function LockScreen(): ReactNode {
  const { t } = useTranslation();
  const { appLock } = useStores();
  const unlock = useAction(() => appLock.requestUnlock(t('appLock.prompt')), t('appLock.failed'));
  const promptForUnlock = useEffectEvent(unlock.run);

  // The Face ID prompt itself makes the app inactive, so only leaving the background prompts again.
  const isInBackground = useAppState() === 'background';
  useEffect(() => {
    if (!isInBackground) void promptForUnlock();
  }, [isInBackground]);

  return (
    <Screen
      tone="evening"
      footer={<Button icon="lock-open-outline" label={t('appLock.unlock')} onPress={unlock.run} />}
    >
      <View className="grow items-center justify-center gap-10">
        <BrandMark />
        <AppText role="heading" variant="title" className="text-center">
          {t('appLock.locked')}
        </AppText>
      </View>
    </Screen>
  );
}
