import type { z } from 'zod/v3';

import { triggerSchema } from './hijack';
import { recordBaseSchema } from './record';

/** Joins the group of `sourceTrigger` to the group of `targetTrigger`. Deleting it undoes that. */
export const triggerMergeSchema = recordBaseSchema.extend({
  sourceTrigger: triggerSchema,
  targetTrigger: triggerSchema,
});

export type TriggerMerge = z.infer<typeof triggerMergeSchema>;
