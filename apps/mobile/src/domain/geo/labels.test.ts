import { layoutLabels } from "./labels";
import { createRectangle } from "./rectangles";

function listSides(centers, constraints = {}) {
  const requests = centers.map(([x, y]) => ({
    marker: createRectangle({ x, y }, { width: 20, height: 20 }),
    width: 80,
    height: 16,
  }));
  const area = { left: 0, top: 0, right: 400, bottom: 400 };
  return layoutLabels(requests, { area, obstacles: [], polylines: [], ...constraints }).map(
    (placement) => placement?.side ?? null,
  );
}

test("prefers the right side", () => {
  expect(listSides([[200, 200]])).toEqual(["right"]);
});

test("keeps a label inside the area", () => {
  expect(listSides([[380, 200]])).toEqual(["left"]);
});

test("keeps a label off another marker", () => {
  expect(
    listSides([
      [200, 200],
      [250, 200],
    ]),
  ).toEqual(["left", "right"]);
});

test("keeps a label off an earlier label", () => {
  expect(
    listSides([
      [220, 200],
      [350, 200],
    ]),
  ).toEqual(["right", "below"]);
});

test("avoids a route line", () => {
  const polylines = [
    [
      { x: 200, y: 200 },
      { x: 400, y: 210 },
    ],
  ];

  expect(listSides([[200, 200]], { polylines })).toEqual(["left"]);
});

test("omits a label that has no free side", () => {
  const area = { left: 180, top: 180, right: 220, bottom: 220 };

  expect(listSides([[200, 200]], { area })).toEqual([null]);
});
