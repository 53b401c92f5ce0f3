import type { UseQueryResult } from "@tanstack/react-query";

import { days, items, members, memberships, trips } from "@/data/database";
import { useLocalQuery } from "@/data/queries";
import { getItinerary } from "@/data/repositories/itinerary";
import { listTrips } from "@/data/repositories/trips";
import { clipItinerary } from "@/domain/itinerary";
import { findFirstLocation, MAIN_DESTINATIONS, type NamedLocation } from "@/domain/trip-route";
import { findFeaturedTrip } from "@/domain/trips";
import { useAccountId } from "@/features/trips";
import { useToday } from "@/services";

/** Returns where a map opens by default: the first destination of the current or next trip. */
export function useFirstLocation(): UseQueryResult<NamedLocation> {
  const accountId = useAccountId();
  const today = useToday();
  return useLocalQuery({
    queryKey: ["first-location", accountId, today],
    tables: [trips, members, memberships, days, items],
    async read(db) {
      const entry = findFeaturedTrip(await listTrips(db, accountId), today);
      if (!entry) return MAIN_DESTINATIONS.VN;
      const { trip } = entry;
      return findFirstLocation(clipItinerary(await getItinerary(db, trip.id), trip), trip.countries);
    },
  });
}
