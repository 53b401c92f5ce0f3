import { useEffect } from "react";
import { useStore } from "zustand";

import { createPersistedStore } from "@/data/persisted-store";
import { getTripPhase } from "@/domain/trips";
import { useTrips } from "@/features/trips";
import { memoizePerServices, useServices, useToday, type Services } from "@/services";

/** Lets the traveller see the screen that triggered the request. */
const REQUEST_DELAY_MS = 2_000;

interface ReviewState {
  hasRequested: boolean;
  /** The trips that were under way while the app was open. */
  travelledTripIds: string[];
}

const getReviewStore = memoizePerServices(({ settingsStorage }) =>
  createPersistedStore<ReviewState>(settingsStorage, "store-review", {
    hasRequested: false,
    travelledTripIds: [],
  }),
);

async function requestReviewOnce(services: Services): Promise<void> {
  const store = getReviewStore(services);
  if (store.getState().hasRequested) return;
  // Set before the call, so that a concurrent trigger does not ask again.
  store.setState({ hasRequested: true });
  store.setState({ hasRequested: await services.requestStoreReview().catch(() => false) });
}

/** Asks for a store review shortly after `isDue` becomes true, once per installation. */
export function useReviewRequest(isDue: boolean): void {
  const services = useServices();
  useEffect(() => {
    if (!isDue) return;
    const timeout = setTimeout(() => void requestReviewOnce(services), REQUEST_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [isDue, services]);
}

/** Asks after the end of a trip during which the app was used, and not for a trip entered with past dates. */
export function useFinishedTripReview(): void {
  const today = useToday();
  const store = getReviewStore(useServices());
  const travelledTripIds = useStore(store, (state) => state.travelledTripIds);
  const trips = useTrips().data?.map(({ trip }) => trip) ?? [];
  const currentTripId = trips.find((trip) => getTripPhase(trip, today) === "current")?.id;

  useEffect(() => {
    if (currentTripId && !travelledTripIds.includes(currentTripId))
      store.setState({ travelledTripIds: [...travelledTripIds, currentTripId] });
  }, [currentTripId, travelledTripIds, store]);
  useReviewRequest(
    trips.some((trip) => travelledTripIds.includes(trip.id) && getTripPhase(trip, today) === "past"),
  );
}
