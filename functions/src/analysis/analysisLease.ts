/**
 * `analysisLease` on the user document admits one run at a time. Only a run that succeeds sets
 * `lastAnalysisAt`, and the lease of an abandoned run expires, so neither failure uses up the run.
 */

import {
  FieldValue,
  type DocumentReference,
  type DocumentSnapshot,
  type Transaction,
} from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { z } from 'zod/v3';

import { getNextAnalysisAt } from '@/lib/domain/analysisEligibility';
import { hasActiveEntitlement } from '@/lib/domain/entitlement';
import { timestampSchema } from '@/lib/domain/fields';
import { profileSchema, type Profile } from '@/lib/domain/profile';
import type { Report } from '@/lib/domain/report';

export const LEASE_DURATION_SECONDS = 60;

const leaseSchema = z.object({ runId: z.string(), expiresAt: timestampSchema }).optional();

function getLease(snapshot: DocumentSnapshot): z.infer<typeof leaseSchema> {
  return leaseSchema.parse(snapshot.get('analysisLease'));
}

/** Returns the user document, or null once the account's deletion has begun. */
async function readActiveUser(
  transaction: Transaction,
  user: DocumentReference,
): Promise<DocumentSnapshot | null> {
  const [marker, snapshot] = await transaction.getAll(
    user.firestore.doc(`deletedAccounts/${user.id}`),
    user,
  );
  return marker.exists ? null : snapshot;
}

function requireEligibleProfile(snapshot: DocumentSnapshot, nowMs: number): Profile {
  const profile = snapshot.exists ? profileSchema.parse(snapshot.data()) : null;
  if (!profile || !hasActiveEntitlement(profile, nowMs)) {
    throw new HttpsError('permission-denied', `Account ${snapshot.id} has no active entitlement`);
  }
  const nextAnalysisAt = getNextAnalysisAt(profile.lastAnalysisAt, nowMs);
  if (nextAnalysisAt !== null) {
    throw new HttpsError('resource-exhausted', `The next run is available at ${nextAnalysisAt}`);
  }
  const lease = getLease(snapshot);
  if (lease && lease.expiresAt > nowMs) {
    throw new HttpsError('aborted', `Run ${lease.runId} holds analysisLease`);
  }
  return profile;
}

/** Checks the entitlement and the 24-hour limit, takes the lease, and returns the profile. */
export function acquireLease(
  user: DocumentReference,
  runId: string,
  nowMs: number,
): Promise<Profile> {
  return user.firestore.runTransaction(async (transaction) => {
    const profile = requireEligibleProfile(await transaction.get(user), nowMs);
    const expiresAt = nowMs + LEASE_DURATION_SECONDS * 1_000;
    transaction.update(user, { analysisLease: { runId, expiresAt } });
    return profile;
  });
}

/** Writes `report` and releases the lease. Rejects if the account is deleted or the lease is lost. */
export function commitReport(
  user: DocumentReference,
  runId: string,
  report: Report,
): Promise<void> {
  return user.firestore.runTransaction(async (transaction) => {
    const snapshot = await readActiveUser(transaction, user);
    if (!snapshot) throw new HttpsError('permission-denied', `Account ${user.id} is deleted`);
    if (getLease(snapshot)?.runId !== runId) {
      throw new HttpsError('aborted', `Run ${runId} no longer holds analysisLease`);
    }
    transaction.create(user.collection('reports').doc(report.id), {
      ...report,
      syncedAt: FieldValue.serverTimestamp(),
    });
    transaction.update(user, {
      analysisLease: FieldValue.delete(),
      ...(report.status === 'ready' && { lastAnalysisAt: report.createdAt }),
    });
  });
}

/** Releases the lease if `runId` still holds it. */
export function releaseLease(user: DocumentReference, runId: string): Promise<void> {
  return user.firestore.runTransaction(async (transaction) => {
    const snapshot = await readActiveUser(transaction, user);
    if (snapshot && getLease(snapshot)?.runId === runId) {
      transaction.update(user, { analysisLease: FieldValue.delete() });
    }
  });
}
