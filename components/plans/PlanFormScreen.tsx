import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TriggerField } from '@/components/hijack/TriggerField';
import { useHijackSuggestions } from '@/components/hijack/useHijackSuggestions';
import { FormSafetyCard } from '@/components/safety/FormSafetyCard';
import { createFormResolver } from '@/components/shared/formResolver';
import { FormScreen } from '@/components/shared/FormScreen';
import { FormTextField } from '@/components/shared/FormTextField';
import { RecordLoader } from '@/components/shared/RecordLoader';
import { useToast } from '@/components/shared/Toast';
import { useTextParam } from '@/components/shared/useTextParam';
import { toLocalDate } from '@/lib/domain/localDate';
import {
  MAX_PLAN_ACTION_LENGTH,
  planFormSchema,
  type Plan,
  type PlanFormValues,
} from '@/lib/domain/plan';
import { useNewRecordId, useStores } from '@/lib/stores/hooks';

interface PlanFormProps {
  initialValues: PlanFormValues;
  plan?: Plan;
}

function PlanForm({ initialValues, plan }: PlanFormProps): ReactNode {
  const { t } = useTranslation();
  const { plans } = useStores().journal;
  const showToast = useToast();
  const suggestions = useHijackSuggestions();
  const newId = useNewRecordId();
  const form = useForm<PlanFormValues>({
    resolver: createFormResolver(planFormSchema),
    defaultValues: initialValues,
  });

  async function savePlan(values: PlanFormValues): Promise<void> {
    const now = new Date();
    const newPlan = {
      id: newId,
      createdAt: now.getTime(),
      startDate: toLocalDate(now),
      archivedAt: null,
    };
    await plans.save({ ...(plan ?? newPlan), ...values });
    showToast(t('plans.saved'));
  }

  return (
    <FormScreen
      form={form}
      title={t('plans.formTitle')}
      description={t('plans.formDescription')}
      tone="success"
      onSave={savePlan}
      onDelete={plan && (() => plans.remove(plan.id))}
      deletionTexts={t('plans.deletion', { returnObjects: true })}
    >
      <TriggerField
        control={form.control}
        name="trigger"
        label={t('plans.trigger')}
        placeholder={t('plans.triggerPlaceholder')}
        requiredMessage={t('plans.triggerRequired')}
        suggestions={suggestions.triggers}
        onNext={() => form.setFocus('action')}
      />
      <FormTextField
        control={form.control}
        name="action"
        label={t('plans.action')}
        placeholder={t('plans.actionPlaceholder')}
        lengthLimit={MAX_PLAN_ACTION_LENGTH}
        requiredMessage={t('plans.actionRequired')}
        autoCapitalize="none"
      />
      <FormSafetyCard control={form.control} />
    </FormScreen>
  );
}

/** `id` edits a plan; `trigger` and `action` prefill a new one. */
export function PlanFormScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const trigger = useTextParam('trigger');
  const action = useTextParam('action');
  if (!id) return <PlanForm initialValues={{ trigger, action }} />;
  return (
    <RecordLoader collectionName="plans" id={id}>
      {(plan) => <PlanForm initialValues={plan} plan={plan} />}
    </RecordLoader>
  );
}
