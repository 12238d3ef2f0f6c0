import { omit } from 'es-toolkit/object/omit';

import type { CollectionName } from './collections';
import { toLocalDate } from './localDate';
import type { Profile } from './profile';
import type { RecordBase } from './record';

export const EXPORT_APP_ID = 'halflight';
export const EXPORT_FORMAT_VERSION = 1;
export const MAX_EXPORT_FILE_BYTES = 50_000_000;

export interface ExportFile {
  app: typeof EXPORT_APP_ID;
  formatVersion: typeof EXPORT_FORMAT_VERSION;
  exportedAt: number;
  profile: Omit<Profile, 'pushToken' | 'fieldUpdatedAt'> | null;
  collections: Record<CollectionName, RecordBase[]>;
}

export function buildExportFile(
  profile: Profile | null,
  collections: ExportFile['collections'],
  now: Date,
): ExportFile {
  return {
    app: EXPORT_APP_ID,
    formatVersion: EXPORT_FORMAT_VERSION,
    exportedAt: now.getTime(),
    profile: profile && omit(profile, ['pushToken', 'fieldUpdatedAt']),
    collections,
  };
}

export function buildExportFileName(now: Date): string {
  return `${EXPORT_APP_ID}-${toLocalDate(now)}.json`;
}
