import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DateTimePickerProps } from '@/lib/services/deviceServices';
import { useServices } from '@/lib/services/services';

import { AppText } from './AppText';
import { Button } from './Button';
import { FieldError } from './FieldError';
import { Sheet } from './Sheet';

interface PickerSheetProps extends DateTimePickerProps {
  /** Returns the message that refuses `value`, if any. */
  findError?: (value: Date) => string | undefined;
  onClose: () => void;
}

/** The system's date and time wheel in a sheet. `onChange` receives only a confirmed value. */
export function PickerSheet({
  value: initialValue,
  onChange,
  findError,
  onClose,
  ...pickerProps
}: PickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const [value, setValue] = useState(initialValue);
  const [error, setError] = useState<string>();

  function confirmValue(): void {
    const isChanged = value.getTime() !== initialValue.getTime();
    const message = isChanged ? findError?.(value) : undefined;
    setError(message);
    if (message) return;
    if (isChanged) onChange(value);
    onClose();
  }

  return (
    <Sheet label={pickerProps.label} onClose={onClose} isContentDraggable={false}>
      <AppText role="heading" variant="lead">
        {pickerProps.label}
      </AppText>
      <DateTimePicker {...pickerProps} value={value} onChange={setValue} />
      <FieldError message={error} />
      <Button label={t('common.setTime')} onPress={confirmValue} />
    </Sheet>
  );
}
