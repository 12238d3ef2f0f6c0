import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { omit } from 'es-toolkit/object';
import { deleteField } from 'firebase/firestore/lite';

import {
  createProfile,
  prepareProfile,
  PROFILE_FIELDS,
  seedProfile,
  stampFields,
  STORED_UPDATED_AT,
} from './documents';
import { setUpRules } from './rulesEnvironment';

const SERVER_FIELDS = {
  entitlementActive: true,
  entitlementExpiresAt: 5_000,
  entitlementIsTrial: true,
  lastAnalysisAt: 5_000,
  fieldUnknownToTheApp: 'value',
};

const CHANGED_VALUES = {
  appleSub: 'apple-member-2',
  email: null,
  displayName: 'Alex',
  shadowDescription: 'It says tomorrow.',
  createdAt: 1,
  morningRitualId: null,
  eveningRitualId: null,
  assignments: [],
  morningReminder: '00:00',
  eveningReminder: '23:59',
  timezone: 'Asia/Tokyo',
  pushToken: 'token',
  nextPushAt: 1,
};

async function updateProfile(changes, storedFields = SERVER_FIELDS) {
  const { owner, path } = await seedProfile(storedFields);
  await owner.mergeDocument(path, changes);
}

setUpRules();

describe.each(PROFILE_FIELDS)('the client field %s', (field) => {
  const change = { [field]: CHANGED_VALUES[field] };

  test('changes with a later stamp', async () => {
    await assertSucceeds(updateProfile(stampFields(change)));
  });

  test('cannot change with an earlier stamp', async () => {
    await assertFails(updateProfile(stampFields(change, STORED_UPDATED_AT - 1)));
  });

  test('cannot change without a new stamp', async () => {
    await assertFails(updateProfile(change));
  });

  test('cannot have a wrong type', async () => {
    await assertFails(createProfile({ [field]: { key: 'value' } }));
  });

  test('is required', async () => {
    const { owner, path, profile } = prepareProfile();
    await assertFails(owner.setDocument(path, omit(profile, [field])));
  });
});

describe.each(Object.entries(SERVER_FIELDS))('the server field %s', (field, value) => {
  test('cannot be part of a new profile', async () => {
    await assertFails(createProfile({ [field]: value }));
  });

  test('cannot be added', async () => {
    await assertFails(updateProfile({ [field]: value }, {}));
  });

  test('cannot be changed', async () => {
    await assertFails(updateProfile({ [field]: null }));
  });

  test('cannot be removed', async () => {
    await assertFails(updateProfile({ [field]: deleteField() }));
  });

  test('cannot be erased by a write of the whole document', async () => {
    const { owner, path, profile } = await seedProfile({ [field]: value });
    await assertFails(owner.setDocument(path, omit(profile, [field])));
  });
});

test.each([
  ['a forged id', { id: 'another-member' }],
  ['an empty displayName', stampFields({ displayName: '' })],
  ['a reminder that is not HH:mm', stampFields({ morningReminder: '7:00' })],
  ['an earlier stamp on an unchanged value', { fieldUpdatedAt: { email: STORED_UPDATED_AT - 1 } }],
  ['a removed stamp', { fieldUpdatedAt: { email: deleteField() } }],
  ['a stamp that is not an integer', { fieldUpdatedAt: { email: STORED_UPDATED_AT + 0.5 } }],
  ['a stamp for a server field', { fieldUpdatedAt: { entitlementActive: STORED_UPDATED_AT } }],
])('denies %s', async (_, changes) => {
  await assertFails(updateProfile(changes));
});

test('accepts a change to a field that has no stored stamp', async () => {
  await assertSucceeds(updateProfile(stampFields({ displayName: 'Alex' }), { fieldUpdatedAt: {} }));
});

test('accepts the first upload into a document that holds only server fields', async () => {
  const { owner, server, path, profile } = prepareProfile();
  await server.setDocument(path, SERVER_FIELDS);
  await assertSucceeds(owner.mergeDocument(path, profile));
});
