/**
 * Edit distance alone would merge "karen" with "karin" and "lonely" with "lovely". These rules
 * accept only the errors that typing produces, and never a change to the first letter.
 */

import { range } from 'es-toolkit/math/range';

import { isListedWord } from './wordClasses';

const CORRECTABLE_WORD_PATTERN = /^[a-z]{4,24}$/;
const VOWELS = [...'aeiou'];
const KEYBOARD_ROWS = 'qwertyuiop asdfghjkl zxcvbnm';
/** Adjacent keys whose exchange usually gives another word or name. */
const AMBIGUOUS_KEY_PAIRS = new Set(['ui', 'iu', 'io', 'oi', 'rt', 'tr']);

/** Minimum lengths of an unlisted word, which may be a name, for each kind of error. */
const MIN_LENGTHS = { transposition: 5, substitution: 6, vowelOmission: 6, anyOmission: 8 };
const MIN_VOWEL_CHANGE_LENGTH = 9;

function listTranspositions(word: string): string[] {
  return range(1, word.length - 1).map(
    (index) => word.slice(0, index) + word[index + 1] + word[index] + word.slice(index + 2),
  );
}

function listSubstitutions(word: string): string[] {
  return range(1, word.length).flatMap((index) => {
    const keyIndex = KEYBOARD_ROWS.indexOf(word[index]);
    return [KEYBOARD_ROWS.charAt(keyIndex - 1), KEYBOARD_ROWS.charAt(keyIndex + 1)]
      .filter((key) => key.trim() !== '' && !AMBIGUOUS_KEY_PAIRS.has(word[index] + key))
      .map((key) => word.slice(0, index) + key + word.slice(index + 1));
  });
}

function listVowelChanges(word: string): string[] {
  return range(1, word.length - 1)
    .filter((index) => VOWELS.includes(word[index]))
    .flatMap((index) =>
      VOWELS.map((vowel) => word.slice(0, index) + vowel + word.slice(index + 1)),
    );
}

function listRepetitions(word: string): string[] {
  return range(1, word.length).map((index) => word.slice(0, index + 1) + word.slice(index));
}

function listOmissions(word: string, isOmissible: (letter: string) => boolean): string[] {
  return range(1, word.length - 1)
    .filter((index) => isOmissible(word[index]))
    .map((index) => word.slice(0, index) + word.slice(index + 1));
}

function listMisspellings(word: string): string[] {
  const isListed = isListedWord(word);
  const allowsError = (kind: keyof typeof MIN_LENGTHS): boolean =>
    isListed || word.length >= MIN_LENGTHS[kind];
  const transpositions = allowsError('transposition') ? listTranspositions(word) : [];
  if (word.length < MIN_LENGTHS.transposition) return transpositions;
  return [
    ...transpositions,
    ...listRepetitions(word),
    ...(word.length >= MIN_VOWEL_CHANGE_LENGTH ? listVowelChanges(word) : []),
    ...(allowsError('substitution') ? listSubstitutions(word) : []),
    ...listOmissions(word, (letter) =>
      allowsError(VOWELS.includes(letter) ? 'vowelOmission' : 'anyOmission'),
    ),
  ];
}

/** Returns the `[source, target]` spellings to unify for `word`. A listed word is never a source. */
function listSpellingPairs(word: string, vocabulary: ReadonlySet<string>): string[][] {
  return listMisspellings(word)
    .filter((other) => other !== word && vocabulary.has(other))
    .map((other) => (isListedWord(other) ? [word, other] : [other, word]))
    .filter(([source]) => !isListedWord(source));
}

/**
 * Maps a word of `vocabulary` to another spelling of it in `vocabulary`. Without a dictionary the
 * result may be the misspelt one of the two; it is only ever compared, never displayed.
 */
export function findTypoCorrections(vocabulary: ReadonlySet<string>): Map<string, string> {
  const corrections = new Map<string, string>();
  const targets = new Set<string>();
  const words = [...vocabulary].filter((word) => CORRECTABLE_WORD_PATTERN.test(word)).sort();
  for (const [source, target] of words.flatMap((word) => listSpellingPairs(word, vocabulary))) {
    if (corrections.has(source) || targets.has(source)) continue;
    const finalTarget = corrections.get(target) ?? target;
    corrections.set(source, finalTarget);
    targets.add(finalTarget);
  }
  return corrections;
}
