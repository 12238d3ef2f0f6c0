import developmentSet from '@/tests/fixtures/safetyDevelopment.json';
import sample from '@/tests/fixtures/safetySample.json';

import { containsSelfHarmPhrase } from './safety';

const computeMatchRate = (texts) => texts.filter(containsSelfHarmPhrase).length / texts.length;

test.each(sample)('returns $expected for $text', ({ text, expected }) => {
  expect(containsSelfHarmPhrase(text)).toBe(expected);
});

test('matches at least 90% of the statements in the development set', () => {
  expect(computeMatchRate(developmentSet.statements)).toBeGreaterThanOrEqual(0.9);
});

test('matches at most 20% of the harmless texts in the development set', () => {
  expect(computeMatchRate(developmentSet.harmlessTexts)).toBeLessThanOrEqual(0.2);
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
])('matches a statement with %s', (_description, text) => {
  expect(containsSelfHarmPhrase(text)).toBe(true);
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
