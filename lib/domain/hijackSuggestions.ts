import { uniqBy } from 'es-toolkit/array/uniqBy';

import { foldText } from './foldText';
import type { Hijack } from './hijack';
import { groupByWording } from './triggerGroups';
import type { TriggerMerge } from './triggerMerge';

const RECENT_HIJACK_COUNT = 100;
const MAX_SUGGESTION_COUNT = 8;

/** Each list is most recent first. */
export interface HijackSuggestions {
  triggers: string[];
  behaviours: string[];
  tags: string[];
}

export function listHijackSuggestions(
  hijacks: readonly Hijack[],
  merges: readonly TriggerMerge[],
): HijackSuggestions {
  const recentHijacks = [...hijacks]
    .sort((first, second) => second.occurredAt - first.occurredAt)
    .slice(0, RECENT_HIJACK_COUNT);
  const triggerGroups = groupByWording(recentHijacks, (hijack) => hijack.trigger, merges);
  const behaviourGroups = groupByWording(recentHijacks, (hijack) => hijack.behaviour);
  const tags = recentHijacks.flatMap((hijack) => hijack.tags);
  return {
    triggers: triggerGroups.slice(0, MAX_SUGGESTION_COUNT).map((group) => group.label),
    behaviours: behaviourGroups.slice(0, MAX_SUGGESTION_COUNT).map((group) => group.label),
    tags: uniqBy(tags, foldText).slice(0, MAX_SUGGESTION_COUNT),
  };
}
