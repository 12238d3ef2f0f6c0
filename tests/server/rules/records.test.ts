import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { omit } from 'es-toolkit/object';

import { RATINGS, timestampSchema } from '@/lib/domain/fields';
import { RITUAL_GROUPS } from '@/lib/domain/ritual';

import {
  createRecord,
  listRecordFields,
  prepareRecord,
  seedRecord,
  STORED_UPDATED_AT,
  WRITABLE_COLLECTIONS,
} from './documents';
import { setUpRules } from './rulesEnvironment';

const MIN_RATING = Math.min(...RATINGS);
const MAX_RATING = Math.max(...RATINGS);

setUpRules();

describe.each(WRITABLE_COLLECTIONS)('%s', (collectionName) => {
  test('denies a new record with a forged userId', async () => {
    await assertFails(createRecord(collectionName, { userId: 'another-member' }));
  });

  test.each(listRecordFields(collectionName))('denies a wrong type in %s', async (field) => {
    const { owner, path, record } = prepareRecord(collectionName);
    await assertFails(owner.setDocument(path, { ...record, [field]: { key: 'value' } }));
  });

  test.each(listRecordFields(collectionName))('denies a record without %s', async (field) => {
    const { owner, path, record } = prepareRecord(collectionName);
    await assertFails(owner.setDocument(path, omit(record, [field])));
  });

  test.each([
    ['a forged userId', { userId: 'another-member' }],
    ['an id that differs from its path', { id: '2027-02-11' }],
    ['an unknown key', { role: 'admin' }],
    ['a syncedAt from the device', { syncedAt: new Date(0) }],
    ['an earlier updatedAt', { updatedAt: STORED_UPDATED_AT - 1 }],
    ['an equal updatedAt', { updatedAt: STORED_UPDATED_AT }],
  ])('denies an edit or a tombstone with %s', async (_, fields) => {
    const { owner, path, edit, tombstone } = await seedRecord(collectionName);
    await assertFails(owner.setDocument(path, { ...edit, ...fields }));
    await assertFails(owner.setDocument(path, { ...tombstone, ...fields }));
  });

  test('accepts a tombstone from the owner', async () => {
    const { owner, path, tombstone } = await seedRecord(collectionName);
    await assertSucceeds(owner.setDocument(path, tombstone));
  });

  test.each(['otherMember', 'signedOut'])('denies a tombstone from %s', async (caller) => {
    const context = await seedRecord(collectionName);
    await assertFails(context[caller].setDocument(context.path, context.tombstone));
  });

  test('denies a tombstone that keeps the content', async () => {
    await assertFails(createRecord(collectionName, { deleted: true }));
  });

  test('denies a tombstone whose deleted is false', async () => {
    const { owner, path, tombstone } = await seedRecord(collectionName);
    await assertFails(owner.setDocument(path, { ...tombstone, deleted: false }));
  });
});

test('accepts the tombstone of a record that was never uploaded', async () => {
  const { owner, path, tombstone } = prepareRecord('hijacks');
  await assertSucceeds(owner.setDocument(path, tombstone));
});

test('denies a record that is older than its tombstone', async () => {
  const { owner, path, record, tombstone } = prepareRecord('hijacks');
  await owner.setDocument(path, tombstone);
  await assertFails(owner.setDocument(path, record));
});

describe('dump revisions', () => {
  test.each([0, 2])('denies a new dump at revision %i', async (revision) => {
    await assertFails(createRecord('dumps', { revision }));
  });

  test.each([
    ['edit', 1],
    ['edit', 3],
    ['tombstone', 1],
    ['tombstone', 3],
  ])('denies the %s of revision 1 at revision %i', async (change, revision) => {
    const context = await seedRecord('dumps');
    await assertFails(context.owner.setDocument(context.path, { ...context[change], revision }));
  });

  test('denies a tombstone without a revision', async () => {
    const { owner, path, tombstone } = await seedRecord('dumps');
    await assertFails(owner.setDocument(path, omit(tombstone, ['revision'])));
  });
});

describe.each([
  ['ritualLogs', 'moodBefore'],
  ['ritualLogs', 'moodAfter'],
  ['hijacks', 'intensity'],
  ['dumps', 'mood'],
])('%s.%s', (collectionName, field) => {
  test.each([MIN_RATING, MAX_RATING])('accepts %d', async (rating) => {
    await assertSucceeds(createRecord(collectionName, { [field]: rating }));
  });

  test.each([MIN_RATING - 1, MAX_RATING + 1, 2.5])('denies %d', async (rating) => {
    await assertFails(createRecord(collectionName, { [field]: rating }));
  });
});

test.each([
  ['ritualLogs', { id: '2028-02-29_evening', localDate: '2028-02-29', slot: 'evening' }],
  ['hijacks', { localDate: '2027-12-31', localTime: '23:59' }],
  ['hijacks', { occurredAt: 0, updatedAt: timestampSchema.maxValue }],
  ['dumps', { body: '', plainText: '', wordCount: 0 }],
  ['urges', { trigger: null }],
  ['plans', { archivedAt: 1 }],
  ['customRituals', { steps: [], removedAt: 1 }],
  ...RITUAL_GROUPS.map((slot) => ['customRituals', { slot }]),
])('%s accepts %j', async (collectionName, fields) => {
  await assertSucceeds(createRecord(collectionName, fields));
});

test.each([
  ['ritualLogs', { id: '2027-02-10_evening', slot: 'morning' }],
  ['ritualLogs', { id: '2027-02-10_any', slot: 'any' }],
  ['ritualLogs', { ritualId: 'two words' }],
  ['hijacks', { id: 'two words' }],
  ['hijacks', { trigger: '' }],
  ['hijacks', { behaviour: '' }],
  ['hijacks', { tags: [''] }],
  ['hijacks', { tags: [1] }],
  ['hijacks', { localDate: '2027-13-01' }],
  ['hijacks', { localTime: '24:00' }],
  ['hijacks', { occurredAt: -1 }],
  ['hijacks', { updatedAt: timestampSchema.maxValue + 1 }],
  ['dumps', { id: '2027-02-11', localDate: '2027-02-10' }],
  ['dumps', { wordCount: -1 }],
  ['plans', { action: '' }],
  ['customRituals', { title: '' }],
  ['customRituals', { slot: 'noon' }],
  ['triggerMerges', { targetTrigger: '' }],
])('%s denies %j', async (collectionName, fields) => {
  await assertFails(createRecord(collectionName, fields));
});
