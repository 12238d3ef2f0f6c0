/** Texts are matched by key, never pairwise, so matching is linear and merges do not chain. */

import { uniq } from 'es-toolkit/array/uniq';

import { foldText } from '../foldText';
import { extractTerms, NEGATION_TERM } from './extractTerms';
import { isContrastStem, isGenericStem, isPredicateStem } from './wordClasses';

const IGNORED_CHARACTER_PATTERN = /[\s.,!?\ufe0f]/g;
/** Other scripts have no anchors, because their negations are not recognised. */
const ANCHOR_PATTERN = /^[a-z]{2,}$/;
/** Positions in which a word usually denotes a person: "with Sam", "Sam's tone", "Sam called". */
const PERSON_PATTERNS = [
  /\b(?:from|with|w) (?:my |the |a )?([a-z]+)\W*$/,
  /\b([a-z]+)'s /,
  /^(?:my |the )?([a-z]+) (?:asked|called|emailed|messaged|rang|replied|said|texted|told|wants)\b/,
];

function joinTerms(terms: readonly string[]): string {
  return [...terms].sort().join(' ');
}

/** A text without terms, such as an emoji, matches only the same characters. */
function buildKey(text: string, terms: readonly string[]): string {
  if (terms.some((term) => term !== NEGATION_TERM)) return joinTerms(terms);
  return `=${foldText(text).replace(IGNORED_CHARACTER_PATTERN, '') || text.trim()}`;
}

/** Returns the terms that say what a text is about. "Late email" and "missed call" have none. */
export function listSubjectTerms(terms: readonly string[]): string[] {
  return terms.filter(
    (term) => term !== NEGATION_TERM && !isGenericStem(term) && !isPredicateStem(term),
  );
}

function listPersonWords(text: string): string[] {
  const foldedText = foldText(text);
  return PERSON_PATTERNS.flatMap((pattern) => pattern.exec(foldedText)?.[1] ?? []);
}

/** Returns the terms that make up a whole text. */
function findAnchors(termLists: Iterable<string[]>): Set<string> {
  const soleTerms = [...termLists].filter((terms) => terms.length === 1).flat();
  return new Set(soleTerms.filter((term) => ANCHOR_PATTERN.test(term)));
}

function reduceToSubject(terms: string[], anchors: ReadonlySet<string>): string[] {
  const subjectTerms = listSubjectTerms(terms);
  if (subjectTerms.length === 0) return terms;
  const anchorTerms = subjectTerms.filter((term) => anchors.has(term));
  const isAnchored = anchorTerms.length === 1 && anchorTerms[0] === subjectTerms[0];
  const qualifierTerms = terms.filter((term) => term === NEGATION_TERM || isContrastStem(term));
  return [...qualifierTerms, ...(isAnchored ? anchorTerms : subjectTerms)];
}

/** Matches texts that differ only in case, punctuation, word order, inflection, fillers or typos. */
export function computePhraseKeys(texts: readonly string[]): Map<string, string> {
  return new Map([...extractTerms(texts)].map(([text, terms]) => [text, buildKey(text, terms)]));
}

/**
 * Also matches texts with the same subject: "supervisor meeting" and "email from supervisor". A
 * person, or a word that is a whole text, is an anchor, and a subject that starts with an anchor
 * joins it: "exam results" joins "exams", but "eye exam" does not.
 */
export function computeSubjectKeys(texts: readonly string[]): Map<string, string> {
  const termLists = extractTerms(uniq([...texts, ...texts.flatMap(listPersonWords)]));
  const anchors = findAnchors(termLists.values());
  const computeKey = (text: string): string =>
    buildKey(text, reduceToSubject(termLists.get(text) ?? [], anchors));
  return new Map(texts.map((text) => [text, computeKey(text)]));
}
