import type { ColorName } from "@slowboat/tokens";
import type { ComponentType } from "react";

import type { Bounds, Coordinates } from "@/domain/geo";
import type { IconName } from "@/theme";

/** Drawn as a disc with its `number` or `icon`, or with neither as the small ring of a route's stop. */
export interface MapPin extends Coordinates {
  /** The pin's test id is `map-pin-${id}`. */
  id: string;
  label: string;
  number?: number;
  icon?: IconName;
  color?: ColorName;
}

export interface MapLine {
  coordinates: readonly Coordinates[];
  isDashed?: boolean;
}

export interface MapCircle {
  center: Coordinates;
  radiusMeters: number;
}

/** A map fills its parent. */
export interface MapViewProps {
  testID: string;
  /** Read by screen readers. */
  label: string;
  /** Pins that would overlap form a cluster, in which the earliest has priority. */
  pins: readonly MapPin[];
  lines?: readonly MapLine[];
  circle?: MapCircle;
  userLocation?: Coordinates;
  selectedPinId?: string | null;
  /** The camera fits these whenever their values change. Defaults to the pins, lines and circle. */
  bounds?: Bounds;
  /** Changing it fits the camera again, even to unchanged bounds. */
  cameraKey?: number;
  /** The points that a header or a card covers. */
  padding?: { top?: number; bottom?: number };
  /** Turns off gestures and zoom buttons, for a map inside a scroll view. */
  isStatic?: boolean;
  onPinPress?(pinId: string): void;
  onMapPress?(coordinates: Coordinates): void;
  /** Called after the traveller pans or zooms, with the bounds inside `padding`. */
  onBoundsChange?(bounds: Bounds): void;
}

export interface MapArea {
  id: string;
  name: string;
  bounds: Bounds;
}

export interface StoredMapArea extends MapArea {
  sizeBytes: number;
  /** False after an interrupted download. */
  isComplete: boolean;
}

export interface MapDownloadOptions {
  signal: AbortSignal;
  onProgress(progress: { ratio: number; sizeBytes: number }): void;
}

export interface OfflineMaps {
  listAreas(): Promise<StoredMapArea[]>;
  /** Replaces any stored copy. Rejects if the download fails or is aborted. */
  downloadArea(area: MapArea, options: MapDownloadOptions): Promise<void>;
  deleteArea(areaId: string): Promise<void>;
}

type LocationPermission = "granted" | "denied" | "undetermined";

export interface DeviceLocation {
  /** Never shows the system prompt. */
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  getPosition(): Promise<Coordinates>;
}

export interface MapServices {
  MapView: ComponentType<MapViewProps>;
  /** Null in a build without a Mapbox token, whose outline map needs no download. */
  offlineMaps: OfflineMaps | null;
  location: DeviceLocation;
  /** Returns a link to `target` in the phone's map app, for `openExternalUrl`. */
  createDirectionsUrl(target: Coordinates & { name: string }): string;
}
