import { createHash } from 'node:crypto';

import { compact, without } from 'es-toolkit/array';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { HttpsError, onCall, type CallableFunction } from 'firebase-functions/https';
import { z } from 'zod/v3';

import {
  computeEntitlement,
  subscriptionStatusSchema,
  type Purchase,
  type SubscriptionStatus,
} from '@/lib/domain/purchase';

import type { PurchaseVerifier } from './purchaseVerifier';
import { requireActiveUserId } from './requireMember';

const MAX_RECEIPT_LENGTH = 100_000;

const requestSchema = z.object({ receipt: z.string().min(1).max(MAX_RECEIPT_LENGTH) });

/** A profile's server-only list of its documents in `subscriptions`, which name no member. */
const subscriptionKeysSchema = z.array(z.string()).default([]);

interface VerifyPurchaseOptions {
  firestore: Firestore;
  purchaseVerifier: PurchaseVerifier;
  getNowMs?: () => number;
}

/** Returns the callable that is the only writer of a profile's entitlement fields. */
export function createVerifyPurchase({
  firestore,
  purchaseVerifier,
  getNowMs = () => Date.now(),
}: VerifyPurchaseOptions): CallableFunction<unknown, Promise<void>> {
  const users = firestore.collection('users');
  const subscriptions = firestore.collection('subscriptions');

  async function readStatus(
    transaction: Transaction,
    subscriptionKey: string,
  ): Promise<SubscriptionStatus | undefined> {
    const snapshot = await transaction.get(subscriptions.doc(subscriptionKey));
    return subscriptionStatusSchema.optional().parse(snapshot.data());
  }

  async function recordPurchase(
    transaction: Transaction,
    userId: string,
    { subscriptionId, ...status }: Purchase,
  ): Promise<void> {
    const user = await transaction.get(users.doc(userId));
    if (!user.exists) throw new HttpsError('failed-precondition', `users/${userId} does not exist`);

    // Deleting an account deletes its claim, so billing that continues can move to a new account.
    const key = createHash('sha256').update(subscriptionId).digest('hex');
    const owners = await transaction.get(users.where('subscriptionKeys', 'array-contains', key));
    if (owners.docs.some((owner) => owner.id !== userId)) {
      throw new HttpsError('already-exists', 'The subscription belongs to another account');
    }

    // A replayed receipt must not undo a later renewal or refund.
    const stored = await readStatus(transaction, key);
    const newestStatus = stored && stored.signedAt >= status.signedAt ? stored : status;
    const otherKeys = without(subscriptionKeysSchema.parse(user.get('subscriptionKeys')), key);
    const otherStatuses = await Promise.all(
      otherKeys.map((otherKey) => readStatus(transaction, otherKey)),
    );
    const entitlement = computeEntitlement([newestStatus, ...compact(otherStatuses)], getNowMs());

    transaction.set(subscriptions.doc(key), newestStatus);
    transaction.update(user.ref, { ...entitlement, subscriptionKeys: [...otherKeys, key] });
  }

  return onCall(async (request) => {
    const userId = await requireActiveUserId(firestore, request);
    const { data } = requestSchema.safeParse(request.data);
    if (!data) {
      const message = `receipt must be a string of 1 to ${MAX_RECEIPT_LENGTH} characters`;
      throw new HttpsError('invalid-argument', message);
    }

    const purchase = await purchaseVerifier.verifyReceipt(data.receipt);
    if (!purchase) throw new HttpsError('invalid-argument', 'The store did not issue this receipt');
    await firestore.runTransaction((transaction) => recordPurchase(transaction, userId, purchase));
  });
}
