import type { Member } from '@/lib/domain/member';

import type { AppleCredential } from './appleService';

export interface AuthService {
  /** Calls `listener` once the persisted sign-in is known, and on every change. */
  onMemberChange(listener: (member: Member | null) => void): () => void;
  signIn(credential: AppleCredential): Promise<void>;
  /** Confirms that `credential` belongs to the signed-in member; returns a fresh Firebase ID token. */
  reauthenticate(credential: AppleCredential): Promise<string>;
  signOut(): Promise<void>;
}
