import { memoizePerServices, type Services } from "@/services";

import { LIST_ENDPOINTS } from "./endpoints";

const MAX_CACHE_ENTRIES = 150;
/** In characters of JSON. */
const MAX_CACHE_LENGTH = 3_000_000;

const INDEX_KEY = "response-index";
/** Typing and panning produce many of these responses, which must not evict a guide or the route network. */
const SEARCH_PATHS = [LIST_ENDPOINTS.places.path, LIST_ENDPOINTS.destinations.path];

export interface CacheEntry {
  /** The request's path and query string. */
  key: string;
  endpointPath: string;
  etag: string | null;
  /** When the server last sent or confirmed the body, in milliseconds. */
  savedAt: number;
  length: number;
}

export interface ResponseCache {
  /** Oldest first. The array's identity changes with each write. */
  listEntries(): readonly CacheEntry[];
  /** Returns undefined if `key` is not cached. */
  getBody(key: string): unknown;
  saveResponse(entry: Pick<CacheEntry, "key" | "endpointPath" | "etag">, body: unknown): void;
}

function createResponseCache({ cacheStorage, getCurrentTime }: Services): ResponseCache {
  let entries: CacheEntry[] = JSON.parse(cacheStorage.getItem(INDEX_KEY) ?? "[]");
  const parsedBodies = new Map<string, unknown>();

  function removeEntry(key: string): void {
    entries = entries.filter((entry) => entry.key !== key);
    parsedBodies.delete(key);
    cacheStorage.removeItem(key);
  }

  function hasCapacity(length: number): boolean {
    const totalLength = entries.reduce((sum, entry) => sum + entry.length, length);
    return entries.length < MAX_CACHE_ENTRIES && totalLength <= MAX_CACHE_LENGTH;
  }

  return {
    listEntries: () => entries,
    getBody(key) {
      const json = parsedBodies.has(key) ? null : cacheStorage.getItem(key);
      if (json !== null) parsedBodies.set(key, JSON.parse(json));
      return parsedBodies.get(key);
    },
    saveResponse(entry, body) {
      const json = JSON.stringify(body);
      if (json.length > MAX_CACHE_LENGTH) return;
      try {
        removeEntry(entry.key);
        while (!hasCapacity(json.length))
          removeEntry(
            (entries.find(({ endpointPath }) => SEARCH_PATHS.includes(endpointPath)) ?? entries[0]).key,
          );
        entries = [...entries, { ...entry, savedAt: getCurrentTime().getTime(), length: json.length }];
        parsedBodies.set(entry.key, body);
        // The index goes first, so that an interruption leaves no body that eviction cannot find.
        cacheStorage.setItem(INDEX_KEY, JSON.stringify(entries));
        cacheStorage.setItem(entry.key, json);
      } catch {
        // A full disk must not fail a request that succeeded. An entry without a body counts as a miss.
      }
    },
  };
}

export const getResponseCache = memoizePerServices(createResponseCache);
