import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { TabTitle } from '@/components/shared/NavigationHeader';
import { useDateFormat } from '@/components/shared/useDateFormat';
import { getDayPeriod } from '@/lib/domain/slotHours';
import { useClock, useToday } from '@/lib/stores/clock';
import { useProfile, useStreak } from '@/lib/stores/hooks';

export function Greeting(): ReactNode {
  const { t } = useTranslation();
  const { formatLongDate } = useDateFormat();
  const { displayName } = useProfile();
  const dayPeriod = useClock(getDayPeriod);
  const today = useToday();
  const streak = useStreak();

  return (
    <View className="gap-1">
      <TabTitle title={t(`today.greeting.${dayPeriod}`, { name: displayName })} />
      <AppText variant="caption" color="textTertiary">
        {formatLongDate(today)}
        {streak.current > 0 && (
          <>
            {t('common.separator')}
            <AppText variant="caption" color="accent">
              {t('today.streak', { count: streak.current })}
            </AppText>
          </>
        )}
      </AppText>
    </View>
  );
}
