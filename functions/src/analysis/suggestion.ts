import { intersection, maxBy } from 'es-toolkit/array';

import { findRitual } from '@/content/rituals';
import type { AnalysisResult, Loop } from '@/lib/domain/report';

import type { Hypothesis } from './hypothesis';
import { listIds, type Journal } from './journal';
import { quoteText } from './wording';

/** "Ride the urge" is never suggested: its caution excludes urges that a journal may describe. */
const RITUAL_IDS = {
  blindSpot: 'back-in-the-room',
  cascade: 'on-your-own-side',
  trigger: 'the-long-exhale',
};

type Suggestion = Pick<AnalysisResult, 'suggestion' | 'suggestedPlan'>;

interface Cue {
  trigger: string;
  /** Follows the quoted trigger in the if-clause. */
  predicate: string;
  ritualId: string;
  entryIds: string[];
}

function getRitualTitle(ritualId: string): string {
  const ritual = findRitual(ritualId);
  if (!ritual) throw new Error(`ritualId ${ritualId} is not in the catalogue`);
  return ritual.title;
}

/** Uses the most frequent trigger among the hijacks that the blind spot cites. */
function buildBlindSpotCue(
  { blindSpot, circumstance }: Hypothesis,
  journal: Journal,
): Cue | undefined {
  const cues = journal.triggerGroups.map(({ label, entries }) => ({
    trigger: label,
    predicate: `comes up ${circumstance}`,
    ritualId: RITUAL_IDS.blindSpot,
    entryIds: intersection(listIds(entries), blindSpot.entryIds),
  }));
  return maxBy(cues, (cue) => cue.entryIds.length);
}

function buildTriggerCue(trigger: string, entryIds: string[]): Cue {
  return { trigger, predicate: 'comes up', ritualId: RITUAL_IDS.trigger, entryIds };
}

function buildLoopCue({ kind, steps, entryIds }: Loop): Cue {
  const trigger = steps[0].label;
  if (kind === 'chain') return buildTriggerCue(trigger, entryIds);
  return { trigger, predicate: 'gets me', ritualId: RITUAL_IDS.cascade, entryIds };
}

/** A tested blind spot outranks a loop, which outranks a trigger's count. */
function findStrongestCue(
  journal: Journal,
  hypotheses: Hypothesis[],
  loops: Loop[],
): Cue | undefined {
  if (hypotheses.length > 0) return buildBlindSpotCue(hypotheses[0], journal);
  if (loops.length > 0) return buildLoopCue(loops[0]);
  const group = journal.triggerGroups.at(0);
  return group && buildTriggerCue(group.label, listIds(group.entries));
}

/** Builds one if-then plan. `hypotheses` and `loops` must be ordered strongest first. */
export function buildSuggestion(
  journal: Journal,
  hypotheses: Hypothesis[],
  loops: Loop[],
): Suggestion {
  const cue = findStrongestCue(journal, hypotheses, loops);
  if (!cue) {
    return {
      suggestion: `If the Shadow takes over, then I do ${getRitualTitle(RITUAL_IDS.trigger)} and log what set it off.`,
      suggestedPlan: null,
    };
  }
  const { trigger, predicate, ritualId, entryIds } = cue;
  const action = `do ${getRitualTitle(ritualId)} before anything else`;
  return {
    suggestion: `If ${quoteText(trigger)} ${predicate}, then I ${action}.`,
    suggestedPlan: { trigger, action, ritualId, entryIds },
  };
}
