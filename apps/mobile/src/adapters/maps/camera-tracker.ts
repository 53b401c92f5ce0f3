import type { MapState } from "@rnmapbox/maps";
import debounce from "lodash.debounce";

import type { Camera } from "@/domain/geo";

const SETTLE_DELAY_MS = 150;

type CameraListener = (camera: Camera) => void;

export interface CameraTracker {
  handleCameraChange(state: MapState, onGestureSettled: CameraListener): void;
  /** True if a gesture produced `camera`; animating to it would interrupt the traveller's next gesture. */
  isGestureResult(camera: Camera): boolean;
  cancel(): void;
}

/**
 * Reports the camera once a gesture and its inertia have settled. `onMapIdle` cannot serve, because it also
 * waits for tiles and follows the app's own animations.
 */
export function createCameraTracker(): CameraTracker {
  let hasPendingGesture = false;
  let reportedCamera: Camera | null = null;

  const reportCamera = debounce(
    ({ center: [lon, lat], zoom }: MapState["properties"], onGestureSettled: CameraListener) => {
      hasPendingGesture = false;
      reportedCamera = { center: { lat, lon }, zoom };
      onGestureSettled(reportedCamera);
    },
    SETTLE_DELAY_MS,
  );

  return {
    handleCameraChange({ properties, gestures }, onGestureSettled) {
      hasPendingGesture ||= gestures.isGestureActive;
      if (hasPendingGesture) reportCamera(properties, onGestureSettled);
    },
    isGestureResult: (camera) => camera === reportedCamera,
    cancel: reportCamera.cancel,
  };
}
