import { z } from 'zod/v3';

import { customRitualSchema, type CustomRitual } from './customRitual';
import { dumpSchema, type Dump } from './dump';
import { hijackSchema, type Hijack } from './hijack';
import { planSchema, type Plan } from './plan';
import { reportSchema, type Report } from './report';
import { ritualLogSchema, type RitualLog } from './ritualLog';
import { triggerMergeSchema, type TriggerMerge } from './triggerMerge';
import { urgeSchema, type Urge } from './urge';

/** The record type of each collection under `users/{uid}`. */
export interface RecordTypes {
  ritualLogs: RitualLog;
  hijacks: Hijack;
  dumps: Dump;
  urges: Urge;
  plans: Plan;
  customRituals: CustomRitual;
  triggerMerges: TriggerMerge;
  reports: Report;
}

export type CollectionName = keyof RecordTypes;

export const RECORD_SCHEMAS: { [Name in CollectionName]: z.ZodType<RecordTypes[Name]> } = {
  ritualLogs: ritualLogSchema,
  hijacks: hijackSchema,
  dumps: dumpSchema,
  urges: urgeSchema,
  plans: planSchema,
  customRituals: customRitualSchema,
  triggerMerges: triggerMergeSchema,
  reports: reportSchema,
};

export const collectionNameSchema = z.object(RECORD_SCHEMAS).keyof();

export const COLLECTION_NAMES: CollectionName[] = collectionNameSchema.options;
