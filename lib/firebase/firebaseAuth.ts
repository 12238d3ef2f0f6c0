import {
  OAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  signInWithCredential,
  signOut,
  type Auth,
  type OAuthCredential,
  type User,
} from 'firebase/auth';

import type { Member } from '@/lib/domain/member';
import type { AppleCredential } from '@/lib/services/appleService';
import type { AuthService } from '@/lib/services/authService';

const APPLE_PROVIDER_ID = 'apple.com';

function toMember(user: User | null): Member | null {
  const appleAccount = user?.providerData.find(
    ({ providerId }) => providerId === APPLE_PROVIDER_ID,
  );
  if (!user || !appleAccount) return null;
  return { userId: user.uid, appleSub: appleAccount.uid, email: user.email };
}

function toFirebaseCredential({ identityToken, rawNonce }: AppleCredential): OAuthCredential {
  return new OAuthProvider(APPLE_PROVIDER_ID).credential({ idToken: identityToken, rawNonce });
}

export function createFirebaseAuth(auth: Auth): AuthService {
  return {
    onMemberChange: (listener) => onAuthStateChanged(auth, (user) => listener(toMember(user))),
    async signIn(credential) {
      await signInWithCredential(auth, toFirebaseCredential(credential));
    },
    async reauthenticate(credential) {
      const user = auth.currentUser;
      if (!user) throw new Error('Cannot reauthenticate: auth.currentUser is null');
      await reauthenticateWithCredential(user, toFirebaseCredential(credential));
      return user.getIdToken();
    },
    signOut: () => signOut(auth),
  };
}
