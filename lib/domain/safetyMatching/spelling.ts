import {
  KEYWORD_NEIGHBORS,
  KEYWORDS,
  LONG_KEYWORDS,
  SPELLING_BY_VARIANT,
  STEM_BY_IRREGULAR_FORM,
} from './wordForms';

/** A word in standard spelling and its base form. The stem of every number is `#`. */
export type NormalizedWord = { word: string; stem: string };

const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];
const LETTER_BY_SYMBOL: Record<string, string> = {
  0: 'o',
  1: 'i',
  3: 'e',
  4: 'a',
  5: 's',
  7: 't',
  '!': 'i',
  '@': 'a',
  $: 's',
};
/** Shorter results are ambiguous: "5h" is not "sh", and "bed" is not a form of "be". */
const MIN_WORD_LENGTH = 3;
const NUMBER_PATTERN = /^[\d.]+$/;
const SYMBOL_PATTERN = /[^a-z]/;
const ELONGATION_PATTERN = /([a-z])\1{2,}/g;
const SUFFIX_PATTERN = /(?:ing?|ed|es|s|d)$/;

/** Returns `keyword` with each adjacent pair swapped, each letter doubled, and doubles reduced. */
function listKeystrokeTypos(keyword: string): string[] {
  const typos = [...keyword].flatMap((letter, index) => [
    keyword.slice(0, index) + keyword.charAt(index + 1) + letter + keyword.slice(index + 2),
    keyword.slice(0, index) + letter + keyword.slice(index),
  ]);
  return [...typos, keyword.replace(/(.)\1/, '$1')];
}

/** Returns `keyword` with each single deletion, insertion and substitution. */
function listSingleEdits(keyword: string): string[] {
  return [...keyword].flatMap((letter, index) => {
    const replacements = ALPHABET.flatMap((other) => [other, other + letter, letter + other]);
    return ['', ...replacements].map(
      (replacement) => keyword.slice(0, index) + replacement + keyword.slice(index + 1),
    );
  });
}

function buildTypoIndex(): Map<string, string> {
  const typoIndex = new Map<string, string>();
  for (const keyword of LONG_KEYWORDS) {
    listSingleEdits(keyword).forEach((typo) => typoIndex.set(typo, keyword));
  }
  for (const keyword of KEYWORDS) {
    listKeystrokeTypos(keyword).forEach((typo) => typoIndex.set(typo, keyword));
  }
  KEYWORD_NEIGHBORS.forEach((word) => typoIndex.delete(word));
  return typoIndex;
}

/** Returns `rawWord` with leetspeak decoded, or the keyword that its `*` characters mask. */
function decodeSymbols(rawWord: string): string {
  const letters = [...rawWord.replace('11', 'll')].map(
    (symbol) => LETTER_BY_SYMBOL[symbol] ?? symbol,
  );
  const maskedKeyword = KEYWORDS.find(
    (keyword) =>
      keyword.length === letters.length &&
      letters.every((letter, index) => letter === '*' || letter === keyword[index]),
  );
  return maskedKeyword ?? letters.join('');
}

/**
 * Returns a function that converts one lower-case word to its standard words ("wanna" to "want",
 * "to"). A correction or stem applies only if the result is in `vocabulary`.
 */
export function createSpellingNormalizer(
  vocabulary: Set<string>,
): (rawWord: string) => NormalizedWord[] {
  const keywordByTypo = buildTypoIndex();

  function findSpelling(candidate: string): string | undefined {
    if (vocabulary.has(candidate)) return candidate;
    const keyword = keywordByTypo.get(candidate);
    return SPELLING_BY_VARIANT.get(keyword ?? candidate) ?? keyword;
  }

  function findStem(word: string): string | undefined {
    if (NUMBER_PATTERN.test(word)) return '#';
    const irregularStem = STEM_BY_IRREGULAR_FORM.get(word);
    if (irregularStem) return irregularStem;

    const suffix = SUFFIX_PATTERN.exec(word)?.[0];
    if (!suffix) return undefined;
    const base = word.slice(0, -suffix.length);
    const stems = suffix.length === 1 ? [base] : [`${base}e`, base, base.replace(/(.)\1$/, '$1')];
    return stems.find((stem) => stem.length >= MIN_WORD_LENGTH && vocabulary.has(stem));
  }

  function correctSpelling(rawWord: string): string {
    const hasSymbols = rawWord.length >= MIN_WORD_LENGTH && SYMBOL_PATTERN.test(rawWord);
    const word = hasSymbols && !NUMBER_PATTERN.test(rawWord) ? decodeSymbols(rawWord) : rawWord;
    const spelling =
      findSpelling(word) ??
      findSpelling(word.replace(ELONGATION_PATTERN, '$1$1')) ??
      findSpelling(word.replace(ELONGATION_PATTERN, '$1'));
    if (spelling) return spelling;
    return hasSymbols && findStem(word) ? word : rawWord;
  }

  // A `!` or `*` that survives correction is punctuation with no space after it.
  return (rawWord) =>
    correctSpelling(rawWord)
      .split(/[ !*]+/)
      .map((word) => ({ word, stem: findStem(word) ?? word }));
}
