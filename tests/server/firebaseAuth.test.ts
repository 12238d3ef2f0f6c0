import { randomUUID } from 'node:crypto';

import { deleteApp, getApps } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';

import { createEmulatorClients } from '@/dev/emulatorClients';
import { buildTestCredential } from '@/dev/testLogins';
import { createFirebaseAuth } from '@/lib/firebase/firebaseAuth';

afterEach(() => Promise.all(getApps().map(deleteApp)));

async function signInNewMember() {
  const appleSub = randomUUID();
  const auth = createFirebaseAuth(
    createEmulatorClients({ persistence: inMemoryPersistence, appName: appleSub }).auth,
  );
  await auth.signIn(buildTestCredential(appleSub));
  return { auth, appleSub };
}

function readMember(auth) {
  return new Promise((resolve) => auth.onMemberChange(resolve));
}

test('signing in reports the member with their Apple subject', async () => {
  const { auth, appleSub } = await signInNewMember();
  expect(await readMember(auth)).toEqual({
    userId: expect.any(String),
    appleSub,
    email: `${appleSub}@example.com`,
  });
});

test('signing out reports null', async () => {
  const { auth } = await signInNewMember();
  await auth.signOut();
  expect(await readMember(auth)).toBeNull();
});

test('another Apple account cannot reauthenticate the member', async () => {
  const { auth } = await signInNewMember();
  await expect(auth.reauthenticate(buildTestCredential(randomUUID()))).rejects.toMatchObject({
    code: 'auth/user-mismatch',
  });
});
