import { t } from "i18next";

import { useRateTable } from "@/data/content";
import { useDefaultCurrency } from "@/data/preferences";
import type { NewItem } from "@/domain/itinerary";
import { createItemLeg, sumFares, type Edge, type Journey, type JourneyLeg } from "@/domain/journeys";
import { formatAmountRange } from "@/domain/money";
import { formatDuration } from "@/i18n";

export function formatPair(from: { name: string }, to: { name: string }): string {
  return `${from.name} → ${to.name}`;
}

export function formatJourneyDuration({ durationMinutes, isTimed }: Journey): string {
  const duration = formatDuration(durationMinutes);
  return isTimed ? duration : t("transport.results.about", { duration });
}

/** Returns the fare in the routes' currency if they share one, then in the traveller's if that differs. */
export function useFareLabels(path: Edge[]): string[] {
  const rateTable = useRateTable();
  const defaultCurrency = useDefaultCurrency();
  const routeCurrencies = new Set(path.map((edge) => edge.route.currency));
  const currencies = new Set([...(routeCurrencies.size === 1 ? routeCurrencies : []), defaultCurrency]);
  return [...currencies].flatMap((currency) => {
    const minMinor = sumFares(path, "fareMin", currency, rateTable);
    const maxMinor = sumFares(path, "fareMax", currency, rateTable);
    return minMinor === null || maxMinor === null ? [] : formatAmountRange(minMinor, maxMinor, currency);
  });
}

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
