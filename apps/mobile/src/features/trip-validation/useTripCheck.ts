import { useDeferredValue, useMemo } from "react";

import type { QueryViewProps } from "@/components";
import { useSavedContent, type Guide } from "@/data/content";
import { dismissedFindings, visaStamps } from "@/data/database";
import { usePreference } from "@/data/preferences";
import { useLocalQuery } from "@/data/queries";
import { getStampDates, listDismissedFindingIds } from "@/data/repositories/trip-validation";
import type { Trip } from "@/data/repositories/trips";
import type { VaultItem } from "@/data/repositories/vault";
import { clipItinerary, type Itinerary } from "@/domain/itinerary";
import { listStopDestinations, listTripStops } from "@/domain/trip-route";
import { validateTrip, type Finding, type Passport, type TripValidation } from "@/domain/trip-validation";
import { useTripDocuments, useVaultItems } from "@/features/documents";
import { useMissingMapAreas } from "@/features/maps";
import { useItinerary } from "@/features/trips";
import { useToday, type MapArea } from "@/services";

/** `findings` excludes `dismissedFindings`. */
export interface TripCheck extends TripValidation {
  dismissedFindings: Finding[];
  guides: Guide[];
  missingMapAreas: MapArea[];
}

function listPassports(vaultItems: VaultItem[]): Passport[] {
  return vaultItems.flatMap(({ id, title, type, expiryDate }) =>
    type === "passport" && expiryDate ? { id, title, expiryDate } : [],
  );
}

/** Omits the destinations that the traveller has left. */
function useMissingTripAreas(trip: Trip, itinerary: Itinerary | undefined): MapArea[] {
  const today = useToday();
  const destinations = useMemo(() => {
    const stops = itinerary ? listTripStops(clipItinerary(itinerary, trip)) : [];
    const remainingStops = stops.filter((_, index) => (stops[index + 1]?.startDate ?? today) >= today);
    return listStopDestinations(remainingStops);
  }, [trip, itinerary, today]);
  return useMissingMapAreas(destinations);
}

/** Reads only what is on the device. */
export function useTripCheck(trip: Trip): QueryViewProps<TripCheck>["query"] {
  const today = useToday();
  const [passportCountry] = usePreference("passportCountry");
  const queries = [
    useItinerary(trip.id),
    useTripDocuments(trip.id),
    useVaultItems(),
    useLocalQuery({
      queryKey: ["trip-check-state", trip.id],
      tables: [visaStamps, dismissedFindings],
      read: async (db) => ({
        stampDates: await getStampDates(db, trip.id),
        dismissedIds: await listDismissedFindingIds(db, trip.id),
      }),
    }),
    useSavedContent(),
  ] as const;
  const [itineraryQuery, { data: documents }, { data: vaultItems }, { data: state }, { data: content }] =
    queries;
  // The rules run in a background render, after the screen has drawn a changed itinerary.
  const itinerary = useDeferredValue(itineraryQuery.data);
  const missingMapAreas = useMissingTripAreas(trip, itinerary);

  const data = useMemo(() => {
    if (!itinerary || !documents || !vaultItems || !state || !content) return undefined;
    const validation = validateTrip({
      trip,
      itinerary,
      today,
      passportCountry,
      documents,
      passports: listPassports(vaultItems),
      stampDates: state.stampDates,
      guides: content.guides,
      borderCrossings: content.network.borderCrossings,
      packCountries: content.packCountries,
      missingMapAreaIds: missingMapAreas.map(({ id }) => id),
    });
    const isDismissed = ({ id }: Finding): boolean => state.dismissedIds.includes(id);
    return {
      ...validation,
      findings: validation.findings.filter((finding) => !isDismissed(finding)),
      dismissedFindings: validation.findings.filter(isDismissed),
      guides: content.guides,
      missingMapAreas,
    };
  }, [trip, itinerary, today, passportCountry, documents, vaultItems, state, content, missingMapAreas]);

  return {
    data,
    isError: queries.some(({ isError }) => isError),
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
