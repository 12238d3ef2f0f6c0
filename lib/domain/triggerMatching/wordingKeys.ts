/** Texts are matched by key, never pairwise, so matching is linear and merges do not chain. */

import { foldText } from '../foldText';
import { extractTerms, NEGATION_TERM } from './extractTerms';
import { isContrastStem, isGenericStem, isPredicateStem } from './wordClasses';

const IGNORED_CHARACTER_PATTERN = /[\s.,!?\ufe0f]/g;
/** Other scripts have no anchors, because their negations are not recognised. */
const ANCHOR_PATTERN = /^[a-z]{2,}$/;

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

/** Returns the terms that are a whole text, or the only subject of two different wordings. */
function findAnchors(termLists: Iterable<string[]>): Set<string> {
  const anchors = new Set<string>();
  const previousWordings = new Map<string, string>();
  for (const terms of termLists) {
    const [subject, ...otherSubjects] = listSubjectTerms(terms);
    if (!subject || otherSubjects.length > 0 || !ANCHOR_PATTERN.test(subject)) continue;
    const wording = joinTerms(terms);
    const hasOtherWording = (previousWordings.get(subject) ?? wording) !== wording;
    if (terms.length === 1 || hasOtherWording) anchors.add(subject);
    previousWordings.set(subject, wording);
  }
  return anchors;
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
export function computeWordingKeys(texts: readonly string[]): Map<string, string> {
  return new Map([...extractTerms(texts)].map(([text, terms]) => [text, buildKey(text, terms)]));
}

/**
 * Also matches texts with the same subject: "supervisor meeting" and "email from supervisor". A
 * subject that starts with an anchor joins it: "exam results" joins "exams", but "eye exam" does not.
 */
export function computeSubjectKeys(texts: readonly string[]): Map<string, string> {
  const termLists = extractTerms(texts);
  const anchors = findAnchors(termLists.values());
  return new Map(
    [...termLists].map(([text, terms]) => [text, buildKey(text, reduceToSubject(terms, anchors))]),
  );
}
