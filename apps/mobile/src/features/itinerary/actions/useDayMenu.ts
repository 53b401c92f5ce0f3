import { useTranslation } from "react-i18next";

import { useDialogs } from "@/components";
import { useLocalMutation } from "@/data/mutations";
import { saveDay } from "@/data/repositories/itinerary";
import { MAX_DAY_TITLE_LENGTH, type ItineraryDay, type ScheduleDay } from "@/domain/itinerary";
import { useCurrentTrip } from "@/features/trips";

import { formatDayTitle } from "../format";
import { openNewItem } from "../navigation";
import { useExtraNightAction } from "./useExtraNightAction";

export function useDayMenu(): (day: ScheduleDay) => Promise<void> {
  const { t } = useTranslation();
  const { trip } = useCurrentTrip();
  const dialogs = useDialogs();
  const createExtraNightAction = useExtraNightAction();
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
        createExtraNightAction(day.id),
      ],
    });
}
