import type { Feature, FeatureCollection, Geometry } from "geojson";

import type { Marker } from "@/components/map/markers";
import { computeBoundsAround, type Coordinates } from "@/domain/geo";
import type { MapCircle, MapLine } from "@/services";

export const LABEL_FONT_SIZE = 12;
const LABEL_GAP = 4;
const CIRCLE_SEGMENT_COUNT = 64;

export function convertToPosition({ lat, lon }: Coordinates): [number, number] {
  return [lon, lat];
}

function createFeature(geometry: Geometry, properties: Feature["properties"] = {}): Feature {
  return { type: "Feature", geometry, properties };
}

/** Omits a line of fewer than two points, which is invalid GeoJSON. */
export function createLineFeatures(lines: readonly MapLine[]): FeatureCollection {
  const features = lines
    .filter(({ coordinates }) => coordinates.length > 1)
    .map(({ coordinates, isDashed = false }) =>
      createFeature({ type: "LineString", coordinates: coordinates.map(convertToPosition) }, { isDashed }),
    );
  return { type: "FeatureCollection", features };
}

/** Mapbox sizes its own circles in points, so a radius in metres needs a polygon. */
export function createCircleFeature({ center, radiusMeters }: MapCircle): Feature {
  const { north, east } = computeBoundsAround(center, radiusMeters);
  const ring = Array.from({ length: CIRCLE_SEGMENT_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / CIRCLE_SEGMENT_COUNT;
    return [
      center.lon + (east - center.lon) * Math.cos(angle),
      center.lat + (north - center.lat) * Math.sin(angle),
    ];
  });
  return createFeature({ type: "Polygon", coordinates: [[...ring, ring[0]]] });
}

/** `offset` is the distance from a marker's centre to its label, in ems. */
export function createLabelFeatures(markers: readonly Marker[]): FeatureCollection {
  const features = markers
    .filter(({ kind }) => kind !== "count")
    .map(({ pin, diameter }) =>
      createFeature(
        { type: "Point", coordinates: convertToPosition(pin) },
        { label: pin.label, offset: (diameter / 2 + LABEL_GAP) / LABEL_FONT_SIZE },
      ),
    );
  return { type: "FeatureCollection", features };
}
