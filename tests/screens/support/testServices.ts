import { createFakeApple } from '@/dev/fakes/fakeApple';
import { createFakePush } from '@/dev/fakes/fakePush';
import { createFakeReminderScheduler } from '@/dev/fakes/fakeReminderScheduler';
import { createFakeSubscription } from '@/dev/fakes/fakeSubscription';
import { buildTestCredential } from '@/dev/testLogins';
import { createMemoryRemote } from '@/tests/support/memoryRemote';
import { createMemoryStorage } from '@/tests/support/memoryStorage';
import { USER_ID } from '@/tests/support/records';
import { createMemoryVerifyPurchase } from '@/tests/support/subscriptionDevice';

import { FakeDateTimePicker, FakeRichEditor } from './FakeNativeViews';

function buildMember(userId) {
  return { userId, appleSub: `apple-${userId}`, email: 'member@example.com' };
}

/** Returns an `AuthService` whose uid is the `sub` of the identity token. */
function createMemoryAuth(isSignedIn) {
  const listeners = new Set();
  let member = isSignedIn ? buildMember(USER_ID) : null;

  async function setMember(nextMember) {
    member = nextMember;
    for (const listener of listeners) listener(member);
  }

  return {
    onMemberChange(listener) {
      listeners.add(listener);
      listener(member);
      return () => listeners.delete(listener);
    },
    signIn: jest.fn(({ identityToken }) => setMember(buildMember(JSON.parse(identityToken).sub))),
    reauthenticate: jest.fn(async () => 'firebase-id-token'),
    signOut: () => setMember(null),
  };
}

/** Returns in-memory services, plus `server` and `appStore`, which a test reads and controls. */
export function createTestServices({ isSignedIn, permission }) {
  const remote = createMemoryRemote();
  const storage = createMemoryStorage();
  const functions = {
    verifyPurchase: createMemoryVerifyPurchase(remote),
    runAnalysis: jest.fn(),
    deleteAccount: jest.fn(async () => undefined),
  };
  const appStore = createFakeSubscription({ storage, serverFunctions: functions });
  return {
    server: remote.server,
    appStore,
    storage,
    functions,
    reportError: jest.fn(),
    auth: createMemoryAuth(isSignedIn),
    apple: {
      SignInButton: createFakeApple().SignInButton,
      requestCredential: jest.fn(async () => buildTestCredential(USER_ID)),
      revokeToken: jest.fn(async () => undefined),
    },
    createRemoteJournal: (userId) => (userId === USER_ID ? remote : createMemoryRemote()),
    createSubscription: (memberRemote, member) => appStore.createService(member, memberRemote),
    push: createFakePush({ permission }),
    reminderScheduler: createFakeReminderScheduler(),
    files: { shareJsonFile: jest.fn(async () => undefined), pickFile: jest.fn() },
    deviceLock: { isAvailable: jest.fn(async () => true), authenticate: jest.fn(async () => true) },
    DateTimePicker: FakeDateTimePicker,
    RichEditor: FakeRichEditor,
  };
}
