import { intersection, uniq } from 'es-toolkit/array';
import * as logger from 'firebase-functions/logger';

import {
  analysisResultSchema,
  REPORT_SECTIONS,
  type AnalysisResult,
  type EmptySection,
  type Report,
} from '@/lib/domain/report';

import type { AnalysisRequest, Analyzer } from './analysisRequest';
import { listIds } from './journal';

const FAILURE_MESSAGE =
  'The analysis failed. Your entries are safe, and this did not use up your run. Try again.';

const EMPTY_RESULT: AnalysisResult = {
  triggers: [],
  loops: [],
  blindSpots: [],
  ritualEffects: [],
  suggestion: '',
  suggestedPlan: null,
  emptySections: {},
};

const UNSUPPORTED_SECTION: EmptySection = {
  reason: 'noPattern',
  message: 'Nothing stands out in these entries.',
};

/** Drops the ids that are not in `knownIds`, and then the findings that cite nothing. */
function filterCitations<T extends { entryIds: string[] }>(findings: T[], knownIds: string[]): T[] {
  return findings
    .map((finding) => ({ ...finding, entryIds: intersection(uniq(finding.entryIds), knownIds) }))
    .filter((finding) => finding.entryIds.length > 0);
}

function dropUnknownIds(result: AnalysisResult, knownIds: string[]): AnalysisResult {
  const { suggestion, suggestedPlan } = result;
  const findings = {
    triggers: filterCitations(result.triggers, knownIds).map((trigger) => ({
      ...trigger,
      count: trigger.entryIds.length,
    })),
    loops: filterCitations(result.loops, knownIds),
    blindSpots: filterCitations(result.blindSpots, knownIds),
    ritualEffects: filterCitations(result.ritualEffects, knownIds),
  };
  const emptySections = REPORT_SECTIONS.filter((section) => findings[section].length === 0);
  return {
    ...findings,
    suggestion,
    suggestedPlan: suggestedPlan && {
      ...suggestedPlan,
      entryIds: intersection(suggestedPlan.entryIds, knownIds),
    },
    emptySections: Object.fromEntries(
      emptySections.map((section) => [
        section,
        result.emptySections[section] ?? UNSUPPORTED_SECTION,
      ]),
    ),
  };
}

/** Runs `analyze` on `request`. The report is `failed` if that throws or its result is unparsable. */
export async function buildReport(
  analyze: Analyzer,
  request: AnalysisRequest,
  identity: Pick<Report, 'id' | 'userId' | 'createdAt'>,
): Promise<Report> {
  const entryIds = listIds([...request.ritualLogs, ...request.hijacks, ...request.dumps]);
  const metadata = {
    ...identity,
    updatedAt: identity.createdAt,
    periodStart: request.periodStart,
    periodEnd: request.periodEnd,
    entryCount: entryIds.length,
  };
  try {
    const result = analysisResultSchema.parse(await analyze(request));
    return {
      ...metadata,
      ...dropUnknownIds(result, entryIds),
      status: 'ready',
      errorMessage: null,
    };
  } catch (error) {
    // The error's message may quote journal text, so only its name is logged.
    const errorName = error instanceof Error ? error.name : typeof error;
    logger.error('The analyser failed', { reportId: identity.id, errorName });
    return { ...metadata, ...EMPTY_RESULT, status: 'failed', errorMessage: FAILURE_MESSAGE };
  }
}
