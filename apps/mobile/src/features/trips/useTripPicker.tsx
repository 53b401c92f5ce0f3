import { router } from "expo-router";
import { t } from "i18next";

import { Cover, useDialogs } from "@/components";
import { getDatabase } from "@/data/database";
import { listDays } from "@/data/repositories/itinerary";
import { listTrips, type Trip } from "@/data/repositories/trips";
import { listDates } from "@/domain/dates";
import { getTripPhase, sortTripsByPhase } from "@/domain/trips";
import { formatDate, joinParts } from "@/i18n";
import { useServices, useToday } from "@/services";

import { formatTripDates } from "./format";
import { useAccountId } from "./queries";

/** Each function resolves to undefined if the traveller dismisses its sheet. */
interface TripPicker {
  /** Lists the editable trips. With none, it offers to create one; a sole unfinished trip needs no question. */
  selectTrip(): Promise<Trip | undefined>;
  selectDay(trip: Trip, options?: { title?: string; selectedValue?: string }): Promise<string | undefined>;
}

export function useTripPicker(): TripPicker {
  const database = getDatabase(useServices());
  const accountId = useAccountId();
  const dialogs = useDialogs();
  const today = useToday();

  async function offerNewTrip(): Promise<undefined> {
    const isConfirmed = await dialogs.confirmAction({
      title: t("trips.empty.title"),
      message: t("trips.picker.noTripsMessage"),
      confirmLabel: t("trips.create"),
    });
    if (isConfirmed) router.push("/trips/new");
  }

  return {
    async selectTrip() {
      const entries = await database.read((db) => listTrips(db, accountId));
      const trips = sortTripsByPhase(entries, today)
        .map(({ trip }) => trip)
        .filter((trip) => trip.readOnlyReason === null);
      if (trips.length === 0) return offerNewTrip();
      if (trips.length === 1 && getTripPhase(trips[0], today) !== "past") return trips[0];
      const tripId = await dialogs.selectOption({
        title: t("trips.picker.tripTitle"),
        options: trips.map((trip) => ({
          value: trip.id,
          label: trip.name,
          description: formatTripDates(trip, today),
          leading: <Cover name={trip.cover} className="h-12 w-12 rounded-tile" />,
        })),
      });
      return trips.find((trip) => trip.id === tripId);
    },

    async selectDay(trip, options) {
      const days = await database.read((db) => listDays(db, trip.id));
      const dayNames = new Map(days.map((day) => [day.id, day.title ?? day.destination?.name]));
      return dialogs.selectOption({
        title: t("trips.picker.dayTitle"),
        options: listDates(trip).map((date, index) => ({
          value: date,
          label: joinParts([t("trips.dayNumber", { day: index + 1 }), dayNames.get(date)]),
          description: formatDate(date),
        })),
        initialValue: options?.selectedValue ?? today,
        ...options,
      });
    },
  };
}
