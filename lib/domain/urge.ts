import type { z } from 'zod/v3';

import { createOptionalTextSchema } from './fields';
import { MAX_TRIGGER_LENGTH } from './hijack';
import { occurrenceSchema } from './occurrence';
import { recordBaseSchema } from './record';

/** A resisted urge. An urge that the member acted on is stored as a hijack instead. */
export const urgeSchema = recordBaseSchema.extend({
  ...occurrenceSchema.shape,
  trigger: createOptionalTextSchema(MAX_TRIGGER_LENGTH),
});

export const urgeFormSchema = urgeSchema.pick({ trigger: true });

export type UrgeFormValues = z.infer<typeof urgeFormSchema>;
export type Urge = z.infer<typeof urgeSchema>;
