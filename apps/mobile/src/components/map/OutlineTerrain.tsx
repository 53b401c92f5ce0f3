import type { ReactNode } from "react";
import { Circle, G, Path, Rect } from "react-native-svg";

import {
  clampNumber,
  getMetersPerPoint,
  getRectangleCenter,
  getWorldOrigin,
  intersectsRectangle,
  type Camera,
  type Size,
} from "@/domain/geo";
import { useTheme } from "@/theme";

import type { MapRendererProps } from "./MapFrame";
import { getDrawnArea } from "./markers";
import outlineData from "./outlines.generated.json";

/** The coastline is accurate to 2 or 3 km, so the sea fades out before that error can reach past a pin. */
const SEA_FADE_ZOOMS = { start: 9.75, end: 10.25 };
const GRID_FADE_ZOOMS = { start: 5, end: 10 };
/** Land drawn under each pin, because the outlines omit small islands such as the Gilis. */
const PIN_LAND_RADIUS_METERS = 1_800;
/** From `minZoom`, that land shows around the pin. */
const SHORE = { minZoom: 7, width: 5 };
/** The grid has more contrast on the sea than on land. */
const GRID_DIMMING_OVER_SEA = 0.55;
const OUTLINE_WIDTH = 0.7;
const GRIDS = [
  { cellSize: 32, strokeWidth: 1, opacity: 0.75 },
  { cellSize: 128, strokeWidth: 2.5, opacity: 0.95 },
];

function getFadeProgress(zoom: number, { start, end }: { start: number; end: number }): number {
  return clampNumber((zoom - start) / (end - start), 0, 1);
}

/** Returns the screen positions from `min` to `max` whose world position is a multiple of `step`. */
function listGridPositions(origin: number, min: number, max: number, step: number): number[] {
  const first = Math.ceil((origin + min) / step) * step - origin;
  return Array.from({ length: Math.ceil((max - first) / step) }, (_, index) => first + index * step);
}

function createGridPath(camera: Camera, size: Size, cellSize: number): string {
  const { left, top, right, bottom } = getDrawnArea(size);
  const origin = getWorldOrigin(camera, size);
  const step = cellSize * 2 ** (camera.zoom % 1);
  return [
    ...listGridPositions(origin.x, left, right, step).map((x) => `M${x.toFixed(1)} ${top}V${bottom}`),
    ...listGridPositions(origin.y, top, bottom, step).map((y) => `M${left} ${y.toFixed(1)}H${right}`),
  ].join("");
}

function Countries({ camera, size }: { camera: Camera; size: Size }): ReactNode {
  const { colors } = useTheme();
  const { x, y } = getWorldOrigin(camera, size);
  const scale = 2 ** (camera.zoom - outlineData.zoom);
  const area = getDrawnArea(size);
  const path = outlineData.outlines
    .filter(({ box: [left, top, right, bottom] }) =>
      intersectsRectangle(area, {
        left: left * scale - x,
        top: top * scale - y,
        right: right * scale - x,
        bottom: bottom * scale - y,
      }),
    )
    .map((outline) => outline.path)
    .join("");
  return (
    <Path
      d={path}
      transform={`translate(${-x} ${-y}) scale(${scale})`}
      fill={colors.mapLand}
      stroke={colors.borderStrong}
      strokeOpacity={0.6}
      strokeWidth={OUTLINE_WIDTH / scale}
      strokeLinejoin="round"
    />
  );
}

export function OutlineTerrain({ camera, viewport, markers }: MapRendererProps): ReactNode {
  const { colors } = useTheme();
  const { left, top, right, bottom } = getDrawnArea(viewport);
  const seaOpacity = 1 - getFadeProgress(camera.zoom, SEA_FADE_ZOOMS);
  const gridOpacity = getFadeProgress(camera.zoom, GRID_FADE_ZOOMS);
  const landRadius = PIN_LAND_RADIUS_METERS / getMetersPerPoint(camera);
  return (
    <>
      {seaOpacity > 0 && (
        <G opacity={seaOpacity}>
          <Rect x={left} y={top} width={right - left} height={bottom - top} fill={colors.mapWater} />
          <Countries camera={camera} size={viewport} />
          {markers.map(({ pin, box, diameter }) => {
            const { x, y } = getRectangleCenter(box);
            const shoreRadius = camera.zoom >= SHORE.minZoom ? diameter / 2 + SHORE.width : 0;
            return (
              <Circle
                key={pin.id}
                cx={x}
                cy={y}
                r={Math.max(landRadius, shoreRadius)}
                fill={colors.mapLand}
              />
            );
          })}
        </G>
      )}
      {gridOpacity > 0 &&
        GRIDS.map(({ cellSize, strokeWidth, opacity }) => (
          <Path
            key={cellSize}
            d={createGridPath(camera, viewport, cellSize)}
            stroke={colors.surfaceRaised}
            strokeWidth={strokeWidth * gridOpacity}
            strokeOpacity={opacity * gridOpacity * (1 - GRID_DIMMING_OVER_SEA * seaOpacity)}
          />
        ))}
    </>
  );
}
