import type { AxiosResponse } from "axios";

import type { Services } from "@/services";

import { ApiError, getApiClient } from "../api";
import { getQueryClient } from "../queries";
import type { Endpoint } from "./endpoints";
import { getResponseCache } from "./response-cache";
import { SAVED_CONTENT_KEY } from "./saved-content";

export const NOT_MODIFIED_STATUS = 304;

interface ContentRequest {
  /** The value of the path's parameter. */
  id?: string;
  params?: object;
  signal?: AbortSignal;
}

function buildPath({ path }: Endpoint<unknown>, id = ""): string {
  return path.replace(/\{\w+\}/, encodeURIComponent(id));
}

/** Equal requests get equal keys, whatever the order of their parameters. */
export function buildCacheKey(endpoint: Endpoint<unknown>, { id, params = {} }: ContentRequest): string {
  const pairs = Object.entries(params)
    .filter(([, value]) => value != null && value !== "")
    .map(([name, value]) => `${name}=${JSON.stringify(value)}`);
  return `${buildPath(endpoint, id)}?${pairs.sort().join("&")}`;
}

export function buildConditionalHeaders(etag: string | null | undefined): Record<string, string> {
  return etag ? { "If-None-Match": etag } : {};
}

/** JSON without `requiredField` did not come from our server, and counts as offline. */
export function extractBody<Body>({ data, status }: AxiosResponse, requiredField: string): Body {
  if (data?.[requiredField] === undefined) throw new ApiError("offline", { status });
  return data;
}

/** Revalidates the cached response by its ETag, and caches the result. */
export async function fetchContent<Body>(
  services: Services,
  endpoint: Endpoint<Body>,
  request: ContentRequest = {},
): Promise<Body> {
  const cache = getResponseCache(services);
  const key = buildCacheKey(endpoint, request);
  const cachedBody = cache.getBody(key) as Body | undefined;
  const cachedEtag = cachedBody ? cache.listEntries().find((entry) => entry.key === key)?.etag : null;

  const response = await getApiClient(services).get(buildPath(endpoint, request.id), {
    params: { ...endpoint.defaultParams, ...request.params },
    headers: buildConditionalHeaders(cachedEtag),
    signal: request.signal,
  });
  const body =
    response.status === NOT_MODIFIED_STATUS && cachedBody
      ? cachedBody
      : extractBody<Body>(response, endpoint.requiredField);

  cache.saveResponse({ key, endpointPath: endpoint.path, etag: response.headers.etag ?? null }, body);
  void getQueryClient(services).invalidateQueries({ queryKey: [SAVED_CONTENT_KEY] });
  return body;
}
