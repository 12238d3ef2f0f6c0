import { TZDate } from '@date-fns/tz';

import { toOccurrence, type Occurrence } from '@/lib/domain/occurrence';

export interface SeedContext {
  userId: string;
  now: Date;
  timezone: string;
}

/** Returns the given wall-clock time, `daysAgo` dates before the member's today. */
export function getOccurrence(
  { now, timezone }: SeedContext,
  daysAgo: number,
  hour: number,
  minute = 0,
): Occurrence {
  const today = new TZDate(now, timezone);
  const day = today.getDate() - daysAgo;
  return toOccurrence(
    new TZDate(today.getFullYear(), today.getMonth(), day, hour, minute, timezone),
  );
}
