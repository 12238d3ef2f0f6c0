import { pick } from 'es-toolkit/object';

import { COLLECTION_NAMES } from '@/lib/domain/collections';
import { profileSchema } from '@/lib/domain/profile';
import { WriteDeniedError } from '@/lib/services/remoteJournal';

/**
 * Returns an in-memory `RemoteJournal` that denies stale writes like the security rules. A test
 * reads and changes the server side through its `server` property.
 */
export function createMemoryRemote() {
  const rows = Object.fromEntries(COLLECTION_NAMES.map((name) => [name, new Map()]));
  let syncedAtMicros = 0;

  const server = {
    isReachable: true,
    isAccountDeleted: false,
    profile: null,
    pageSize: 200,
    putDocument(name, document) {
      syncedAtMicros = Math.max(Date.now() * 1_000, syncedAtMicros + 1);
      rows[name].delete(document.id);
      rows[name].set(document.id, { document, position: { syncedAtMicros, id: document.id } });
    },
    listDocuments: (name) => [...rows[name].values()].map((row) => row.document),
  };

  const createRequest =
    (handleRequest) =>
    async (...parameters) => {
      if (!server.isReachable) throw new Error('server.isReachable is false');
      return handleRequest(...parameters);
    };

  return {
    server,
    writeDocument: createRequest((name, document) => {
      const stored = rows[name].get(document.id)?.document;
      const isStale = stored !== undefined && stored.updatedAt >= document.updatedAt;
      const expectedRevision = (stored?.revision ?? 0) + 1;
      if (isStale || (name === 'dumps' && document.revision !== expectedRevision)) {
        throw new WriteDeniedError(`A write to ${name} was denied`);
      }
      server.putDocument(name, document);
    }),
    readDocument: createRequest((name, id) => rows[name].get(id)?.document ?? null),
    listChanges: createRequest((name, after) => {
      const changedRows = [...rows[name].values()].filter(
        ({ position }) => !after || position.syncedAtMicros > after.syncedAtMicros,
      );
      const pageRows = changedRows.slice(0, server.pageSize);
      return {
        documents: pageRows.map((row) => row.document),
        lastPosition: pageRows.at(-1)?.position ?? null,
        hasMore: pageRows.length === server.pageSize,
      };
    }),
    countDocuments: createRequest((name) => rows[name].size),
    readProfile: createRequest(() => server.profile && profileSchema.parse(server.profile)),
    writeProfileFields: createRequest((profile, fields) => {
      const fieldUpdatedAt = {
        ...server.profile?.fieldUpdatedAt,
        ...pick(profile.fieldUpdatedAt, fields),
      };
      server.profile = {
        id: profile.id,
        ...server.profile,
        ...pick(profile, fields),
        fieldUpdatedAt,
      };
    }),
    isAccountDeleted: createRequest(() => server.isAccountDeleted),
  };
}
