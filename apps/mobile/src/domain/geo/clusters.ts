import { projectToWorld } from "./camera";
import type { Coordinates } from "./coordinates";
import type { Point } from "./rectangles";

/**
 * Groups the pins that would overlap at `zoom`. A cluster is drawn at its first pin and not at its
 * centroid, which could touch another cluster or lie in the sea between two islands.
 */
export function clusterPins<Pin extends Coordinates>(
  pins: readonly Pin[],
  zoom: number,
  getRadius: (pin: Pin) => number,
): Pin[][] {
  const clusters: (Point & { radius: number; members: Pin[] })[] = [];
  for (const pin of pins) {
    const { x, y } = projectToWorld(pin, zoom);
    const radius = getRadius(pin);
    const overlappingCluster = clusters.find(
      (cluster) => Math.hypot(cluster.x - x, cluster.y - y) < cluster.radius + radius,
    );
    if (overlappingCluster) overlappingCluster.members.push(pin);
    else clusters.push({ x, y, radius, members: [pin] });
  }
  return clusters.map(({ members }) => members);
}
