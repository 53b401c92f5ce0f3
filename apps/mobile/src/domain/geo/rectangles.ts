/** A position in screen points; `y` grows downwards. */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rectangle {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function createRectangle({ x, y }: Point, { width, height }: Size): Rectangle {
  return { left: x - width / 2, top: y - height / 2, right: x + width / 2, bottom: y + height / 2 };
}

export function expandRectangle({ left, top, right, bottom }: Rectangle, margin: number): Rectangle {
  return { left: left - margin, top: top - margin, right: right + margin, bottom: bottom + margin };
}

export function getRectangleCenter({ left, top, right, bottom }: Rectangle): Point {
  return { x: (left + right) / 2, y: (top + bottom) / 2 };
}

export function intersectsRectangle(first: Rectangle, second: Rectangle): boolean {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}

export function containsRectangle(outer: Rectangle, inner: Rectangle): boolean {
  return (
    outer.left <= inner.left &&
    inner.right <= outer.right &&
    outer.top <= inner.top &&
    inner.bottom <= outer.bottom
  );
}

/** Returns the part of a segment inside `rectangle`, by the Liang-Barsky algorithm. */
function clipSegment(
  { left, top, right, bottom }: Rectangle,
  start: Point,
  end: Point,
): [Point, Point] | null {
  const axes = [
    { origin: start.x, delta: end.x - start.x, min: left, max: right },
    { origin: start.y, delta: end.y - start.y, min: top, max: bottom },
  ];
  let entryRatio = 0;
  let exitRatio = 1;
  for (const { origin, delta, min, max } of axes) {
    // For a delta of 0 both ratios are infinite, and differ in sign only if the segment is between the edges.
    const ratios = [(min - origin) / delta, (max - origin) / delta];
    entryRatio = Math.max(entryRatio, Math.min(...ratios));
    exitRatio = Math.min(exitRatio, Math.max(...ratios));
  }
  const interpolatePoint = (ratio: number): Point => ({
    x: start.x + ratio * (end.x - start.x),
    y: start.y + ratio * (end.y - start.y),
  });
  return entryRatio <= exitRatio ? [interpolatePoint(entryRatio), interpolatePoint(exitRatio)] : null;
}

/** Returns the segments of a polyline that lie inside `rectangle`. */
export function clipPolyline(rectangle: Rectangle, points: readonly Point[]): [Point, Point][] {
  return points
    .slice(1)
    .map((point, index) => clipSegment(rectangle, points[index], point))
    .filter((segment) => segment !== null);
}

export function intersectsPolyline(rectangle: Rectangle, points: readonly Point[]): boolean {
  return clipPolyline(rectangle, points).length > 0;
}
