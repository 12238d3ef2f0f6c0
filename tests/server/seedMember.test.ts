import { randomUUID } from 'node:crypto';

import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';

import { createEmulatorClients } from '@/dev/emulatorClients';
import { seedMember } from '@/dev/seed/seedMember';
import { buildTestCredential } from '@/dev/testLogins';
import { createFirebaseAuth } from '@/lib/firebase/firebaseAuth';
import { createFirestoreJournal } from '@/lib/firebase/firestoreJournal';

const clients = createEmulatorClients({ persistence: inMemoryPersistence });

afterAll(() => deleteApp(clients.auth.app));

test('the test credential signs in to the seeded history', async () => {
  const appleSub = randomUUID();
  const userId = await seedMember({ appleSub, history: 'ninetyDays', isSubscribed: true });

  await createFirebaseAuth(clients.auth).signIn(buildTestCredential(appleSub));

  const journal = createFirestoreJournal(clients.firestore, userId, jest.fn());
  expect(await journal.readProfile()).toMatchObject({ appleSub, entitlementActive: true });
  expect((await journal.listChanges('reports', null)).documents).toHaveLength(4);
});

test('refuses an appleSub that already has an account', async () => {
  const options = { appleSub: randomUUID(), history: 'twoWeeks', isSubscribed: false };
  await seedMember(options);
  await expect(seedMember(options)).rejects.toThrow('already has an account');
});
