import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSafetyCard } from '@/components/safety/FormSafetyCard';
import { createFormResolver } from '@/components/shared/formResolver';
import { FormScreen } from '@/components/shared/FormScreen';
import { FormTextField } from '@/components/shared/FormTextField';
import { RatingScale } from '@/components/shared/RatingScale';
import { useToast } from '@/components/shared/Toast';
import {
  addTag,
  hijackFormSchema,
  MAX_AFTERMATH_LENGTH,
  MAX_BEHAVIOUR_LENGTH,
  type HijackFormValues,
} from '@/lib/domain/hijack';
import { useStores } from '@/lib/stores/hooks';

import { HijackTimeChip } from './HijackTimeChip';
import { SuggestedTextField } from './SuggestedTextField';
import { TagEditor } from './TagEditor';
import { TriggerField } from './TriggerField';
import { useHijackSuggestions } from './useHijackSuggestions';

interface HijackFormProps {
  id: string;
  isNew?: boolean;
  initialValues: Omit<HijackFormValues, 'newTag'>;
  onClose: () => void;
}

export function HijackForm({
  id,
  isNew = false,
  initialValues,
  onClose,
}: HijackFormProps): ReactNode {
  const { t } = useTranslation();
  const { hijacks } = useStores().journal;
  const showToast = useToast();
  const suggestions = useHijackSuggestions();
  const form = useForm<HijackFormValues>({
    resolver: createFormResolver(hijackFormSchema),
    defaultValues: { ...initialValues, newTag: '' },
  });
  const fieldProps = { control: form.control, tone: 'hijack', autoCapitalize: 'none' } as const;

  async function saveHijack({ newTag, ...values }: HijackFormValues): Promise<void> {
    await hijacks.save({ ...values, id, tags: addTag(values.tags, newTag) });
    showToast(isNew ? t('hijack.logged') : t('common.saved'));
  }

  return (
    <FormScreen
      form={form}
      title={t('hijack.title')}
      tone="hijack"
      headerTrailing={<HijackTimeChip form={form} isNew={isNew} />}
      onSave={saveHijack}
      onDelete={isNew ? undefined : () => hijacks.remove(id)}
      onClose={onClose}
    >
      <TriggerField
        {...fieldProps}
        name="trigger"
        label={t('hijack.trigger')}
        requiredMessage={t('hijack.triggerRequired')}
        suggestions={suggestions.triggers}
        onNext={() => form.setFocus('behaviour')}
      />
      <SuggestedTextField
        {...fieldProps}
        name="behaviour"
        label={t('hijack.behaviour')}
        placeholder={t('hijack.behaviourPlaceholder')}
        lengthLimit={MAX_BEHAVIOUR_LENGTH}
        requiredMessage={t('hijack.behaviourRequired')}
        suggestions={suggestions.behaviours}
        onNext={() => form.setFocus('aftermath')}
      />
      <FormTextField
        {...fieldProps}
        name="aftermath"
        label={t('hijack.aftermath')}
        placeholder={t('hijack.aftermathPlaceholder')}
        lengthLimit={MAX_AFTERMATH_LENGTH}
      />
      <FormSafetyCard control={form.control} />
      <Controller
        control={form.control}
        name="intensity"
        render={({ field }) => (
          <RatingScale
            label={t('hijack.intensity')}
            lowLabel={t('hijack.intensityLow')}
            highLabel={t('hijack.intensityHigh')}
            tone="hijack"
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <TagEditor control={form.control} suggestions={suggestions.tags} />
    </FormScreen>
  );
}
