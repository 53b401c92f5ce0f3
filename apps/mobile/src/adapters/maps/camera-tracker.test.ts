import { createCameraTracker } from "./camera-tracker";

jest.useFakeTimers();

/** Each change is `[zoom, isGestureActive]`. */
function trackChanges(changes) {
  const tracker = createCameraTracker();
  const cameras = [];
  for (const [zoom, isGestureActive] of changes) {
    tracker.handleCameraChange(
      { properties: { center: [105, 21], zoom }, gestures: { isGestureActive } },
      (camera) => cameras.push(camera),
    );
    jest.advanceTimersByTime(16);
  }
  jest.advanceTimersByTime(1_000);
  return { tracker, cameras };
}

test("reports a gesture once, at the end of its inertia", () => {
  const { cameras } = trackChanges([
    [10, true],
    [11, true],
    [12, false],
  ]);

  expect(cameras).toEqual([{ center: { lat: 21, lon: 105 }, zoom: 12 }]);
});

test("ignores the app's own animations", () => {
  expect(trackChanges([[10, false]]).cameras).toEqual([]);
});

test("recognizes only the camera that it reported", () => {
  const { tracker, cameras } = trackChanges([[10, true]]);

  expect([cameras[0], { ...cameras[0], zoom: 11 }].map(tracker.isGestureResult)).toEqual([true, false]);
});
