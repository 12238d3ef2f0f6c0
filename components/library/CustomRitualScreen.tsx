import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Controller, useFieldArray, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { GROUP_TONES } from '@/components/rituals/ritualDisplay';
import { FormSafetyCard } from '@/components/safety/FormSafetyCard';
import { Button } from '@/components/shared/Button';
import { Chip, ChipRow } from '@/components/shared/Chip';
import { createFormResolver } from '@/components/shared/formResolver';
import { FormScreen } from '@/components/shared/FormScreen';
import { FormTextField } from '@/components/shared/FormTextField';
import { RecordLoader } from '@/components/shared/RecordLoader';
import { Section } from '@/components/shared/Section';
import { useToast } from '@/components/shared/Toast';
import {
  customRitualFormSchema,
  MAX_RITUAL_STEP_COUNT,
  MAX_RITUAL_STEP_LENGTH,
  MAX_RITUAL_TITLE_LENGTH,
  type CustomRitual,
  type CustomRitualFormValues,
} from '@/lib/domain/customRitual';
import { RITUAL_GROUPS } from '@/lib/domain/ritual';
import { useNewRecordId, useStores } from '@/lib/stores/hooks';
import { removeCustomRitual } from '@/lib/stores/ritualActions';

function CustomRitualForm({ ritual }: { ritual?: CustomRitual }): ReactNode {
  const { t } = useTranslation();
  const stores = useStores();
  const showToast = useToast();
  const newId = useNewRecordId();
  const form = useForm<CustomRitualFormValues>({
    resolver: createFormResolver(customRitualFormSchema),
    defaultValues: {
      title: ritual?.title ?? '',
      slot: ritual?.slot ?? 'morning',
      steps: (ritual?.steps ?? ['']).map((text) => ({ text })),
    },
  });
  const { control } = form;
  const { fields: stepFields, append } = useFieldArray({ control, name: 'steps' });

  async function saveRitual(values: CustomRitualFormValues): Promise<void> {
    const steps = values.steps.map((step) => step.text).filter((text) => text !== '');
    await stores.journal.customRituals.save({
      ...values,
      id: ritual?.id ?? newId,
      steps,
      removedAt: null,
    });
    showToast(t('library.custom.saved'));
  }

  return (
    <FormScreen
      form={form}
      title={t('library.custom.title')}
      tone="morning"
      onSave={saveRitual}
      onDelete={ritual && (() => removeCustomRitual(stores, ritual))}
      deletionTexts={t('library.custom.deletion', { returnObjects: true })}
      onDeleted={() => router.dismissTo('/library')}
    >
      <FormTextField
        control={control}
        name="title"
        label={t('library.custom.name')}
        placeholder={t('library.custom.namePlaceholder')}
        lengthLimit={MAX_RITUAL_TITLE_LENGTH}
        requiredMessage={t('library.custom.nameRequired')}
        onNext={() => form.setFocus('steps.0.text')}
      />
      <Section title={t('library.custom.slot')}>
        <Controller
          control={control}
          name="slot"
          render={({ field }) => (
            <ChipRow>
              {RITUAL_GROUPS.map((group) => (
                <Chip
                  key={group}
                  role="radio"
                  tone={GROUP_TONES[group]}
                  label={t(`rituals.groups.${group}`)}
                  isSelected={group === field.value}
                  onPress={() => field.onChange(group)}
                />
              ))}
            </ChipRow>
          )}
        />
      </Section>
      <Section title={t('library.steps')}>
        {stepFields.map((stepField, index) => (
          <FormTextField
            key={stepField.id}
            control={control}
            name={`steps.${index}.text`}
            label={t('library.custom.step', { number: index + 1 })}
            isLabelHidden
            placeholder={t('library.custom.step', { number: index + 1 })}
            lengthLimit={MAX_RITUAL_STEP_LENGTH}
            requiredMessage={t('library.custom.stepRequired')}
            onNext={stepFields[index + 1] && (() => form.setFocus(`steps.${index + 1}.text`))}
          />
        ))}
        {stepFields.length < MAX_RITUAL_STEP_COUNT && (
          <Button
            variant="secondary"
            icon="add"
            label={t('library.custom.addStep')}
            onPress={() => append({ text: '' })}
          />
        )}
      </Section>
      <FormSafetyCard control={control} />
    </FormScreen>
  );
}

export function CustomRitualScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  if (!id) return <CustomRitualForm />;
  return (
    <RecordLoader collectionName="customRituals" id={id}>
      {(ritual) => <CustomRitualForm ritual={ritual} />}
    </RecordLoader>
  );
}
