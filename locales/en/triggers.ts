export const triggers = {
  title: 'your triggers',
  description:
    'If two of these are the same thing in different words, pick both and merge them. Your entries stay as you wrote them.',
  fullPeriod: 'All time',
  freePeriod: 'Last 7 days',
  empty: 'Triggers appear here once you log a hijack.',
  hijackCount_one: '{{count}} hijack',
  hijackCount_other: '{{count}} hijacks',
  merge: 'Merge these two',
  merged: 'Both now count as “{{targetTrigger}}”.',
  mergedByYou: 'Merged by you',
  mergeSummary: '“{{sourceTrigger}}” counts as “{{targetTrigger}}”',
  undo: 'Undo',
  undoMerge: 'Undo merging {{sourceTrigger}}',
};
