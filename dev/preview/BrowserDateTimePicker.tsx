import type { ReactNode } from 'react';

import { COLORS, FONTS, RADII } from '@/constants/theme';
import { parseLocalTime, toLocalDate, toLocalTime } from '@/lib/domain/localDate';
import type { DateTimePickerProps } from '@/lib/services/deviceServices';

const INPUT_STYLE = {
  padding: 16,
  border: `1px solid ${COLORS.borderStrong}`,
  borderRadius: RADII.input,
  background: COLORS.surface,
  color: COLORS.textPrimary,
  colorScheme: 'dark',
  fontFamily: FONTS.regular,
};

export function BrowserDateTimePicker({
  label,
  mode,
  value,
  onChange,
}: DateTimePickerProps): ReactNode {
  const isTimeOnly = mode === 'time';
  return (
    <input
      aria-label={label}
      type={isTimeOnly ? 'time' : 'datetime-local'}
      defaultValue={isTimeOnly ? toLocalTime(value) : `${toLocalDate(value)}T${toLocalTime(value)}`}
      onChange={({ target }) => {
        if (target.value)
          onChange(isTimeOnly ? parseLocalTime(target.value) : new Date(target.value));
      }}
      style={INPUT_STYLE}
    />
  );
}
