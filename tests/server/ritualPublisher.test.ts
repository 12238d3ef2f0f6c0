import { keyBy } from 'es-toolkit';
import { getFirestore } from 'firebase-admin/firestore';

import { RITUALS } from '@/content/rituals';
import { adminAuth } from '@/dev/emulatorAdmin';
import { publishRituals } from '@/scripts/ritualPublisher';

// A separate database, because the rules tests write to `rituals` in the default one.
const firestore = getFirestore(adminAuth.app, 'ritual-publisher');
const collection = firestore.collection('rituals');
const expectedDocuments = keyBy(RITUALS, (ritual) => ritual.id);

async function readDocuments() {
  const snapshot = await collection.get();
  return Object.fromEntries(snapshot.docs.map((document) => [document.id, document.data()]));
}

beforeEach(() => firestore.recursiveDelete(collection));

test('writes the catalogue to an empty collection', async () => {
  await publishRituals(firestore);

  expect(await readDocuments()).toEqual(expectedDocuments);
});

test('replaces the whole document of a changed ritual', async () => {
  await collection.doc('unclench').set({ title: 'Old title', obsoleteField: true });

  await publishRituals(firestore);

  expect(await readDocuments()).toEqual(expectedDocuments);
});

test('deletes and reports a ritual that is not in the catalogue', async () => {
  await collection.doc('obsolete-ritual').set({ title: 'Obsolete' });

  const { deletedIds } = await publishRituals(firestore);

  expect(deletedIds).toEqual(['obsolete-ritual']);
  expect(await readDocuments()).toEqual(expectedDocuments);
});

test('deletes nothing on a second run', async () => {
  await publishRituals(firestore);

  const result = await publishRituals(firestore);

  expect(result).toEqual({ publishedCount: RITUALS.length, deletedIds: [] });
});
