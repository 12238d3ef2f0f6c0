import type { AppleCredential } from '@/lib/services/appleService';

export interface TestLogin {
  appleSub: string;
  label: string;
}

export const TEST_LOGINS = {
  newMember: { appleSub: 'new-member', label: 'New member' },
  freeMember: { appleSub: 'free-member', label: 'Free member, two weeks' },
  subscriber: { appleSub: 'subscriber', label: 'Subscriber, 90 days' },
} satisfies Record<string, TestLogin>;

/** Returns a credential for the Auth emulator, which accepts plain JSON as an identity token. */
export function buildTestCredential(appleSub: string): AppleCredential {
  return {
    identityToken: JSON.stringify({ sub: appleSub, email: `${appleSub}@example.com` }),
    rawNonce: 'test-nonce',
    authorizationCode: 'test-authorization-code',
  };
}
