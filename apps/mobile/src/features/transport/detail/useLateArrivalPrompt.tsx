import { t } from "i18next";

import { IconTile, useDialogs, type Option } from "@/components";
import type { Trip } from "@/data/repositories/trips";
import { findLateArrival, type Journey } from "@/domain/journeys";
import { useTripStops } from "@/features/trips";
import { formatDate } from "@/i18n";
import { useServices } from "@/services";

const CHOICE_ICONS = {
  earlier: { icon: "calendar", color: "primary" },
  selected: { icon: "time", color: "other" },
} as const;

type Choice = keyof typeof CHOICE_ICONS;

function createOption(choice: Choice, { legs }: Journey): Option<Choice> {
  return {
    value: choice,
    label: t(`transport.lateArrival.${choice}.label`, { date: formatDate(legs[0].departure.date) }),
    description: t(`transport.lateArrival.${choice}.description`, {
      date: formatDate(legs[legs.length - 1].arrival.date),
    }),
    leading: <IconTile {...CHOICE_ICONS[choice]} />,
  };
}

/**
 * The returned function asks for the departure day if `journey` arrives later than the plan of `trip`. It resolves
 * to the journey to take, or to undefined if the traveller dismisses the sheet.
 */
export function useLateArrivalPrompt(
  trip: Trip | undefined,
): (journey: Journey, departureIndex: number) => Promise<Journey | undefined> {
  const { getCurrentTime } = useServices();
  const { selectOption } = useDialogs();
  const { data: stops = [] } = useTripStops(trip);

  return async (journey, departureIndex) => {
    const lateArrival = findLateArrival(journey, departureIndex, stops, getCurrentTime().getTime());
    if (!lateArrival) return journey;

    const { stop, earlierJourney } = lateArrival;
    const choice = await selectOption({
      title: t("transport.lateArrival.title"),
      message: t("transport.lateArrival.message", {
        name: stop.destination.name,
        date: formatDate(stop.startDate),
      }),
      options: [
        ...(earlierJourney ? [createOption("earlier", earlierJourney)] : []),
        createOption("selected", journey),
      ],
    });
    if (!choice) return undefined;
    return choice === "earlier" && earlierJourney ? earlierJourney : journey;
  };
}
