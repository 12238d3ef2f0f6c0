import { orderBy } from 'es-toolkit/array/orderBy';
import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { SubscriberGate } from '@/components/paywall/SubscriberGate';
import { Card } from '@/components/shared/Card';
import { EmptyContent, LoadingContent } from '@/components/shared/ContentStates';
import { FieldError } from '@/components/shared/FieldError';
import { ListRow } from '@/components/shared/ListRow';
import { NavigationHeader, PageTitle } from '@/components/shared/NavigationHeader';
import { Screen } from '@/components/shared/Screen';
import { useDateFormat } from '@/components/shared/useDateFormat';
import type { Report } from '@/lib/domain/report';
import { useRecords, useStores } from '@/lib/stores/hooks';

import { RunAnalysisButton } from './RunAnalysisButton';
import { useReportScope } from './useReportScope';

function ReportRow({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate, formatLongDate } = useDateFormat();
  const scope = useReportScope(report);
  const isReady = report.status === 'ready';
  return (
    <Card isFlush>
      <ListRow
        icon={isReady ? 'git-network-outline' : 'alert-circle-outline'}
        tone={isReady ? 'insight' : 'hijack'}
        title={formatRelativeDate(report.periodEnd, formatLongDate)}
        subtitle={isReady ? scope : t('insights.failed.title')}
        onPress={() => router.push(`/insights/${report.id}`)}
      />
    </Card>
  );
}

function ReportList(): ReactNode {
  const { t } = useTranslation();
  const reports = orderBy(useRecords('reports'), ['createdAt'], ['desc']);
  if (reports.length === 0) {
    return (
      <EmptyContent
        icon="git-network-outline"
        tone="insight"
        {...t('insights.empty', { returnObjects: true })}
      />
    );
  }
  return (
    <View className="gap-2.5">
      {reports.map((report) => (
        <ReportRow key={report.id} report={report} />
      ))}
    </View>
  );
}

export function InsightsScreen(): ReactNode {
  const { t } = useTranslation();
  const { analysis } = useStores();
  const analysisState = useStore(analysis.state);
  const hasFailed = analysisState.status === 'failed';

  useEffect(() => analysis.clearResult, [analysis]);

  useEffect(() => {
    if (analysisState.status !== 'finished') return;
    analysis.clearResult();
    router.push(`/insights/${analysisState.reportId}`);
  }, [analysis, analysisState]);

  const footer = (
    <>
      <FieldError message={hasFailed ? t('insights.requestFailed') : undefined} />
      <RunAnalysisButton isRetry={hasFailed} />
    </>
  );

  return (
    <SubscriberGate>
      <Screen tone="insight" header={<NavigationHeader />} footer={footer}>
        <PageTitle title={t('insights.title')} />
        {analysisState.status === 'running' ? (
          <LoadingContent message={t('insights.reading')} />
        ) : (
          <ReportList />
        )}
      </Screen>
    </SubscriberGate>
  );
}
