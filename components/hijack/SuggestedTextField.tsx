import type { ReactNode } from 'react';
import { Controller, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { FormTextField, type FormTextFieldProps } from '@/components/shared/FormTextField';

import { SuggestionChips } from './SuggestionChips';

interface SuggestedTextFieldProps<Values extends FieldValues> extends FormTextFieldProps<Values> {
  suggestions: string[];
}

export function SuggestedTextField<Values extends FieldValues>({
  suggestions,
  ...fieldProps
}: SuggestedTextFieldProps<Values>): ReactNode {
  const { control, name, tone } = fieldProps;
  return (
    <View className="gap-2.5">
      <FormTextField {...fieldProps} />
      <Controller
        control={control}
        name={name}
        render={({ field: { value, onChange } }) => (
          <SuggestionChips
            suggestions={suggestions}
            value={value}
            onChange={onChange}
            tone={tone}
          />
        )}
      />
    </View>
  );
}
