import { TZDate } from '@date-fns/tz';
import type { DocumentReference, Query } from 'firebase-admin/firestore';
import type { z } from 'zod/v3';

import { getAnalysisPeriod } from '@/lib/domain/analysisEligibility';
import { dumpSchema } from '@/lib/domain/dump';
import { hijackSchema } from '@/lib/domain/hijack';
import { toLocalDate } from '@/lib/domain/localDate';
import type { Profile } from '@/lib/domain/profile';
import { ritualLogSchema } from '@/lib/domain/ritualLog';
import { triggerMergeSchema } from '@/lib/domain/triggerMerge';

import type { AnalysisRequest } from './analysisRequest';
import { selectEntries } from './selectEntries';

/** An unknown `timezone` is read as UTC. */
function getToday(timezone: string, nowMs: number): string {
  const now = new TZDate(nowMs, timezone);
  return toLocalDate(Number.isNaN(now.getDate()) ? new TZDate(nowMs, 'UTC') : now);
}

/** Skips the documents that fail `schema`, as devices do. A tombstone always fails it. */
async function readRecords<T>(
  query: Query,
  schema: z.ZodType<T, z.ZodTypeDef, unknown>,
): Promise<T[]> {
  const { docs: snapshots } = await query.get();
  return snapshots
    .map((snapshot) => schema.safeParse(snapshot.data()).data)
    .filter((record) => record !== undefined);
}

/** Reads the request for the period that ends on the member's own date at `nowMs`. */
export async function readRequest(
  user: DocumentReference,
  { timezone, assignments }: Profile,
  nowMs: number,
): Promise<AnalysisRequest> {
  const period = getAnalysisPeriod(getToday(timezone, nowMs));
  const queryPeriod = (collectionName: string): Query =>
    user
      .collection(collectionName)
      .where('localDate', '>=', period.periodStart)
      .where('localDate', '<=', period.periodEnd);
  const [ritualLogs, hijacks, dumps, triggerMerges] = await Promise.all([
    readRecords(queryPeriod('ritualLogs'), ritualLogSchema),
    readRecords(queryPeriod('hijacks'), hijackSchema),
    readRecords(queryPeriod('dumps'), dumpSchema),
    readRecords(user.collection('triggerMerges'), triggerMergeSchema),
  ]);
  return { ...selectEntries({ ritualLogs, hijacks, dumps }, period), assignments, triggerMerges };
}
