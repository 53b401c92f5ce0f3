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
import type { MapPin } from "@/services";

/** Points drawn beyond each edge of the map, so that a pan reveals finished content. */
export const OVERSCAN = 120;

const DIAMETERS = { stop: 15, number: 28, icon: 30, count: 34 };
const SELECTED_DIAMETERS = { stop: 21, number: 36, icon: 42 };
const LARGE_CLUSTER = { minPinCount: 10, diameter: 40 };
/** Leaves room for a pin to become a cluster or to be selected. */
const CLUSTER_RADII = { stop: 8, number: 16, icon: 22 };

/** What a map draws for one pin or one cluster. */
export interface Marker {
  /** `count` stands for several pins with the same icon. */
  kind: keyof typeof DIAMETERS;
  /** The selected member, else the first. */
  pin: MapPin;
  members: MapPin[];
  isSelected: boolean;
  diameter: number;
  box: Rectangle;
}

function getPinKind({ number, icon }: MapPin): keyof typeof CLUSTER_RADII {
  if (number !== undefined) return "number";
  return icon ? "icon" : "stop";
}

function getAppearance(members: MapPin[], selectedPin?: MapPin): Pick<Marker, "kind" | "diameter"> {
  const kind = getPinKind(selectedPin ?? members[0]);
  if (selectedPin) return { kind, diameter: SELECTED_DIAMETERS[kind] };
  const isCounted =
    kind === "icon" && members.length > 1 && members.every(({ icon }) => icon === members[0].icon);
  if (!isCounted) return { kind, diameter: DIAMETERS[kind] };
  const isLarge = members.length >= LARGE_CLUSTER.minPinCount;
  return { kind: "count", diameter: isLarge ? LARGE_CLUSTER.diameter : DIAMETERS.count };
}

export function getDrawnArea({ width, height }: Size): Rectangle {
  return expandRectangle({ left: 0, top: 0, right: width, bottom: height }, OVERSCAN);
}

export function createMarkers(
  pins: readonly MapPin[],
  selectedPinId: string | null | undefined,
  camera: Camera,
  size: Size,
): Marker[] {
  return clusterPins(pins, camera.zoom, (pin) => CLUSTER_RADII[getPinKind(pin)])
    .map((members) => {
      const selectedPin = members.find(({ id }) => id === selectedPinId);
      const pin = selectedPin ?? members[0];
      const { kind, diameter } = getAppearance(members, selectedPin);
      const box = createRectangle(projectToScreen(pin, camera, size), { width: diameter, height: diameter });
      return { kind, pin, members, isSelected: selectedPin !== undefined, diameter, box };
    })
    .filter(({ box }) => intersectsRectangle(box, getDrawnArea(size)));
}
