import { t } from "i18next";

import { useDialogs, type MenuAction } from "@/components";
import { useLocalMutation } from "@/data/mutations";
import { insertExtraNight } from "@/data/repositories/trip-dates";
import { addDays, countDays } from "@/domain/dates";
import { MAX_TRIP_DAYS } from "@/domain/trips";
import { useSyncBeforeShift } from "@/features/trip-form";
import { useCurrentTrip } from "@/features/trips";
import { formatDate } from "@/i18n";

/** Returns a function that creates the menu action which inserts a day after `date`. */
export function useExtraNightAction(): (date: string) => MenuAction {
  const { trip } = useCurrentTrip();
  const dialogs = useDialogs();
  const syncBeforeShift = useSyncBeforeShift();
  const insertion = useLocalMutation((context, date: string) => insertExtraNight(context, trip.id, date), {
    onSuccess: () => dialogs.showToast(t("itinerary.extraNight.done")),
  });

  async function confirmExtraNight(date: string): Promise<void> {
    if (countDays(trip) >= MAX_TRIP_DAYS)
      return dialogs.showToast(t("itinerary.extraNight.tooLong", { max: MAX_TRIP_DAYS }));
    const isConfirmed = await dialogs.confirmAction({
      title: t("itinerary.extraNight.title"),
      message: t("itinerary.extraNight.message", {
        date: formatDate(date),
        endDate: formatDate(addDays(trip.endDate, 1)),
      }),
      confirmLabel: t("itinerary.extraNight.confirm"),
    });
    if (!isConfirmed) return;
    if (trip.accountId !== null) dialogs.showToast(t("itinerary.extraNight.syncing"));
    if (await syncBeforeShift()) insertion.mutate(date);
  }

  return (date) => ({
    id: "extra-night",
    label: t("itinerary.extraNight.action"),
    description: t("itinerary.extraNight.description"),
    icon: "moon-outline",
    onPress: () => confirmExtraNight(date),
  });
}
