import type { UseQueryResult } from "@tanstack/react-query";
import { t } from "i18next";
import { useMemo } from "react";

import type { QueryViewProps } from "@/components";
import { getAccountId, useAuthState } from "@/data/auth-store";
import { days, items, members, memberships, trips } from "@/data/database";
import { fetchLocalQuery, useLocalQuery, type LocalQuery } from "@/data/queries";
import { getItinerary } from "@/data/repositories/itinerary";
import { filterVisibleTrips, listAllTrips, type Trip, type TripWithMembers } from "@/data/repositories/trips";
import { clipItinerary, type Itinerary } from "@/domain/itinerary";
import { listTripStops, type TripStop } from "@/domain/trip-route";
import { findFeaturedTrip } from "@/domain/trips";
import { useToday, type Services } from "@/services";

export function useAccountId(): string | null {
  return useAuthState(({ account }) => account?.id ?? null);
}

/** Returns the traveller's member name for a new trip. */
export function useOwnerName(): string {
  return useAuthState(({ account }) => account?.displayName) ?? t("trips.ownerName");
}

/** Every trip hook shares this query, so opening a trip or signing in waits for no read. */
const TRIPS_QUERY: LocalQuery<TripWithMembers[]> = {
  queryKey: ["trips"],
  tables: [trips, members, memberships],
  read: listAllTrips,
};

function useVisibleTrips<Data>(selectData: (entries: TripWithMembers[]) => Data): UseQueryResult<Data> {
  const accountId = useAccountId();
  return useLocalQuery({
    ...TRIPS_QUERY,
    select: (entries) => selectData(filterVisibleTrips(entries, accountId)),
  });
}

export async function fetchTrips(services: Services): Promise<TripWithMembers[]> {
  return filterVisibleTrips(await fetchLocalQuery(services, TRIPS_QUERY), getAccountId(services));
}

export function useTrips(): UseQueryResult<TripWithMembers[]> {
  return useVisibleTrips((entries) => entries);
}

export function useTrip(tripId: string): UseQueryResult<TripWithMembers | null> {
  return useVisibleTrips((entries) => entries.find(({ trip }) => trip.id === tripId) ?? null);
}

/** Returns the current trip, else the next one, else null. */
export function useFeaturedTrip(): UseQueryResult<TripWithMembers | null> {
  const today = useToday();
  return useVisibleTrips((entries) => findFeaturedTrip(entries, today));
}

export function buildItineraryQuery(tripId: string): LocalQuery<Itinerary> {
  return {
    queryKey: ["itinerary", tripId],
    tables: [days, items],
    read: (db) => getItinerary(db, tripId),
    // Sharing compares rows by index, and a new item shifts every later row.
    structuralSharing: false,
  };
}

/** Reads nothing without a `tripId`. */
export function useItinerary(tripId: string | undefined): UseQueryResult<Itinerary> {
  return useLocalQuery({ ...buildItineraryQuery(tripId ?? ""), enabled: tripId !== undefined });
}

/** Returns the destinations within the dates of `trip`, in travel order. */
export function useTripStops(trip: Trip | undefined): QueryViewProps<TripStop[]>["query"] {
  const { data: itinerary, isError, refetch } = useItinerary(trip?.id);
  const data = useMemo(
    () => trip && itinerary && listTripStops(clipItinerary(itinerary, trip)),
    [itinerary, trip],
  );
  return { data, isError, refetch };
}
