import { sumBy } from 'es-toolkit/math/sumBy';

import type { Services } from '@/lib/services/services';

import type { MemberStores } from './memberStores';

/** Resolves to null if part of the journal is unreadable, so that the count is unknown. */
export async function countUnsyncedChanges(stores: MemberStores): Promise<number | null> {
  if (!(await stores.loading.loadHistory())) return null;
  const recordCount = sumBy(
    Object.values(stores.journal),
    (store) => store.local.listPendingDocuments().length,
  );
  return recordCount + Number(stores.profile.state.getState().isPending);
}

export async function clearDeviceAndSignOut(
  stores: MemberStores,
  { auth }: Pick<Services, 'auth'>,
): Promise<void> {
  await stores.memberStorage.clear();
  await auth.signOut();
}

/** Does nothing if the member cancels Apple's confirmation. Every step is safe to repeat. */
export async function deleteAccount(
  stores: MemberStores,
  { apple, auth, functions }: Pick<Services, 'apple' | 'auth' | 'functions'>,
): Promise<void> {
  const credential = await apple.requestCredential();
  if (!credential) return;
  const firebaseIdToken = await auth.reauthenticate(credential);
  await apple.revokeToken(credential.authorizationCode, firebaseIdToken);
  await completeAccountDeletion(stores, { auth, functions });
}

/** Also called on finding the deletion marker, which an interrupted deletion leaves behind. */
export async function completeAccountDeletion(
  stores: MemberStores,
  { auth, functions }: Pick<Services, 'auth' | 'functions'>,
): Promise<void> {
  await functions.deleteAccount();
  await clearDeviceAndSignOut(stores, { auth });
}
