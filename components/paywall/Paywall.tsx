import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { LegalLinks } from '@/components/legal/LegalLinks';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { ErrorContent, LoadingContent } from '@/components/shared/ContentStates';
import { FieldError } from '@/components/shared/FieldError';
import { NavigationHeader, PageTitle } from '@/components/shared/NavigationHeader';
import { Screen } from '@/components/shared/Screen';
import { TextLink } from '@/components/shared/TextLink';
import { useToast } from '@/components/shared/Toast';
import { useIsCompact } from '@/components/shared/useIsCompact';
import type { SubscriptionPlan } from '@/lib/domain/subscriptionPlan';
import { useIsOffline } from '@/lib/stores/deviceState';
import { useStores } from '@/lib/stores/hooks';
import type { SubscriptionOutcome } from '@/lib/stores/subscriptionStore';

import { BenefitList } from './BenefitList';
import { PlanOptions } from './PlanOptions';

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
  const { plansStatus, plans, pendingAction, outcome } = useStore(subscription.state);
  const isOffline = useIsOffline();
  const isCompact = useIsCompact();
  const showToast = useToast();
  const [chosenPlanId, setChosenPlanId] = useState<string>();
  const chosenPlan = plans.find((plan) => plan.id === chosenPlanId) ?? plans.at(0);
  const canPurchase = !isOffline && plansStatus === 'loaded' && chosenPlan !== undefined;

  useEffect(() => {
    if (!isOffline) void subscription.loadPlans();
  }, [subscription, isOffline]);

  function confirmEntitlement(result: SubscriptionOutcome): void {
    if (result === 'entitled') showToast(t('paywall.outcomes.entitled'));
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
      onPress={() => subscription.restore().then(confirmEntitlement)}
    />
  );
  const footer = (
    <>
      {outcome !== null && outcome !== 'entitled' && (
        <FieldError message={t(`paywall.outcomes.${outcome}`)} />
      )}
      {canPurchase && (
        <PurchaseAction
          plan={chosenPlan}
          isBusy={pendingAction === 'purchase'}
          onPress={() => subscription.startTrial(chosenPlan.id).then(confirmEntitlement)}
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
      {!isCompact && <BenefitList />}
      {renderPlans()}
      {isCompact && <BenefitList />}
      <AppText variant="caption" color="textSecondary" className="text-center">
        {t('paywall.freeNotice')}
      </AppText>
    </Screen>
  );
}
