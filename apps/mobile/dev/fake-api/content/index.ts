import { LIST_ENDPOINTS, RESOURCE_ENDPOINTS } from "@/data/content/endpoints";
import type { Pack, SavedContent } from "@/data/content/types";
import { BUNDLED_RATE_TABLE } from "@/domain/money";

import { FakeApiError, type FakeRoute } from "../router";
import fixture from "./fixture.json";

const DEFAULT_PAGE_SIZE = 30;

/** An excerpt of the published catalog. A JSON import widens its string literals, hence the assertion. */
export const FIXTURE_CONTENT = { ...fixture, isNetworkComplete: true } as SavedContent;

function requireBody<Body>(body: Body | undefined): Body {
  if (body === undefined) throw new FakeApiError(404, "notFound");
  return body;
}

export function buildFixturePack(country: string): Pack {
  const { guides, network, places, feedItems, classicRoutes, credits } = FIXTURE_CONTENT;
  const guide = requireBody(guides.find((entry) => entry.country === country));
  const isInCountry = (stopId: string): boolean =>
    network.stops.some((stop) => stop.id === stopId && stop.country === country);
  const routes = network.routes.filter(
    (route) => isInCountry(route.fromStopId) || isInCountry(route.toStopId),
  );
  const stops = network.stops.filter(({ id }) =>
    routes.some((route) => [route.fromStopId, route.toStopId].includes(id)),
  );
  return {
    country,
    version: guide.version,
    guide,
    destinations: network.destinations.filter(
      (entry) => entry.country === country || stops.some((stop) => stop.destinationId === entry.id),
    ),
    stops,
    routes,
    borderCrossings: network.borderCrossings.filter(({ sides }) =>
      sides.some((side) => side.country === country),
    ),
    places: places.filter((place) => place.destination?.country === country),
    feedItems: feedItems.filter((item) => item.country === country),
    classicRoutes: classicRoutes.filter((route) => route.countries.includes(country)),
    rates: BUNDLED_RATE_TABLE,
    credits,
  };
}

function createGetRoute(path: string, handleRequest: FakeRoute["handleRequest"]): FakeRoute {
  return { method: "get", path, handleRequest };
}

/** Serves the fixture through the functions that answer the same requests offline. */
export function createContentRoutes(): FakeRoute[] {
  return [
    ...Object.values(RESOURCE_ENDPOINTS).map(({ path, findSaved }) =>
      createGetRoute(path, ({ pathParams }) =>
        requireBody(findSaved(FIXTURE_CONTENT, Object.values(pathParams)[0])),
      ),
    ),
    ...Object.values(LIST_ENDPOINTS).map(({ path, searchSaved }) =>
      createGetRoute(path, ({ query }) => {
        const items = searchSaved(FIXTURE_CONTENT, query);
        const startIndex = Number(query.cursor ?? 0);
        const endIndex = startIndex + Number(query.limit ?? DEFAULT_PAGE_SIZE);
        return {
          items: items.slice(startIndex, endIndex),
          nextCursor: endIndex < items.length ? String(endIndex) : null,
        };
      }),
    ),
    createGetRoute("/content/packs/{country}", ({ pathParams }) => buildFixturePack(pathParams.country)),
    createGetRoute("/content/rates", () => BUNDLED_RATE_TABLE),
  ];
}
