import type { NormalizedWord } from './spelling';
import { FILLER_WORDS, SPELLING_BY_VARIANT } from './wordForms';

/** Punctuation, an emoji or a line break ends a clause; `.`, `!` and `?` also end a sentence. */
export type Token = NormalizedWord & { endsClause: boolean; endsSentence: boolean };

const APOSTROPHE_PATTERN = /['‘’‛`´ʼ′＇]/g;
const ACCENT_OR_ZERO_WIDTH_PATTERN = /[\u0300-\u036f]|[\u00ad\u200b-\u200f\u2060\ufeff]/g;
const PAUSE_PATTERN = / - |\.{2,}/g;
const WORD_SEPARATOR_PATTERN = /[ \t"“”_-]+/g;
const SPACED_LETTERS_PATTERN = /\b[a-z](?:[ ./][a-z]\b){2,11}/g;
/** Captures a word, which may hold symbols in place of letters, or a decimal number. */
const WORD_PATTERN = /(\d{1,3}\.\d+|[a-z0-9$@]+(?:[!*]{1,6}[a-z0-9$@]+)*)/;
const SENTENCE_END_PATTERN = /[.!?]/;
const MULTI_WORD_VARIANTS = [...SPELLING_BY_VARIANT.keys()].filter((variant) => /\W/.test(variant));
const MULTI_WORD_VARIANT_PATTERN = new RegExp(
  `\\b(?:${MULTI_WORD_VARIANTS.join('|').replaceAll(' ', '\\s{1,4}')})\\b`,
  'g',
);

function foldText(text: string): string {
  return text
    .replace(APOSTROPHE_PATTERN, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT_OR_ZERO_WIDTH_PATTERN, '')
    .replace(PAUSE_PATTERN, ',')
    .replace(WORD_SEPARATOR_PATTERN, ' ')
    .replace(SPACED_LETTERS_PATTERN, (letters) => letters.replace(/\W/g, ''))
    .replace(
      MULTI_WORD_VARIANT_PATTERN,
      (variant) => SPELLING_BY_VARIANT.get(variant.replace(/\s+/g, ' ')) ?? variant,
    );
}

/** Returns the words of `text` in standard spelling, without filler words. */
export function tokenizeText(
  text: string,
  normalizeSpelling: (rawWord: string) => NormalizedWord[],
): Token[] {
  const tokens: Token[] = [];
  const cache = new Map<string, NormalizedWord[]>();
  // Odd indices hold words, and even indices hold the separators around them.
  const segments = `${foldText(text)}\n`.split(WORD_PATTERN);

  for (let index = 1; index < segments.length; index += 2) {
    const rawWord = segments[index] ?? '';
    const separator = segments[index + 1] ?? '';
    const words =
      cache.get(rawWord) ??
      normalizeSpelling(rawWord).filter(({ word }) => !FILLER_WORDS.has(word));
    cache.set(rawWord, words);
    for (const { word, stem } of words) {
      tokens.push({ word, stem, endsClause: false, endsSentence: false });
    }

    const lastToken = tokens[tokens.length - 1];
    if (lastToken && separator !== ' ') {
      lastToken.endsClause = true;
      lastToken.endsSentence ||= SENTENCE_END_PATTERN.test(separator);
    }
  }
  return tokens;
}
