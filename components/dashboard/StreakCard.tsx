import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { COLORS } from '@/constants/theme';
import type { Dashboard } from '@/lib/domain/dashboard';
import { useStreak } from '@/lib/stores/hooks';

interface StatisticProps {
  label: string;
  summary: string;
  children: ReactNode;
}

function Statistic({ label, summary, children }: StatisticProps): ReactNode {
  return (
    <View accessible role="img" aria-label={summary} className="items-center gap-1">
      <View className="min-h-14 justify-center">{children}</View>
      <AppText variant="caption" color="textTertiary">
        {label}
      </AppText>
    </View>
  );
}

export function StreakCard({
  consistencyPercent,
  dayCount,
}: Pick<Dashboard, 'consistencyPercent' | 'dayCount'>): ReactNode {
  const { t } = useTranslation();
  const streak = useStreak();
  const consistencyText =
    consistencyPercent === null
      ? t('common.noValue')
      : t('common.percent', { value: consistencyPercent });

  return (
    <Card isDense tone="insight" className="flex-row flex-wrap justify-around">
      {(['current', 'best'] as const).map((kind) => (
        <Statistic
          key={kind}
          label={t(`dashboard.streaks.${kind}`)}
          summary={t(`dashboard.streakSummaries.${kind}`, { count: streak[kind] })}
        >
          <AppText variant="statistic">{streak[kind]}</AppText>
        </Statistic>
      ))}
      <Statistic
        label={t('dashboard.consistency')}
        summary={t('dashboard.consistencySummary', { value: consistencyText, dayCount })}
      >
        <CircularProgress
          size={56}
          width={4}
          rotation={0}
          lineCap="round"
          fill={consistencyPercent ?? 0}
          tintColor={COLORS.insight}
          backgroundColor={COLORS.border}
        >
          {() => (
            <AppText variant="caption" maxFontSizeMultiplier={1.2}>
              {consistencyText}
            </AppText>
          )}
        </CircularProgress>
      </Statistic>
    </Card>
  );
}
