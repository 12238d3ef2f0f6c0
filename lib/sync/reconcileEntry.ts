import { isEqual } from 'es-toolkit/predicate/isEqual';

import { isDump, type Dump } from '@/lib/domain/dump';
import { mergeDumpContent } from '@/lib/domain/dumpMerge';
import { computeNextUpdatedAt, type RecordBase } from '@/lib/domain/record';

import type { LocalEntry } from './localCollection';

type RevisionedDocument = RecordBase & { revision: number };

/** Only dumps and their tombstones have a revision. */
export function hasRevision(document: RecordBase): document is RevisionedDocument {
  return 'revision' in document;
}

/** Returns a pending entry whose next upload follows the server's `revision`. */
function rebaseDocument(document: RecordBase, revision: number): LocalEntry {
  const rebasedDocument: RevisionedDocument = { ...document, revision };
  return { document: rebasedDocument, isPending: true };
}

function mergeDumps(local: Dump, remote: Dump): LocalEntry {
  const content =
    remote.updatedAt > local.updatedAt
      ? mergeDumpContent(local, remote)
      : mergeDumpContent(remote, local);
  if (content.body === remote.body && content.mood === remote.mood) {
    return { document: remote, isPending: false };
  }
  const updatedAt = computeNextUpdatedAt(local.updatedAt, remote.updatedAt);
  return { document: { ...remote, ...content, updatedAt }, isPending: true };
}

/** Resolves a pending dump or dump tombstone against a revision that it is not based on. */
function resolveRevisionConflict(
  local: RevisionedDocument,
  remote: RevisionedDocument,
): LocalEntry {
  if (isDump(local) && isDump(remote)) return mergeDumps(local, remote);
  if (remote.updatedAt >= local.updatedAt) return { document: remote, isPending: false };
  return rebaseDocument(local, remote.revision);
}

/**
 * Returns the entry to keep once the server is known to hold `remote`. The latest `updatedAt` wins
 * and the server wins a tie, except that concurrent edits of a dump keep both texts.
 */
export function reconcileEntry(local: LocalEntry | undefined, remote: RecordBase): LocalEntry {
  const remoteEntry = { document: remote, isPending: false };
  if (!local) return remoteEntry;
  if (isEqual(local.unconfirmedUpload, remote)) return acknowledgeUpload(local, remote);

  const { document, isPending } = local;
  if (!isPending) return remote.updatedAt > document.updatedAt ? remoteEntry : local;
  if (hasRevision(document) && hasRevision(remote)) {
    return remote.revision > document.revision ? resolveRevisionConflict(document, remote) : local;
  }
  return remote.updatedAt >= document.updatedAt ? remoteEntry : local;
}

/** Returns the entry to keep once the server accepted `uploaded`. A later edit stays pending. */
export function acknowledgeUpload(local: LocalEntry | undefined, uploaded: RecordBase): LocalEntry {
  if (!local || local.document.updatedAt === uploaded.updatedAt) {
    return { document: uploaded, isPending: false };
  }
  return hasRevision(uploaded) ? rebaseDocument(local.document, uploaded.revision) : local;
}

/** Returns the entry to keep once the server is known to hold no document with its id. */
export function reconcileAbsentDocument(local: LocalEntry | undefined): LocalEntry | undefined {
  return local && hasRevision(local.document) ? rebaseDocument(local.document, 0) : local;
}
