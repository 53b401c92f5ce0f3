import { createDestinationRef, type ItemPlace } from "@/domain/itinerary";

import type { Place } from "./types";

export function createItemPlace({ id, name, category, lat, lon, address, destination }: Place): ItemPlace {
  return {
    id,
    name,
    category,
    lat,
    lon,
    address,
    destination: destination && createDestinationRef(destination),
  };
}
