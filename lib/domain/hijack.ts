import { z } from 'zod';

import { createOptionalTextSchema, createRequiredTextSchema, ratingSchema } from './fields';
import { DAY_MS } from './localDate';
import { occurrenceSchema } from './occurrence';
import { recordBaseSchema } from './record';

export const MAX_TRIGGER_LENGTH = 200;
export const MAX_BEHAVIOUR_LENGTH = 200;
export const MAX_AFTERMATH_LENGTH = 300;
export const MAX_TAG_LENGTH = 30;
export const MAX_TAG_COUNT = 10;
export const MAX_HIJACK_AGE_MS = 7 * DAY_MS;

export const triggerSchema = createRequiredTextSchema(MAX_TRIGGER_LENGTH);
export const tagSchema = createRequiredTextSchema(MAX_TAG_LENGTH);

export const hijackContentSchema = z.object({
  trigger: triggerSchema,
  behaviour: createRequiredTextSchema(MAX_BEHAVIOUR_LENGTH),
  aftermath: createOptionalTextSchema(MAX_AFTERMATH_LENGTH),
  intensity: ratingSchema,
  tags: z.array(tagSchema).max(MAX_TAG_COUNT),
});

export const hijackSchema = recordBaseSchema.extend({
  ...occurrenceSchema.shape,
  ...hijackContentSchema.shape,
});

export type Hijack = z.infer<typeof hijackSchema>;

/** Checks a newly chosen time. The unchanged time of an existing hijack is never checked. */
export function findHijackTimeError(occurredAt: number, now: Date): 'future' | 'tooOld' | null {
  const ageMs = now.getTime() - occurredAt;
  if (ageMs < 0) return 'future';
  if (ageMs > MAX_HIJACK_AGE_MS) return 'tooOld';
  return null;
}
