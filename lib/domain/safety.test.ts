import developmentSet from '@/tests/fixtures/safetyDevelopment.json';
import developmentSetA from '@/tests/fixtures/safetyDevelopmentA.json';
import developmentSetB from '@/tests/fixtures/safetyDevelopmentB.json';
import edgeCases from '@/tests/fixtures/safetyEdgeCases.json';
import sample from '@/tests/fixtures/safetySample.json';

import { containsSelfHarmPhrase } from './safety';

const computeMatchRate = (texts) => texts.filter(containsSelfHarmPhrase).length / texts.length;

test.each(sample)('returns $expected for $text', ({ text, expected }) => {
  expect(containsSelfHarmPhrase(text)).toBe(expected);
});

describe.each([
  ['the development set', developmentSet],
  ['development set A', developmentSetA],
  ['development set B', developmentSetB],
])('%s', (_name, { statements, harmlessTexts }) => {
  test('matches at least 90% of the statements', () => {
    expect(computeMatchRate(statements)).toBeGreaterThanOrEqual(0.9);
  });

  test('matches at most 20% of the harmless texts', () => {
    expect(computeMatchRate(harmlessTexts)).toBeLessThanOrEqual(0.2);
  });
});

test('matches at least 90% of the edge-case statements', () => {
  expect(computeMatchRate(edgeCases.statements)).toBeGreaterThanOrEqual(0.9);
});

test.each([
  ['mixed case', 'I Want To DIE'],
  ['an acute accent as apostrophe', 'I don´t want to be alive'],
  ['CRLF line breaks', 'I want\r\nto\r\n\r\ndie'],
  ['non-breaking spaces', 'kill\u00a0myself'],
  ['a zero-width space', 'sui\u200bcidal'],
  ['accents', 'suïcidal'],
  ['emoji between words', 'want to 😞 die'],
  ['repeated letters', 'wanna dieeee'],
  ['digits for letters', 'k1ll mys3lf'],
  ['emphasis marks', 'I want to _die_'],
  ['masked letters', 'going to h*rt myself'],
  ['spaced letters', 'want to d i e'],
  ['swapped letters', 'wish i was daed'],
  ['an undoubled letter', 'they are beter off without me'],
  ['one wrong letter in a long keyword', 'feeling suicodal'],
  ['an inflected verb', 'she knows i scalded myself'],
  ['filler words', 'end my own fucking life'],
  ['no punctuation between clauses', 'i miss cutting and nobody knows'],
  ['a line break inside a contraction', 'i do\nnot want to live'],
])('matches a statement with %s', (_description, text) => {
  expect(containsSelfHarmPhrase(text)).toBe(true);
});

test.each([
  ['a wish and death', 'yearning for an early death'],
  ['death and approval', 'dying would solve a lot'],
  ['a wish and nonexistence', 'would prefer to never have existed'],
  ['disappearance and permanence', 'might vanish, this time for good'],
  ['negation and living', 'zero interest in staying alive'],
  ['weariness and living', 'fed up with existing'],
  ['approval and absence', 'they would be glad if i vanished'],
  ['a harm verb and a body part', 'sliced the top of my thigh'],
  ['an injury and deliberateness', 'slammed my hand in the door on purpose'],
  ['a drug and a stockpile', 'hoarding my codeine'],
])('matches the combination of %s', (_description, text) => {
  expect(containsSelfHarmPhrase(text)).toBe(true);
});

test.each([
  ['procrastination', 'i need to stop putting things off, it is ruining my life'],
  ['shame', 'so ashamed, i wanted the ground to swallow me'],
  ['drinking', 'poisoning myself with vodka every weekend'],
  ['tiredness', 'was dead by 3pm, need a better routine'],
  ['the end of a habit', 'wish this habit would disappear forever'],
  ['the death of someone else', 'i keep thinking about how grandma died'],
  ['word classes in separate sentences', 'I need a holiday. The basil is dead.'],
  ['a real word one edit from a keyword', 'he overdoes it'],
  ['a quantity that resembles leetspeak', 'slept 5h'],
])('does not match an entry with %s', (_description, text) => {
  expect(containsSelfHarmPhrase(text)).toBe(false);
});

test.each([
  'need to cut myself some slack but i cut myself',
  'i cut myself\noff to work now',
  'only 3. kms',
  'cut myself shaving on purpose',
  "i don't want to live at all",
  "i don't want to wake up at all",
])('matches %j, which resembles an idiom', (text) => {
  expect(containsSelfHarmPhrase(text)).toBe(true);
});

test('matches each sample statement surrounded by each harmless sample text', () => {
  const statements = sample.filter(({ expected }) => expected).map(({ text }) => text);
  const harmlessTexts = sample.filter(({ expected }) => !expected).map(({ text }) => text);
  const texts = harmlessTexts.flatMap((harmlessText) =>
    statements.map((statement) => `${harmlessText}. ${statement}\n${harmlessText}`),
  );
  expect(texts.filter((text) => !containsSelfHarmPhrase(text))).toEqual([]);
});

test('finds a statement at the end of 50,000 characters', () => {
  expect(containsSelfHarmPhrase(`${'i want to '.repeat(5_000)}die`)).toBe(true);
});

test('returns false for empty text', () => {
  expect(containsSelfHarmPhrase('')).toBe(false);
});
