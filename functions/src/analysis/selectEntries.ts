import { sortBy } from 'es-toolkit/array';

import {
  isInPeriod,
  MAX_ANALYSIS_ENTRY_COUNT,
  type AnalysisPeriod,
} from '@/lib/domain/analysisEligibility';
import type { Dump } from '@/lib/domain/dump';
import type { Hijack } from '@/lib/domain/hijack';
import type { RitualLog } from '@/lib/domain/ritualLog';

export interface JournalEntries {
  ritualLogs: RitualLog[];
  hijacks: Hijack[];
  dumps: Dump[];
}

function getEntryTimeMs(entry: RitualLog | Hijack | Dump): number {
  if ('occurredAt' in entry) return entry.occurredAt;
  return 'completedAt' in entry ? entry.completedAt : entry.updatedAt;
}

/** Keeps the newest entries of `period`. If the cap drops any, the period starts at the oldest kept. */
export function selectEntries(
  { ritualLogs, hijacks, dumps }: JournalEntries,
  period: AnalysisPeriod,
): JournalEntries & AnalysisPeriod {
  const entries = [...ritualLogs, ...hijacks, ...dumps].filter((entry) =>
    isInPeriod(entry.localDate, period),
  );
  const newest = sortBy(entries, ['localDate', getEntryTimeMs]).slice(-MAX_ANALYSIS_ENTRY_COUNT);
  const selected = new Set(newest);
  return {
    ritualLogs: ritualLogs.filter((log) => selected.has(log)),
    hijacks: hijacks.filter((hijack) => selected.has(hijack)),
    dumps: dumps.filter((dump) => selected.has(dump)),
    periodStart: newest.length < entries.length ? newest[0].localDate : period.periodStart,
    periodEnd: period.periodEnd,
  };
}
