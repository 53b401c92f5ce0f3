import { clipPolyline } from "./rectangles";

const RECTANGLE = { left: 0, top: 0, right: 100, bottom: 100 };

test.each([
  ["inside", [10, 10, 20, 30], [10, 10, 20, 30]],
  ["across", [-100, 50, 300, 50], [0, 50, 100, 50]],
  ["leaving", [50, 50, 250, 150], [50, 50, 100, 75]],
  ["parallel to an edge of", [-100, 150, 300, 150], []],
  ["past a corner of", [-50, 20, 20, -50], []],
])("clips a segment %s the rectangle", (_description, [startX, startY, endX, endY], expectedValues) => {
  const segments = clipPolyline(RECTANGLE, [
    { x: startX, y: startY },
    { x: endX, y: endY },
  ]);

  expect(segments.flat().flatMap(({ x, y }) => [x, y])).toEqual(expectedValues);
});
