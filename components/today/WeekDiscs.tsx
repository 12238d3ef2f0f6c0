import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { useDateFormat } from '@/components/shared/useDateFormat';
import { SLOTS } from '@/lib/domain/fields';
import { addLocalDays, getWeekStart, listLocalDates } from '@/lib/domain/localDate';
import { isSlotDone } from '@/lib/domain/slotState';
import { useToday } from '@/lib/stores/clock';
import { useSlotHistory } from '@/lib/stores/hooks';

import { HalfDisc } from './HalfDisc';

export function WeekDiscs(): ReactNode {
  const { t } = useTranslation();
  const { firstWeekdayIndex, formatLongDate } = useDateFormat();
  const history = useSlotHistory();
  const today = useToday();
  const weekStart = getWeekStart(today, firstWeekdayIndex);

  return (
    <View className="flex-row justify-between">
      {listLocalDates(weekStart, addLocalDays(weekStart, 6)).map((localDate) => {
        const date = formatLongDate(localDate);
        const doneSlots = SLOTS.filter((slot) => isSlotDone(history, slot, localDate));
        return (
          <View
            key={localDate}
            accessible
            role="img"
            aria-label={t('today.daySummary', { date, count: doneSlots.length })}
            className="min-w-7 items-center gap-0.5"
          >
            {SLOTS.map((slot) => (
              <HalfDisc key={slot} slot={slot} isDone={doneSlots.includes(slot)} />
            ))}
            <AppText
              variant="tab"
              color={localDate === today ? 'textPrimary' : 'textTertiary'}
              className="mt-1.5"
            >
              {date[0]}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}
