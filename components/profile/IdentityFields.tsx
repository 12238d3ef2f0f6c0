import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSafetyCard } from '@/components/safety/FormSafetyCard';
import { FormTextField } from '@/components/shared/FormTextField';
import {
  MAX_DISPLAY_NAME_LENGTH,
  MAX_SHADOW_DESCRIPTION_LENGTH,
  type IdentityFormValues,
} from '@/lib/domain/profile';

export function IdentityFields({ form }: { form: UseFormReturn<IdentityFormValues> }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('profile.name')}
        placeholder={t('profile.namePlaceholder')}
        lengthLimit={MAX_DISPLAY_NAME_LENGTH}
        requiredMessage={t('profile.nameRequired')}
        autoCapitalize="words"
        autoComplete="given-name"
        autoCorrect={false}
        onNext={() => form.setFocus('shadowDescription')}
      />
      <FormTextField
        control={form.control}
        name="shadowDescription"
        label={t('profile.shadow')}
        placeholder={t('profile.shadowPlaceholder')}
        lengthLimit={MAX_SHADOW_DESCRIPTION_LENGTH}
        isParagraph
      />
      <FormSafetyCard control={form.control} />
    </>
  );
}
