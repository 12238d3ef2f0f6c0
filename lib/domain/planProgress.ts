import type { JournalEntries } from './feed';
import { DAY_MS } from './localDate';
import type { Plan } from './plan';
import { groupTriggers } from './triggerGroups';
import type { TriggerMerge } from './triggerMerge';

const WEEK_MS = 7 * DAY_MS;
const MAX_BASELINE_MS = 4 * WEEK_MS;

/** A rate is hijacks per week. It is null while its period is shorter than one week. */
export interface PlanProgress {
  rateBefore: number | null;
  rateSince: number | null;
  resistedUrgeCount: number;
}

interface PlanProgressInput extends Pick<JournalEntries, 'hijacks' | 'urges'> {
  plan: Plan;
  merges: readonly TriggerMerge[];
  accountCreatedAt: number;
  nowMs: number;
}

/** Returns the entries whose trigger is a wording of `trigger`. */
function filterByTrigger<T extends { trigger: string | null }>(
  entries: readonly T[],
  trigger: string,
  merges: readonly TriggerMerge[],
): T[] {
  const [wordings] = groupTriggers(
    [trigger, ...entries.flatMap((entry) => entry.trigger ?? [])],
    merges,
  );
  const wordingSet = new Set<string | null>(wordings);
  return entries.filter((entry) => wordingSet.has(entry.trigger));
}

function filterByTime<T extends { occurredAt: number }>(
  entries: readonly T[],
  startMs: number,
  endMs: number,
): T[] {
  return entries.filter(({ occurredAt }) => occurredAt >= startMs && occurredAt < endMs);
}

/** Compares the time since the plan, until it is archived, with up to four weeks before it. */
export function computePlanProgress({
  plan,
  hijacks,
  urges,
  merges,
  accountCreatedAt,
  nowMs,
}: PlanProgressInput): PlanProgress {
  function computeRate(startMs: number, endMs: number): number | null {
    const weekCount = (endMs - startMs) / WEEK_MS;
    if (weekCount < 1) return null;
    return (
      filterByTrigger(filterByTime(hijacks, startMs, endMs), plan.trigger, merges).length /
      weekCount
    );
  }

  // Restored and backdated hijacks can be older than the account.
  const journalStartMs = hijacks.reduce(
    (earliest, hijack) => Math.min(earliest, hijack.occurredAt),
    accountCreatedAt,
  );
  const baselineStartMs = Math.max(journalStartMs, plan.createdAt - MAX_BASELINE_MS);
  const urgesSince = filterByTime(urges, plan.createdAt, plan.archivedAt ?? Infinity);
  return {
    rateBefore: computeRate(baselineStartMs, plan.createdAt),
    rateSince: computeRate(plan.createdAt, plan.archivedAt ?? nowMs),
    resistedUrgeCount: filterByTrigger(urgesSince, plan.trigger, merges).length,
  };
}

/** Returns the newest plan for `trigger` that is not archived. */
export function findActivePlan(
  plans: readonly Plan[],
  trigger: string,
  merges: readonly TriggerMerge[],
): Plan | undefined {
  return filterByTrigger(listActivePlans(plans), trigger, merges)[0];
}

/** Returns the plans that are not archived, newest first. */
export function listActivePlans(plans: readonly Plan[]): Plan[] {
  return plans
    .filter((plan) => plan.archivedAt === null)
    .sort((first, second) => second.createdAt - first.createdAt);
}
