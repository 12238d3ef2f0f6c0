import { pickBy } from 'es-toolkit/object';

import type { AnalysisResult, EmptySection, ReportSection } from '@/lib/domain/report';

import type { Journal } from './journal';
import {
  hasTestableHijacks,
  MIN_TESTED_DATE_COUNT,
  MIN_TESTED_HIJACK_COUNT,
} from './testedBlindSpots';

/** Below this count, the absence of a loop says nothing about the member. */
const MIN_CONCLUSIVE_LOOP_HIJACK_COUNT = 8;

function explainMissingLoops({ hijacks }: Journal): EmptySection {
  if (hijacks.length >= MIN_CONCLUSIVE_LOOP_HIJACK_COUNT) {
    return {
      reason: 'noPattern',
      message: 'No trigger led to the same behaviour often enough to call it a loop.',
    };
  }
  return {
    reason: 'tooLittleData',
    message:
      'Too few hijacks to show a loop yet. Log each one with what you did and what followed.',
  };
}

function explainMissingBlindSpots(journal: Journal): EmptySection {
  if (hasTestableHijacks(journal)) {
    return {
      reason: 'noPattern',
      message:
        'No time of day, day of the week or missed ritual stands out clearly in these entries.',
    };
  }
  return {
    reason: 'tooLittleData',
    message: `Too few hijacks to tell a pattern from chance. That takes at least ${MIN_TESTED_HIJACK_COUNT}, across ${MIN_TESTED_DATE_COUNT} days. Log them as they happen, and keep writing brain dumps.`,
  };
}

/** Explains each section of `findings` that is empty. */
export function explainEmptySections(
  journal: Journal,
  findings: Pick<AnalysisResult, ReportSection>,
): AnalysisResult['emptySections'] {
  const explanations: Record<ReportSection, EmptySection> = {
    triggers: {
      reason: 'tooLittleData',
      message: 'No hijacks in this period. When the Shadow takes over, log what set it off.',
    },
    loops: explainMissingLoops(journal),
    blindSpots: explainMissingBlindSpots(journal),
    ritualEffects: {
      reason: 'tooLittleData',
      message: 'No rituals in this period. Mark one done, with your mood before and after.',
    },
  };
  return pickBy(explanations, (_, section) => findings[section].length === 0);
}
