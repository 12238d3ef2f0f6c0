import { sortBy } from 'es-toolkit/array/sortBy';

import { getAssignedRitualId } from './assignments';
import { SLOTS, type Slot } from './fields';
import { addLocalDays, listLocalDates, parseLocalDateTime, toLocalDate } from './localDate';
import type { Profile, ReminderTimes } from './profile';
import { buildSlotHistory, isSlotDone, type SlotLog } from './slotState';

/** Two reminders a day stay well under the 64 pending notifications that iOS keeps. */
const LOCAL_REMINDER_DAY_COUNT = 14;

/** The end of the `night` day period, during which Today still offers last night's ritual. */
const NIGHT_END_TIME = '04:00';

export type ReminderSettings = ReminderTimes & Pick<Profile, 'assignments'>;

export interface Reminder {
  slot: Slot;
  /** The date of the slot, which is the day before `dueAt` for an evening reminder at night. */
  localDate: string;
  dueAt: number;
}

export interface ReminderPlan {
  localReminders: Reminder[];
  /** The first reminder after `localReminders`; null if no slot is assigned by then. */
  nextPushAt: number | null;
}

/**
 * Returns the reminder of each assigned slot from `startDate` to `endDate`, ordered by `dueAt`.
 * `parseDateTime` supplies the time zone; the default is the device's.
 */
export function listReminders(
  settings: ReminderSettings,
  startDate: string,
  endDate: string,
  parseDateTime: (localDate: string, localTime: string) => Date = parseLocalDateTime,
): Reminder[] {
  function buildReminder(slot: Slot, localDate: string): Reminder {
    const localTime = settings[`${slot}Reminder`];
    const isAfterMidnight = slot === 'evening' && localTime < NIGHT_END_TIME;
    const dueDate = isAfterMidnight ? addLocalDays(localDate, 1) : localDate;
    return { slot, localDate, dueAt: parseDateTime(dueDate, localTime).getTime() };
  }

  const reminders = listLocalDates(startDate, endDate)
    .flatMap((localDate) => SLOTS.map((slot) => buildReminder(slot, localDate)))
    .filter(({ slot, localDate }) => getAssignedRitualId(settings.assignments, slot, localDate));
  return sortBy(reminders, ['dueAt']);
}

/**
 * Splits the reminders after `now` between the two channels: the phone takes those due on its
 * next `LOCAL_REMINDER_DAY_COUNT` dates, today included, and the server takes the rest.
 */
export function planReminders(
  settings: ReminderSettings,
  ritualLogs: readonly SlotLog[],
  now: Date,
): ReminderPlan {
  const today = toLocalDate(now);
  const firstPushDate = addLocalDays(today, LOCAL_REMINDER_DAY_COUNT);
  const pushStartMs = parseLocalDateTime(firstPushDate, '00:00').getTime();
  const reminders = listReminders(settings, addLocalDays(today, -1), firstPushDate);
  const history = buildSlotHistory(ritualLogs, settings.assignments);
  return {
    localReminders: reminders
      .filter(({ dueAt }) => dueAt > now.getTime() && dueAt < pushStartMs)
      .filter(({ slot, localDate }) => !isSlotDone(history, slot, localDate)),
    nextPushAt: reminders.find(({ dueAt }) => dueAt >= pushStartMs)?.dueAt ?? null,
  };
}
