import { usePacks } from "@/data/content";
import { buildPlan, findDestinationOn } from "@/domain/trip-validation";
import { REGION_COUNTRIES } from "@/domain/trips";
import { useFeaturedTrip, useItinerary } from "@/features/trips";
import { useToday } from "@/services";

/**
 * Returns the country of the latest destination that the current trip has reached, else the first country of
 * the current or next trip, else a downloaded one. Returns null while those are being read.
 */
export function useCurrentCountry(): string | null {
  const today = useToday();
  const featuredTrip = useFeaturedTrip();
  const trip = featuredTrip.data?.trip;
  const itinerary = useItinerary(trip?.id);
  const packs = usePacks();
  if ([featuredTrip, itinerary, packs].some(({ isLoading }) => isLoading)) return null;

  const destination = trip && itinerary.data && findDestinationOn(buildPlan(trip, itinerary.data), today);
  return destination?.country ?? trip?.countries[0] ?? packs.data?.[0]?.country ?? REGION_COUNTRIES[0];
}
