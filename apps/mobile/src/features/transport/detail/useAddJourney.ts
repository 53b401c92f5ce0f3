import { t } from "i18next";

import { useLocalMutation } from "@/data/mutations";
import { saveRide } from "@/data/repositories/journeys";
import type { Trip } from "@/data/repositories/trips";
import { isDateInRange } from "@/domain/dates";
import { listJourneys, type Journey, type JourneyLeg } from "@/domain/journeys";
import { useAddedToast, useTripPicker } from "@/features/trips";
import { formatDate } from "@/i18n";
import { createRideItem } from "../ride-item";

/** The returned function asks for the trip unless there is a `presetTrip`, and for the day if the date is outside it. */
export function useAddJourney(
  presetTrip: Trip | undefined,
): (journey: Journey, departureIndex: number) => Promise<void> {
  const { selectTrip, selectDay } = useTripPicker();
  // One of a preset trip's screens is already in the stack, below the search that it opened.
  const showAddedToast = useAddedToast({ isTripInStack: presetTrip !== undefined });
  const addition = useLocalMutation(
    async (context, { trip, legs }: { trip: Trip; legs: JourneyLeg[] }) => {
      for (const leg of legs) await saveRide(context, trip.id, createRideItem(leg));
    },
    {
      onSuccess(_result, { trip, legs }) {
        const lateLeg = legs.find(({ departure }) => departure.date > trip.endDate);
        const message =
          lateLeg && t("transport.detail.addedAfterTrip", { date: formatDate(lateLeg.departure.date) });
        showAddedToast(trip.id, legs[0].departure.date, message);
      },
    },
  );

  return async ({ legs }, departureIndex) => {
    const trip = presetTrip ?? (await selectTrip());
    if (!trip) return;
    const { date: searchedDate } = legs[0].departure;
    if (isDateInRange(searchedDate, trip)) return addition.mutate({ trip, legs });

    const date = await selectDay(trip, {
      title: t("transport.detail.whichDay", { date: formatDate(searchedDate) }),
    });
    if (date) addition.mutate({ trip, legs: listJourneys(legs, { date, now: 0 })[departureIndex].legs });
  };
}
