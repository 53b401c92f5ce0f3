import { createMarkers } from "./markers";

const CAMERA = { center: { lat: 0, lon: 0 }, zoom: 10 };
const DEGREES_PER_POINT = 360 / 524_288;

/** `offset` is in screen points to the east of the camera. */
function buildPin(id, offset, appearance = { icon: "bed" }) {
  return { id, label: id, lat: 0, lon: offset * DEGREES_PER_POINT, ...appearance };
}

function listMarkers(pins, props = {}) {
  return createMarkers({ pins, ...props }, CAMERA, { width: 400, height: 400 });
}

test("shows overlapping pins of one category as a count", () => {
  expect(listMarkers([buildPin("a", 0), buildPin("b", 10)])).toMatchObject([{ kind: "count" }]);
});

test("shows overlapping pins of a static map as the first icon with a badge", () => {
  const markers = listMarkers([buildPin("a", 0), buildPin("b", 10)], { isStatic: true });

  expect(markers).toMatchObject([{ kind: "icon", hasBadge: true }]);
});

test("shows overlapping numbered pins as the first number with a badge", () => {
  const markers = listMarkers([buildPin("a", 0, { number: 1 }), buildPin("b", 0, { number: 2 })]);

  expect(markers).toMatchObject([{ kind: "number", pin: { number: 1 }, hasBadge: true }]);
});

test("reserves room for a badge in the marker's box", () => {
  const [{ box }] = listMarkers([buildPin("a", 0, { number: 1 }), buildPin("b", 0, { number: 2 })]);

  expect(box).toEqual({ left: 178, top: 178, right: 222, bottom: 222 });
});

test("regroups around a selected pin that a cluster would hide", () => {
  const markers = listMarkers([buildPin("a", 0), buildPin("b", 40), buildPin("c", 50)], {
    selectedPinId: "b",
  });

  expect(markers).toMatchObject([{ pin: { id: "b" }, isSelected: true }]);
});

test("omits a pin beyond the overscan", () => {
  expect(listMarkers([buildPin("a", 300), buildPin("b", 400)]).map(({ pin }) => pin.id)).toEqual(["a"]);
});
