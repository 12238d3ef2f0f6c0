import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { RadioMark } from '@/components/shared/RadioMark';
import { StatusBadge } from '@/components/shared/StatusBadge';
import { computeYearlySavingPercent, type SubscriptionPlan } from '@/lib/domain/subscriptionPlan';

interface PlanOptionsProps {
  plans: SubscriptionPlan[];
  chosenPlan: SubscriptionPlan;
  onChoose: (planId: string) => void;
}

export function PlanOptions({ plans, chosenPlan, onChoose }: PlanOptionsProps): ReactNode {
  const { t } = useTranslation();
  const percent = computeYearlySavingPercent(plans);
  return (
    <View role="radiogroup" aria-label={t('paywall.plans')} className="gap-2.5">
      {plans.map((plan) => (
        <Pressable
          key={plan.id}
          role="radio"
          aria-checked={plan === chosenPlan}
          onPress={() => onChoose(plan.id)}
          className={`flex-row flex-wrap items-center gap-3 rounded-card border bg-card p-4 active:opacity-75 ${plan === chosenPlan ? 'border-accent' : 'border-border'}`}
        >
          <RadioMark isChecked={plan === chosenPlan} tone="accent" />
          <View className="grow gap-0.5">
            <AppText variant="heading">{t(`paywall.periods.${plan.period}`)}</AppText>
            <AppText color="textSecondary">
              {t(`paywall.price.${plan.period}`, { price: plan.priceText })}
            </AppText>
          </View>
          {plan.period === 'yearly' && percent !== null && (
            <StatusBadge tone="accent" label={t('paywall.saving', { percent })} />
          )}
        </Pressable>
      ))}
    </View>
  );
}
