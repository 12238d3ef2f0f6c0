import { z } from 'zod/v3';

import { localDateSchema, timestampSchema } from './fields';
import { planFormSchema } from './plan';
import { recordBaseSchema } from './record';

export const REPORT_SECTIONS = ['triggers', 'loops', 'blindSpots', 'ritualEffects'] as const;

/** Kinds that are reported only when a significance test supports them. */
export const TESTED_BLIND_SPOT_KINDS = ['timeOfDay', 'dayOfWeek', 'missedRitual'] as const;

/** Kinds that state counts and claim nothing beyond them. */
const COUNTED_BLIND_SPOT_KINDS = ['moodMismatch', 'unnamedEmotion', 'unwrittenTrigger'] as const;

/** Ids of hijacks, ritual logs or dumps. A cited entry may have been deleted since. */
const entryIdsSchema = z.array(z.string());
const countSchema = z.number().int().min(0);

const triggerFindingSchema = z.object({
  label: z.string(),
  count: countSchema,
  entryIds: entryIdsSchema,
});

const loopStepSchema = z.object({
  role: z.enum(['trigger', 'behaviour', 'aftermath']),
  label: z.string(),
});

const loopSchema = z.object({
  /** A `chain` runs within one hijack; in a `cascade` one hijack follows another within hours. */
  kind: z.enum(['chain', 'cascade']),
  steps: z.array(loopStepSchema).min(2),
  description: z.string(),
  entryIds: entryIdsSchema,
});

const comparisonSchema = z.object({
  /** `perDay` is hijacks a day, `percent` is 0 to 100, and `count` is a number of entries. */
  unit: z.enum(['perDay', 'percent', 'count']),
  /** The first value is the finding and the second its baseline, both rounded for display. */
  values: z.array(z.object({ label: z.string(), value: z.number().min(0) })).length(2),
});

const blindSpotSchema = z.object({
  kind: z.enum([...TESTED_BLIND_SPOT_KINDS, ...COUNTED_BLIND_SPOT_KINDS]),
  title: z.string(),
  description: z.string(),
  comparison: comparisonSchema,
  entryIds: entryIdsSchema,
});

/** The means are not rounded. */
const ritualEffectSchema = z.object({
  ritualId: z.string(),
  /** The sample size of `avgMoodDelta`. */
  logCount: countSchema,
  avgMoodDelta: z.number(),
  /** Days that followed a day with this ritual. At 0, `hijacksNextDay` is 0 and means nothing. */
  dayCountWith: countSchema,
  hijacksNextDay: z.number().min(0),
  /** Days that followed a day without this ritual. At 0, `hijacksNextDayWithout` is null. */
  dayCountWithout: countSchema,
  hijacksNextDayWithout: z.number().min(0).nullable(),
  entryIds: entryIdsSchema,
});

const suggestedPlanSchema = planFormSchema.extend({
  ritualId: z.string(),
  entryIds: entryIdsSchema,
});

const emptySectionSchema = z.object({
  reason: z.enum(['tooLittleData', 'noPattern']),
  /** Shown in place of the findings. For `tooLittleData` it says what to log. */
  message: z.string(),
});

export const analysisResultSchema = z.object({
  triggers: z.array(triggerFindingSchema),
  loops: z.array(loopSchema),
  blindSpots: z.array(blindSpotSchema),
  ritualEffects: z.array(ritualEffectSchema),
  suggestion: z.string(),
  /** Null when the period has no hijack to plan for; `suggestion` then says what to log. */
  suggestedPlan: suggestedPlanSchema.nullable(),
  /** Has a key for each section without findings. */
  emptySections: z.record(z.enum(REPORT_SECTIONS), emptySectionSchema),
});

export const reportSchema = recordBaseSchema.extend({
  ...analysisResultSchema.shape,
  createdAt: timestampSchema,
  periodStart: localDateSchema,
  periodEnd: localDateSchema,
  /** The number of hijacks, ritual logs and dumps that were analysed. */
  entryCount: countSchema,
  status: z.enum(['pending', 'ready', 'failed']),
  errorMessage: z.string().nullable(),
});

export type ReportSection = (typeof REPORT_SECTIONS)[number];
export type TriggerFinding = z.infer<typeof triggerFindingSchema>;
export type LoopStep = z.infer<typeof loopStepSchema>;
export type Loop = z.infer<typeof loopSchema>;
export type Comparison = z.infer<typeof comparisonSchema>;
export type BlindSpot = z.infer<typeof blindSpotSchema>;
export type BlindSpotKind = BlindSpot['kind'];
export type RitualEffect = z.infer<typeof ritualEffectSchema>;
export type SuggestedPlan = z.infer<typeof suggestedPlanSchema>;
export type EmptySection = z.infer<typeof emptySectionSchema>;
export type AnalysisResult = z.infer<typeof analysisResultSchema>;
export type Report = z.infer<typeof reportSchema>;
