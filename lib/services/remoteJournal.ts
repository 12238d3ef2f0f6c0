import type { CollectionName } from '@/lib/domain/collections';
import type { Profile, ProfileField } from '@/lib/domain/profile';
import type { RecordBase } from '@/lib/domain/record';

/** A position in a collection ordered by `(syncedAt, id)`. */
export interface SyncPosition {
  syncedAtMicros: number;
  id: string;
}

export interface ChangePage {
  /** Records and tombstones. */
  documents: RecordBase[];
  /** The position of the page's last document; null for an empty page. */
  lastPosition: SyncPosition | null;
  hasMore: boolean;
}

/** The security rules denied a write, because it is stale or because it is invalid. */
export class WriteDeniedError extends Error {
  override name = 'WriteDeniedError';
}

/**
 * One member's documents on the server. Every method rejects when the server is unreachable, so
 * null and an empty page always mean that the server holds nothing.
 */
export interface RemoteJournal {
  writeDocument(collectionName: CollectionName, document: RecordBase): Promise<void>;
  readDocument(collectionName: CollectionName, id: string): Promise<RecordBase | null>;
  listChanges(collectionName: CollectionName, after: SyncPosition | null): Promise<ChangePage>;
  countDocuments(collectionName: CollectionName): Promise<number>;
  readProfile(): Promise<Profile | null>;
  /** Merges `fields` of `profile` and their timestamps into the stored profile. */
  writeProfileFields(profile: Profile, fields: ProfileField[]): Promise<void>;
  isAccountDeleted(): Promise<boolean>;
}
