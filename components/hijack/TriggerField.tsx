import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { FormTextFieldProps } from '@/components/shared/FormTextField';
import { MAX_TRIGGER_LENGTH } from '@/lib/domain/hijack';

import { SuggestedTextField } from './SuggestedTextField';

interface TriggerFieldProps<Values extends FieldValues> extends Omit<
  FormTextFieldProps<Values>,
  'lengthLimit'
> {
  suggestions: string[];
}

export function TriggerField<Values extends FieldValues>(
  props: TriggerFieldProps<Values>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <SuggestedTextField
      placeholder={t('hijack.triggerPlaceholder')}
      lengthLimit={MAX_TRIGGER_LENGTH}
      autoCapitalize="none"
      {...props}
    />
  );
}
