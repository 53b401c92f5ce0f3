// These rules mirror the server's `search/normalization.py`. One file of test vectors checks both.

/** Latin diacritics and emoji variation selectors. Thai, Lao, Khmer and Burmese marks are vowels and tones. */
const IGNORED_MARK_PATTERN = /[\u0300-\u036f]|[\ufe00-\ufe0f]/g;
const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+/gu;
const STOP_WORDS = new Set(["and", "at", "in", "near", "of", "the"]);
const MAX_TERM_COUNT = 8;
const MIN_PLURAL_LENGTH = 4;

/** Returns the runs of letters, marks and digits, in lower case and without diacritics. */
export function splitWords(text: string): string[] {
  const lowered = text.normalize("NFKD").toLowerCase().replace(/đ/g, "d");
  return lowered.replace(IGNORED_MARK_PATTERN, "").match(WORD_PATTERN) ?? [];
}

export interface ParsedQuery {
  /** The whole query without spaces: `Đà Lạt` gives dalat. */
  phrase: string;
  /** The word prefixes that a match needs: `Hostels in Hanoi` gives hostel and hanoi. */
  terms: string[];
}

export function parseQuery(query: string): ParsedQuery {
  const words = splitWords(query);
  const terms = words
    .filter((word) => !STOP_WORDS.has(word))
    .slice(0, MAX_TERM_COUNT)
    .map((word) => (word.length >= MIN_PLURAL_LENGTH ? word.replace(/s$/, "") : word));
  return { phrase: words.join(""), terms };
}

/** Space-delimited tokens, with a space at each end. */
export interface SearchTokens {
  /** One token per name. */
  names: string;
  /** One token per name and context value, and one per word of each. */
  text: string;
}

export function buildSearchTokens(names: (string | null)[], context: (string | null)[]): SearchTokens {
  const splitValues = (values: (string | null)[]): string[][] =>
    values.map((value) => splitWords(value ?? ""));
  const joinTokens = (tokens: string[]): string => ` ${[...new Set(tokens)].filter(Boolean).join(" ")} `;
  const nameWords = splitValues(names);
  return {
    names: joinTokens(nameWords.map((words) => words.join(""))),
    text: joinTokens([...nameWords, ...splitValues(context)].flatMap((words) => [words.join(""), ...words])),
  };
}
