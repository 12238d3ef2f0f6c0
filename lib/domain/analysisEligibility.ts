import { addLocalDays, DAY_MS } from './localDate';

const ANALYSIS_PERIOD_DAYS = 30;
export const MIN_ANALYSIS_ENTRY_COUNT = 5;
export const MAX_ANALYSIS_ENTRY_COUNT = 200;
const ANALYSIS_INTERVAL_MS = DAY_MS;

/** Both dates are included. */
export interface AnalysisPeriod {
  periodStart: string;
  periodEnd: string;
}

/** The collections that count as entries. Resisted urges do not. */
export interface CountedEntries {
  ritualLogs: readonly { localDate: string }[];
  hijacks: readonly { localDate: string }[];
  dumps: readonly { localDate: string }[];
}

export function getAnalysisPeriod(today: string): AnalysisPeriod {
  return { periodStart: addLocalDays(today, 1 - ANALYSIS_PERIOD_DAYS), periodEnd: today };
}

export function isInPeriod(localDate: string, period: AnalysisPeriod): boolean {
  return localDate >= period.periodStart && localDate <= period.periodEnd;
}

function countPeriodEntries(entries: CountedEntries, period: AnalysisPeriod): number {
  return [entries.ritualLogs, entries.hijacks, entries.dumps].flatMap((collection) =>
    collection.filter((entry) => isInPeriod(entry.localDate, period)),
  ).length;
}

export function hasEnoughEntries(entries: CountedEntries, period: AnalysisPeriod): boolean {
  return countPeriodEntries(entries, period) >= MIN_ANALYSIS_ENTRY_COUNT;
}

/** Returns when the next run becomes available, or null if it is available at `nowMs`. */
export function getNextAnalysisAt(lastAnalysisAt: number | null, nowMs: number): number | null {
  if (lastAnalysisAt === null) return null;
  const nextAnalysisAt = lastAnalysisAt + ANALYSIS_INTERVAL_MS;
  return nextAnalysisAt > nowMs ? nextAnalysisAt : null;
}
