import { router } from "expo-router";
import { useRef } from "react";

import { prefetchLocalQuery } from "@/data/queries";
import { buildDocumentsQuery } from "@/features/documents";
import { buildItineraryQuery, getItineraryPath } from "@/features/trips";
import { useServices } from "@/services";

/** If the database is busy for longer, the screen opens with its loading state. */
const PREFETCH_TIMEOUT_MS = 250;

/**
 * Returns the props of a control that opens the itinerary. It reads the itinerary from the start of the press and
 * navigates afterwards, so that the screen renders once, complete.
 */
export function useItineraryLink(tripId: string, date?: string): { onPressIn(): void; onPress(): void } {
  const services = useServices();
  const isOpening = useRef(false);

  function prefetchItinerary(): Promise<unknown> {
    return Promise.all([
      prefetchLocalQuery(services, buildItineraryQuery(tripId)),
      prefetchLocalQuery(services, buildDocumentsQuery(tripId)),
    ]);
  }

  async function openItinerary(): Promise<void> {
    if (isOpening.current) return;
    isOpening.current = true;
    await Promise.race([
      prefetchItinerary(),
      new Promise((resolve) => setTimeout(resolve, PREFETCH_TIMEOUT_MS)),
    ]);
    isOpening.current = false;
    router.push(getItineraryPath(tripId, date));
  }

  return { onPressIn: prefetchItinerary, onPress: openItinerary };
}
