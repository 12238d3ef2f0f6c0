import type { Token } from './tokenizer';
import { CLAUSE_BOUNDARY_WORDS } from './wordForms';

/**
 * Comma-separated terms of lower-case words without apostrophes or filler words. A base form also
 * matches its inflections ("cut" matches "cutting", but not the reverse). A final `$` requires the
 * end of a clause or one of `CLAUSE_BOUNDARY_WORDS`.
 */
export type WordClass = string;

/** One term of each class in order, with at most `maxGap` words of one sentence between two. */
export type Rule = { wordClasses: WordClass[]; maxGap: number };

/** A range of tokens; `endIndex` is exclusive. */
type Span = { startIndex: number; endIndex: number };
type Matcher = { vocabulary: string[]; findMatches: (tokens: Token[]) => Span[] };
type TrieNode = { children: Map<string, TrieNode>; classIds: number[] };

const CLAUSE_END = '$';

/** Returns a rule for one term of each class with no word in between. */
export function matchAdjacent(...wordClasses: WordClass[]): Rule[] {
  return [{ wordClasses, maxGap: 0 }];
}

/** Returns a rule for one term of each class, in order, at most `maxGap` words apart. */
export function matchInOrder(maxGap: number, ...wordClasses: WordClass[]): Rule[] {
  return [{ wordClasses, maxGap }];
}

/** Returns rules for a term of `first` and one of `second`, in either order. */
export function matchNear(maxGap: number, first: WordClass, second: WordClass): Rule[] {
  return [...matchInOrder(maxGap, first, second), ...matchInOrder(maxGap, second, first)];
}

function parseTerms(wordClass: WordClass): string[][] {
  return wordClass.split(',').map((term) => term.trim().split(/\s+/));
}

function insertTerm(root: TrieNode, words: string[], classId: number): void {
  let node = root;
  for (const word of words) {
    const child: TrieNode = node.children.get(word) ?? { children: new Map(), classIds: [] };
    node.children.set(word, child);
    node = child;
  }
  node.classIds.push(classId);
}

function appendSpan(spansByKey: Map<number, Span[]>, key: number, span: Span): void {
  const spans = spansByKey.get(key);
  if (spans) spans.push(span);
  else spansByKey.set(key, [span]);
}

function isClauseEnd(tokens: Token[], endIndex: number): boolean {
  return (
    tokens[endIndex - 1]?.endsClause || CLAUSE_BOUNDARY_WORDS.has(tokens[endIndex]?.word ?? '')
  );
}

/** Returns the span of every term in `tokens`, keyed by class id. */
function findTerms(root: TrieNode, tokens: Token[]): Map<number, Span[]> {
  const spansByClassId = new Map<number, Span[]>();

  function visitNode(node: TrieNode, startIndex: number, endIndex: number): void {
    for (const id of node.classIds) appendSpan(spansByClassId, id, { startIndex, endIndex });
    const clauseEndNode = node.children.get(CLAUSE_END);
    if (clauseEndNode && isClauseEnd(tokens, endIndex)) {
      visitNode(clauseEndNode, startIndex, endIndex);
    }

    const token = tokens[endIndex];
    if (!token) return;
    const wordNode = node.children.get(token.word);
    if (wordNode) visitNode(wordNode, startIndex, endIndex + 1);
    const stemNode = token.stem !== token.word && node.children.get(token.stem);
    if (stemNode) visitNode(stemNode, startIndex, endIndex + 1);
  }

  tokens.forEach((_token, index) => visitNode(root, index, index));
  return spansByClassId;
}

/** Joins each of `spans` to each of `nextSpans` that starts within `maxGap` words after it. */
function joinSpans(spans: Span[], nextSpans: Span[], maxGap: number, tokens: Token[]): Span[] {
  const spansByEndIndex = new Map<number, Span[]>();
  for (const span of spans) appendSpan(spansByEndIndex, span.endIndex, span);

  const joinedSpans: Span[] = [];
  for (const { startIndex, endIndex } of nextSpans) {
    for (let gap = 0; gap <= maxGap; gap += 1) {
      const crossesSentence = tokens[startIndex - gap - 1]?.endsSentence;
      if (gap === 0 || !crossesSentence) {
        spansByEndIndex
          .get(startIndex - gap)
          ?.forEach((span) => joinedSpans.push({ startIndex: span.startIndex, endIndex }));
      }
      if (crossesSentence) break;
    }
  }
  return joinedSpans;
}

/** Returns a matcher for `rules`. Terms and gaps are bounded, so it is linear in the token count. */
export function compileRules(rules: Rule[]): Matcher {
  const wordClasses = [...new Set(rules.flatMap((rule) => rule.wordClasses))];
  const termsByClassId = wordClasses.map(parseTerms);
  const root: TrieNode = { children: new Map(), classIds: [] };
  termsByClassId.forEach((terms, id) => terms.forEach((words) => insertTerm(root, words, id)));
  const compiledRules = rules.map((rule) => ({
    classIds: rule.wordClasses.map((wordClass) => wordClasses.indexOf(wordClass)),
    maxGap: rule.maxGap,
  }));

  function findMatches(tokens: Token[]): Span[] {
    const spansByClassId = findTerms(root, tokens);
    return compiledRules
      .filter(({ classIds }) => classIds.every((id) => spansByClassId.has(id)))
      .flatMap(({ classIds, maxGap }) =>
        classIds
          .map((id) => spansByClassId.get(id) ?? [])
          .reduce((spans, nextSpans) => joinSpans(spans, nextSpans, maxGap, tokens)),
      );
  }

  return { vocabulary: termsByClassId.flat(2), findMatches };
}
