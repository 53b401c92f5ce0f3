import { useEffect } from "react";

import { prefetchLocalQuery } from "@/data/queries";
import { buildChecklistsQuery } from "@/features/checklists";
import { prefetchLedger } from "@/features/expenses";
import { buildItineraryQuery, useCurrentTrip } from "@/features/trips";
import { useServices } from "@/services";

/** Reads the trip's longest lists after the screen's first frame, so that their sections open at once. */
export function useSectionPrefetch(): void {
  const services = useServices();
  const { id: tripId } = useCurrentTrip().trip;
  useEffect(() => {
    const timeout = setTimeout(() => {
      void prefetchLocalQuery(services, buildItineraryQuery(tripId));
      prefetchLedger(services, tripId);
      void prefetchLocalQuery(services, buildChecklistsQuery(tripId));
    });
    return () => clearTimeout(timeout);
  }, [services, tripId]);
}
