import { ACTION_RULES, OVERRIDE_RULES } from './safetyMatching/actionRules';
import { IDEATION_RULES } from './safetyMatching/ideationRules';
import { IDIOM_RULES } from './safetyMatching/idioms';
import { compileRules } from './safetyMatching/matcher';
import { createSpellingNormalizer } from './safetyMatching/spelling';
import { tokenizeText, type Token } from './safetyMatching/tokenizer';

const overrideMatcher = compileRules(OVERRIDE_RULES);
const idiomMatcher = compileRules(IDIOM_RULES);
const statementMatcher = compileRules([...IDEATION_RULES, ...ACTION_RULES]);
const normalizeSpelling = createSpellingNormalizer(
  new Set(
    [overrideMatcher, idiomMatcher, statementMatcher].flatMap(({ vocabulary }) => vocabulary),
  ),
);

/** Blanks the tokens of each idiom. An idiom that spans two clauses is ignored. */
function maskIdioms(tokens: Token[]): Token[] {
  const maskedTokens = new Set(
    idiomMatcher
      .findMatches(tokens)
      .map(({ startIndex, endIndex }) => tokens.slice(startIndex, endIndex))
      .filter((idiomTokens) => !idiomTokens.slice(0, -1).some((token) => token.endsClause))
      .flat(),
  );
  return tokens.map((token) =>
    maskedTokens.has(token) ? { ...token, word: '', stem: '' } : token,
  );
}

/**
 * Returns whether `text` matches a rule of the fixed list. An idiom exempts only its own words,
 * so a statement elsewhere in `text` still matches. Runs in time linear in the length of `text`.
 */
export function containsSelfHarmPhrase(text: string): boolean {
  const tokens = tokenizeText(text, normalizeSpelling);
  return (
    overrideMatcher.findMatches(tokens).length > 0 ||
    statementMatcher.findMatches(maskIdioms(tokens)).length > 0
  );
}
