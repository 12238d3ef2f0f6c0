import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';

import type { DateTimePickerProps } from '@/lib/services/deviceServices';

export function NativeDateTimePicker({
  label,
  onChange,
  ...pickerProps
}: DateTimePickerProps): ReactNode {
  return (
    <DateTimePicker
      {...pickerProps}
      accessibilityLabel={label}
      display="spinner"
      themeVariant="dark"
      style={{ alignSelf: 'center' }}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}
