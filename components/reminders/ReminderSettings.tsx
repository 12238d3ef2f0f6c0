import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { CardLink } from '@/components/shared/CardLink';
import { useAction } from '@/components/shared/useAction';
import { useProfile, useStores } from '@/lib/stores/hooks';

import { ReminderTimeRows } from './ReminderTimeRows';

export function ReminderSettings(): ReactNode {
  const { t } = useTranslation();
  const stores = useStores();
  const profile = useProfile();
  const { permission } = useStore(stores.reminders.state);
  const timeChange = useAction(stores.profile.save, t('common.changeFailed'));
  const settingsLink = useAction(() => Linking.openSettings(), t('reminders.settingsFailed'));

  return (
    <Card isFlush>
      <ReminderTimeRows times={profile} onChange={timeChange.run} />
      <View className="gap-3 border-t border-border p-4">
        <AppText variant="caption" color="textTertiary">
          {permission === 'granted' ? t('reminders.on') : t('reminders.off')}
        </AppText>
        {permission === 'denied' && (
          <CardLink label={t('reminders.enableInSettings')} onPress={settingsLink.run} />
        )}
        {permission === 'undetermined' && (
          <CardLink label={t('reminders.turnOn')} onPress={stores.reminders.requestPermission} />
        )}
      </View>
    </Card>
  );
}
