import type { AnalysisPeriod } from '@/lib/domain/analysisEligibility';
import type { Assignment } from '@/lib/domain/assignments';
import type { Dump } from '@/lib/domain/dump';
import type { Hijack } from '@/lib/domain/hijack';
import type { RitualLog } from '@/lib/domain/ritualLog';
import type { TriggerMerge } from '@/lib/domain/triggerMerge';

export type AnalysedHijack = Omit<Hijack, 'userId' | 'updatedAt' | 'aftermath' | 'tags'> &
  Partial<Pick<Hijack, 'aftermath' | 'tags'>>;

export type AnalysedRitualLog = Omit<RitualLog, 'userId' | 'updatedAt' | 'completedAt' | 'note'>;

export type AnalysedDump = Pick<Dump, 'id' | 'localDate' | 'plainText'> &
  Partial<Pick<Dump, 'mood'>>;

export interface AnalysisRequest extends AnalysisPeriod {
  ritualLogs: readonly AnalysedRitualLog[];
  hijacks: readonly AnalysedHijack[];
  dumps: readonly AnalysedDump[];
  assignments: readonly Assignment[];
  triggerMerges?: readonly TriggerMerge[];
}

/** The result, or the value of its promise, is untrusted until it has been parsed. */
export type Analyzer = (request: AnalysisRequest) => unknown;
