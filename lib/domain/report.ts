import { z } from 'zod';

import { localDateSchema, timestampSchema } from './fields';
import { recordBaseSchema } from './record';

const entryIdsSchema = z.array(z.string());

export const analysisResultSchema = z.object({
  triggers: z.array(z.object({ label: z.string(), count: z.int(), entryIds: entryIdsSchema })),
  loops: z.array(z.object({ description: z.string(), entryIds: entryIdsSchema })),
  blindSpots: z.array(
    z.object({ kind: z.string(), description: z.string(), entryIds: entryIdsSchema }),
  ),
  ritualEffects: z.array(
    z.object({
      ritualId: z.string(),
      avgMoodDelta: z.number(),
      hijacksNextDay: z.number(),
      entryIds: entryIdsSchema,
    }),
  ),
  suggestion: z.string(),
});

export const reportSchema = recordBaseSchema.extend({
  ...analysisResultSchema.shape,
  createdAt: timestampSchema,
  periodStart: localDateSchema,
  periodEnd: localDateSchema,
  status: z.enum(['pending', 'ready', 'failed']),
  errorMessage: z.string().nullable(),
});

export type Report = z.infer<typeof reportSchema>;
