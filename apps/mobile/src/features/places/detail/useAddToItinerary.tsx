import { t } from "i18next";

import { useDialogs } from "@/components";
import { createItemPlace, type Place } from "@/data/content";
import { useLocalMutation } from "@/data/mutations";
import { appendItems } from "@/data/repositories/itinerary";
import { countDays } from "@/domain/dates";
import type { ItemKind, NewItem, PlaceCategory } from "@/domain/itinerary";
import { useAddedToast, useTripPicker } from "@/features/trips";

import { NightsSheet } from "../NightsSheet";

const ITEM_KIND_BY_CATEGORY: Record<PlaceCategory, ItemKind> = {
  food: "place",
  attraction: "place",
  thingsToDo: "activity",
  tour: "activity",
  stay: "stay",
};

/** The returned function asks for the trip, the day and, for a stay, the nights. */
export function useAddToItinerary(): (place: Place) => Promise<void> {
  const { openOverlay } = useDialogs();
  const showAddedToast = useAddedToast();
  const { selectTrip, selectDay } = useTripPicker();
  const addItem = useLocalMutation(
    (context, { tripId, item }: { tripId: string; item: NewItem }) => appendItems(context, tripId, [item]),
    {
      onSuccess: (_result, { tripId, item }) => showAddedToast(tripId, item.dayId),
    },
  );

  return async (place) => {
    const kind = ITEM_KIND_BY_CATEGORY[place.category];
    const trip = await selectTrip();
    if (!trip) return;
    const dayId = await selectDay(trip, kind === "stay" ? { title: t("places.add.checkIn") } : undefined);
    if (!dayId) return;
    const maxNightCount = countDays({ startDate: dayId, endDate: trip.endDate });
    const nightCount =
      kind === "stay"
        ? await openOverlay<number>((close) => (
            <NightsSheet checkInDate={dayId} maxNightCount={maxNightCount} onClose={close} />
          ))
        : null;
    if (nightCount === undefined) return;
    addItem.mutate({
      tripId: trip.id,
      item: { dayId, kind, title: place.name, place: createItemPlace(place), nightCount },
    });
  };
}
