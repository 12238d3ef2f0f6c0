import { analyzePatterns } from '@/functions/src/analysis/analyzePatterns';
import { getAnalysisPeriod } from '@/lib/domain/analysisEligibility';
import { buildHijack, USER_ID } from '@/tests/support/records';

export function buildRepeatedHijacks(hijackCount) {
  return Array.from({ length: hijackCount }, (_, index) =>
    buildHijack({ localDate: `2027-02-0${index + 1}`, trigger: 'late email' }),
  );
}

/** Returns the real analyser's report on `hijacks`. */
export function buildReport(hijacks, { periodEnd = '2027-02-10', ...fields } = {}) {
  const period = getAnalysisPeriod(periodEnd);
  return {
    ...analyzePatterns({ ...period, hijacks, ritualLogs: [], dumps: [], assignments: [] }),
    ...period,
    id: `${periodEnd}_report`,
    userId: USER_ID,
    createdAt: Date.parse(periodEnd),
    updatedAt: Date.parse(periodEnd),
    entryCount: hijacks.length,
    status: 'ready',
    errorMessage: null,
    ...fields,
  };
}
