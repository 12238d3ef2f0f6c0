import { groupByWording, type TriggerGroup } from './triggerGroups';
import type { TriggerMerge } from './triggerMerge';

/**
 * Groups `entries` by trigger, most frequent first; ties keep the input order. A label is the
 * group's most frequent wording, taken from the target's group after a merge.
 */
export function rankTriggers<T extends { trigger: string }>(
  entries: readonly T[],
  merges: readonly TriggerMerge[],
): TriggerGroup<T>[] {
  return groupByWording(entries, (entry) => entry.trigger, merges).sort(
    (first, second) => second.entries.length - first.entries.length,
  );
}
