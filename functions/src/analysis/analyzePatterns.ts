import type { AnalysisResult } from '@/lib/domain/report';

import type { AnalysisRequest } from './analysisRequest';
import { findCountedBlindSpots } from './countedBlindSpots';
import { explainEmptySections } from './emptySections';
import { buildJournal, listIds } from './journal';
import { findLoops } from './loops';
import { computeRitualEffects } from './ritualEffects';
import { buildSuggestion } from './suggestion';
import { findSupportedHypotheses } from './testedBlindSpots';

const MAX_TRIGGER_COUNT = 5;

/** Returns what the entries of `request` support. Deterministic; see docs/analysis.md. */
export function analyzePatterns(request: AnalysisRequest): AnalysisResult {
  const journal = buildJournal(request);
  const hypotheses = findSupportedHypotheses(journal);
  const findings = {
    triggers: journal.triggerGroups
      .slice(0, MAX_TRIGGER_COUNT)
      .map(({ label, entries }) => ({ label, count: entries.length, entryIds: listIds(entries) })),
    loops: findLoops(journal),
    blindSpots: [
      ...hypotheses.map(({ blindSpot }) => blindSpot),
      ...findCountedBlindSpots(journal),
    ],
    ritualEffects: computeRitualEffects(journal),
  };
  return {
    ...findings,
    ...buildSuggestion(journal, hypotheses, findings.loops),
    emptySections: explainEmptySections(journal, findings),
  };
}
