import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { SectionTitle } from '@/components/shared/Section';
import { listActivePlans } from '@/lib/domain/planProgress';
import type { Report, SuggestedPlan } from '@/lib/domain/report';
import { useRecords } from '@/lib/stores/hooks';

import { CitationLink } from './CitationLink';

function AdoptionButton({ trigger, action }: SuggestedPlan): ReactNode {
  const { t } = useTranslation();
  const isAdopted = listActivePlans(useRecords('plans')).some(
    (plan) => plan.trigger === trigger && plan.action === action,
  );
  if (isAdopted)
    return (
      <Button
        variant="secondary"
        label={t('insights.seePlan')}
        onPress={() => router.push('/plans')}
      />
    );
  return (
    <Button
      label={t('insights.makePlan')}
      onPress={() => router.push({ pathname: '/plan', params: { trigger, action } })}
    />
  );
}

export function SuggestionCard({
  report: { suggestion, suggestedPlan },
}: {
  report: Report;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Card tone="accent">
      <SectionTitle title={t('insights.suggestion')} color="accent" />
      <AppText variant="lead">{suggestion}</AppText>
      {suggestedPlan && (
        <>
          <AdoptionButton {...suggestedPlan} />
          <CitationLink entryIds={suggestedPlan.entryIds} />
        </>
      )}
    </Card>
  );
}
