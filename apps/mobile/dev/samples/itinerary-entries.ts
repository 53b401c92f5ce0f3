import type { ItemLeg, ItemPlace, ItineraryDay, NewItem } from "@/domain/itinerary";

import { getSampleDestination } from "./itinerary-catalog";

export type SampleEntry = Omit<NewItem, "dayId">;
export type SampleDay = Omit<ItineraryDay, "id"> & { entries: SampleEntry[] };

export function buildPlaceEntry(place: ItemPlace, fields?: Partial<SampleEntry>): SampleEntry {
  return { kind: place.category === "stay" ? "stay" : "place", title: place.name, place, ...fields };
}

export function buildSampleLeg(fromId: string, toId: string, fields?: Partial<ItemLeg>): ItemLeg {
  const [from, to] = [fromId, toId].map(getSampleDestination);
  return {
    mode: "bus",
    from: { name: from.name, destination: from },
    to: { name: to.name, destination: to },
    arrivalTime: null,
    arrivalDayOffset: 0,
    routeId: null,
    borderCrossingId: null,
    ...fields,
  };
}
