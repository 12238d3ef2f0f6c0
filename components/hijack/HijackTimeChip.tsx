import { useState, type ReactNode } from 'react';
import { useController, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/shared/Chip';
import { PickerSheet } from '@/components/shared/PickerSheet';
import { useDateFormat } from '@/components/shared/useDateFormat';
import { findHijackTimeError, MAX_HIJACK_AGE_MS, type HijackFormValues } from '@/lib/domain/hijack';
import { toOccurrence } from '@/lib/domain/occurrence';
import { useNow } from '@/lib/stores/clock';

interface HijackTimeChipProps {
  form: UseFormReturn<HijackFormValues>;
  isNew: boolean;
}

export function HijackTimeChip({
  form: { control, setValue },
  isNew,
}: HijackTimeChipProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  const now = useNow();
  const [isPicking, setIsPicking] = useState(false);
  const { field, fieldState } = useController({ control, name: 'occurredAt' });
  const [localDate, localTime] = useWatch({ control, name: ['localDate', 'localTime'] });
  const label =
    isNew && !fieldState.isDirty ? t('hijack.now') : formatDateTime(localDate, localTime);

  function changeTime(date: Date): void {
    const occurrence = toOccurrence(date);
    setValue('localDate', occurrence.localDate);
    setValue('localTime', occurrence.localTime);
    field.onChange(occurrence.occurredAt);
  }

  function findError(date: Date): string | undefined {
    const error = findHijackTimeError(date.getTime(), new Date());
    return error ? t(`hijack.timeErrors.${error}`) : undefined;
  }

  return (
    <>
      <Chip
        icon="time-outline"
        label={label}
        accessibilityLabel={t('hijack.changeTime', { time: label })}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <PickerSheet
          label={t('hijack.timeQuestion')}
          mode="datetime"
          value={new Date(field.value)}
          minimumDate={new Date(now.getTime() - MAX_HIJACK_AGE_MS)}
          maximumDate={now}
          findError={findError}
          onChange={changeTime}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
