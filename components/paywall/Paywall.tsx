import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { LegalLinks } from '@/components/legal/LegalLinks';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { ErrorContent, LoadingContent } from '@/components/shared/ContentStates';
import { RowContent } from '@/components/shared/ListRow';
import { NavigationHeader, PageTitle } from '@/components/shared/NavigationHeader';
import { Screen } from '@/components/shared/Screen';
import { TextLink } from '@/components/shared/TextLink';
import { useToast } from '@/components/shared/Toast';
import type { SubscriptionPlan } from '@/lib/domain/subscriptionPlan';
import { useIsOffline } from '@/lib/stores/deviceState';
import { useStores } from '@/lib/stores/hooks';
import type { SubscriptionOutcome } from '@/lib/stores/subscriptionStore';

import { PlanOptions } from './PlanOptions';

const BENEFITS = [
  { key: 'analysis', icon: 'git-network-outline', tone: 'insight' },
  { key: 'walkthroughs', icon: 'headset-outline', tone: 'evening' },
  { key: 'history', icon: 'stats-chart-outline', tone: 'morning' },
] as const;

interface PurchaseActionProps {
  plan: SubscriptionPlan;
  isBusy: boolean;
  onPress: () => void;
}

function PurchaseAction({ plan, isBusy, onPress }: PurchaseActionProps): ReactNode {
  const { t } = useTranslation();
  const hasTrial = plan.trialDayCount > 0;
  const price = t(`paywall.price.${plan.period}`, { price: plan.priceText });
  return (
    <View className="-mb-3 gap-3">
      <Button
        label={hasTrial ? t('paywall.startTrial') : t('paywall.subscribe')}
        isBusy={isBusy}
        onPress={onPress}
      />
      <AppText variant="caption" color="textTertiary" className="text-center">
        {hasTrial
          ? t('paywall.trialTerms', { count: plan.trialDayCount, price })
          : t('paywall.terms', { price })}
      </AppText>
    </View>
  );
}

export function Paywall(): ReactNode {
  const { t } = useTranslation();
  const { subscription } = useStores();
  const { plansStatus, plans, pendingAction } = useStore(subscription.state);
  const isOffline = useIsOffline();
  const showToast = useToast();
  const [chosenPlanId, setChosenPlanId] = useState<string>();
  const chosenPlan = plans.find((plan) => plan.id === chosenPlanId) ?? plans.at(0);
  const canPurchase = !isOffline && plansStatus === 'loaded' && chosenPlan !== undefined;

  useEffect(() => {
    if (!isOffline) void subscription.loadPlans();
  }, [subscription, isOffline]);

  function showOutcome(outcome: SubscriptionOutcome): void {
    showToast(t(`paywall.outcomes.${outcome}`), outcome === 'entitled' ? 'success' : 'error');
  }

  function renderPlans(): ReactNode {
    if (canPurchase)
      return <PlanOptions plans={plans} chosenPlan={chosenPlan} onChoose={setChosenPlanId} />;
    if (!isOffline && plansStatus === 'loading')
      return <LoadingContent message={t('paywall.loading')} />;
    const onlineCause = plansStatus === 'failed' ? 'failed' : 'noPlans';
    const texts = t(`paywall.unavailable.${isOffline ? 'offline' : onlineCause}`, {
      returnObjects: true,
    });
    return (
      <ErrorContent
        {...texts}
        icon={isOffline ? 'cloud-offline-outline' : undefined}
        onRetry={subscription.loadPlans}
      />
    );
  }

  const restoreLink = (
    <TextLink
      variant="body"
      color="textSecondary"
      label={pendingAction === 'restore' ? t('paywall.restoring') : t('paywall.restore')}
      onPress={() => subscription.restore().then(showOutcome)}
    />
  );
  const footer = (
    <>
      {canPurchase && (
        <PurchaseAction
          plan={chosenPlan}
          isBusy={pendingAction === 'purchase'}
          onPress={() => subscription.startTrial(chosenPlan.id).then(showOutcome)}
        />
      )}
      <LegalLinks />
    </>
  );

  return (
    <Screen
      tone="accent"
      header={<NavigationHeader icon="close" trailing={restoreLink} />}
      footer={footer}
    >
      <PageTitle title={t('paywall.title')} />
      <View className="gap-3.5">
        {BENEFITS.map(({ key, icon, tone }) => (
          <RowContent
            key={key}
            icon={icon}
            tone={tone}
            {...t(`paywall.benefits.${key}`, { returnObjects: true })}
          />
        ))}
      </View>
      {renderPlans()}
      <AppText variant="caption" color="textSecondary" className="text-center">
        {t('paywall.freeNotice')}
      </AppText>
    </Screen>
  );
}
