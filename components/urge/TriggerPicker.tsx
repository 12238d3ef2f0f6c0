import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SuggestionChips } from '@/components/hijack/SuggestionChips';
import { useHijackSuggestions } from '@/components/hijack/useHijackSuggestions';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { Section, SectionTitle } from '@/components/shared/Section';
import { findActivePlan, listActivePlans } from '@/lib/domain/planProgress';
import { groupTriggers } from '@/lib/domain/triggerGroups';
import { useRecords } from '@/lib/stores/hooks';

interface TriggerPickerProps {
  /** An empty string while none is picked. */
  trigger: string;
  onChange: (trigger: string) => void;
}

/** Offers the triggers that have a plan, then recent ones, and shows the picked trigger's plan. */
export function TriggerPicker({ trigger, onChange }: TriggerPickerProps): ReactNode {
  const { t } = useTranslation();
  const plans = useRecords('plans');
  const merges = useRecords('triggerMerges');
  const recentTriggers = useHijackSuggestions().triggers;
  const triggers = useMemo(() => {
    const plannedTriggers = listActivePlans(plans).map((plan) => plan.trigger);
    return groupTriggers([...plannedTriggers, ...recentTriggers], merges).map(
      (wordings) => wordings[0],
    );
  }, [plans, recentTriggers, merges]);
  const plan = trigger ? findActivePlan(plans, trigger, merges) : undefined;

  if (triggers.length === 0) return null;
  return (
    <Section title={t('urge.triggerQuestion')}>
      <SuggestionChips suggestions={triggers} value={trigger} onChange={onChange} tone="insight" />
      {plan && (
        <Card tone="success">
          <SectionTitle title={t('urge.yourPlan')} color="success" />
          <AppText variant="lead" className="-mt-2">
            {plan.action}
          </AppText>
        </Card>
      )}
    </Section>
  );
}
