import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SLOT_ICONS } from '@/components/rituals/ritualDisplay';
import { ListRow, RowDivider } from '@/components/shared/ListRow';
import { PickerSheet } from '@/components/shared/PickerSheet';
import { useDateFormat } from '@/components/shared/useDateFormat';
import { SLOTS, type Slot } from '@/lib/domain/fields';
import { parseLocalTime, toLocalTime } from '@/lib/domain/localDate';
import type { ReminderTimes } from '@/lib/domain/profile';

interface ReminderTimeRowsProps {
  times: ReminderTimes;
  onChange: (changes: Partial<ReminderTimes>) => void;
}

export function ReminderTimeRows({ times, onChange }: ReminderTimeRowsProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useDateFormat();
  const [editedSlot, setEditedSlot] = useState<Slot | null>(null);
  return (
    <>
      {SLOTS.map((slot, index) => (
        <Fragment key={slot}>
          {index > 0 && <RowDivider />}
          <ListRow
            icon={SLOT_ICONS[slot]}
            tone={slot}
            title={t(`reminders.names.${slot}`)}
            subtitle={formatTime(times[`${slot}Reminder`])}
            onPress={() => setEditedSlot(slot)}
          />
        </Fragment>
      ))}
      {editedSlot && (
        <PickerSheet
          label={t(`reminders.names.${editedSlot}`)}
          mode="time"
          value={parseLocalTime(times[`${editedSlot}Reminder`])}
          onChange={(date) => onChange({ [`${editedSlot}Reminder`]: toLocalTime(date) })}
          onClose={() => setEditedSlot(null)}
        />
      )}
    </>
  );
}
