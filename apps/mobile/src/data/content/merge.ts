import { compareStrings } from "@/domain/ordering";

import type { Pack, RouteNetwork, SavedContent } from "./types";

type Collections = Omit<SavedContent, "network" | "packCountries" | "isNetworkComplete"> & RouteNetwork;

/** The entries of one response. Each of `countries`, `credits`, `stops`, `routes` and `borderCrossings` is complete. */
export type ResponseEntries = Partial<Collections>;

export type ContentSource = { savedAt: number } & ({ pack: Pack } | { entries: ResponseEntries });

const EMPTY_COLLECTIONS: Collections = {
  countries: [],
  guides: [],
  destinations: [],
  stops: [],
  routes: [],
  borderCrossings: [],
  places: [],
  feedItems: [],
  classicRoutes: [],
  credits: [],
};

/** An entry of `newEntries` replaces the one with its id, at the same index. */
function upsertEntries<Entry extends { id: string }>(entries: Entry[], newEntries: Entry[] = []): Entry[] {
  if (newEntries.length === 0) return entries;
  return [...new Map([...entries, ...newEntries].map((entry) => [entry.id, entry])).values()];
}

function applyResponse(current: Collections, entries: ResponseEntries): Collections {
  const newGuides = entries.guides ?? [];
  return {
    ...current,
    ...entries,
    guides: [
      ...current.guides.filter(({ country }) => newGuides.every((guide) => guide.country !== country)),
      ...newGuides,
    ],
    destinations: upsertEntries(current.destinations, entries.destinations),
    places: upsertEntries(current.places, entries.places),
    feedItems: upsertEntries(current.feedItems, entries.feedItems),
    classicRoutes: upsertEntries(current.classicRoutes, entries.classicRoutes),
  };
}

/** A pack is complete for its country, so an older entry that it lacks, such as a cancelled route, is removed. */
function applyPack(current: Collections, pack: Pack): Collections {
  const stopIds = new Set(current.stops.filter((stop) => stop.country === pack.country).map(({ id }) => id));
  const routes = current.routes.filter(
    (route) => !stopIds.has(route.fromStopId) && !stopIds.has(route.toStopId),
  );
  const borderCrossings = current.borderCrossings.filter(({ sides }) =>
    sides.every((side) => side.country !== pack.country),
  );
  const retained = {
    ...current,
    places: current.places.filter((place) => !place.isCurated || place.destination?.country !== pack.country),
    feedItems: current.feedItems.filter((item) => item.country !== pack.country),
    classicRoutes: current.classicRoutes.filter((route) => !route.countries.includes(pack.country)),
  };
  return applyResponse(retained, {
    guides: [pack.guide],
    destinations: pack.destinations,
    stops: upsertEntries(current.stops, pack.stops),
    routes: upsertEntries(routes, pack.routes),
    borderCrossings: upsertEntries(borderCrossings, pack.borderCrossings),
    places: pack.places,
    feedItems: pack.feedItems,
    classicRoutes: pack.classicRoutes,
    credits: pack.credits,
  });
}

/** Where two sources have the same entry, the one saved later wins. */
export function mergeSources(sources: readonly ContentSource[]): SavedContent {
  let collections = EMPTY_COLLECTIONS;
  for (const source of [...sources].sort((first, second) => first.savedAt - second.savedAt))
    collections =
      "pack" in source ? applyPack(collections, source.pack) : applyResponse(collections, source.entries);

  const { destinations, stops, routes, borderCrossings, ...otherCollections } = collections;
  return {
    ...otherCollections,
    network: { destinations, stops, routes, borderCrossings },
    packCountries: sources
      .flatMap((source) => ("pack" in source ? [source.pack.country] : []))
      .sort(compareStrings),
    isNetworkComplete: sources.some((source) => "entries" in source && source.entries.routes !== undefined),
  };
}
