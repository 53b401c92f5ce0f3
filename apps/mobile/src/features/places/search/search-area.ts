import type { PlaceSearchParams } from "@/data/content";
import {
  computeBounds,
  computeBoundsAround,
  computeDistanceMeters,
  containsCoordinates,
  type Bounds,
  type Coordinates,
} from "@/domain/geo";
import type { NamedLocation } from "@/domain/trip-route";

const SEARCH_RADIUS_METERS = 25_000;
const MIN_VIEW_RADIUS_METERS = 400;
const EMPTY_VIEW_RADIUS_METERS = 1_500;
/** A result more than this many times the median distance away, such as a day trip, starts off screen. */
const OUTLIER_DISTANCE_RATIO = 2.5;
/** About 10 m, which is all that a search needs to know of the traveller's position. */
const COORDINATE_DECIMALS = 4;

export type SearchArea =
  | { kind: "everywhere" }
  | { kind: "location"; center: NamedLocation }
  | { kind: "userLocation"; center: Coordinates }
  | { kind: "bounds"; bounds: Bounds };

export function getAreaParams(area: SearchArea): PlaceSearchParams {
  if (area.kind === "everywhere") return {};
  if (area.kind === "bounds") return area.bounds;
  if (area.kind === "location" && area.center.id !== null) return { destinationId: area.center.id };
  const [lat, lon] = [area.center.lat, area.center.lon].map((value) =>
    Number(value.toFixed(COORDINATE_DECIMALS)),
  );
  return { lat, lon, radiusMeters: SEARCH_RADIUS_METERS };
}

/** An area with a centre stays centred on it, and widens to show its results. */
export function computeViewBounds(area: SearchArea, results: readonly Coordinates[]): Bounds {
  if (area.kind === "everywhere") return computeBounds(results);
  if (area.kind === "bounds") return area.bounds;
  if (results.length === 0) return computeBoundsAround(area.center, EMPTY_VIEW_RADIUS_METERS);

  const distances = results
    .map((result) => computeDistanceMeters(area.center, result))
    .sort((first, second) => first - second);
  const maxDistance = distances[Math.floor(distances.length / 2)] * OUTLIER_DISTANCE_RATIO;
  const radiusMeters = Math.max(
    MIN_VIEW_RADIUS_METERS,
    ...distances.filter((distance) => distance <= maxDistance),
  );
  return computeBoundsAround(area.center, radiusMeters);
}

/** Returns the first result that the map shows when it opens on `area`. */
export function findDefaultResult<Result extends Coordinates>(
  area: SearchArea,
  results: readonly Result[],
): Result | undefined {
  const bounds = computeViewBounds(area, results);
  return results.find((result) => containsCoordinates(bounds, result)) ?? results[0];
}
