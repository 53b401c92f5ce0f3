import {
  clusterPins,
  createRectangle,
  expandRectangle,
  intersectsRectangle,
  projectToScreen,
  type Camera,
  type Rectangle,
  type Size,
} from "@/domain/geo";
import type { MapPin, MapViewProps } from "@/services";

/** Points drawn beyond each edge of the map, so that a pan reveals finished content. */
export const OVERSCAN = 120;
/** Points by which a badge extends beyond the top right corner of its marker. */
export const BADGE_OVERHANG = 8;

/** `radius` leaves room for a pin to become a cluster or to be selected. */
const PIN_STYLES = {
  stop: { kind: "stop", diameter: 15, selectedDiameter: 21, radius: 8 },
  number: { kind: "number", diameter: 28, selectedDiameter: 36, radius: 16 },
  icon: { kind: "icon", diameter: 30, selectedDiameter: 42, radius: 22 },
  staticIcon: { kind: "icon", diameter: 24, selectedDiameter: 32, radius: 18 },
} as const;
const COUNT_STYLE = { diameter: 34, largeDiameter: 40, minLargeCount: 10 };

/** What a map draws for one pin or one cluster. */
export interface Marker {
  /** `count` stands for several pins with the same icon. */
  kind: "stop" | "number" | "icon" | "count";
  /** The first member. */
  pin: MapPin;
  members: MapPin[];
  isSelected: boolean;
  /** Shows the number of other members. */
  hasBadge: boolean;
  diameter: number;
  /** Centred on the pin, and large enough for the badge. */
  box: Rectangle;
}

function getPinStyle(
  { number, icon }: MapPin,
  isStatic?: boolean,
): (typeof PIN_STYLES)[keyof typeof PIN_STYLES] {
  if (number !== undefined) return PIN_STYLES.number;
  if (!icon) return PIN_STYLES.stop;
  return isStatic ? PIN_STYLES.staticIcon : PIN_STYLES.icon;
}

function createMarker(members: MapPin[], { selectedPinId, isStatic }: MapViewProps): Omit<Marker, "box"> {
  const [pin] = members;
  const isSelected = pin.id === selectedPinId;
  const { kind, diameter, selectedDiameter } = getPinStyle(pin, isStatic);
  const isCluster = members.length > 1;

  // A count suggests a tap that expands it, which a static map cannot do.
  if (
    isCluster &&
    !isStatic &&
    !isSelected &&
    kind === "icon" &&
    members.every(({ icon }) => icon === pin.icon)
  ) {
    const isLarge = members.length >= COUNT_STYLE.minLargeCount;
    return {
      kind: "count",
      pin,
      members,
      isSelected,
      hasBadge: false,
      diameter: isLarge ? COUNT_STYLE.largeDiameter : COUNT_STYLE.diameter,
    };
  }
  return {
    kind,
    pin,
    members,
    isSelected,
    hasBadge: isCluster && kind !== "stop",
    diameter: isSelected ? selectedDiameter : diameter,
  };
}

export function getDrawnArea({ width, height }: Size): Rectangle {
  return expandRectangle({ left: 0, top: 0, right: width, bottom: height }, OVERSCAN);
}

/** A selected pin is drawn at its own position, so it must lead its cluster to stay clear of the others. */
function createClusters({ pins, selectedPinId, isStatic }: MapViewProps, zoom: number): MapPin[][] {
  const getRadius = (pin: MapPin): number => getPinStyle(pin, isStatic).radius;
  const clusters = clusterPins(pins, zoom, getRadius);
  const selectedPin = pins.find(({ id }) => id === selectedPinId);
  if (!selectedPin || clusters.some(([firstPin]) => firstPin === selectedPin)) return clusters;
  return clusterPins([selectedPin, ...pins.filter((pin) => pin !== selectedPin)], zoom, getRadius);
}

export function createMarkers(props: MapViewProps, camera: Camera, size: Size): Marker[] {
  return createClusters(props, camera.zoom)
    .map((cluster) => {
      const marker = createMarker(cluster, props);
      const center = projectToScreen(marker.pin, camera, size);
      const width = marker.diameter + (marker.hasBadge ? 2 * BADGE_OVERHANG : 0);
      return { ...marker, box: createRectangle(center, { width, height: width }) };
    })
    .filter(({ box }) => intersectsRectangle(box, getDrawnArea(size)));
}
