import type { Dump } from '@/lib/domain/dump';
import { mergeDumpContent } from '@/lib/domain/dumpMerge';
import { computeNextUpdatedAt, type RecordBase } from '@/lib/domain/record';

import type { LocalEntry } from './localCollection';

type RevisionedDocument = RecordBase & { revision: number };

/** Only dumps and their tombstones have a revision. */
export function hasRevision(document: RecordBase): document is RevisionedDocument {
  return 'revision' in document;
}

function isDump(document: RevisionedDocument): document is Dump {
  return 'body' in document;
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
  const rebasedDocument: RevisionedDocument = { ...local, revision: remote.revision };
  return { document: rebasedDocument, isPending: true };
}

/**
 * Returns the entry to keep once the server is known to hold `remote`. The latest `updatedAt` wins
 * and the server wins a tie, except that concurrent edits of a dump keep both texts.
 */
export function reconcileEntry(local: LocalEntry | undefined, remote: RecordBase): LocalEntry {
  const remoteEntry = { document: remote, isPending: false };
  if (!local) return remoteEntry;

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
  if (!hasRevision(uploaded)) return local;
  const rebasedDocument: RevisionedDocument = { ...local.document, revision: uploaded.revision };
  return { document: rebasedDocument, isPending: true };
}
