import { z } from 'zod/v3';

import { localDateSchema, localTimeSchema, timestampSchema } from './fields';
import { toLocalDate, toLocalTime } from './localDate';

/** An instant, with the date and time that the member's clock showed at that instant. */
export const occurrenceSchema = z.object({
  occurredAt: timestampSchema,
  localDate: localDateSchema,
  localTime: localTimeSchema,
});

export type Occurrence = z.infer<typeof occurrenceSchema>;

export function toOccurrence(date: Date): Occurrence {
  return { occurredAt: date.getTime(), localDate: toLocalDate(date), localTime: toLocalTime(date) };
}
