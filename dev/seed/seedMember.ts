import { randomUUID } from 'node:crypto';

import { FieldValue } from 'firebase-admin/firestore';

import { adminAuth, adminFirestore } from '../emulatorAdmin';
import { buildMember, type MemberOptions } from './buildMember';

const APPLE_PROVIDER_ID = 'apple.com';

export interface SeedOptions extends Pick<MemberOptions, 'appleSub' | 'history' | 'isSubscribed'> {
  now?: Date;
  /** Defaults to the time zone of this process. */
  timezone?: string;
}

export async function hasMember(appleSub: string): Promise<boolean> {
  const { users } = await adminAuth.getUsers([
    { providerId: APPLE_PROVIDER_ID, providerUid: appleSub },
  ]);
  return users.length > 0;
}

/** Creates the emulator account that `buildTestCredential(appleSub)` signs in to; returns its uid. */
export async function seedMember({
  now = new Date(),
  timezone = Intl.DateTimeFormat().resolvedOptions().timeZone,
  ...options
}: SeedOptions): Promise<string> {
  const { appleSub } = options;
  if (await hasMember(appleSub)) throw new Error(`appleSub ${appleSub} already has an account`);
  const userId = randomUUID();
  const { profile, collections } = await buildMember({ ...options, userId, now, timezone });

  const user = adminFirestore.doc(`users/${userId}`);
  const batch = adminFirestore.batch().set(user, profile);
  for (const [collectionName, records] of Object.entries(collections)) {
    for (const record of records) {
      const reference = user.collection(collectionName).doc(record.id);
      batch.set(reference, { ...record, syncedAt: FieldValue.serverTimestamp() });
    }
  }
  await batch.commit();

  // The auth user is last, so that an interrupted run never leaves a login without its history.
  const email = profile.email ?? undefined;
  const providerData = [{ providerId: APPLE_PROVIDER_ID, uid: appleSub, email }];
  const { errors } = await adminAuth.importUsers([{ uid: userId, email, providerData }]);
  if (errors.length > 0) throw errors[0].error;
  return userId;
}
