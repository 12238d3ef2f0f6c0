import { attempt } from 'es-toolkit/util/attempt';
import { z } from 'zod/v3';

import { collectionNameSchema } from './collections';
import { EXPORT_APP_ID, EXPORT_FORMAT_VERSION, MAX_EXPORT_FILE_BYTES } from './exportFile';
import {
  parseExportRecord,
  parseFields,
  RESTORABLE_COLLECTION_NAMES,
  type RecordError,
  type RestorableCollectionName,
  type RestoreTarget,
} from './parseExportRecord';
import type { RecordBase } from './record';
import { restorableProfileSchema, type RestorableProfile } from './restoreProfile';

/** The start of every export, which identifies a truncated one. */
const EXPORT_PREFIX_PATTERN = new RegExp(`^\\s*\\{\\s*"app"\\s*:\\s*"${EXPORT_APP_ID}"`);

const appSchema = z.object({ app: z.literal(EXPORT_APP_ID) });
const newerFormatSchema = z.object({ formatVersion: z.number().gt(EXPORT_FORMAT_VERSION) });
const fileSchema = z.object({
  formatVersion: z.literal(EXPORT_FORMAT_VERSION),
  profile: z.unknown().optional(),
  collections: z.record(collectionNameSchema, z.array(z.unknown())),
});

export type FileFailureCause = 'tooLarge' | 'otherApp' | 'newerFormat' | 'damaged';

export interface FileFailure {
  status: 'failed';
  cause: FileFailureCause;
}

export interface InvalidRecord extends RecordError {
  collectionName: RestorableCollectionName | 'profile';
  /** The record's 0-based index in its collection in the file. */
  index: number;
}

export interface FileRecord {
  collectionName: RestorableCollectionName;
  index: number;
  record: RecordBase;
}

interface ParsedRecords {
  records: FileRecord[];
  invalidRecords: InvalidRecord[];
}

export interface ParsedExportFile extends ParsedRecords {
  status: 'parsed';
  profile: RestorableProfile | null;
  reportCount: number;
}

/** Of the records that share an id, the one with the latest `updatedAt` is kept. */
function parseCollection(
  collectionName: RestorableCollectionName,
  values: unknown[],
  target: RestoreTarget,
): ParsedRecords {
  const recordsById = new Map<string, FileRecord>();
  const invalidRecords: InvalidRecord[] = [];
  for (const [index, value] of values.entries()) {
    const result = parseExportRecord(collectionName, value, target);
    if ('error' in result) {
      invalidRecords.push({ collectionName, index, ...result.error });
      continue;
    }
    const { record } = result;
    const previous = recordsById.get(record.id);
    const isLatest = !previous || record.updatedAt > previous.record.updatedAt;
    if (isLatest) recordsById.set(record.id, { collectionName, index, record });
    if (previous) {
      invalidRecords.push({
        collectionName,
        index: isLatest ? previous.index : index,
        reason: 'duplicateId',
        field: 'id',
      });
    }
  }
  return { records: [...recordsById.values()], invalidRecords };
}

function parseContents(file: z.infer<typeof fileSchema>, target: RestoreTarget): ParsedExportFile {
  const collections = RESTORABLE_COLLECTION_NAMES.map((name) =>
    parseCollection(name, file.collections[name] ?? [], target),
  );
  const invalidRecords = collections.flatMap((collection) => collection.invalidRecords);
  const profileResult = parseFields(restorableProfileSchema.nullable(), file.profile ?? null);
  if ('error' in profileResult) {
    invalidRecords.push({ collectionName: 'profile', index: 0, ...profileResult.error });
  }
  return {
    status: 'parsed',
    profile: 'record' in profileResult ? profileResult.record : null,
    records: collections.flatMap((collection) => collection.records),
    invalidRecords,
    reportCount: file.collections.reports?.length ?? 0,
  };
}

/** Never throws. An invalid record is listed with its reason and does not affect the others. */
export function parseExportFile(
  text: string,
  target: RestoreTarget,
): ParsedExportFile | FileFailure {
  if (text.length > MAX_EXPORT_FILE_BYTES) return { status: 'failed', cause: 'tooLarge' };

  // `trim` also removes a byte-order mark.
  const [syntaxError, json] = attempt((): unknown => JSON.parse(text.trim()));
  if (syntaxError && EXPORT_PREFIX_PATTERN.test(text))
    return { status: 'failed', cause: 'damaged' };
  if (!appSchema.safeParse(json).success) return { status: 'failed', cause: 'otherApp' };
  if (newerFormatSchema.safeParse(json).success) return { status: 'failed', cause: 'newerFormat' };

  const file = fileSchema.safeParse(json);
  return file.success ? parseContents(file.data, target) : { status: 'failed', cause: 'damaged' };
}
