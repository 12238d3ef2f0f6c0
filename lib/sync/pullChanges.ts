import { isEqual } from 'es-toolkit/predicate/isEqual';
import { z } from 'zod/v3';

import type { RemoteJournal, SyncPosition } from '@/lib/services/remoteJournal';

import type { LocalCollection } from './localCollection';
import { reconcileEntry } from './reconcileEntry';
import type { StoredValue } from './storedValue';

/** A write can become visible after one with a later `syncedAt`, so a pull rereads this window. */
export const PULL_OVERLAP_MS = 60_000;

const cursorSchema = z.object({
  position: z.object({ syncedAtMicros: z.number(), id: z.string() }),
  /** The device time at which `position` last advanced; null once the overlap is dropped. */
  advancedAt: z.number().nullable(),
});

export const pullStateSchema = z.object({
  cursors: z.record(z.string(), cursorSchema),
  isFirstDownloadComplete: z.boolean(),
});

type Cursor = z.infer<typeof cursorSchema>;
export type PullState = z.infer<typeof pullStateSchema>;

export interface PullContext {
  remote: RemoteJournal;
  pullState: StoredValue<PullState>;
  getNowMs: () => number;
  onPageStored: (documentCount: number) => void;
}

function getStartPosition(cursor: Cursor | undefined): SyncPosition | null {
  if (!cursor) return null;
  const overlapMicros = cursor.advancedAt === null ? 0 : PULL_OVERLAP_MS * 1_000;
  return { ...cursor.position, syncedAtMicros: cursor.position.syncedAtMicros - overlapMicros };
}

/** Stores the server's changes to `collection`. The cursor passes only pages that are stored. */
export async function pullChanges(
  { remote, pullState, getNowMs, onPageStored }: PullContext,
  collection: LocalCollection,
): Promise<void> {
  const startedAt = getNowMs();
  const initialCursor: Cursor | undefined = (await pullState.read()).cursors[collection.name];

  function saveCursor(cursor: Cursor): Promise<void> {
    return pullState.update((state) => ({
      ...state,
      cursors: { ...state.cursors, [collection.name]: cursor },
    }));
  }

  function buildCursor(position: SyncPosition): Cursor {
    if (!initialCursor?.advancedAt || !isEqual(position, initialCursor.position)) {
      return { position, advancedAt: getNowMs() };
    }
    const hasOverlapElapsed = startedAt - initialCursor.advancedAt >= PULL_OVERLAP_MS;
    return hasOverlapElapsed ? { position, advancedAt: null } : initialCursor;
  }

  let position = getStartPosition(initialCursor);
  let hasMore = true;
  while (hasMore) {
    const page = await remote.listChanges(collection.name, position);
    if (!page.lastPosition) return;
    await collection.updateEntries(
      page.documents.map((document) => ({
        id: document.id,
        apply: (current) => reconcileEntry(current, document),
      })),
    );
    await saveCursor(buildCursor(page.lastPosition));
    onPageStored(page.documents.length);
    position = page.lastPosition;
    hasMore = page.hasMore;
  }
}
