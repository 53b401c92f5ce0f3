import { useState } from "react";

import {
  computeBounds,
  computeBoundsAround,
  fitCamera,
  getCorners,
  getVisibleBounds,
  type Bounds,
  type Camera,
  type Viewport,
} from "@/domain/geo";
import type { MapViewProps } from "@/services";

/** A single pin is shown with its neighbourhood. */
const MAX_FIT_ZOOM = 15;
const CIRCLE_MARGIN_RATIO = 0.06;

function computeContentBounds({ pins, lines = [], circle }: MapViewProps): Bounds {
  return computeBounds([
    ...pins,
    ...lines.flatMap(({ coordinates }) => coordinates),
    ...(circle ? getCorners(computeBoundsAround(circle.center, circle.radiusMeters)) : []),
  ]);
}

/** The camera fits the map's bounds until the traveller moves it, and again whenever they change. */
export function useMapCamera(props: MapViewProps, viewport: Viewport): [Camera, (camera: Camera) => void] {
  const bounds = props.bounds ?? computeContentBounds(props);
  const fitKey = JSON.stringify([bounds, props.cameraKey]);
  const [movement, setMovement] = useState<{ fitKey: string; camera: Camera } | null>(null);
  if (movement && movement.fitKey !== fitKey) setMovement(null);

  function moveCamera(camera: Camera): void {
    setMovement({ fitKey, camera });
    props.onBoundsChange?.(getVisibleBounds(camera, viewport));
  }

  const marginRatio = props.circle ? CIRCLE_MARGIN_RATIO : undefined;
  return [
    movement?.camera ?? fitCamera(bounds, viewport, { maxZoom: MAX_FIT_ZOOM, marginRatio }),
    moveCamera,
  ];
}
