import { router } from "expo-router";

import { prefetchLocalQuery } from "@/data/queries";
import { buildDocumentsQuery } from "@/features/documents";
import { buildItineraryQuery, getItineraryPath } from "@/features/trips";
import { memoizePerServices, useServices } from "@/services";

/** If the database is busy for longer, the screen opens with its loading state. */
const PREFETCH_TIMEOUT_MS = 250;

type OpenItinerary = (tripId: string, date?: string) => Promise<void>;

const getItineraryOpener = memoizePerServices((services): OpenItinerary => {
  let isOpening = false;
  return async (tripId, date) => {
    if (isOpening) return;
    isOpening = true;
    await Promise.race([
      Promise.all([
        prefetchLocalQuery(services, buildItineraryQuery(tripId)),
        prefetchLocalQuery(services, buildDocumentsQuery(tripId)),
      ]),
      new Promise((resolve) => setTimeout(resolve, PREFETCH_TIMEOUT_MS)),
    ]);
    isOpening = false;
    router.push(getItineraryPath(tripId, date));
  };
});

/** The returned function reads the plan before it navigates, so that the screen renders once, complete. */
export function useOpenItinerary(): OpenItinerary {
  return getItineraryOpener(useServices());
}
