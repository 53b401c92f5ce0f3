import { useMutation } from "@tanstack/react-query";
import { t } from "i18next";

import { useDialogs, type MenuAction } from "@/components";
import { getDatabase } from "@/data/database";
import { getItinerary } from "@/data/repositories/itinerary";
import { clipItinerary } from "@/domain/itinerary";
import { useCurrentTrip } from "@/features/trips";
import { useServices } from "@/services";

import { formatPlanCalendar } from "./calendar";
import { formatPlanText } from "./plan-text";

/** Returns the trip menu's "Share the plan", which asks for the format. */
export function useSharePlanAction(): MenuAction {
  const { trip } = useCurrentTrip();
  const services = useServices();
  const dialogs = useDialogs();

  async function sharePlan(format: "text" | "calendar"): Promise<void> {
    const itinerary = await getDatabase(services).read((db) => getItinerary(db, trip.id));
    if (format === "text") return services.shareText(formatPlanText(trip, itinerary));
    if (clipItinerary(itinerary, trip).items.length === 0) return dialogs.showToast(t("sharePlan.empty"));
    const text = formatPlanCalendar(trip, itinerary, services.getCurrentTime());
    return services.shareTextFile({ fileName: `${trip.name}.ics`, mimeType: "text/calendar", text });
  }
  const sharing = useMutation({ mutationFn: sharePlan });

  const createFormatAction = (format: "text" | "calendar", icon: MenuAction["icon"]): MenuAction => ({
    id: `share-${format}`,
    label: t(`sharePlan.${format}`),
    description: t(`sharePlan.${format}Description`),
    icon,
    onPress: () => sharing.mutate(format),
  });

  return {
    id: "share-plan",
    label: t("sharePlan.title"),
    description: t("sharePlan.description"),
    icon: "share-outline",
    onPress: () =>
      dialogs.showMenu({
        title: t("sharePlan.title"),
        message: t("sharePlan.message"),
        actions: [
          createFormatAction("text", "chatbubble-outline"),
          createFormatAction("calendar", "calendar-outline"),
        ],
      }),
  };
}
