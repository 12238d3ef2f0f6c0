import { z } from 'zod/v3';

import { idSchema, SLOTS, type Slot } from './fields';

export const RITUAL_GROUPS = [...SLOTS, 'any'] as const;

export const ritualGroupSchema = z.enum(RITUAL_GROUPS);

/** A ritual of the read-only catalogue. */
export const ritualSchema = z.object({
  id: idSchema,
  title: z.string().min(1),
  slot: ritualGroupSchema,
  /** A few words shown under the title in lists. */
  tagline: z.string().min(1),
  summary: z.string().min(1),
  steps: z.array(z.string().min(1)).min(1),
  tips: z.array(z.string().min(1)).min(1),
  caution: z.string().min(1).nullable(),
  /** Overrides the bundled walkthrough audio. */
  audioUrl: z.string().url().nullable(),
  durationSec: z.number().int().positive(),
});

export type RitualGroup = z.infer<typeof ritualGroupSchema>;
export type Ritual = z.infer<typeof ritualSchema>;

/** Returns the slots that a ritual of `group` can be assigned to. */
export function listSuitableSlots(group: RitualGroup): Slot[] {
  return group === 'any' ? [...SLOTS] : [group];
}
