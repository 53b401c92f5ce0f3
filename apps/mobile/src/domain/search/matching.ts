import { parseQuery, type ParsedQuery, type SearchTokens } from "./normalization";

// These rules mirror the server's `search/matching.py`, so a query finds the same entries offline.

const MIN_SUBSTRING_LENGTH = 3;
const MIN_TYPO_TOKEN_LENGTH = 4;
const MAX_TYPO_TOKEN_LENGTH = 16;

interface TextMatcher {
  isMatch(tokens: SearchTokens): boolean;
  /** A lower rank sorts first. */
  getRank(tokens: SearchTokens): number;
}

function hasTokenPrefix({ text }: SearchTokens, prefix: string): boolean {
  return text.includes(` ${prefix}`);
}

/** Matches the whole query as a substring, or each of its terms as the start of a token. */
function createExactMatcher({ phrase, terms }: ParsedQuery): TextMatcher {
  return {
    isMatch: (tokens) =>
      (phrase.length >= MIN_SUBSTRING_LENGTH
        ? tokens.text.includes(phrase)
        : hasTokenPrefix(tokens, phrase)) ||
      (terms.length > 0 && terms.every((term) => hasTokenPrefix(tokens, term))),
    getRank(tokens) {
      if (tokens.names.includes(` ${phrase} `)) return 0;
      if (tokens.names.includes(` ${phrase}`)) return 1;
      if (hasTokenPrefix(tokens, phrase)) return 2;
      return tokens.names.includes(phrase) ? 3 : 4;
    },
  };
}

/**
 * Matches a token at most one insertion, deletion, substitution or transposition away from `token`,
 * which has only letters, marks and digits and so needs no escaping.
 */
function buildEditPattern(token: string): RegExp | null {
  if (token.length < MIN_TYPO_TOKEN_LENGTH || token.length > MAX_TYPO_TOKEN_LENGTH) return null;
  const variants = token.split("").flatMap((character, index) => {
    const [before, after] = [token.slice(0, index), token.slice(index + 1)];
    return [`${before}(?:.?|.${character})${after}`, before + after.slice(0, 1) + character + after.slice(1)];
  });
  return new RegExp(` (?:${variants.join("|")}) `);
}

/** Matches the whole query, or each of its terms, with one edit. */
function createTypoMatcher({ phrase, terms }: ParsedQuery): TextMatcher {
  const phrasePattern = buildEditPattern(phrase);
  const termPatterns = terms.map(buildEditPattern);
  const hasSimilarTerms = (tokens: SearchTokens): boolean =>
    terms.length > 0 &&
    terms.every((term, index) => hasTokenPrefix(tokens, term) || termPatterns[index]?.test(tokens.text));
  return {
    isMatch: (tokens) => phrasePattern?.test(tokens.text) || hasSimilarTerms(tokens),
    // A typo is rarely in the first letters, so a name that shares them is the likeliest.
    getRank: ({ names }) => (names.includes(` ${phrase.slice(0, 2)}`) ? 0 : 1),
  };
}

/** Returns the exact matches of `query`, else those with one typo, best first. Ties keep their order. */
export function findMatches<Item>(
  items: readonly Item[],
  query: string,
  getTokens: (item: Item) => SearchTokens,
): Item[] {
  const parsedQuery = parseQuery(query);
  if (parsedQuery.phrase === "") return [...items];

  const entries = items.map((item) => ({ item, tokens: getTokens(item) }));
  const applyMatcher = ({ isMatch, getRank }: TextMatcher): Item[] =>
    entries
      .filter(({ tokens }) => isMatch(tokens))
      .map(({ item, tokens }) => ({ item, rank: getRank(tokens) }))
      .sort((first, second) => first.rank - second.rank)
      .map(({ item }) => item);

  const exactMatches = applyMatcher(createExactMatcher(parsedQuery));
  return exactMatches.length > 0 ? exactMatches : applyMatcher(createTypoMatcher(parsedQuery));
}
