import { lightFormat } from 'date-fns/lightFormat';
import { useCalendars } from 'expo-localization';
import { useTranslation } from 'react-i18next';

import {
  countDaysBetween,
  getWeekdayIndex,
  parseLocalTime,
  toLocalDate,
  toLocalTime,
} from '@/lib/domain/localDate';
import { useToday } from '@/lib/stores/clock';

/** A date further than this from today also shows its year. */
const NEARBY_DAY_COUNT = 180;
const RELATIVE_DAY_KEYS = ['calendar.yesterday', 'calendar.today', 'calendar.tomorrow'] as const;

interface DateFormat {
  /** 0 for Sunday to 6 for Saturday. */
  firstWeekdayIndex: number;
  /** "21:00" or "9:00 PM". */
  formatTime: (localTime: string) => string;
  /** "9 Jan". */
  formatShortDate: (localDate: string) => string;
  /** "Saturday 9 January". */
  formatLongDate: (localDate: string) => string;
  /** "Yesterday", "Today" or "Tomorrow"; otherwise `formatOther`, by default the short date. */
  formatRelativeDate: (localDate: string, formatOther?: (localDate: string) => string) => string;
  /** "Yesterday, 21:00". */
  formatDateTime: (localDate: string, localTime: string) => string;
  /** Like `formatDateTime`, for epoch milliseconds in the device's time zone. */
  formatTimestamp: (timestamp: number) => string;
}

/** Returns formatters that follow the device's 12/24-hour clock and first weekday. */
export function useDateFormat(): DateFormat {
  const { t } = useTranslation();
  const [{ uses24hourClock, firstWeekday }] = useCalendars();
  const today = useToday();

  function formatDate(localDate: string, monthNames: string): string {
    const [year, month, day] = localDate.split('-').map(Number);
    const isNearby = Math.abs(countDaysBetween(today, localDate)) <= NEARBY_DAY_COUNT;
    const values = { day, month: monthNames.split(' ')[month - 1], year };
    return isNearby ? t('calendar.date', values) : t('calendar.dateWithYear', values);
  }

  const dateFormat: DateFormat = {
    firstWeekdayIndex: (firstWeekday ?? 1) - 1,
    formatTime: (localTime) =>
      lightFormat(parseLocalTime(localTime), uses24hourClock ? 'H:mm' : 'h:mm a'),
    formatShortDate: (localDate) => formatDate(localDate, t('calendar.shortMonths')),
    formatLongDate: (localDate) =>
      t('calendar.dateWithWeekday', {
        weekday: t('calendar.weekdays').split(' ')[getWeekdayIndex(localDate)],
        date: formatDate(localDate, t('calendar.months')),
      }),
    formatRelativeDate(localDate, formatOther = dateFormat.formatShortDate) {
      const key = RELATIVE_DAY_KEYS[countDaysBetween(today, localDate) + 1];
      return key ? t(key) : formatOther(localDate);
    },
    formatDateTime: (localDate, localTime) =>
      t('calendar.dateTime', {
        date: dateFormat.formatRelativeDate(localDate),
        time: dateFormat.formatTime(localTime),
      }),
    formatTimestamp: (timestamp) =>
      dateFormat.formatDateTime(toLocalDate(new Date(timestamp)), toLocalTime(new Date(timestamp))),
  };
  return dateFormat;
}
