import { t } from "i18next";

import type { Journey, JourneyLeg } from "@/domain/journeys";
import { formatDate, formatDuration, joinParts } from "@/i18n";

export function formatPair(from: { name: string }, to: { name: string }): string {
  return `${from.name} → ${to.name}`;
}

export function formatJourneyDuration({ durationMinutes, isTimed }: Journey): string {
  const duration = formatDuration(durationMinutes);
  return isTimed ? duration : t("transport.results.about", { duration });
}

function formatLegText({ route, from, to, departure }: JourneyLeg): string {
  const facts = joinParts([formatDate(departure.date), departure.time, t(`common.modes.${route.mode}`)]);
  return `• ${facts}: ${formatPair(from, to)}`;
}

export function formatJourneyText(journey: Journey, fare: string | undefined): string {
  const { legs } = journey;
  const title = formatPair(legs[0].from.destination, legs[legs.length - 1].to.destination);
  const heading = joinParts([title, formatJourneyDuration(journey), fare]);
  return [heading, ...legs.map(formatLegText), t("transport.results.footnote")].join("\n");
}
