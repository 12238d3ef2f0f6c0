import { HARMLESS_IDIOMS } from './safetyIdioms';
import { SELF_HARM_KEYWORD_GROUPS } from './safetyKeywords';
import { SELF_HARM_PHRASE_GROUPS } from './safetyPhrases';
import { SPELLING_VARIANTS } from './safetySpellings';

const APOSTROPHE_PATTERN = /['‘’‛`´ʼ′＇]/g;
const ACCENT_OR_ZERO_WIDTH_PATTERN = /[\u0300-\u036f]|[\u00ad\u200b-\u200f\u2060\ufeff]/g;
const ELONGATION_PATTERN = /([a-z])\1{2,}/g;
const WORD_SEPARATOR_PATTERN = /[ \t"“”*_-]+/g;
const CLAUSE_SEPARATOR_PATTERN = / ?[^a-z0-9 ][^a-z0-9]*/g;

/** Returns a pattern that matches `source` as whole words and captures nothing. */
function compileWordPattern(source: string, flags: string): RegExp {
  const alternatives = source.replace(/\((?!\?)/g, '(?:');
  return new RegExp(`\\b(?=\\w)(?:${alternatives})\\b`, flags);
}

const spellingRules = Object.entries(SPELLING_VARIANTS).map(([spelling, variants]) => ({
  spelling,
  pattern: compileWordPattern(variants, 'g'),
}));

// A phrase may span clauses, but an idiom may not, so the next clause never excuses a statement.
const idiomPattern = compileWordPattern(HARMLESS_IDIOMS.join('|'), 'gm');
const phrasePatterns = [...SELF_HARM_PHRASE_GROUPS, ...SELF_HARM_KEYWORD_GROUPS].map((phrases) =>
  compileWordPattern(phrases.join('|').replaceAll(' ', '\\s'), 'm'),
);

/** Returns lower-case words in standard spelling, separated by spaces, one clause per line. */
function normalizeText(text: string): string {
  const foldedText = text
    .replace(APOSTROPHE_PATTERN, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT_OR_ZERO_WIDTH_PATTERN, '')
    .replace(ELONGATION_PATTERN, '$1')
    .replaceAll('$', 's')
    .replaceAll(' - ', '\n');
  return spellingRules
    .reduce((result, { pattern, spelling }) => result.replace(pattern, spelling), foldedText)
    .replace(WORD_SEPARATOR_PATTERN, ' ')
    .replace(CLAUSE_SEPARATOR_PATTERN, '\n')
    .trim();
}

/**
 * Returns whether `text` holds a phrase from the fixed list. An idiom exempts only its own words,
 * so a statement elsewhere in `text` still matches. Runs in time linear in the length of `text`.
 */
export function containsSelfHarmPhrase(text: string): boolean {
  const textWithoutIdioms = normalizeText(text).replace(idiomPattern, '_');
  return phrasePatterns.some((pattern) => pattern.test(textWithoutIdioms));
}
