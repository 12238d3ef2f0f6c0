import { z } from 'zod/v3';

import { createRequiredTextSchema, createTextSchema, timestampSchema } from './fields';
import { recordBaseSchema } from './record';
import { ritualGroupSchema } from './ritual';

export const MAX_RITUAL_TITLE_LENGTH = 60;
export const MAX_RITUAL_STEP_LENGTH = 200;
export const MAX_RITUAL_STEP_COUNT = 10;

/** A member's own ritual. Removal sets `removedAt` and keeps `title`, which old logs display. */
export const customRitualSchema = recordBaseSchema.extend({
  title: createRequiredTextSchema(MAX_RITUAL_TITLE_LENGTH),
  slot: ritualGroupSchema,
  steps: z.array(createRequiredTextSchema(MAX_RITUAL_STEP_LENGTH)).max(MAX_RITUAL_STEP_COUNT),
  removedAt: timestampSchema.nullable(),
});

/** Steps are objects because a form's field array needs that. Blank steps are dropped on saving. */
export const customRitualFormSchema = customRitualSchema.pick({ title: true, slot: true }).extend({
  steps: z
    .array(z.object({ text: createTextSchema(MAX_RITUAL_STEP_LENGTH) }))
    .refine((steps) => steps.some((step) => step.text !== ''), { path: [0, 'text'] }),
});

export type CustomRitualFormValues = z.infer<typeof customRitualFormSchema>;
export type CustomRitual = z.infer<typeof customRitualSchema>;
