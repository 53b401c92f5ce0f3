import { splitWords } from "./search";

/** File systems allow 255 bytes, and a code point takes at most 4. */
const MAX_FILE_STEM_LENGTH = 60;

/** Folds case, Latin diacritics, spacing and punctuation, as the server's search does. Thai and Lao marks stay. */
export function normalizeSearchText(text: string): string {
  return splitWords(text).join("");
}

export function matchesSearchQuery(text: string, query: string): boolean {
  return normalizeSearchText(text).includes(normalizeSearchText(query));
}

/** Replaces path separators and reserved characters, and shortens the name before its extension. */
export function sanitizeFileName(fileName: string): string {
  const safeName = fileName.replace(/[\\/:*?"<>|%#\p{Cc}]/gu, "-").replace(/^\./, "-");
  const extension = /\.\w{1,5}$/.exec(safeName)?.[0] ?? "";
  const stem = safeName.slice(0, safeName.length - extension.length);
  return truncateText(stem, MAX_FILE_STEM_LENGTH) + extension;
}

/** Counts code points, so that no surrogate pair is split. */
export function truncateText(text: string, maxLength: number): string {
  return [...text].slice(0, maxLength).join("");
}
