import {
  containsRectangle,
  createRectangle,
  getRectangleCenter,
  intersectsPolyline,
  intersectsRectangle,
  type Point,
  type Rectangle,
  type Size,
} from "./rectangles";

const LABEL_GAP = 4;
/** In order of preference. */
const SIDE_DIRECTIONS = [
  { side: "right", x: 1, y: 0 },
  { side: "left", x: -1, y: 0 },
  { side: "below", x: 0, y: 1 },
  { side: "above", x: 0, y: -1 },
] as const;

interface LabelRequest extends Size {
  marker: Rectangle;
}

export interface LabelPlacement {
  side: (typeof SIDE_DIRECTIONS)[number]["side"];
  box: Rectangle;
}

interface LabelConstraints {
  area: Rectangle;
  obstacles: readonly Rectangle[];
  /** A label crosses one of these only if it has no other free side. */
  polylines: readonly Point[][];
}

function listPlacements({ marker, width, height }: LabelRequest): LabelPlacement[] {
  const center = getRectangleCenter(marker);
  const xOffset = marker.right - center.x + LABEL_GAP + width / 2;
  const yOffset = marker.bottom - center.y + LABEL_GAP / 2 + height / 2;
  return SIDE_DIRECTIONS.map(({ side, x, y }) => ({
    side,
    box: createRectangle({ x: center.x + x * xOffset, y: center.y + y * yOffset }, { width, height }),
  }));
}

/** Gives each label a free side of its marker, or null. Earlier requests have priority. */
export function layoutLabels(
  requests: readonly LabelRequest[],
  { area, obstacles, polylines }: LabelConstraints,
): (LabelPlacement | null)[] {
  const occupiedBoxes = [...obstacles, ...requests.map(({ marker }) => marker)];
  return requests.map((request) => {
    const freePlacements = listPlacements(request).filter(
      ({ box }) =>
        containsRectangle(area, box) && !occupiedBoxes.some((other) => intersectsRectangle(box, other)),
    );
    if (freePlacements.length === 0) return null;
    const placement =
      freePlacements.find(({ box }) => !polylines.some((points) => intersectsPolyline(box, points))) ??
      freePlacements[0];
    occupiedBoxes.push(placement.box);
    return placement;
  });
}
