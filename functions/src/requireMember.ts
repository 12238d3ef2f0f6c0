import type { Firestore } from 'firebase-admin/firestore';
import { HttpsError, type CallableRequest } from 'firebase-functions/https';

export function requireUserId(request: CallableRequest): string {
  if (!request.auth) throw new HttpsError('unauthenticated', 'request.auth is missing');
  return request.auth.uid;
}

/** Returns the caller's uid. An ID token outlives its account by up to an hour, hence the marker. */
export async function requireActiveUserId(
  firestore: Firestore,
  request: CallableRequest,
): Promise<string> {
  const userId = requireUserId(request);
  const marker = await firestore.doc(`deletedAccounts/${userId}`).get();
  if (marker.exists) throw new HttpsError('permission-denied', `Account ${userId} is deleted`);
  return userId;
}
