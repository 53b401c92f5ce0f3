import { EARTH_RADIUS_METERS, RADIANS_PER_DEGREE, type Coordinates } from "./coordinates";

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

/** Southeast Asia. */
export const REGION_BOUNDS: Bounds = { south: -12, west: 91, north: 29, east: 142 };

const WORLD_BOUNDS: Bounds = { south: -85, west: -180, north: 85, east: 180 };

export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function clampCoordinates({ lat, lon }: Coordinates, bounds = WORLD_BOUNDS): Coordinates {
  return {
    lat: clampNumber(lat, bounds.south, bounds.north),
    lon: clampNumber(lon, bounds.west, bounds.east),
  };
}

export function containsCoordinates(
  { south, west, north, east }: Bounds,
  { lat, lon }: Coordinates,
): boolean {
  return south <= lat && lat <= north && west <= lon && lon <= east;
}

/** Returns `REGION_BOUNDS` for no points. The result never leaves the range that Web Mercator covers. */
export function computeBounds(points: readonly Coordinates[]): Bounds {
  if (points.length === 0) return REGION_BOUNDS;
  const clampedPoints = points.map((point) => clampCoordinates(point));
  const latitudes = clampedPoints.map(({ lat }) => lat);
  const longitudes = clampedPoints.map(({ lon }) => lon);
  return {
    south: Math.min(...latitudes),
    west: Math.min(...longitudes),
    north: Math.max(...latitudes),
    east: Math.max(...longitudes),
  };
}

export function computeBoundsAround({ lat, lon }: Coordinates, radiusMeters: number): Bounds {
  const latitudeDelta = radiusMeters / EARTH_RADIUS_METERS / RADIANS_PER_DEGREE;
  const longitudeDelta = latitudeDelta / Math.cos(lat * RADIANS_PER_DEGREE);
  return computeBounds([
    { lat: lat - latitudeDelta, lon: lon - longitudeDelta },
    { lat: lat + latitudeDelta, lon: lon + longitudeDelta },
  ]);
}

export function getCorners({
  south,
  west,
  north,
  east,
}: Bounds): [northEast: Coordinates, southWest: Coordinates] {
  return [
    { lat: north, lon: east },
    { lat: south, lon: west },
  ];
}
