import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collectionGroup, getDocs } from 'firebase/firestore/lite';

import {
  prepareProfile,
  prepareRecord,
  seedProfile,
  seedRecord,
  stampFields,
  WRITABLE_COLLECTIONS,
} from './documents';
import { createClients, setUpRules } from './rulesEnvironment';

const CALLERS = ['owner', 'otherMember', 'signedOut'];

const OPERATIONS = {
  get: (client, { path }) => client.getDocument(path),
  list: (client, { path }) => client.listDocuments(path.slice(0, path.lastIndexOf('/'))),
  create: (client, { path, record }) => client.setDocument(path, record),
  update: (client, { path, edit }) => client.mergeDocument(path, edit),
  delete: (client, { path }) => client.deleteDocument(path),
};

function prepareProfileEdit() {
  const context = prepareProfile();
  return { ...context, record: context.profile, edit: stampFields({ displayName: 'Alex' }) };
}

/** Returns a document with valid sync fields at the path that `buildPath` gives. */
function prepareDocument(buildPath) {
  const context = prepareRecord('hijacks');
  return { ...context, path: buildPath(context.userId, context.record.id) };
}

const ACCESS_MATRIX = [
  ...WRITABLE_COLLECTIONS.map((name) => ({
    name,
    prepare: () => prepareRecord(name),
    allowed: { owner: ['get', 'list', 'create', 'update'] },
  })),
  { name: 'users', prepare: prepareProfileEdit, allowed: { owner: ['get', 'create', 'update'] } },
  {
    name: 'reports',
    prepare: () => prepareDocument((userId, id) => `users/${userId}/reports/${id}`),
    allowed: { owner: ['get', 'list'] },
  },
  {
    name: 'rituals',
    prepare: () => prepareDocument((uniqueId) => `rituals/${uniqueId}`),
    allowed: { owner: ['get', 'list'], otherMember: ['get', 'list'] },
  },
  {
    name: 'deletedAccounts',
    prepare: () => prepareDocument((userId) => `deletedAccounts/${userId}`),
    allowed: { owner: ['get'] },
  },
  {
    name: 'an unknown subcollection',
    prepare: () => prepareDocument((userId, id) => `users/${userId}/roles/${id}`),
    allowed: {},
  },
  {
    name: 'an unknown root collection',
    prepare: () => prepareDocument((userId) => `roles/${userId}`),
    allowed: {},
  },
];

setUpRules();

describe.each(ACCESS_MATRIX)('$name', ({ prepare, allowed }) => {
  const cases = CALLERS.flatMap((caller) =>
    Object.keys(OPERATIONS).map((operation) => ({
      caller,
      operation,
      expected: allowed[caller]?.includes(operation) ? 'allowed' : 'denied',
    })),
  );

  test.each(cases)(
    '$operation by $caller is $expected',
    async ({ caller, operation, expected }) => {
      const context = prepare();
      if (operation !== 'create') await context.server.setDocument(context.path, context.record);

      const request = OPERATIONS[operation](context[caller], context);

      await (expected === 'allowed' ? assertSucceeds(request) : assertFails(request));
    },
  );
});

test('a collection group query across members is denied', async () => {
  const { owner } = createClients();
  await assertFails(getDocs(collectionGroup(owner.firestore, 'hijacks')));
});

describe('a deleted account', () => {
  function markDeleted({ server, userId }) {
    return server.setDocument(`deletedAccounts/${userId}`, { expiresAt: new Date() });
  }

  test.each(WRITABLE_COLLECTIONS)('cannot create a record in %s', async (collectionName) => {
    const context = prepareRecord(collectionName);
    await markDeleted(context);
    await assertFails(context.owner.setDocument(context.path, context.record));
  });

  test.each(WRITABLE_COLLECTIONS)('cannot write a tombstone in %s', async (collectionName) => {
    const context = await seedRecord(collectionName);
    await markDeleted(context);
    await assertFails(context.owner.setDocument(context.path, context.tombstone));
  });

  test('cannot create its profile', async () => {
    const context = prepareProfile();
    await markDeleted(context);
    await assertFails(context.owner.mergeDocument(context.path, context.profile));
  });

  test('cannot update its profile', async () => {
    const context = await seedProfile();
    await markDeleted(context);
    await assertFails(
      context.owner.mergeDocument(context.path, stampFields({ displayName: 'Alex' })),
    );
  });
});
