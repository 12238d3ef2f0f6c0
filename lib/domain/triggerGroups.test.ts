import * as fc from 'fast-check';

import { buildTriggerMerge } from '@/tests/support/records';

import { groupTriggers } from './triggerGroups';

test.each([
  ['case', 'Late Email', 'late email'],
  ['punctuation', 'late-email!!', 'late email'],
  ['accents', 'café queue', 'cafe queue'],
  ['plurals', 'late emails', 'late email'],
  ['filler words', 'another late email again', 'late email'],
  ['an added emoji', 'tired 😩', 'tired'],
  ['stretched letters', 'boreddd', 'bored'],
  ['transposed letters', 'late emial', 'late email'],
  ['a typo and a plural', 'late emial', 'late emails'],
  ['an omitted letter', 'overwelmed', 'overwhelmed'],
  ['an added letter', 'arguement', 'argument'],
  ['an adjacent key', 'deadlime', 'deadline'],
  ['a wrong vowel in a long word', 'superviser', 'supervisor'],
  ['a split compound', 'co-founder', 'cofounder'],
  ['the form of a negation', 'couldn’t sleep', 'no sleep'],
  ['generic words around one subject', 'supervisor meeting', 'email from supervisor'],
  ['detail after an established subject', 'traffic jam', 'traffic'],
  ['what one person did', 'fight with dan', 'Dan overruled me'],
  ['case in another script', 'Работа', 'работа'],
])('merges texts that differ in %s', (_, first, second) => {
  expect(groupTriggers([first, second])).toEqual([[first, second]]);
});

test.each([
  ['missing george', 'missing parcel'],
  ['missed call', 'missing home'],
  ['sale email', 'rejection email'],
  ['late email', 'running late'],
  ['no sleep', 'sleep'],
  ['not invited', 'invited'],
  ['good sleep', 'bad sleep'],
  ['nothing to do', 'nobody there'],
  ['fight with dan', 'fight with dad'],
  ['call from karen', 'call from karin'],
  ['maria texted', 'marina texted'],
  ['julia', 'julian'],
  ['row with simon', 'row with simone'],
  ['christine', 'christina'],
  ['mother', 'brother'],
  ['lonely', 'lovely'],
  ['tired', 'tried'],
  ['exams', 'eye exam'],
  ['missed the train', 'train ticket went up'],
  ['chapter 3', 'chapter 4'],
  ['3 emails', '3 meetings'],
  ['спал', 'не спал'],
  ['仕事', '家族'],
  ['かき', 'かぎ'],
  ['😡', '😢'],
  ['feeling 😡', 'feeling 😢'],
  ['???', '...'],
])('keeps "%s" apart from "%s"', (first, second) => {
  expect(groupTriggers([first, second])).toEqual([[first], [second]]);
});

test('does not join two subjects through a text that names both', () => {
  expect(groupTriggers(['mum', 'money', 'mum asked for money'])).toHaveLength(3);
});

test('returns every input text, repeats included', () => {
  const anyText = fc.oneof(fc.string({ unit: 'grapheme' }), fc.constantFrom('__proto__', 'tired'));
  fc.assert(
    fc.property(fc.array(anyText), (texts) => {
      expect(groupTriggers(texts).flat().sort()).toEqual([...texts].sort());
    }),
  );
});

test('forms the same groups in any input order', () => {
  const texts = ['traffic', 'trafic jam', 'cleint hated it', 'client call', 'late emial', 'email'];
  const sortGroups = (groups) => groups.map((group) => group.sort()).sort();
  fc.assert(
    fc.property(fc.shuffledSubarray(texts, { minLength: texts.length }), (shuffled) => {
      expect(sortGroups(groupTriggers(shuffled))).toEqual(sortGroups(groupTriggers(texts)));
    }),
  );
});

describe('with merges', () => {
  const buildMerge = (sourceTrigger, targetTrigger) =>
    buildTriggerMerge({ sourceTrigger, targetTrigger });

  test('joins every wording of both triggers', () => {
    const texts = ['Slack pings', 'late emails', 'slack ping'];
    expect(groupTriggers(texts, [buildMerge('slack ping', 'late email')])).toEqual([texts]);
  });

  test('follows a chain through a trigger that has no entries', () => {
    const merges = [buildMerge('rent', 'bills'), buildMerge('bills', 'money')];
    expect(groupTriggers(['rent', 'money'], merges)).toEqual([['rent', 'money']]);
  });

  test('accepts opposite merges from two devices', () => {
    const merges = [buildMerge('rent', 'money'), buildMerge('money', 'rent')];
    expect(groupTriggers(['rent', 'money'], merges)).toEqual([['rent', 'money']]);
  });
});
