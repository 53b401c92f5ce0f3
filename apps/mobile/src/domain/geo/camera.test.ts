import { computeBounds, computeBoundsAround } from "./bounds";
import {
  computeScaleBar,
  fitCamera,
  getVisibleBounds,
  panCamera,
  projectToScreen,
  zoomCamera,
} from "./camera";

const HANOI = { lat: 21.0328, lon: 105.8492 };
const BANGKOK = { lat: 13.7522, lon: 100.4939 };
const VIEWPORT = { width: 400, height: 800, visibleArea: { left: 0, top: 100, right: 400, bottom: 500 } };

function getScreenPosition(coordinates, camera) {
  const { x, y } = projectToScreen(coordinates, camera, VIEWPORT);
  return [Math.round(x), Math.round(y)];
}

test("centres a single point in the visible area", () => {
  const camera = fitCamera(computeBounds([HANOI]), VIEWPORT, { maxZoom: 15 });

  expect(getScreenPosition(HANOI, camera)).toEqual([200, 300]);
});

test("fits two points inside the margins of the visible area", () => {
  const camera = fitCamera(computeBounds([HANOI, BANGKOK]), VIEWPORT, { marginRatio: 0.1 });

  expect([HANOI, BANGKOK].map((point) => getScreenPosition(point, camera)[1])).toEqual([140, 460]);
});

test("moves the content by a pan's offset", () => {
  const camera = panCamera({ center: HANOI, zoom: 12 }, { x: 30, y: -50 });

  expect(getScreenPosition(HANOI, camera)).toEqual([230, 350]);
});

test("keeps the coordinates under a pinch's focal point", () => {
  const camera = panCamera({ center: HANOI, zoom: 12 }, { x: 100, y: 100 });

  expect(getScreenPosition(HANOI, zoomCamera(camera, 2, { x: 300, y: 500 }, VIEWPORT))).toEqual([300, 500]);
});

test("stops at the maximum zoom", () => {
  expect(zoomCamera({ center: HANOI, zoom: 17.5 }, 1, { x: 0, y: 0 }, VIEWPORT).zoom).toBe(18);
});

test("clamps visible bounds that cross the antimeridian", () => {
  expect(getVisibleBounds({ center: { lat: 0, lon: 179 }, zoom: 3 }, VIEWPORT).east).toBe(180);
});

test("clamps coordinates that are out of range", () => {
  expect(computeBounds([{ lat: 120, lon: -400 }])).toEqual({ south: 85, west: -180, north: 85, east: -180 });
});

test("widens bounds in longitude away from the equator", () => {
  const { north, east } = computeBoundsAround({ lat: 60, lon: 0 }, 111_195);

  expect([north, east]).toEqual([expect.closeTo(61), expect.closeTo(2)]);
});

test.each([
  [5, 100_000],
  [13, 500],
  [14, 200],
])("chooses a round scale at zoom %d", (zoom, expectedMeters) => {
  expect(computeScaleBar({ center: HANOI, zoom }, 72).meters).toBe(expectedMeters);
});
