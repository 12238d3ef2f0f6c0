/**
 * A local date is a "YYYY-MM-DD" string and a local time is "HH:mm". Neither has a time zone, so
 * both compare as strings, and travel or a clock change never moves them.
 */

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns the calendar date of `date` in the device's time zone. */
export function toLocalDate(date: Date): string {
  return `${date.getFullYear()}-${padTwoDigits(date.getMonth() + 1)}-${padTwoDigits(date.getDate())}`;
}

/** Returns the wall-clock time of `date` in the device's time zone. */
export function toLocalTime(date: Date): string {
  return `${padTwoDigits(date.getHours())}:${padTwoDigits(date.getMinutes())}`;
}

/** Returns the instant at which the device's clock shows `localTime` on `localDate`. */
export function parseLocalDateTime(localDate: string, localTime = '12:00'): Date {
  const [year, month, day] = localDate.split('-').map(Number);
  const [hour, minute] = localTime.split(':').map(Number);
  return new Date(year, month - 1, day, hour, minute);
}

/** Returns `localTime` on a fixed date, because a clock change today could skip that time. */
export function parseLocalTime(localTime: string): Date {
  return parseLocalDateTime('2025-01-15', localTime);
}

/** Returns the number of days from 1970-01-01 to `localDate`. */
export function toDayNumber(localDate: string): number {
  return Date.parse(localDate) / DAY_MS;
}

export function addLocalDays(localDate: string, dayCount: number): string {
  return new Date((toDayNumber(localDate) + dayCount) * DAY_MS).toISOString().slice(0, 10);
}

/** Returns `endDate` minus `startDate` in days; negative when `endDate` is earlier. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return toDayNumber(endDate) - toDayNumber(startDate);
}

/** Returns every date from `startDate` to `endDate`, both included. */
export function listLocalDates(startDate: string, endDate: string): string[] {
  const dateCount = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length: dateCount }, (_, index) => addLocalDays(startDate, index));
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekdayIndex(localDate: string): number {
  return new Date(localDate).getUTCDay();
}

/** Returns the first date of the week containing `localDate`; `firstWeekdayIndex` 0 is Sunday. */
export function getWeekStart(localDate: string, firstWeekdayIndex: number): string {
  const elapsedDayCount = (getWeekdayIndex(localDate) - firstWeekdayIndex + 7) % 7;
  return addLocalDays(localDate, -elapsedDayCount);
}
