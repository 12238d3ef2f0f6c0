import type { Slot } from './fields';
import { toLocalDate } from './localDate';

const MORNING_CLOSE_HOUR = 12;
const EVENING_START_HOUR = 18;
const NIGHT_END_HOUR = 4;

export type DayPeriod = 'night' | 'morning' | 'afternoon' | 'evening';

/** The morning closes at 12:00:00 and the evening at midnight, in the device's time zone. */
export function isSlotClosed(slot: Slot, localDate: string, now: Date): boolean {
  const today = toLocalDate(now);
  if (localDate !== today) return localDate < today;
  return slot === 'morning' && now.getHours() >= MORNING_CLOSE_HOUR;
}

/** `night` is 00:00 to 03:59, when a member is more likely ending yesterday than starting today. */
export function getDayPeriod(now: Date): DayPeriod {
  const hour = now.getHours();
  if (hour < NIGHT_END_HOUR) return 'night';
  if (hour < MORNING_CLOSE_HOUR) return 'morning';
  if (hour < EVENING_START_HOUR) return 'afternoon';
  return 'evening';
}
