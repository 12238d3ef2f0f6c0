import { sortBy } from 'es-toolkit/array/sortBy';

import { computePhraseKeys, computeSubjectKeys } from './triggerMatching/wordingKeys';
import type { TriggerMerge } from './triggerMerge';

export interface TriggerGroup<T> {
  label: string;
  entries: T[];
}

/** Maps the key of each group that `merges` joins to another to the key of its final target. */
function resolveMerges(
  merges: readonly TriggerMerge[],
  getKey: (text: string) => string,
): Map<string, string> {
  const parentKeys = new Map<string, string>();
  const findRootKey = (key: string): string => {
    const parentKey = parentKeys.get(key);
    return parentKey === undefined ? key : findRootKey(parentKey);
  };
  for (const merge of sortBy(merges, ['updatedAt', 'id'])) {
    const sourceKey = findRootKey(getKey(merge.sourceTrigger));
    const targetKey = findRootKey(getKey(merge.targetTrigger));
    if (sourceKey !== targetKey) parentKeys.set(sourceKey, targetKey);
  }
  return new Map([...parentKeys.keys()].map((key) => [key, findRootKey(key)]));
}

/** Counts each text. A text that only `merges` names counts 0, so the merge outlives its entries. */
function countTexts(texts: string[], merges: readonly TriggerMerge[]): Map<string, number> {
  const textCounts = new Map<string, number>();
  for (const merge of merges) textCounts.set(merge.sourceTrigger, 0).set(merge.targetTrigger, 0);
  for (const text of texts) textCounts.set(text, (textCounts.get(text) ?? 0) + 1);
  return textCounts;
}

/** Maps each key to its most frequent text; the earlier text wins a tie. */
function selectLabels(
  textCounts: ReadonlyMap<string, number>,
  getKey: (text: string) => string,
): Map<string, { text: string; count: number }> {
  const labels = new Map<string, { text: string; count: number }>();
  for (const [text, count] of textCounts) {
    const label = labels.get(getKey(text));
    if (!label || count > label.count) labels.set(getKey(text), { text, count });
  }
  return labels;
}

/** Groups and their entries keep the input order. */
function groupByKey<T>(
  entries: readonly T[],
  getText: (entry: T) => string,
  computeKeys: (texts: string[]) => Map<string, string>,
  merges: readonly TriggerMerge[],
): TriggerGroup<T>[] {
  const textCounts = countTexts(entries.map(getText), merges);
  const keys = computeKeys([...textCounts.keys()]);
  const getKey = (text: string): string => keys.get(text) ?? text;
  const targetKeys = resolveMerges(merges, getKey);
  const labels = selectLabels(textCounts, getKey);

  const groups = new Map<string, TriggerGroup<T>>();
  for (const entry of entries) {
    const text = getText(entry);
    const key = targetKeys.get(getKey(text)) ?? getKey(text);
    const group = groups.get(key) ?? { label: labels.get(key)?.text ?? text, entries: [] };
    group.entries.push(entry);
    groups.set(key, group);
  }
  return [...groups.values()];
}

/** Groups only variants of one phrase, so "skipped the gym" stays apart from "went to the gym". */
export function groupByPhrase<T>(
  entries: readonly T[],
  getText: (entry: T) => string,
): TriggerGroup<T>[] {
  return groupByKey(entries, getText, computePhraseKeys, []);
}

/** Groups variants of one phrase, texts with the same subject, and texts that `merges` joins. */
export function groupByWording<T>(
  entries: readonly T[],
  getText: (entry: T) => string,
  merges: readonly TriggerMerge[] = [],
): TriggerGroup<T>[] {
  return groupByKey(entries, getText, computeSubjectKeys, merges);
}

/** Partitions `texts`, repeats included, into wordings of one trigger. See docs/analysis.md. */
export function groupTriggers(
  texts: readonly string[],
  merges: readonly TriggerMerge[] = [],
): string[][] {
  return groupByWording(texts, (text) => text, merges).map((group) => group.entries);
}
