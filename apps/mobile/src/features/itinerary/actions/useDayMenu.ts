import { t } from "i18next";

import { useDialogs } from "@/components";
import { useLocalMutation } from "@/data/mutations";
import { assignDestination } from "@/data/repositories/destinations";
import { saveDay } from "@/data/repositories/itinerary";
import { MAX_DAY_TITLE_LENGTH, type ItineraryDay, type ScheduleDay } from "@/domain/itinerary";
import { useDestinationPicker } from "@/features/places";
import { openNewItem, useCurrentTrip } from "@/features/trips";

import { formatDayTitle } from "../format";
import { useExtraNightAction } from "./useExtraNightAction";

export function useDayMenu(): (day: ScheduleDay) => Promise<void> {
  const { trip } = useCurrentTrip();
  const dialogs = useDialogs();
  const pickDestination = useDestinationPicker();
  const createExtraNightAction = useExtraNightAction();
  const assignment = useLocalMutation(assignDestination);
  const update = useLocalMutation((context, { id, ...values }: Partial<ItineraryDay> & { id: string }) =>
    saveDay(context, { tripId: trip.id, id }, values),
  );

  async function changeTitle(day: ScheduleDay): Promise<void> {
    const title = await dialogs.promptText({
      title: t("trips.dayNumber", { day: day.dayNumber }),
      label: t("itinerary.dayMenu.titleLabel"),
      placeholder: t("itinerary.dayMenu.titlePlaceholder"),
      initialValue: day.title ?? "",
      maxLength: MAX_DAY_TITLE_LENGTH,
      isOptional: true,
    });
    if (title !== undefined) update.mutate({ id: day.id, title: title || null });
  }

  async function changeDestination({ id }: ScheduleDay): Promise<void> {
    const destination = await pickDestination({ countries: trip.countries });
    if (destination) assignment.mutate({ trip, dates: [id], destination });
  }

  return (day) =>
    dialogs.showMenu({
      title: formatDayTitle(day),
      actions: [
        {
          id: "add",
          label: t("itinerary.dayMenu.add"),
          icon: "add",
          onPress: () => openNewItem(trip.id, day.id),
        },
        {
          id: "title",
          label: t(day.title ? "itinerary.dayMenu.changeTitle" : "itinerary.dayMenu.setTitle"),
          icon: "create-outline",
          onPress: () => changeTitle(day),
        },
        {
          id: "destination",
          label: t(
            day.destination ? "itinerary.dayMenu.changeDestination" : "itinerary.dayMenu.setDestination",
          ),
          icon: "location-outline",
          onPress: () => changeDestination(day),
        },
        day.destination !== null && {
          id: "clear-destination",
          label: t("itinerary.dayMenu.clearDestination"),
          icon: "close-circle-outline",
          onPress: () => update.mutate({ id: day.id, destination: null }),
        },
        createExtraNightAction(day.id),
      ],
    });
}
