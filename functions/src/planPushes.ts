import { tzOffset } from '@date-fns/tz';
import type { z } from 'zod/v3';

import { timestampSchema } from '@/lib/domain/fields';
import { addLocalDays, DAY_MS, HOUR_MS, MINUTE_MS } from '@/lib/domain/localDate';
import { profileSchema } from '@/lib/domain/profile';
import { listReminders, type Reminder } from '@/lib/domain/reminders';

/** After an outage, an older reminder is dropped instead of arriving at the wrong time of day. */
const MAX_PUSH_DELAY_MS = HOUR_MS;

/** An assignment can start on the tomorrow of a device that is a date ahead of `timezone`. */
const LOOKAHEAD_DAY_COUNT = 2;

/** The profile fields that `sendReminders` reads. None of them holds journal text. */
export const pushSettingsSchema = profileSchema
  .pick({
    assignments: true,
    morningReminder: true,
    eveningReminder: true,
    pushToken: true,
  })
  .extend({
    nextPushAt: timestampSchema,
    timezone: profileSchema.shape.timezone.refine(
      (timezone) => Number.isFinite(tzOffset(timezone, new Date(0))),
      'timezone must be an IANA time zone name',
    ),
  });

export type PushSettings = z.infer<typeof pushSettingsSchema>;

export interface PushPlan {
  dueReminders: Reminder[];
  /** The first reminder after `nowMs`; null if no slot is assigned. */
  nextPushAt: number | null;
}

function getOffsetMs(timeZone: string, timeMs: number): number {
  return tzOffset(timeZone, new Date(timeMs)) * MINUTE_MS;
}

function toZonedDate(timeMs: number, timeZone: string): string {
  return new Date(timeMs + getOffsetMs(timeZone, timeMs)).toISOString().slice(0, 10);
}

/**
 * Resolves a skipped or repeated time with the offset from before the clock change, as `Date` does
 * on the phone. `TZDate` picks either occurrence of a repeated time, depending on the server's zone.
 */
function parseZonedDateTime(localDate: string, localTime: string, timeZone: string): Date {
  const wallClockMs = Date.parse(`${localDate}T${localTime}Z`);
  const previousOffsetMs = getOffsetMs(timeZone, wallClockMs - DAY_MS);
  const nextOffsetMs = getOffsetMs(timeZone, wallClockMs + DAY_MS);
  const validOffsetMs = [previousOffsetMs, nextOffsetMs].find(
    (offsetMs) => getOffsetMs(timeZone, wallClockMs - offsetMs) === offsetMs,
  );
  return new Date(wallClockMs - (validOffsetMs ?? previousOffsetMs));
}

/** Reminders before `settings.nextPushAt` are never due: the phone or an earlier run had them. */
export function planPushes(settings: PushSettings, nowMs: number): PushPlan {
  const today = toZonedDate(nowMs, settings.timezone);
  const reminders = listReminders(
    settings,
    addLocalDays(today, -1),
    addLocalDays(today, LOOKAHEAD_DAY_COUNT),
    (localDate, localTime) => parseZonedDateTime(localDate, localTime, settings.timezone),
  );
  const earliestDueAt = Math.max(settings.nextPushAt, nowMs - MAX_PUSH_DELAY_MS);
  return {
    dueReminders: reminders.filter(({ dueAt }) => dueAt >= earliestDueAt && dueAt <= nowMs),
    nextPushAt: reminders.find(({ dueAt }) => dueAt > nowMs)?.dueAt ?? null,
  };
}
