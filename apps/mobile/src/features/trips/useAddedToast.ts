import { router } from "expo-router";
import { t } from "i18next";

import { useDialogs } from "@/components";
import { formatDate } from "@/i18n";
import { playHaptic } from "@/theme";

import { getItineraryPath } from "./navigation";

/** Returns a function that confirms an addition to the itinerary, with a link to its `date`. */
export function useAddedToast({ isTripInStack = false } = {}): (
  tripId: string,
  date: string,
  message?: string,
) => void {
  const { showToast } = useDialogs();
  return (tripId, date, message = t("places.add.added", { date: formatDate(date) })) => {
    playHaptic("success");
    showToast(message, {
      label: t("places.add.view"),
      onPress() {
        if (isTripInStack) router.dismissTo("/");
        router.push(getItineraryPath(tripId, date));
      },
    });
  };
}
