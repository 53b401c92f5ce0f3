import type { ReactNode } from "react";
import { Circle, G, Path } from "react-native-svg";

import { clipPolyline, getMetersPerPoint, projectToScreen, type Point, type Size } from "@/domain/geo";
import { useTheme } from "@/theme";

import type { MapRendererProps } from "./MapFrame";
import { getDrawnArea } from "./markers";

/** Each point has a dot, which shows where a pin has joined a cluster. */
export function RouteLine({
  points,
  size,
  isDashed,
}: {
  points: Point[];
  size: Size;
  isDashed?: boolean;
}): ReactNode {
  const { colors } = useTheme();
  // At street scale an unclipped line between two cities would have hundreds of thousands of dashes.
  const path = clipPolyline(getDrawnArea(size), points)
    .map(([start, end]) => `M${start.x} ${start.y}L${end.x} ${end.y}`)
    .join("");
  if (path === "") return null;
  return (
    <G strokeLinecap="round">
      {!isDashed && <Path d={path} stroke={colors.surface} strokeOpacity={0.7} strokeWidth={6} />}
      <Path d={path} stroke={colors.primary} strokeWidth={3} strokeDasharray={isDashed ? "1 7" : undefined} />
      {points.map(({ x, y }, index) => (
        <Circle key={index} cx={x} cy={y} r={4} fill={colors.primary} />
      ))}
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
