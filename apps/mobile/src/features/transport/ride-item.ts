import { t } from "i18next";

import type { NewItem } from "@/domain/itinerary";
import { createItemLeg, type JourneyLeg } from "@/domain/journeys";

export function createRideItem(leg: JourneyLeg): NewItem {
  return {
    kind: "transport",
    dayId: leg.departure.date,
    time: leg.departure.time,
    title: t("transport.detail.itemTitle", {
      mode: t(`common.modes.${leg.route.mode}`),
      name: leg.to.destination.name,
    }),
    leg: createItemLeg(leg),
  };
}
