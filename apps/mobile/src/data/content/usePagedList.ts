import { useInfiniteQuery, type InfiniteData } from "@tanstack/react-query";
import { useMemo, useState } from "react";

import { useIsOnline, useServices } from "@/services";

import {
  CONTENT_STALE_TIME_MS,
  getRequestFailure,
  REMOTE_CONTENT_KEY,
  resolveContentState,
  type ContentQuery,
} from "./content-state";
import type { ListEndpoint } from "./endpoints";
import { buildCacheKey, fetchContent } from "./requests";
import { getResponseCache } from "./response-cache";
import { useSavedQuery } from "./saved-content";
import type { Page } from "./types";
import { useDebouncedQuery } from "./useDebouncedQuery";

/** The server's default. */
const DEFAULT_PAGE_SIZE = 30;

export interface PagedContentQuery<Item> extends ContentQuery<Item[]> {
  /** Changes with the parameters, but not when a page is added or refreshed. */
  requestKey: string;
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore(): void;
}

/** Cursors are offsets, so a publication between two requests can repeat an item. */
function flattenPages<Item extends { id: string }>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return [...new Map(pages.flatMap(({ items }) => items.map((item) => [item.id, item] as const))).values()];
}

/** Puts the items of `page` first and in its order, so that rows do not move when the server answers. */
function sortByPageOrder<Item extends { id: string }>(items: Item[], page: Page<Item> | undefined): Item[] {
  const indexById = new Map(page?.items.map(({ id }, index) => [id, index]));
  const getIndex = ({ id }: Item): number => indexById.get(id) ?? indexById.size;
  return [...items].sort((first, second) => getIndex(first) - getIndex(second));
}

/** Returns the last defined `value`, as long as `resetKey` has not changed since. */
function useRetainedValue<Value>(value: Value | undefined, resetKey: string): Value | undefined {
  const [retained, setRetained] = useState({ value, resetKey });
  if (value !== undefined && value !== retained.value) setRetained({ value, resetKey });
  return retained.resetKey === resetKey ? retained.value : undefined;
}

/**
 * Requests a list and searches the phone at the same time. Null `params` disable both.
 * Each query text has its own query key, so a slow earlier response never replaces a later one.
 */
export function usePagedList<Item extends { id: string }, Params extends { query?: string; limit?: number }>(
  endpoint: ListEndpoint<Item, Params>,
  rawParams: Params | null,
): PagedContentQuery<Item> {
  const services = useServices();
  const isOnline = useIsOnline();
  const params = { ...rawParams, query: useDebouncedQuery(rawParams?.query ?? "") } as Params;
  const key = buildCacheKey(endpoint, { params });
  const isEnabled = rawParams !== null;

  const remote = useInfiniteQuery({
    queryKey: [REMOTE_CONTENT_KEY, key],
    queryFn: ({ pageParam, signal }) =>
      fetchContent(services, endpoint, { params: { ...params, cursor: pageParam }, signal }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages<Item>,
    staleTime: CONTENT_STALE_TIME_MS,
    enabled: isEnabled && isOnline,
  });
  const failure = getRequestFailure(isOnline, remote.error);

  const saved = useSavedQuery({
    key,
    selectData(content) {
      const items = endpoint.searchSaved(content, params);
      const cachedPage = getResponseCache(services).getBody(key) as Page<Item> | undefined;
      const isAvailable =
        items.length > 0 ||
        cachedPage !== undefined ||
        (endpoint.isAreaSaved?.(content, params) ?? content.packCountries.length > 0);
      return isAvailable ? sortByPageOrder(items, cachedPage) : null;
    },
    enabled: isEnabled && (failure !== null || remote.data === undefined),
  });
  const pageSize = params.limit ?? DEFAULT_PAGE_SIZE;
  const [requestedCount, setRequestedCount] = useState(0);
  const savedCount = Math.max(pageSize, requestedCount, remote.data?.length ?? 0);
  const savedItems = useMemo(() => saved.data && saved.data.slice(0, savedCount), [saved.data, savedCount]);

  // An empty result from the phone is not final while the server may still find something.
  const isSavedUsable = !saved.isError && (failure !== null || savedItems?.length !== 0);
  const state = resolveContentState({
    failure,
    remoteData: remote.data,
    savedData: isSavedUsable ? savedItems : null,
  });
  const { data, status } = isEnabled ? state : { data: undefined, status: "loading" as const };
  // The results for the previous text stay until those for the new text arrive.
  const previousData = useRetainedValue(data, JSON.stringify(rawParams && { ...params, query: "" }));
  const hasMore = failure ? (saved.data?.length ?? 0) > savedCount : remote.hasNextPage;

  return {
    ...(status === "loading" && previousData?.length
      ? { data: previousData, status: "ready" }
      : { data, status }),
    isFetching: remote.isFetching,
    refetch: async () => void (await Promise.all([remote.refetch(), saved.refetch()])),
    requestKey: key,
    hasMore,
    isLoadingMore: remote.isFetchingNextPage,
    loadMore() {
      if (!hasMore) return;
      if (failure) setRequestedCount(savedCount + pageSize);
      else if (!remote.isFetching) void remote.fetchNextPage();
    },
  };
}
