import { queryOptions, useQuery, type UseQueryOptions } from "@tanstack/react-query";

import { useIsOnline, useServices, type Services } from "@/services";

import {
  CONTENT_STALE_TIME_MS,
  getRequestFailure,
  REMOTE_CONTENT_KEY,
  resolveContentState,
  type ContentQuery,
} from "./content-state";
import type { ResourceEndpoint } from "./endpoints";
import { buildCacheKey, fetchContent } from "./requests";
import { useSavedQuery } from "./saved-content";

export function buildResourceOptions<Body>(
  services: Services,
  endpoint: ResourceEndpoint<Body>,
  id = "",
): UseQueryOptions<Body, Error, Body, string[]> {
  return queryOptions({
    queryKey: [REMOTE_CONTENT_KEY, buildCacheKey(endpoint, { id })],
    // The request outlives its screen, so that a slow response is still cached.
    queryFn: () => fetchContent(services, endpoint, { id }),
    staleTime: CONTENT_STALE_TIME_MS,
  });
}

/** Requests the resource and reads it from the phone at the same time. A null `id` disables both. */
export function useResource<Body>(
  endpoint: ResourceEndpoint<Body>,
  id: string | null = "",
): ContentQuery<Body> {
  const isOnline = useIsOnline();
  const options = buildResourceOptions(useServices(), endpoint, id ?? "");
  const remote = useQuery({ ...options, enabled: isOnline && id !== null });
  const failure = getRequestFailure(isOnline, remote.error);
  const saved = useSavedQuery({
    key: buildCacheKey(endpoint, { id: id ?? "" }),
    selectData: (content) => endpoint.findSaved(content, id ?? "") ?? null,
    enabled: id !== null && (failure !== null || remote.data === undefined),
  });
  return {
    ...resolveContentState<Body>({
      failure,
      remoteData: remote.data,
      savedData: saved.isError ? null : saved.data,
    }),
    isFetching: remote.isFetching,
    refetch: async () => void (await Promise.all([remote.refetch(), saved.refetch()])),
  };
}
