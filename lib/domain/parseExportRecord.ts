import { isPlainObject } from 'es-toolkit/predicate/isPlainObject';
import type { z } from 'zod/v3';

import { COLLECTION_NAMES, RECORD_SCHEMAS, type CollectionName } from './collections';
import { dumpSchema, isDump, type Dump } from './dump';
import { parseDumpHtml } from './dumpHtml';
import { localDateSchema } from './fields';
import { DAY_MS } from './localDate';
import type { RecordBase } from './record';

const MAX_CLOCK_SKEW_MS = DAY_MS;

/** Only the server writes reports. */
export type RestorableCollectionName = Exclude<CollectionName, 'reports'>;

export const RESTORABLE_COLLECTION_NAMES = COLLECTION_NAMES.filter((name) => name !== 'reports');

export type InvalidRecordReason =
  'notARecord' | 'missingField' | 'invalidValue' | 'tooLong' | 'duplicateId';

export interface RecordError {
  reason: InvalidRecordReason;
  /** Null only for `notARecord`. */
  field: string | null;
}

/** The account that receives the records, and the time of the restore. */
export interface RestoreTarget {
  userId: string;
  nowMs: number;
}

export type RecordResult<T> = { record: T } | { error: RecordError };

/** Returns `value` parsed by `schema`, or the first invalid field and its reason. */
export function parseFields<T>(
  schema: z.ZodType<T, z.ZodTypeDef, unknown>,
  value: unknown,
): RecordResult<T> {
  const result = schema.safeParse(value);
  if (result.success) return { record: result.data };
  if (!isPlainObject(value)) return { error: { reason: 'notARecord', field: null } };

  const [issue] = result.error.issues;
  const field = String(issue.path[0]);
  if ((value[field] ?? '') === '') return { error: { reason: 'missingField', field } };
  const isTooLong = issue.code === 'too_big' && ['string', 'array'].includes(issue.type);
  return { error: { reason: isTooLong ? 'tooLong' : 'invalidValue', field } };
}

/** Sanitises the body and derives the text from it, since anyone can edit a file. */
function sanitizeDump(dump: Dump): RecordResult<Dump> {
  const text = parseDumpHtml(dump.body);
  if (text.plainText === '') return { error: { reason: 'missingField', field: 'body' } };
  return parseFields(dumpSchema, { ...dump, ...text });
}

/**
 * A far-future `updatedAt` would overwrite every edit made until then. The start of `creationDate`
 * replaces it, so that the record is restored where it is missing and loses any conflict.
 */
function correctUpdatedAt(updatedAt: number, creationDate: string, nowMs: number): number {
  if (updatedAt <= nowMs + MAX_CLOCK_SKEW_MS) return updatedAt;
  const createdAt = Date.parse(creationDate);
  return createdAt > 0 && createdAt <= nowMs ? createdAt : 0;
}

/** Validates one record of an export file and returns it as a record of `userId`. */
export function parseExportRecord(
  collectionName: RestorableCollectionName,
  value: unknown,
  { userId, nowMs }: RestoreTarget,
): RecordResult<RecordBase> {
  const result = parseFields<RecordBase>(RECORD_SCHEMAS[collectionName], value);
  if ('error' in result) return result;

  // The date in an id selects the record's storage key.
  const [creationDate] = result.record.id.split('_');
  if (!localDateSchema.safeParse(creationDate).success) {
    return { error: { reason: 'invalidValue', field: 'id' } };
  }
  const updatedAt = correctUpdatedAt(result.record.updatedAt, creationDate, nowMs);
  const record = { ...result.record, userId, updatedAt };
  return isDump(record) ? sanitizeDump(record) : { record };
}
