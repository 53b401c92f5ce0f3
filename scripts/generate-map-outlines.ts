import { readFileSync, writeFileSync } from "node:fs";

import { geoArea, geoMercator, geoPath } from "d3-geo";
import { feature, transform } from "topojson-client";
import type { GeometryCollection, Topology } from "topojson-specification";

import { computeDistanceMeters, containsCoordinates, getWorldSize, REGION_BOUNDS } from "@/domain/geo";

// Extracts Southeast Asia from Natural Earth's 1:10m countries (public domain) as SVG paths.

type Position = [number, number];

const INPUT_PATH = require.resolve("world-atlas/countries-10m.json");
const OUTPUT_PATH = "apps/mobile/src/components/map/outlines.generated.json";
/** Paths are in whole Web Mercator points at this zoom, about 300 m each. */
const ZOOM = 8;
/** The area that a phone shows around the region at the minimum zoom. */
const CLIP_NORTH_WEST: Position = [60, 64];
const CLIP_SOUTH_EAST: Position = [172, -55];
const REGION_TOLERANCE_METERS = 1_900;
const SURROUNDINGS_TOLERANCE_METERS = 60_000;
/** Simplifying a shorter arc would erase an islet. */
const MAX_ISLET_POSITION_COUNT = 8;
const MAX_OUTPUT_BYTES = 250_000;

/** Keeps both ends of `arc`, so neighbouring countries still share their border exactly. */
function simplifyArc(arc: number[][]): number[][] {
  if (
    arc.length <= MAX_ISLET_POSITION_COUNT &&
    containsCoordinates(REGION_BOUNDS, { lat: arc[0][1], lon: arc[0][0] })
  )
    return arc;
  const keptPositions = [arc[0]];
  for (const [lon, lat] of arc.slice(1, -1)) {
    const [previousLon, previousLat] = keptPositions[keptPositions.length - 1];
    const tolerance = containsCoordinates(REGION_BOUNDS, { lat, lon })
      ? REGION_TOLERANCE_METERS
      : SURROUNDINGS_TOLERANCE_METERS;
    if (computeDistanceMeters({ lat, lon }, { lat: previousLat, lon: previousLon }) >= tolerance)
      keptPositions.push([lon, lat]);
  }
  return [...keptPositions, arc[arc.length - 1]];
}

function readSimplifiedCountries(): GeoJSON.FeatureCollection {
  const topology: Topology<{ countries: GeometryCollection }> = JSON.parse(readFileSync(INPUT_PATH, "utf8"));
  const decodePosition = transform(topology.transform ?? null);
  const arcs = topology.arcs.map((arc) =>
    simplifyArc(arc.map((position, index) => decodePosition(position, index > 0))),
  );
  return feature({ ...topology, arcs, transform: undefined }, topology.objects.countries);
}

/** Simplification can reverse a small ring, which d3 would then read as the rest of the globe. */
function extractLand(countries: GeoJSON.FeatureCollection): GeoJSON.MultiPolygon {
  const coordinates = countries.features
    .flatMap(({ geometry }) => {
      if (geometry.type === "Polygon") return [geometry.coordinates];
      return geometry.type === "MultiPolygon" ? geometry.coordinates : [];
    })
    .map(([outerRing]) => outerRing)
    .filter((ring) => new Set(ring.map(String)).size > 2)
    .map((ring) => [
      geoArea({ type: "Polygon", coordinates: [ring] }) > 2 * Math.PI ? ring.toReversed() : ring,
    ]);
  return { type: "MultiPolygon", coordinates };
}

function projectRings(land: GeoJSON.MultiPolygon): Position[][] {
  const worldSize = getWorldSize(ZOOM);
  const projection = geoMercator()
    .scale(worldSize / (2 * Math.PI))
    .translate([worldSize / 2, worldSize / 2])
    .precision(0);
  projection.clipExtent([projection(CLIP_NORTH_WEST)!, projection(CLIP_SOUTH_EAST)!]);

  const path = geoPath(projection).digits(0)(land) ?? "";
  return [...path.matchAll(/M(.*?)Z/g)]
    .map(([, ring]) => ring.split("L").map((point) => point.split(",").map(Number) as Position))
    .filter((ring) => ring.length > 2);
}

function createOutline(ring: Position[]): { box: number[]; path: string } {
  const xValues = ring.map(([x]) => x);
  const yValues = ring.map(([, y]) => y);
  const offsets = ring.slice(1).flatMap(([x, y], index) => [x - xValues[index], y - yValues[index]]);
  return {
    box: [Math.min(...xValues), Math.min(...yValues), Math.max(...xValues), Math.max(...yValues)],
    path: `M${ring[0].join(" ")}l${offsets.join(" ").replaceAll(" -", "-")}z`,
  };
}

const outlines = projectRings(extractLand(readSimplifiedCountries())).map(createOutline);
const output = JSON.stringify({ zoom: ZOOM, outlines });
if (output.length > MAX_OUTPUT_BYTES)
  throw new Error(`size=${output.length} exceeds MAX_OUTPUT_BYTES=${MAX_OUTPUT_BYTES}`);
writeFileSync(OUTPUT_PATH, `${output}\n`);
console.log(`${OUTPUT_PATH}: ${outlines.length} outlines, ${output.length} bytes`);
