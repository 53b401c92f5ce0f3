import { useMemo } from "react";

import type { QueryViewProps } from "@/components";
import type { Guide } from "@/data/content";
import { usePreference } from "@/data/preferences";
import type { Trip } from "@/data/repositories/trips";
import type { VaultItem } from "@/data/repositories/vault";
import { listStopDestinations } from "@/domain/trip-route";
import {
  buildPlan,
  validateTrip,
  type Finding,
  type Passport,
  type Plan,
  type TripValidation,
} from "@/domain/trip-validation";
import { useMissingMapAreas } from "@/features/maps";
import { useToday, type MapArea } from "@/services";

import { useCheckInputs } from "./inputs";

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
function useMissingTripAreas(plan: Plan | undefined, today: string): MapArea[] {
  const destinations = useMemo(() => {
    const stops = plan?.stops ?? [];
    const remainingStops = stops.filter((_, index) => (stops[index + 1]?.startDate ?? today) >= today);
    return listStopDestinations(remainingStops);
  }, [plan, today]);
  return useMissingMapAreas(destinations);
}

export function useTripCheck(trip: Trip): QueryViewProps<TripCheck>["query"] {
  const today = useToday();
  const [passportCountry] = usePreference("passportCountry");
  const { data: inputs, isError, refetch } = useCheckInputs(trip.id);
  const itinerary = inputs?.itinerary;
  const plan = useMemo(() => itinerary && buildPlan(trip, itinerary), [trip, itinerary]);
  const missingMapAreas = useMissingTripAreas(plan, today);

  const data = useMemo(() => {
    if (!inputs || !plan) return undefined;
    const { documents, vaultItems, stampDates, dismissedIds, content } = inputs;
    const validation = validateTrip({
      trip,
      plan,
      today,
      passportCountry,
      documents,
      passports: listPassports(vaultItems),
      stampDates,
      guides: content.guides,
      borderCrossings: content.network.borderCrossings,
      packCountries: content.packCountries,
      missingMapAreaIds: missingMapAreas.map(({ id }) => id),
    });
    const isDismissed = ({ id }: Finding): boolean => dismissedIds.includes(id);
    return {
      ...validation,
      findings: validation.findings.filter((finding) => !isDismissed(finding)),
      dismissedFindings: validation.findings.filter(isDismissed),
      guides: content.guides,
      missingMapAreas,
    };
  }, [trip, inputs, plan, today, passportCountry, missingMapAreas]);

  return { data, isError, refetch };
}
