import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { EmptyContent } from '@/components/shared/ContentStates';
import { NavigationHeader, PageTitle } from '@/components/shared/NavigationHeader';
import { Screen } from '@/components/shared/Screen';
import { Section } from '@/components/shared/Section';
import { listActivePlans } from '@/lib/domain/planProgress';
import { useRecords } from '@/lib/stores/hooks';

import { PlanCard } from './PlanCard';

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
      <View className="gap-2.5">
        {listActivePlans(plans).map((plan) => (
          <PlanCard key={plan.id} plan={plan} />
        ))}
      </View>
      {archivedPlans.length > 0 && (
        <Section title={t('plans.archived')}>
          {archivedPlans.map((plan) => (
            <PlanCard key={plan.id} plan={plan} />
          ))}
        </Section>
      )}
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
