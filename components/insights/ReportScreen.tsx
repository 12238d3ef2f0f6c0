import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SubscriberGate } from '@/components/paywall/SubscriberGate';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { EmptyContent } from '@/components/shared/ContentStates';
import { NavigationHeader, PageTitle } from '@/components/shared/NavigationHeader';
import { RecordLoader } from '@/components/shared/RecordLoader';
import { Screen } from '@/components/shared/Screen';
import { Section } from '@/components/shared/Section';
import type { Report, ReportSection } from '@/lib/domain/report';

import { BlindSpotCard } from './BlindSpotCard';
import { LoopCard } from './LoopCard';
import { RitualEffectCard } from './RitualEffectCard';
import { RunAnalysisButton } from './RunAnalysisButton';
import { SuggestionCard } from './SuggestionCard';
import { TriggerFindings } from './TriggerFindings';
import { useReportScope } from './useReportScope';

const SECTION_ORDER: ReportSection[] = ['loops', 'blindSpots', 'triggers', 'ritualEffects'];

function ReadyReport({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const scope = (
    <AppText variant="caption" color="textTertiary">
      {useReportScope(report)}
    </AppText>
  );
  const findings: Record<ReportSection, ReactNode> = {
    triggers: <TriggerFindings triggers={report.triggers} />,
    loops: report.loops.map((loop) => <LoopCard key={loop.description} loop={loop} />),
    blindSpots: report.blindSpots.map((blindSpot) => (
      <BlindSpotCard key={blindSpot.title} blindSpot={blindSpot} />
    )),
    ritualEffects: report.ritualEffects.map((effect) => (
      <RitualEffectCard key={effect.ritualId} effect={effect} />
    )),
  };

  return (
    <Screen tone="insight" header={<NavigationHeader trailing={scope} />}>
      <PageTitle title={t('insights.reportTitle')} />
      <SuggestionCard report={report} />
      {SECTION_ORDER.map((section) => (
        <Section key={section} title={t(`insights.sections.${section}`)}>
          {report[section].length > 0 ? (
            findings[section]
          ) : (
            <Card>
              <AppText color="textSecondary">{report.emptySections[section]?.message}</AppText>
            </Card>
          )}
        </Section>
      ))}
      <AppText variant="caption" color="textTertiary">
        {t('insights.disclaimer')}
      </AppText>
    </Screen>
  );
}

function FailedReport(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      tone="insight"
      header={<NavigationHeader />}
      footer={<RunAnalysisButton isRetry onStart={() => router.dismissTo('/insights')} />}
    >
      <EmptyContent
        icon="alert-circle-outline"
        tone="hijack"
        {...t('insights.failed', { returnObjects: true })}
      />
    </Screen>
  );
}

export function ReportScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <SubscriberGate>
      <RecordLoader collectionName="reports" id={id}>
        {(report) =>
          report.status === 'ready' ? <ReadyReport report={report} /> : <FailedReport />
        }
      </RecordLoader>
    </SubscriberGate>
  );
}
