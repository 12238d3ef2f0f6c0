import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Switch, View } from 'react-native';
import { useStore } from 'zustand';

import { RowContent } from '@/components/shared/ListRow';
import { useToast } from '@/components/shared/Toast';
import { useAction } from '@/components/shared/useAction';
import { COLORS } from '@/constants/theme';
import { useServices } from '@/lib/services/services';
import { useStores } from '@/lib/stores/hooks';

export function AppLockRow(): ReactNode {
  const { t } = useTranslation();
  const { deviceLock } = useServices();
  const { appLock } = useStores();
  const showToast = useToast();
  const isEnabled = useStore(appLock.state, (state) => state.isEnabled === true);

  const change = useAction(async (shouldEnable: boolean) => {
    const isAvailable = await deviceLock.isAvailable();
    if (shouldEnable && !isAvailable) return showToast(t('appLock.unavailable'), 'error');
    if (isAvailable && !(await deviceLock.authenticate(t('appLock.confirmPrompt')))) return;
    await appLock.saveSetting(shouldEnable);
  }, t('common.changeFailed'));

  return (
    <View className="px-4 py-3.5">
      <RowContent
        icon="lock-closed-outline"
        tone="evening"
        title={t('appLock.setting')}
        subtitle={t('appLock.settingHint')}
        trailing={
          <Switch
            aria-label={t('appLock.setting')}
            value={isEnabled}
            onValueChange={change.run}
            hitSlop={8}
            trackColor={{ false: COLORS.borderStrong, true: COLORS.accent }}
            thumbColor={COLORS.textPrimary}
            style={{ alignSelf: 'center' }}
          />
        }
      />
    </View>
  );
}
