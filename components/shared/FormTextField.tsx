import type { ReactNode } from 'react';
import { Controller, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from './TextField';

/** The character count appears from this fraction of the limit. */
const COUNTER_THRESHOLD = 0.8;
/** A field with a higher limit wraps and grows, so that all of its text can be read. */
const MAX_SINGLE_LINE_LENGTH = 40;

export interface FormTextFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>;
  name: FieldPath<Values>;
  /** The schema's limit. Longer text gets an error and is never truncated. */
  lengthLimit: number;
  requiredMessage?: string;
}

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  lengthLimit,
  requiredMessage,
  ...fieldProps
}: FormTextFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  return (
    <Controller
      control={control}
      name={name}
      render={({ field: { ref, value, onChange }, fieldState }) => {
        const text: string = value ?? '';
        const { length } = text.trim();
        const errorMessage =
          length > lengthLimit ? t('common.tooLong', { count: lengthLimit }) : requiredMessage;
        return (
          <TextField
            ref={ref}
            value={text}
            onChangeText={onChange}
            multiline={lengthLimit > MAX_SINGLE_LINE_LENGTH}
            hint={
              length >= lengthLimit * COUNTER_THRESHOLD ? `${length}/${lengthLimit}` : undefined
            }
            error={fieldState.invalid || length > lengthLimit ? errorMessage : undefined}
            {...fieldProps}
          />
        );
      }}
    />
  );
}
