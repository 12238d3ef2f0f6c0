import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RunAnalysisButton } from '@/components/insights/RunAnalysisButton';
import { Card } from '@/components/shared/Card';
import { LoadingContent } from '@/components/shared/ContentStates';
import { ListRow, RowDivider } from '@/components/shared/ListRow';
import { TabTitle } from '@/components/shared/NavigationHeader';
import { TabScreen } from '@/components/shared/TabScreen';
import { useDateFormat } from '@/components/shared/useDateFormat';
import { computeDashboard, type Dashboard } from '@/lib/domain/dashboard';
import { useToday } from '@/lib/stores/clock';
import {
  useIsJournalLoading,
  useIsSubscribed,
  useRecords,
  useSlotHistory,
} from '@/lib/stores/hooks';

import { HijackChart } from './HijackChart';
import { RitualChart } from './RitualChart';
import { StreakCard } from './StreakCard';
import { TopTriggersCard } from './TopTriggersCard';

function useDashboard(): Dashboard {
  const { firstWeekdayIndex } = useDateFormat();
  const history = useSlotHistory();
  const hijacks = useRecords('hijacks');
  const urges = useRecords('urges');
  const merges = useRecords('triggerMerges');
  const today = useToday();
  const isSubscribed = useIsSubscribed();
  return useMemo(
    () =>
      computeDashboard({ history, hijacks, urges, merges, today, firstWeekdayIndex, isSubscribed }),
    [history, hijacks, urges, merges, today, firstWeekdayIndex, isSubscribed],
  );
}

function DashboardCards(): ReactNode {
  const { t } = useTranslation();
  const dashboard = useDashboard();
  const reportCount = useRecords('reports').filter((report) => report.status === 'ready').length;
  return (
    <View className="gap-2.5">
      <StreakCard consistencyPercent={dashboard.consistencyPercent} dayCount={dashboard.dayCount} />
      <RitualChart points={dashboard.ritualsPerDay} />
      <HijackChart points={dashboard.hijacksPerWeek} />
      <TopTriggersCard triggers={dashboard.topTriggers} dayCount={dashboard.dayCount} />
      <RunAnalysisButton onStart={() => router.push('/insights')} />
      <Card isFlush className="mt-2.5">
        <ListRow
          icon="git-network-outline"
          tone="insight"
          title={t('dashboard.reports')}
          subtitle={t('dashboard.reportCount', { count: reportCount })}
          onPress={() => router.push('/insights')}
        />
        <RowDivider />
        <ListRow
          icon="shield-checkmark-outline"
          tone="success"
          title={t('dashboard.plans')}
          subtitle={t('dashboard.urgeCount', {
            count: dashboard.resistedUrgeCount,
            dayCount: dashboard.dayCount,
          })}
          onPress={() => router.push('/plans')}
        />
      </Card>
    </View>
  );
}

export function DashboardScreen(): ReactNode {
  const { t } = useTranslation();
  const isLoading = useIsJournalLoading();
  return (
    <TabScreen tone="insight">
      <TabTitle title={t('dashboard.title')} />
      {isLoading ? <LoadingContent message={t('shell.opening')} /> : <DashboardCards />}
    </TabScreen>
  );
}
