import type { ResponseEntries } from "./merge";
import { searchClassicRoutes, searchDestinations, searchFeedItems, searchPlaces } from "./search";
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
  PlaceDetail,
  PlaceResult,
  PlaceSearchParams,
  RouteNetwork,
  SavedContent,
} from "./types";

/** The server's largest page. */
export const MAX_PAGE_SIZE = 500;
export const NEARBY_RADIUS_METERS = 1_000;

export interface Endpoint<Body> {
  /** The OpenAPI path, with at most one parameter. */
  path: string;
  defaultParams?: object;
  /** A field of every genuine response, which a captive portal's JSON lacks. */
  requiredField: string;
  extractEntries(body: Body): ResponseEntries;
}

export interface ResourceEndpoint<Body> extends Endpoint<Body> {
  /** Builds the response from content on the phone. */
  findSaved(content: SavedContent, id: string): Body | undefined;
}

export interface ListEndpoint<Item, Params> extends Endpoint<Page<Item>> {
  /** Returns every matching item on the phone. */
  searchSaved(content: SavedContent, params: Params): Item[];
  /** Returns false if no pack covers the area that `params` search. Omitted for a list without an area. */
  isAreaSaved?(content: SavedContent, params: Params): boolean;
}

function findEntries<Entry extends { id: string }>(entries: Entry[], ids: string[]): Entry[] {
  return ids.flatMap((id) => entries.find((entry) => entry.id === id) ?? []);
}

function buildWholePage<Item>(items: Item[]): Page<Item> | undefined {
  return items.length > 0 ? { items, nextCursor: null } : undefined;
}

const countries: ResourceEndpoint<Page<Country>> = {
  path: "/content/countries",
  defaultParams: { limit: MAX_PAGE_SIZE },
  requiredField: "items",
  extractEntries: ({ items }) => ({ countries: items }),
  findSaved: (content) => buildWholePage(content.countries),
};

const credits: ResourceEndpoint<Page<Credit>> = {
  path: "/content/credits",
  requiredField: "items",
  extractEntries: ({ items }) => ({ credits: items }),
  findSaved: (content) => buildWholePage(content.credits),
};

const network: ResourceEndpoint<RouteNetwork> = {
  path: "/content/routes",
  requiredField: "routes",
  extractEntries: (body) => body,
  findSaved: (content) =>
    content.network.routes.length > 0 || content.packCountries.length > 0 ? content.network : undefined,
};

const guide: ResourceEndpoint<Guide> = {
  path: "/content/guides/{country}",
  requiredField: "sections",
  extractEntries: (body) => ({ guides: [body] }),
  findSaved: (content, country) => content.guides.find((entry) => entry.country === country),
};

const destination: ResourceEndpoint<DestinationDetail> = {
  path: "/content/destinations/{id}",
  requiredField: "destination",
  extractEntries: (body) => ({
    destinations: [body.destination],
    places: body.places,
    feedItems: body.feedItems,
  }),
  findSaved(content, id) {
    const entry = content.network.destinations.find((candidate) => candidate.id === id);
    if (!entry) return undefined;
    return {
      destination: entry,
      places: content.places.filter(({ isCurated, destinationId }) => isCurated && destinationId === id),
      feedItems: searchFeedItems(content, { destinationId: id }),
    };
  },
};

const place: ResourceEndpoint<PlaceDetail> = {
  path: "/content/places/{id}",
  requiredField: "nearby",
  extractEntries: (body) => ({ places: [body.place, ...body.nearby] }),
  findSaved(content, id) {
    const entry = content.places.find((candidate) => candidate.id === id);
    if (!entry) return undefined;
    const results = searchPlaces(content, {
      lat: entry.lat,
      lon: entry.lon,
      radiusMeters: NEARBY_RADIUS_METERS,
    });
    const nearby = results
      .filter((result) => result.id !== id)
      .sort((first, second) => (first.distanceMeters ?? 0) - (second.distanceMeters ?? 0));
    return { place: entry, nearby };
  },
};

const feedItem: ResourceEndpoint<FeedItemDetail> = {
  path: "/content/feed/{id}",
  requiredField: "item",
  extractEntries: (body) => ({
    feedItems: [body.item],
    places: body.places,
    destinations: body.destinations,
  }),
  findSaved(content, id) {
    const item = content.feedItems.find((candidate) => candidate.id === id);
    if (!item) return undefined;
    return {
      item,
      places: findEntries(content.places, item.placeIds),
      destinations: findEntries(content.network.destinations, item.destinationIds),
    };
  },
};

const classicRoute: ResourceEndpoint<ClassicRoute> = {
  path: "/content/classic-routes/{id}",
  requiredField: "days",
  extractEntries: (body) => ({ classicRoutes: [body] }),
  findSaved: (content, id) => content.classicRoutes.find((entry) => entry.id === id),
};

const classicRoutes: ListEndpoint<ClassicRoute, ClassicRouteParams> = {
  path: "/content/classic-routes",
  requiredField: "items",
  extractEntries: ({ items }) => ({ classicRoutes: items }),
  searchSaved: searchClassicRoutes,
};

const feed: ListEndpoint<FeedItem, FeedParams> = {
  path: "/content/feed",
  requiredField: "items",
  extractEntries: ({ items }) => ({ feedItems: items }),
  searchSaved: searchFeedItems,
};

const destinations: ListEndpoint<Destination, DestinationSearchParams> = {
  path: "/content/destinations",
  requiredField: "items",
  extractEntries: ({ items }) => ({ destinations: items }),
  searchSaved: (content, params) => searchDestinations(content.network.destinations, params),
};

const places: ListEndpoint<PlaceResult, PlaceSearchParams> = {
  path: "/search/places",
  requiredField: "items",
  extractEntries: ({ items }) => ({ places: items }),
  searchSaved: searchPlaces,
  isAreaSaved: (content, params) =>
    searchPlaces(content, { ...params, query: "", category: undefined }).some(
      ({ destination }) => destination && content.packCountries.includes(destination.country),
    ),
};

export const RESOURCE_ENDPOINTS = {
  countries,
  credits,
  network,
  guide,
  destination,
  place,
  feedItem,
  classicRoute,
};
export const LIST_ENDPOINTS = { classicRoutes, feed, destinations, places };

export function findEndpoint(path: string): Endpoint<unknown> | undefined {
  return Object.values({ ...RESOURCE_ENDPOINTS, ...LIST_ENDPOINTS }).find(
    (endpoint) => endpoint.path === path,
  );
}
