import { z } from 'zod/v3';

import { idSchema, timestampSchema } from './fields';

/** Fields of every synced record. The store sets `userId` and `updatedAt` on each save. */
export const recordBaseSchema = z.object({
  id: idSchema,
  userId: z.string().min(1),
  updatedAt: timestampSchema,
});

/** Replaces a deleted record, without its content. Only a dump's tombstone has a `revision`. */
export const tombstoneSchema = recordBaseSchema.extend({
  deleted: z.literal(true),
  revision: z.number().int().min(0).optional(),
});

export type RecordBase = z.infer<typeof recordBaseSchema>;
export type Tombstone = z.infer<typeof tombstoneSchema>;

/** A record as a caller passes it to a store. */
export type RecordDraft<T extends RecordBase> = Omit<T, 'userId' | 'updatedAt'> & { id: string };

export function isTombstone(document: RecordBase): document is Tombstone {
  return 'deleted' in document;
}

/** Every record id starts with the local date of its creation, which selects its storage month. */
export function buildRecordId(localDate: string, suffix: string): string {
  return `${localDate}_${suffix}`;
}

/** Returns the "YYYY-MM" prefix of a record id or local date. */
export function getMonth(idOrLocalDate: string): string {
  return idOrLocalDate.slice(0, 7);
}

/** Returns a timestamp above `previousUpdatedAt`, even if a faster clock wrote that value. */
export function computeNextUpdatedAt(nowMs: number, previousUpdatedAt = 0): number {
  return Math.max(nowMs, previousUpdatedAt + 1);
}
