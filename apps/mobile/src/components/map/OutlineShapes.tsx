import type { ReactNode } from "react";
import { Circle, G, Path } from "react-native-svg";

import { clipPolyline, getMetersPerPoint, projectToScreen, type Point, type Size } from "@/domain/geo";
import { useTheme } from "@/theme";

import type { MapRendererProps } from "./MapFrame";
import { getDrawnArea } from "./markers";

interface Polyline {
  points: Point[];
  isDashed?: boolean;
}

/** Draws all lines of one style as one path. Each point has a dot, which shows where a pin has joined a cluster. */
export function RouteLines({ lines, size }: { lines: Polyline[]; size: Size }): ReactNode {
  const { colors } = useTheme();
  // At street scale an unclipped line between two cities would have hundreds of thousands of dashes.
  const createPath = (pathLines: Polyline[]): string =>
    pathLines
      .flatMap(({ points }) => clipPolyline(getDrawnArea(size), points))
      .map(([start, end]) => `M${start.x} ${start.y}L${end.x} ${end.y}`)
      .join("");
  const solidPath = createPath(lines.filter(({ isDashed }) => !isDashed));
  const dashedPath = createPath(lines.filter(({ isDashed }) => isDashed));
  const dotPath = lines.flatMap(({ points }) => points.map(({ x, y }) => `M${x} ${y}h0.1`)).join("");
  if (solidPath === "" && dashedPath === "") return null;
  return (
    <G fill="none" stroke={colors.primary} strokeLinecap="round">
      {solidPath !== "" && (
        <>
          <Path d={solidPath} stroke={colors.surface} strokeOpacity={0.7} strokeWidth={6} />
          <Path d={solidPath} strokeWidth={3} />
        </>
      )}
      {dashedPath !== "" && <Path d={dashedPath} strokeWidth={3} strokeDasharray="1 7" />}
      <Path d={dotPath} strokeWidth={8} />
    </G>
  );
}

export function RadiusCircle({ circle, camera, viewport }: MapRendererProps): ReactNode {
  const { colors } = useTheme();
  if (!circle) return null;
  const { x, y } = projectToScreen(circle.center, camera, viewport);
  return (
    <Circle
      cx={x}
      cy={y}
      r={circle.radiusMeters / getMetersPerPoint({ center: circle.center, zoom: camera.zoom })}
      fill={colors.primary}
      fillOpacity={0.08}
      stroke={colors.primary}
      strokeWidth={1.25}
      strokeDasharray="4 3"
    />
  );
}
