import { clampNumber, computeBounds, getCorners, type Bounds } from "./bounds";
import { EARTH_RADIUS_METERS, RADIANS_PER_DEGREE, type Coordinates } from "./coordinates";
import { getRectangleCenter, type Point, type Rectangle, type Size } from "./rectangles";

/** A north-up Web Mercator camera, with Mapbox's zoom levels. */
export interface Camera {
  center: Coordinates;
  zoom: number;
}

export interface Viewport extends Size {
  /** The part that no header or card covers. */
  visibleArea: Rectangle;
}

export const MIN_ZOOM = 2.5;
export const MAX_ZOOM = 18;
const TILE_SIZE = 512;
const FIT_MARGIN_RATIO = 0.16;
const SCALE_STEPS = [5, 2, 1];

export function getWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

export function projectToWorld({ lat, lon }: Coordinates, zoom: number): Point {
  const worldSize = getWorldSize(zoom);
  return {
    x: (0.5 + lon / 360) * worldSize,
    y: (0.5 - Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI)) * worldSize,
  };
}

function unprojectFromWorld({ x, y }: Point, zoom: number): Coordinates {
  const worldSize = getWorldSize(zoom);
  return {
    lat: Math.atan(Math.sinh((0.5 - y / worldSize) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lon: (x / worldSize - 0.5) * 360,
  };
}

/** Returns the world position of the viewport's top left corner. */
export function getWorldOrigin({ center, zoom }: Camera, { width, height }: Size): Point {
  const { x, y } = projectToWorld(center, zoom);
  return { x: x - width / 2, y: y - height / 2 };
}

export function projectToScreen(coordinates: Coordinates, camera: Camera, size: Size): Point {
  const { x, y } = projectToWorld(coordinates, camera.zoom);
  const origin = getWorldOrigin(camera, size);
  return { x: x - origin.x, y: y - origin.y };
}

export function unprojectFromScreen({ x, y }: Point, camera: Camera, size: Size): Coordinates {
  const origin = getWorldOrigin(camera, size);
  return unprojectFromWorld({ x: x + origin.x, y: y + origin.y }, camera.zoom);
}

/** Moves the map's content by `offset` screen points. */
export function panCamera({ center, zoom }: Camera, offset: Point): Camera {
  const { x, y } = projectToWorld(center, zoom);
  return { center: unprojectFromWorld({ x: x - offset.x, y: y - offset.y }, zoom), zoom };
}

/** Returns the camera that shows `coordinates` at the screen position `anchor`. */
function anchorCamera(
  coordinates: Coordinates,
  zoom: number,
  anchor: Point,
  { width, height }: Size,
): Camera {
  return panCamera({ center: coordinates, zoom }, { x: anchor.x - width / 2, y: anchor.y - height / 2 });
}

/** Keeps the coordinates under `focalPoint` in position. */
export function zoomCamera(camera: Camera, zoomDelta: number, focalPoint: Point, size: Size): Camera {
  const zoom = clampNumber(camera.zoom + zoomDelta, MIN_ZOOM, MAX_ZOOM);
  return anchorCamera(unprojectFromScreen(focalPoint, camera, size), zoom, focalPoint, size);
}

/** Centres `bounds` in the visible area, leaving `marginRatio` of it free on each side. */
export function fitCamera(
  bounds: Bounds,
  viewport: Viewport,
  { maxZoom = MAX_ZOOM, marginRatio = FIT_MARGIN_RATIO }: { maxZoom?: number; marginRatio?: number } = {},
): Camera {
  const [northEast, southWest] = getCorners(bounds).map((corner) => projectToWorld(corner, 0));
  const content = { left: southWest.x, top: northEast.y, right: northEast.x, bottom: southWest.y };
  const { left, top, right, bottom } = viewport.visibleArea;
  const scale = Math.min(
    Math.max(1, right - left) / (content.right - content.left),
    Math.max(1, bottom - top) / (content.bottom - content.top),
  );
  const zoom = clampNumber(Math.log2(scale * (1 - 2 * marginRatio)), MIN_ZOOM, maxZoom);
  const center = unprojectFromWorld(getRectangleCenter(content), 0);
  return anchorCamera(center, zoom, getRectangleCenter(viewport.visibleArea), viewport);
}

export function getVisibleBounds(camera: Camera, viewport: Viewport): Bounds {
  const { left, top, right, bottom } = viewport.visibleArea;
  return computeBounds([
    unprojectFromScreen({ x: left, y: top }, camera, viewport),
    unprojectFromScreen({ x: right, y: bottom }, camera, viewport),
  ]);
}

export function getMetersPerPoint({ center, zoom }: Camera): number {
  return (2 * Math.PI * EARTH_RADIUS_METERS * Math.cos(center.lat * RADIANS_PER_DEGREE)) / getWorldSize(zoom);
}

/** Returns the longest round distance that fits in `maxWidth` points, and its width. */
export function computeScaleBar(camera: Camera, maxWidth: number): { meters: number; width: number } {
  const metersPerPoint = getMetersPerPoint(camera);
  const maxMeters = metersPerPoint * maxWidth;
  const magnitude = 10 ** Math.floor(Math.log10(maxMeters));
  const meters = magnitude * (SCALE_STEPS.find((step) => step * magnitude <= maxMeters) ?? 1);
  return { meters, width: meters / metersPerPoint };
}
