import { useServices } from "@/services";

import type { ContentQuery } from "./content-state";
import { LIST_ENDPOINTS, RESOURCE_ENDPOINTS, type ResourceEndpoint } from "./endpoints";
import type {
  ClassicRoute,
  ClassicRouteParams,
  Country,
  Credit,
  Destination,
  DestinationDetail,
  DestinationSearchParams,
  FeedItem,
  FeedItemDetail,
  FeedParams,
  Guide,
  Page,
  Photo,
  PlaceDetail,
  PlaceResult,
  PlaceSearchParams,
  RouteNetwork,
} from "./types";
import { usePagedList, type PagedContentQuery } from "./usePagedList";
import { useResource } from "./useResource";

// A null argument disables a hook, whose status then stays `loading`. A `query` parameter is debounced.

function useWholeList<Item>(endpoint: ResourceEndpoint<Page<Item>>): ContentQuery<Item[]> {
  const query = useResource(endpoint);
  return { ...query, data: query.data?.items };
}

export function useCountries(): ContentQuery<Country[]> {
  return useWholeList(RESOURCE_ENDPOINTS.countries);
}

export function useCredits(): ContentQuery<Credit[]> {
  return useWholeList(RESOURCE_ENDPOINTS.credits);
}

export function useRouteNetwork(): ContentQuery<RouteNetwork> {
  return useResource(RESOURCE_ENDPOINTS.network);
}

export function useGuide(country: string | null): ContentQuery<Guide> {
  return useResource(RESOURCE_ENDPOINTS.guide, country);
}

export function useDestination(id: string | null): ContentQuery<DestinationDetail> {
  return useResource(RESOURCE_ENDPOINTS.destination, id);
}

export function usePlace(id: string | null): ContentQuery<PlaceDetail> {
  return useResource(RESOURCE_ENDPOINTS.place, id);
}

export function useFeedItem(id: string | null): ContentQuery<FeedItemDetail> {
  return useResource(RESOURCE_ENDPOINTS.feedItem, id);
}

export function useClassicRoute(id: string | null): ContentQuery<ClassicRoute> {
  return useResource(RESOURCE_ENDPOINTS.classicRoute, id);
}

export function useClassicRoutes(params: ClassicRouteParams | null = {}): PagedContentQuery<ClassicRoute> {
  return usePagedList(LIST_ENDPOINTS.classicRoutes, params);
}

export function useFeed(params: FeedParams | null = {}): PagedContentQuery<FeedItem> {
  return usePagedList(LIST_ENDPOINTS.feed, params);
}

export function useDestinationSearch(params: DestinationSearchParams | null): PagedContentQuery<Destination> {
  return usePagedList(LIST_ENDPOINTS.destinations, params);
}

export function usePlaceSearch(params: PlaceSearchParams | null): PagedContentQuery<PlaceResult> {
  return usePagedList(LIST_ENDPOINTS.places, params);
}

export function usePhotoUrl(): (photo: Photo) => string {
  const { apiUrl } = useServices();
  return (photo) => apiUrl.replace(/\/$/, "") + photo.url;
}
