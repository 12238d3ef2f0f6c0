import { FirebaseAuthError, type Auth } from 'firebase-admin/auth';
import { Timestamp, type Firestore } from 'firebase-admin/firestore';
import { onCall, type CallableFunction } from 'firebase-functions/https';

import { DAY_MS } from '@/lib/domain/localDate';

import { requireUserId } from './requireMember';

const MARKER_TTL_MS = 30 * DAY_MS;
const TIMEOUT_SECONDS = 540;

interface DeleteAccountDependencies {
  firestore: Firestore;
  auth: Auth;
}

async function deleteAuthUser(auth: Auth, userId: string): Promise<void> {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    const isAlreadyDeleted =
      error instanceof FirebaseAuthError && error.code === 'auth/user-not-found';
    if (!isAlreadyDeleted) throw error;
  }
}

/** Returns the callable that removes the caller's documents and auth user. It is idempotent. */
export function createDeleteAccount({
  firestore,
  auth,
}: DeleteAccountDependencies): CallableFunction<unknown, Promise<void>> {
  return onCall({ timeoutSeconds: TIMEOUT_SECONDS }, async (request) => {
    const userId = requireUserId(request);
    // The marker is first, so that another device cannot write while documents are being removed.
    const expiresAt = Timestamp.fromMillis(Date.now() + MARKER_TTL_MS);
    await firestore.doc(`deletedAccounts/${userId}`).set({ expiresAt });
    await firestore.recursiveDelete(firestore.doc(`users/${userId}`));
    // The auth user is last, so that the member can still authenticate a retry.
    await deleteAuthUser(auth, userId);
  });
}
