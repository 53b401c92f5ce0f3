import { array, assert, double, property, record } from "fast-check";

import { projectToWorld } from "./camera";
import { clusterPins } from "./clusters";

const RADIUS = 20;
const PINS = [
  { id: "lake", lat: 21.0289, lon: 105.8525 },
  { id: "temple", lat: 21.0291, lon: 105.8361 },
  { id: "sa-pa", lat: 22.3356, lon: 103.8427 },
];

const pinsArbitrary = array(
  record({
    lat: double({ min: 20, max: 22, noNaN: true }),
    lon: double({ min: 104, max: 106, noNaN: true }),
  }),
  { maxLength: 60, size: "max" },
);
const zoomArbitrary = double({ min: 3, max: 18, noNaN: true });

test.each([
  [3, [["lake", "temple", "sa-pa"]]],
  [8, [["lake", "temple"], ["sa-pa"]]],
  [14, [["lake"], ["temple"], ["sa-pa"]]],
])("groups the pins that overlap at zoom %d", (zoom, expectedIds) => {
  const clusters = clusterPins(PINS, zoom, () => RADIUS);

  expect(clusters.map((members) => members.map(({ id }) => id))).toEqual(expectedIds);
});

test("no two clusters overlap", () => {
  assert(
    property(pinsArbitrary, zoomArbitrary, (pins, zoom) => {
      const points = clusterPins(pins, zoom, () => RADIUS).map(([pin]) => projectToWorld(pin, zoom));
      return points.every(({ x, y }, index) =>
        points.slice(0, index).every((other) => Math.hypot(x - other.x, y - other.y) >= 2 * RADIUS),
      );
    }),
    { seed: 1 },
  );
});

test("every pin is in exactly one cluster", () => {
  assert(
    property(pinsArbitrary, zoomArbitrary, (pins, zoom) => {
      const members = clusterPins(pins, zoom, () => RADIUS).flat();
      return members.length === pins.length && pins.every((pin) => members.includes(pin));
    }),
    { seed: 1 },
  );
});
