import { z } from 'zod/v3';

import { createRequiredTextSchema, localDateSchema, timestampSchema } from './fields';
import { triggerSchema } from './hijack';
import { recordBaseSchema } from './record';

export const MAX_PLAN_ACTION_LENGTH = 200;

export const planFormSchema = z.object({
  trigger: triggerSchema,
  action: createRequiredTextSchema(MAX_PLAN_ACTION_LENGTH),
});

/** An if-then plan. `startDate` is the member's local date at `createdAt`. */
export const planSchema = recordBaseSchema.extend({
  ...planFormSchema.shape,
  createdAt: timestampSchema,
  startDate: localDateSchema,
  archivedAt: timestampSchema.nullable(),
});

export type PlanFormValues = z.infer<typeof planFormSchema>;
export type Plan = z.infer<typeof planSchema>;
