import type { Coordinates } from "../geo";

export const ITEM_KINDS = ["place", "activity", "transport", "stay", "text"] as const;
export const TRANSPORT_MODES = [
  "bus",
  "sleeperBus",
  "train",
  "van",
  "ferry",
  "motorbike",
  "flight",
  "taxi",
] as const;
export const PLACE_CATEGORIES = ["food", "thingsToDo", "attraction", "stay", "tour"] as const;

export type ItemKind = (typeof ITEM_KINDS)[number];
export type TransportMode = (typeof TRANSPORT_MODES)[number];
export type PlaceCategory = (typeof PLACE_CATEGORIES)[number];

/** A copy of a catalog destination, so that a plan reads the same without a country pack. */
export interface DestinationRef extends Coordinates {
  id: string;
  name: string;
  country: string;
  timeZone: string;
  utcOffsetMinutes: number;
}

export interface ItemPlace extends Coordinates {
  /** Null for a dropped pin. */
  id: string | null;
  name: string;
  category: PlaceCategory | null;
  address: string | null;
  destination: DestinationRef | null;
}

export interface LegEndpoint {
  name: string;
  destination: DestinationRef | null;
}

export interface ItemLeg {
  mode: TransportMode;
  from: LegEndpoint | null;
  to: LegEndpoint | null;
  arrivalTime: string | null;
  arrivalDayOffset: number;
  routeId: string | null;
  borderCrossingId: string | null;
}

export interface ItineraryItem {
  id: string;
  /** The ISO date of the item's day. */
  dayId: string;
  orderKey: string;
  kind: ItemKind;
  title: string;
  time: string | null;
  note: string | null;
  documentId: string | null;
  place: ItemPlace | null;
  nightCount: number | null;
  leg: ItemLeg | null;
}

export type NewItem = Pick<ItineraryItem, "dayId" | "kind" | "title"> &
  Partial<Omit<ItineraryItem, "id" | "orderKey">>;

export interface ItineraryDay {
  /** The ISO date. */
  id: string;
  title: string | null;
  destination: DestinationRef | null;
}

export interface Itinerary {
  /** Only the days that have had a title or a destination. */
  days: ItineraryDay[];
  /** Sorted by day, then by order. */
  items: ItineraryItem[];
}

/** Drops the other fields of a catalog destination, which a sync record must not carry. */
export function createDestinationRef({
  id,
  name,
  country,
  lat,
  lon,
  timeZone,
  utcOffsetMinutes,
}: DestinationRef): DestinationRef {
  return { id, name, country, lat, lon, timeZone, utcOffsetMinutes };
}
