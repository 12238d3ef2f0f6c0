import { compact, maxBy, orderBy, uniq, windowed } from 'es-toolkit/array';

import { HOUR_MS } from '@/lib/domain/localDate';
import type { Loop } from '@/lib/domain/report';
import { groupByPhrase, type TriggerGroup } from '@/lib/domain/triggerGroups';

import type { AnalysedHijack } from './analysisRequest';
import { countDates, listIds, type Journal } from './journal';
import { quoteText } from './wording';

const MIN_LOOP_REPEAT_COUNT = 3;
const MAX_CHAIN_COUNT = 3;
const MAX_CASCADE_COUNT = 2;
const MIN_AFTERMATH_SHARE = 1 / 2;
const CASCADE_GAP_HOURS = 3;
const MIN_CASCADE_SHARE = 1 / 2;
const MIN_CASCADE_DATE_COUNT = 2;

type HijackGroup = TriggerGroup<AnalysedHijack>;

function findLargestGroup<T>(groups: TriggerGroup<T>[]): TriggerGroup<T> | undefined {
  return maxBy(groups, (group) => group.entries.length);
}

function describeFrequency(count: number, { entries }: HijackGroup): string {
  return count === entries.length
    ? `All ${count} times`
    : `${count} times out of ${entries.length}`;
}

/** Finds the behaviour that most often follows `trigger`, and its usual aftermath if it has one. */
function findChain(trigger: HijackGroup): Loop | null {
  const behaviour = findLargestGroup(groupByPhrase(trigger.entries, (hijack) => hijack.behaviour));
  if (!behaviour || behaviour.entries.length < MIN_LOOP_REPEAT_COUNT) return null;
  const repeatCount = behaviour.entries.length;
  const chain: Loop = {
    kind: 'chain',
    steps: [
      { role: 'trigger', label: trigger.label },
      { role: 'behaviour', label: behaviour.label },
    ],
    description: `${describeFrequency(repeatCount, trigger)}, ${quoteText(trigger.label)} led to ${quoteText(behaviour.label)}.`,
    entryIds: listIds(behaviour.entries),
  };

  const aftermaths = compact(behaviour.entries.map((hijack) => hijack.aftermath));
  const aftermath = findLargestGroup(groupByPhrase(aftermaths, (text) => text));
  if (!aftermath || aftermath.entries.length < repeatCount * MIN_AFTERMATH_SHARE) return chain;
  const aftermathCount =
    aftermath.entries.length === repeatCount ? 'All' : aftermath.entries.length;
  return {
    ...chain,
    steps: [...chain.steps, { role: 'aftermath', label: aftermath.label }],
    description: `${chain.description} ${aftermathCount} of those ended in ${quoteText(aftermath.label)}.`,
  };
}

/** Maps each hijack to the next one, if that came within `CASCADE_GAP_HOURS`. */
function findSuccessors(hijacks: AnalysedHijack[]): Map<AnalysedHijack, AnalysedHijack> {
  return new Map(
    windowed(hijacks, 2)
      .filter(([first, next]) => next.occurredAt - first.occurredAt <= CASCADE_GAP_HOURS * HOUR_MS)
      .map(([first, next]) => [first, next]),
  );
}

/** Finds hijacks that follow those of `trigger`, and names their own trigger if it repeats. */
function findCascade(trigger: HijackGroup, { hijacks, triggerGroups }: Journal): Loop | null {
  const successors = findSuccessors(hijacks);
  const selectFollowedBy = ({ label, entries }: HijackGroup): HijackGroup => ({
    label,
    entries: trigger.entries.filter((hijack) =>
      entries.some((next) => next === successors.get(hijack)),
    ),
  });
  const isRepeated = ({ entries }: HijackGroup): boolean =>
    entries.length >= Math.max(MIN_LOOP_REPEAT_COUNT, trigger.entries.length * MIN_CASCADE_SHARE) &&
    countDates(entries) >= MIN_CASCADE_DATE_COUNT;

  const namedCascade = findLargestGroup(triggerGroups.map(selectFollowedBy).filter(isRepeated));
  const cascade = namedCascade ?? selectFollowedBy({ label: 'another hijack', entries: hijacks });
  if (!isRepeated(cascade)) return null;
  const successorText = namedCascade ? `one set off by ${quoteText(cascade.label)}` : 'another';
  const cited = cascade.entries.flatMap((hijack) => compact([hijack, successors.get(hijack)]));
  return {
    kind: 'cascade',
    steps: [
      { role: 'trigger', label: trigger.label },
      { role: 'trigger', label: cascade.label },
    ],
    description: `${describeFrequency(cascade.entries.length, trigger)}, a hijack set off by ${quoteText(trigger.label)} was followed within ${CASCADE_GAP_HOURS} hours by ${successorText}.`,
    entryIds: uniq(listIds(cited)),
  };
}

function selectMostCited(loops: (Loop | null)[], maxCount: number): Loop[] {
  return orderBy(compact(loops), [(loop) => loop.entryIds.length], ['desc']).slice(0, maxCount);
}

/** Returns chains, then cascades, each most frequent first. */
export function findLoops(journal: Journal): Loop[] {
  const triggers = journal.triggerGroups.filter(
    ({ entries }) => entries.length >= MIN_LOOP_REPEAT_COUNT,
  );
  const chains = triggers.map(findChain);
  const cascades = triggers.map((trigger) => findCascade(trigger, journal));
  return [
    ...selectMostCited(chains, MAX_CHAIN_COUNT),
    ...selectMostCited(cascades, MAX_CASCADE_COUNT),
  ];
}
