import { z } from 'zod/v3';

import {
  createOptionalTextSchema,
  idSchema,
  localDateSchema,
  ratingSchema,
  slotSchema,
  timestampSchema,
  type Slot,
} from './fields';
import { buildRecordId, recordBaseSchema } from './record';

export const MAX_NOTE_LENGTH = 300;

/** The id is derived from date and slot, so a second completion replaces the first. */
export function getRitualLogId(localDate: string, slot: Slot): string {
  return buildRecordId(localDate, slot);
}

export const ritualLogFormSchema = z.object({
  moodBefore: ratingSchema,
  moodAfter: ratingSchema,
  note: createOptionalTextSchema(MAX_NOTE_LENGTH),
});

export const ritualLogSchema = recordBaseSchema
  .extend({
    ...ritualLogFormSchema.shape,
    ritualId: idSchema,
    slot: slotSchema,
    localDate: localDateSchema,
    completedAt: timestampSchema,
  })
  .refine((log) => log.id === getRitualLogId(log.localDate, log.slot), {
    path: ['id'],
    message: 'id must equal localDate and slot joined by an underscore',
  });

export type RitualLogFormValues = z.infer<typeof ritualLogFormSchema>;
export type RitualLog = z.infer<typeof ritualLogSchema>;
