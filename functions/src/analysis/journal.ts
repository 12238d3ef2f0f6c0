import { groupBy, sortBy } from 'es-toolkit/array';

import { isInPeriod, MAX_ANALYSIS_ENTRY_COUNT } from '@/lib/domain/analysisEligibility';
import { listLocalDates } from '@/lib/domain/localDate';
import { buildSlotHistory, type SlotHistory } from '@/lib/domain/slotState';
import type { TriggerGroup } from '@/lib/domain/triggerGroups';
import { rankTriggers } from '@/lib/domain/triggerRanking';

import type {
  AnalysedDump,
  AnalysedHijack,
  AnalysedRitualLog,
  AnalysisRequest,
} from './analysisRequest';

export interface JournalDay {
  localDate: string;
  hijacks: AnalysedHijack[];
}

/** The entries of a request's period, oldest first, with the indexes that findings share. */
export interface Journal {
  ritualLogs: AnalysedRitualLog[];
  hijacks: AnalysedHijack[];
  dumps: AnalysedDump[];
  /** Consecutive dates on which the absence of an entry means that none was logged. */
  days: JournalDay[];
  slotHistory: SlotHistory;
  /** Most frequent first. */
  triggerGroups: TriggerGroup<AnalysedHijack>[];
}

export function listIds(entries: readonly { id: string }[]): string[] {
  return entries.map((entry) => entry.id);
}

export function listHijacks(days: readonly JournalDay[]): AnalysedHijack[] {
  return days.flatMap((day) => day.hijacks);
}

export function countDates(entries: readonly { localDate: string }[]): number {
  return new Set(entries.map((entry) => entry.localDate)).size;
}

/** Returns 0 if `days` is empty. */
export function computeHijacksPerDay(days: readonly JournalDay[]): number {
  return days.length === 0 ? 0 : listHijacks(days).length / days.length;
}

/** Omits dates before the first entry, and its own date if the entry cap may have truncated it. */
function listObservedDates(entryDates: string[], periodEnd: string): string[] {
  if (entryDates.length === 0) return [];
  const dates = listLocalDates([...entryDates].sort()[0], periodEnd);
  return entryDates.length >= MAX_ANALYSIS_ENTRY_COUNT ? dates.slice(1) : dates;
}

export function buildJournal(request: AnalysisRequest): Journal {
  const isAnalysed = (entry: { localDate: string }): boolean =>
    isInPeriod(entry.localDate, request);
  const ritualLogs = sortBy(request.ritualLogs.filter(isAnalysed), ['localDate', 'id']);
  const hijacks = sortBy(request.hijacks.filter(isAnalysed), ['occurredAt', 'id']);
  const dumps = sortBy(request.dumps.filter(isAnalysed), ['localDate', 'id']);

  const entryDates = [...ritualLogs, ...hijacks, ...dumps].map((entry) => entry.localDate);
  const hijacksByDate = groupBy(hijacks, (hijack) => hijack.localDate);
  return {
    ritualLogs,
    hijacks,
    dumps,
    days: listObservedDates(entryDates, request.periodEnd).map((localDate) => ({
      localDate,
      hijacks: hijacksByDate[localDate] ?? [],
    })),
    slotHistory: buildSlotHistory(ritualLogs, request.assignments),
    triggerGroups: rankTriggers(hijacks, request.triggerMerges ?? []),
  };
}
