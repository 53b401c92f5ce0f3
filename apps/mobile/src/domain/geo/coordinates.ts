export interface Coordinates {
  lat: number;
  lon: number;
}

export const EARTH_RADIUS_METERS = 6_371_000;
export const RADIANS_PER_DEGREE = Math.PI / 180;
/** Slower than a walking pace, because streets are longer than the straight line. */
const WALKING_METERS_PER_MINUTE = 60;

/** Returns the great-circle distance by the haversine formula. */
export function computeDistanceMeters(from: Coordinates, to: Coordinates): number {
  const latitudeTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const longitudeTerm = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  const longitudeScale = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(latitudeTerm + longitudeScale * longitudeTerm));
}

export function estimateWalkingMinutes(distanceMeters: number): number {
  return Math.ceil(distanceMeters / WALKING_METERS_PER_MINUTE);
}
