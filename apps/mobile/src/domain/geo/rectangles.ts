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

function intersectsSegment(rectangle: Rectangle, start: Point, end: Point): boolean {
  const segmentBox = {
    left: Math.min(start.x, end.x),
    top: Math.min(start.y, end.y),
    right: Math.max(start.x, end.x),
    bottom: Math.max(start.y, end.y),
  };
  if (!intersectsRectangle(rectangle, segmentBox)) return false;
  // The sign of the cross product tells which side of the segment a corner is on.
  const sides = [rectangle.left, rectangle.right].flatMap((x) =>
    [rectangle.top, rectangle.bottom].map((y) =>
      Math.sign((end.x - start.x) * (y - start.y) - (end.y - start.y) * (x - start.x)),
    ),
  );
  return sides.some((side) => side !== sides[0]);
}

export function intersectsPolyline(rectangle: Rectangle, points: readonly Point[]): boolean {
  return points.some((point, index) => index > 0 && intersectsSegment(rectangle, points[index - 1], point));
}
