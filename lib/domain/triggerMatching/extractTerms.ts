import { uniq } from 'es-toolkit/array/uniq';
import { memoize } from 'es-toolkit/function/memoize';
import { stemmer } from 'stemmer';

import { foldText } from '../foldText';
import { findTypoCorrections } from './typoCorrections';
import { isFillerWord, isNegationWord } from './wordClasses';

/** Stands for every negation word, so that "no sleep" equals "couldn't sleep". */
export const NEGATION_TERM = 'not';

const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu;
const MAX_NAME_LENGTH = 7;

/** Returns the folded words of `text`, without possessives or stretched letters ("boreddd"). */
export function splitWords(text: string): string[] {
  const normalizedText = foldText(text)
    .replace(/\bw\/o\b/g, 'without')
    .replace(/'s\b|'/g, '')
    .replace(/([a-z])\1{2,}/g, '$1');
  return normalizedText.match(WORD_PATTERN) ?? [];
}

/** Joins adjacent words that `vocabulary` also has as one word: "co founder" and "cofounder". */
function joinCompounds(words: readonly string[], vocabulary: ReadonlySet<string>): string[] {
  const joinedWords: string[] = [];
  for (const word of words) {
    const previous = joinedWords.at(-1);
    if (previous && !isFillerWord(previous) && vocabulary.has(previous + word)) {
      joinedWords[joinedWords.length - 1] = previous + word;
    } else {
      joinedWords.push(word);
    }
  }
  return joinedWords;
}

/** Includes singular forms, so that "emial" can be matched with "emails". */
function buildVocabulary(wordLists: readonly string[][]): Set<string> {
  const words = uniq(wordLists.flat());
  return new Set([...words, ...words.map((word) => word.replace(/([^sui])s$/, '$1'))]);
}

/** Keeps a final "e" that the stemmer would drop if it tells two names apart: Simon and Simone. */
function stemWord(word: string, vocabulary: ReadonlySet<string>): string {
  const isDistinctName =
    word.length <= MAX_NAME_LENGTH && word.endsWith('e') && vocabulary.has(word.slice(0, -1));
  return isDistinctName ? word : stemmer(word);
}

/** Maps each of `texts` to its distinct stems in order, without fillers and with typos unified. */
export function extractTerms(texts: readonly string[]): Map<string, string[]> {
  const wordLists = texts.map(splitWords);
  const vocabulary = buildVocabulary(wordLists);
  const corrections = findTypoCorrections(vocabulary);
  const toTerms = memoize((word: string): string[] => {
    const correctedWord = corrections.get(word) ?? word;
    if (isFillerWord(correctedWord)) return [];
    return [isNegationWord(correctedWord) ? NEGATION_TERM : stemWord(correctedWord, vocabulary)];
  });
  return new Map(
    texts.map((text, index) => {
      const terms = joinCompounds(wordLists[index], vocabulary).flatMap((word) => toTerms(word));
      return [text, uniq(terms)];
    }),
  );
}
