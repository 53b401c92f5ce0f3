import { computeDistanceMeters } from "@/domain/geo";
import { compareStrings } from "@/domain/ordering";
import { buildSearchTokens, findMatches, splitWords, type SearchTokens } from "@/domain/search";

import type {
  ClassicRoute,
  ClassicRouteParams,
  Destination,
  DestinationSearchParams,
  FeedItem,
  FeedParams,
  Place,
  PlaceResult,
  PlaceSearchParams,
  SavedContent,
} from "./types";

// Each function answers one list endpoint from content on the phone, with the server's filters and order.

/** The words by which the server indexes a category. */
const CATEGORY_KEYWORDS: Record<Place["category"], string> = {
  food: "Food",
  thingsToDo: "Things to do",
  attraction: "Attractions",
  stay: "Stays",
  tour: "Tours",
};

/** Normalization dominates the cost of a search, and entries are immutable, so each is tokenized once. */
function memoizeByEntry<Args extends [entry: object, ...unknown[]]>(
  buildTokens: (...args: Args) => SearchTokens,
): (...args: Args) => SearchTokens {
  const tokensByEntry = new WeakMap<object, SearchTokens>();
  return (...args) => {
    const [entry] = args;
    const tokens = tokensByEntry.get(entry) ?? buildTokens(...args);
    tokensByEntry.set(entry, tokens);
    return tokens;
  };
}

function matchesFilter(value: string | null | undefined, filter: string | null | undefined): boolean {
  return !filter || value === filter;
}

function listNames({ name, localName, aliases }: Destination): (string | null)[] {
  return [name, localName, ...aliases];
}

const getDestinationTokens = memoizeByEntry((destination: Destination) =>
  buildSearchTokens(listNames(destination), [destination.region, destination.countryName]),
);

/** An alias is one token, or the alias "Old Quarter" would make "qu" match every place in Hanoi. */
const getDestinationNameTokens = memoizeByEntry((destination: Destination) =>
  buildSearchTokens(
    [destination.name, ...listNames(destination).map((name) => name && splitWords(name).join(""))],
    [],
  ),
);

const getPlaceTokens = memoizeByEntry((place: Place, destinations: Destination[]) => {
  const { names, text } = buildSearchTokens(
    [place.name, place.localName],
    [place.kind, CATEGORY_KEYWORDS[place.category]],
  );
  const destination = destinations.find(({ id }) => id === place.destinationId);
  const destinationTokens = destination
    ? getDestinationNameTokens(destination)
    : buildSearchTokens([place.destination?.name ?? null], []);
  return { names, text: text + destinationTokens.text.trimStart() };
});

export function searchDestinations(
  destinations: readonly Destination[],
  { query = "", country }: DestinationSearchParams,
): Destination[] {
  const candidates = destinations
    .filter((destination) => matchesFilter(destination.country, country))
    .sort((first, second) => Number(second.isMain) - Number(first.isMain));
  return findMatches(candidates, query, getDestinationTokens);
}

function isInBoundingBox({ lat, lon }: Place, { south, west, north, east }: PlaceSearchParams): boolean {
  if (south == null || west == null || north == null || east == null) return true;
  const crossesAntimeridian = west > east;
  const isInLongitudeRange = crossesAntimeridian ? lon >= west || lon <= east : west <= lon && lon <= east;
  return south <= lat && lat <= north && isInLongitudeRange;
}

/** Orders curated places first, then by distance if `params` has a centre, else by relevance. */
export function searchPlaces({ places, network }: SavedContent, params: PlaceSearchParams): PlaceResult[] {
  const { query = "", lat, lon, radiusMeters } = params;
  const getDistanceMeters = (place: Place): number | null =>
    lat == null || lon == null ? null : Math.round(computeDistanceMeters({ lat, lon }, place));
  const candidates = places.filter(
    (place) =>
      matchesFilter(place.category, params.category) &&
      matchesFilter(place.destinationId, params.destinationId) &&
      matchesFilter(place.destination?.country, params.country) &&
      isInBoundingBox(place, params) &&
      (radiusMeters == null || (getDistanceMeters(place) ?? 0) <= radiusMeters),
  );
  return findMatches(candidates, query, (place) => getPlaceTokens(place, network.destinations))
    .map((place) => ({ ...place, distanceMeters: getDistanceMeters(place) }))
    .sort(
      (first, second) =>
        Number(second.isCurated) - Number(first.isCurated) ||
        (first.distanceMeters ?? 0) - (second.distanceMeters ?? 0),
    );
}

export function searchFeedItems({ feedItems }: SavedContent, params: FeedParams): FeedItem[] {
  const candidates = feedItems
    .filter(
      (item) =>
        matchesFilter(item.kind, params.kind) &&
        matchesFilter(item.category, params.category) &&
        matchesFilter(item.country, params.country) &&
        (!params.destinationId || item.destinationIds.includes(params.destinationId)),
    )
    .sort((first, second) => compareStrings(second.publishedAt, first.publishedAt));
  return findMatches(candidates, params.query ?? "", ({ title, summary }) =>
    buildSearchTokens([title], summary.split(" ")),
  );
}

export function searchClassicRoutes(
  { classicRoutes }: SavedContent,
  { query = "", country }: ClassicRouteParams,
): ClassicRoute[] {
  const candidates = classicRoutes.filter((route) => !country || route.countries.includes(country));
  return findMatches(candidates, query, ({ title, days }) =>
    buildSearchTokens(
      [title],
      days.map((day) => day.destination.name),
    ),
  );
}
