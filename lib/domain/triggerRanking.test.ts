import { buildTriggerMerge } from '@/tests/support/records';

import { rankTriggers } from './triggerRanking';

function rankTexts(texts, merges = []) {
  const entries = texts.map((trigger) => ({ trigger }));
  return rankTriggers(entries, merges).map((group) => [group.label, group.entries.length]);
}

test('puts the most frequent trigger first', () => {
  expect(rankTexts(['rent', 'tired', 'tired'])).toEqual([
    ['tired', 2],
    ['rent', 1],
  ]);
});

test('labels a group with its most frequent wording', () => {
  expect(rankTexts(['late emial', 'Late email', 'Late email'])).toEqual([['Late email', 3]]);
});

test('labels a merged group from the target, even if the source is more frequent', () => {
  const merge = buildTriggerMerge({ sourceTrigger: 'slack ping', targetTrigger: 'late email' });
  expect(rankTexts(['slack ping', 'slack ping', 'late emails'], [merge])).toEqual([
    ['late emails', 3],
  ]);
});

test('keeps the label of a target that has no entries', () => {
  const merge = buildTriggerMerge({ sourceTrigger: 'slack ping', targetTrigger: 'late email' });
  expect(rankTexts(['slack ping'], [merge])).toEqual([['late email', 1]]);
});
