import { buildSearchTokens, findMatches, parseQuery, splitWords, type SearchTokens } from "./search";

export const GUIDE_SECTIONS = ["visa", "sim", "safety", "transport", "plugs", "food", "holidays"] as const;
export type GuideSection = (typeof GUIDE_SECTIONS)[number];

const TOPIC_START_PATTERN = /^(?=## )/m;
const HEADING_PATTERN = /^## (.*)/;
const MIN_HIGHLIGHT_LENGTH = 2;
/** The number of words that an excerpt keeps before its first match. */
const LEADING_WORD_COUNT = 8;

/** Splits a section's Markdown before each second-level heading. */
export function splitTopics(markdown: string): string[] {
  return markdown
    .split(TOPIC_START_PATTERN)
    .map((topic) => topic.trim())
    .filter(Boolean);
}

function stripMarkup(markdown: string): string {
  return markdown
    .replace(/\[([^\]]*)\]\([^)]*\)/g, "$1")
    .replace(/^\s*(?:[->]|#+|\d+\.) /gm, "")
    .replace(/`([^`]*)`|\*/g, "$1");
}

export interface GuideTopic {
  country: string;
  countryName: string;
  section: GuideSection;
  /** The index in `splitTopics` of the section. */
  index: number;
  heading: string | null;
  text: string;
  tokens: SearchTokens;
}

interface GuideText {
  country: string;
  name: string;
  sections: Record<GuideSection, string>;
}

export function listGuideTopics({ country, name, sections }: GuideText): GuideTopic[] {
  return GUIDE_SECTIONS.flatMap((section) =>
    splitTopics(sections[section]).map((markdown, index) => {
      const heading = HEADING_PATTERN.exec(markdown)?.[1] ?? null;
      const text = stripMarkup(markdown.replace(HEADING_PATTERN, "")).trim();
      const fullText = [name, section, heading, text].join(" ");
      // A hyphenated word is also indexed whole, so that "evisa" finds "e-visa".
      const joinedWords =
        fullText
          .match(/\b\w+-\w+/g)
          ?.join(" ")
          .replaceAll("-", "") ?? "";
      const words = new Set(splitWords(`${fullText} ${joinedWords}`));
      const tokens = {
        names: buildSearchTokens(heading?.split(" ") ?? [], []).names,
        text: ` ${[...words].join(" ")} `,
      };
      return { country, countryName: name, section, index, heading, text, tokens };
    }),
  );
}

export function searchTopics(topics: readonly GuideTopic[], query: string): GuideTopic[] {
  return parseQuery(query).phrase === "" ? [] : findMatches(topics, query, ({ tokens }) => tokens);
}

interface ExcerptWord {
  text: string;
  isMatch: boolean;
}

/** Returns the line of `text` with the most words of `query`, from shortly before the first one. */
export function buildExcerpt(text: string, query: string): ExcerptWord[] {
  const terms = parseQuery(query.replaceAll("-", "")).terms.filter(
    (term) => term.length >= MIN_HIGHLIGHT_LENGTH,
  );
  const markWord = (word: string): ExcerptWord => {
    const parts = splitWords(word);
    const isMatch = [parts.join(""), ...parts].some((part) => terms.some((term) => part.startsWith(term)));
    return { text: word, isMatch };
  };
  const countMatches = (words: ExcerptWord[]): number => words.filter(({ isMatch }) => isMatch).length;

  const [words] = text
    .split("\n")
    .map((line) => line.split(" ").map(markWord))
    .sort((first, second) => countMatches(second) - countMatches(first));
  const startIndex = words.findIndex(({ isMatch }) => isMatch) - LEADING_WORD_COUNT;
  return startIndex > 0 ? [{ text: "…", isMatch: false }, ...words.slice(startIndex)] : words;
}
