import type { Firestore } from 'firebase-admin/firestore';

import { findRitual, RITUALS } from '@/content/rituals';
import { ritualSchema } from '@/lib/domain/ritual';

export interface PublishResult {
  publishedCount: number;
  deletedIds: string[];
}

/** Makes the `rituals` collection equal to the catalogue, in one atomic batch. */
export async function publishRituals(firestore: Firestore): Promise<PublishResult> {
  const collection = firestore.collection('rituals');
  const snapshot = await collection.get();
  const obsoleteDocuments = snapshot.docs.filter(({ id }) => !findRitual(id));

  const batch = firestore.batch();
  for (const ritual of RITUALS) {
    batch.set(collection.doc(ritual.id), ritualSchema.parse(ritual));
  }
  for (const { ref } of obsoleteDocuments) {
    batch.delete(ref);
  }
  await batch.commit();

  return { publishedCount: RITUALS.length, deletedIds: obsoleteDocuments.map(({ id }) => id) };
}
