import { randomUUID } from 'node:crypto';

import type { Firestore } from 'firebase-admin/firestore';
import { HttpsError, onCall, type CallableFunction } from 'firebase-functions/https';

import { hasEnoughEntries, MIN_ANALYSIS_ENTRY_COUNT } from '@/lib/domain/analysisEligibility';
import { buildRecordId } from '@/lib/domain/record';

import {
  acquireLease,
  commitReport,
  LEASE_DURATION_SECONDS,
  releaseLease,
} from './analysis/analysisLease';
import type { Analyzer } from './analysis/analysisRequest';
import { buildReport } from './analysis/buildReport';
import { readRequest } from './analysis/readRequest';
import { requireActiveUserId } from './requireMember';

interface RunAnalysisOptions {
  firestore: Firestore;
  analyze: Analyzer;
  getNowMs?: () => number;
}

/** Returns the callable that analyses the caller's journal and writes a `ready` or `failed` report. */
export function createRunAnalysis({
  firestore,
  analyze,
  getNowMs = () => Date.now(),
}: RunAnalysisOptions): CallableFunction<unknown, Promise<{ reportId: string }>> {
  return onCall({ timeoutSeconds: LEASE_DURATION_SECONDS }, async (callableRequest) => {
    const userId = await requireActiveUserId(firestore, callableRequest);
    const user = firestore.doc(`users/${userId}`);
    const runId = randomUUID();
    const nowMs = getNowMs();

    const profile = await acquireLease(user, runId, nowMs);
    try {
      const request = await readRequest(user, profile, nowMs);
      const { periodStart, periodEnd } = request;
      if (!hasEnoughEntries(request, { periodStart, periodEnd })) {
        const message = `The period has fewer than ${MIN_ANALYSIS_ENTRY_COUNT} entries`;
        throw new HttpsError('failed-precondition', message);
      }
      const id = buildRecordId(periodEnd, runId);
      const report = await buildReport(analyze, request, { id, userId, createdAt: nowMs });
      await commitReport(user, runId, report);
      return { reportId: id };
    } catch (error) {
      await releaseLease(user, runId);
      throw error;
    }
  });
}
