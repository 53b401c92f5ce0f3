import { useSavedContent, type ContentQuery, type RouteNetwork } from "@/data/content";

/**
 * Returns `ready` if the network of `query` can answer a search between `destinationIds`. A pack has only the routes
 * that touch its country, so between two destinations abroad it would yield a detour through that country.
 */
export function useRouteAvailability(
  { data: network, status, isFetching }: ContentQuery<RouteNetwork>,
  destinationIds: (string | undefined)[],
): "ready" | "loading" | "offline" {
  const { data: content, isPending } = useSavedContent();
  const isFromServer = status === "ready" && !isFetching;
  const hasSavedEndpoint = network?.destinations.some(
    ({ id, country }) => destinationIds.includes(id) && content?.packCountries.includes(country),
  );
  if (isFromServer || content?.isNetworkComplete || hasSavedEndpoint) return "ready";
  return isFetching || isPending ? "loading" : "offline";
}
