import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { EmptyContent } from '@/components/shared/ContentStates';
import { NavigationHeader, PageTitle } from '@/components/shared/NavigationHeader';
import { Screen } from '@/components/shared/Screen';
import { Section } from '@/components/shared/Section';
import type { Plan } from '@/lib/domain/plan';
import { listActivePlans } from '@/lib/domain/planProgress';
import { useRecords } from '@/lib/stores/hooks';

import { PlanCard } from './PlanCard';

function PlanSection({ title, plans }: { title: string; plans: Plan[] }): ReactNode {
  if (plans.length === 0) return null;
  return (
    <Section title={title}>
      {plans.map((plan) => (
        <PlanCard key={plan.id} plan={plan} />
      ))}
    </Section>
  );
}

export function PlansScreen(): ReactNode {
  const { t } = useTranslation();
  const plans = useRecords('plans');
  const archivedPlans = plans.filter((plan) => plan.archivedAt !== null);

  return (
    <Screen
      tone="success"
      header={<NavigationHeader />}
      footer={<Button label={t('plans.write')} onPress={() => router.push('/plan')} />}
    >
      <PageTitle title={t('plans.title')} />
      <PlanSection title={t('plans.active')} plans={listActivePlans(plans)} />
      <PlanSection title={t('plans.archived')} plans={archivedPlans} />
      {plans.length === 0 ? (
        <EmptyContent
          icon="git-branch-outline"
          tone="success"
          {...t('plans.empty', { returnObjects: true })}
        />
      ) : (
        <AppText variant="caption" color="textTertiary">
          {t('plans.disclaimer')}
        </AppText>
      )}
    </Screen>
  );
}
