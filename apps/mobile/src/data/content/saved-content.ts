import { useQuery, type FetchQueryOptions, type UseQueryResult } from "@tanstack/react-query";
import { getTableName } from "drizzle-orm";

import { memoizePerServices, useServices, type Services } from "@/services";

import { countryPacks, getDatabase, type Connection } from "../database";
import { getQueryClient } from "../queries";
import { getPack, listPackSummaries } from "../repositories/country-packs";
import { findEndpoint } from "./endpoints";
import { mergeSources, type ContentSource } from "./merge";
import { getResponseCache, type CacheEntry, type ResponseCache } from "./response-cache";
import type { Pack, SavedContent } from "./types";

/** The first element of the key of every query that reads `SavedContent`. */
export const SAVED_CONTENT_KEY = "saved-content";

interface PackSource {
  savedAt: number;
  pack: Pack;
}

/** Parses only the packs that `previousSources` lacks. */
async function readPackSources(db: Connection, previousSources: PackSource[]): Promise<PackSource[]> {
  const summaries = await listPackSummaries(db);
  return Promise.all(
    summaries.map(async ({ country, version, downloadedAt }) => {
      const previous = previousSources.find(
        ({ pack }) => pack.country === country && pack.version === version,
      );
      return { savedAt: downloadedAt, pack: previous?.pack ?? (await getPack(db, country)) };
    }),
  );
}

function listResponseSources(cache: ResponseCache): ContentSource[] {
  return cache.listEntries().flatMap(({ key, endpointPath, savedAt }) => {
    const [endpoint, body] = [findEndpoint(endpointPath), cache.getBody(key)];
    return endpoint && body ? [{ savedAt, entries: endpoint.extractEntries(body) }] : [];
  });
}

/** The loader merges again only after a pack or the response cache has changed. */
const getContentLoader = memoizePerServices((services) => {
  const [database, cache] = [getDatabase(services), getResponseCache(services)];
  let packSources: PackSource[] = [];
  let merged: { cacheEntries: readonly CacheEntry[]; content: SavedContent } | null = null;

  database.subscribe((tableNames) => {
    if (tableNames.has(getTableName(countryPacks))) merged = null;
  });

  return (): Promise<SavedContent> =>
    database.read(async (db) => {
      if (merged?.cacheEntries === cache.listEntries()) return merged.content;
      packSources = await readPackSources(db, packSources);
      const content = mergeSources([...listResponseSources(cache), ...packSources]);
      merged = { cacheEntries: cache.listEntries(), content };
      return content;
    });
});

export function loadSavedContent(services: Services): Promise<SavedContent> {
  return getContentLoader(services)();
}

interface SavedQuery<Data> {
  /** Identifies the result of `selectData`. */
  key: string;
  selectData(content: SavedContent): Data;
}

const ALL_CONTENT_QUERY: SavedQuery<SavedContent> = { key: "all", selectData: (content) => content };

function buildQueryOptions<Data>(
  services: Services,
  { key, selectData }: SavedQuery<Data>,
): FetchQueryOptions<Data> {
  return {
    queryKey: [SAVED_CONTENT_KEY, key],
    queryFn: async () => selectData(await loadSavedContent(services)),
    meta: { tableNames: [getTableName(countryPacks)] },
    staleTime: Infinity,
  };
}

export function useSavedQuery<Data>({
  enabled,
  ...query
}: SavedQuery<Data> & { enabled?: boolean }): UseQueryResult<Data> {
  return useQuery({ ...buildQueryOptions(useServices(), query), enabled });
}

export function prefetchSavedContent(services: Services): Promise<void> {
  return getQueryClient(services).prefetchQuery(buildQueryOptions(services, ALL_CONTENT_QUERY));
}

/** Reads only what is on the phone, and sends no request. */
export function useSavedContent(): UseQueryResult<SavedContent> {
  return useSavedQuery(ALL_CONTENT_QUERY);
}
