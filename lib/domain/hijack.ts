import { uniqBy } from 'es-toolkit/array/uniqBy';
import { z } from 'zod/v3';

import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  createTextSchema,
  ratingSchema,
} from './fields';
import { foldText } from './foldText';
import { DAY_MS } from './localDate';
import { occurrenceSchema } from './occurrence';
import { recordBaseSchema } from './record';

export const MAX_TRIGGER_LENGTH = 200;
export const MAX_BEHAVIOUR_LENGTH = 200;
export const MAX_AFTERMATH_LENGTH = 300;
export const MAX_TAG_LENGTH = 30;
export const MAX_TAG_COUNT = 10;
export const DEFAULT_INTENSITY = 3;
export const MAX_HIJACK_AGE_MS = 7 * DAY_MS;

export const triggerSchema = createRequiredTextSchema(MAX_TRIGGER_LENGTH);
const tagSchema = createRequiredTextSchema(MAX_TAG_LENGTH);

const hijackContentSchema = occurrenceSchema.extend({
  trigger: triggerSchema,
  behaviour: createRequiredTextSchema(MAX_BEHAVIOUR_LENGTH),
  aftermath: createOptionalTextSchema(MAX_AFTERMATH_LENGTH),
  intensity: ratingSchema,
  tags: z.array(tagSchema).max(MAX_TAG_COUNT),
});

export const hijackSchema = recordBaseSchema.extend(hijackContentSchema.shape);

/** `newTag` is a tag that is typed but not yet added. Saving adds it. */
export const hijackFormSchema = hijackContentSchema
  .extend({
    newTag: createTextSchema(MAX_TAG_LENGTH),
  })
  .refine(({ tags, newTag }) => addTag(tags, newTag).length <= MAX_TAG_COUNT, { path: ['newTag'] });

export type HijackFormValues = z.infer<typeof hijackFormSchema>;
export type Hijack = z.infer<typeof hijackSchema>;

/** Checks a newly chosen time. The unchanged time of an existing hijack is never checked. */
export function findHijackTimeError(occurredAt: number, now: Date): 'future' | 'tooOld' | null {
  const ageMs = now.getTime() - occurredAt;
  if (ageMs < 0) return 'future';
  if (ageMs > MAX_HIJACK_AGE_MS) return 'tooOld';
  return null;
}

/** Returns `tags` with `text` appended, unless it is blank or differs from one only in case or accents. */
export function addTag(tags: string[], text: string): string[] {
  const tag = text.trim();
  return tag ? uniqBy([...tags, tag], foldText) : tags;
}
