import { t } from "i18next";

import {
  computeLegDurationMinutes,
  getArrivalDate,
  getCheckOutDate,
  type Continuation,
  type ItemLeg,
  type ItineraryItem,
  type ScheduleDay,
} from "@/domain/itinerary";
import { formatDate, formatDuration, joinParts } from "@/i18n";

const MAX_HEADING_TITLE_LENGTH = 14;

/** Returns the day's title unless the heading shows it, which it does for a short title and no destination. */
export function getDayCaption({ title, destination }: ScheduleDay): string | null {
  return destination || (title ?? "").length > MAX_HEADING_TITLE_LENGTH ? title : null;
}

export function formatDayTitle(day: ScheduleDay): string {
  const name = day.destination?.name ?? (getDayCaption(day) ? null : day.title);
  return joinParts([t("trips.dayNumber", { day: day.dayNumber }), name]);
}

export function formatDayDate(date: string, today: string): string {
  return date === today ? t("itinerary.todayDate", { date: formatDate(date) }) : formatDate(date);
}

function formatLegRoute({ from, to }: ItemLeg): string | null {
  if (from && to) return t("itinerary.leg.route", { from: from.name, to: to.name });
  if (to) return t("itinerary.leg.to", { to: to.name });
  return from && t("itinerary.leg.from", { from: from.name });
}

export function formatLegDuration(departureTime: string | null, leg: ItemLeg): string | null {
  // A flight's typed endpoint can be in any time zone.
  if (leg.mode === "flight" && !(leg.from?.destination && leg.to?.destination)) return null;
  const minutes = computeLegDurationMinutes(departureTime, leg) ?? 0;
  return minutes > 0 ? formatDuration(minutes) : null;
}

/** Returns the duration and arrival of a leg, or the nights of a stay. */
function formatItemSpan(item: ItineraryItem): string | null {
  if (item.kind === "stay") {
    const nights = t("common.units.nights", { count: item.nightCount ?? 1 });
    return joinParts([
      nights,
      t("itinerary.stayUntil", { date: formatDate(getCheckOutDate(item), "dayMonth") }),
    ]);
  }
  const { leg } = item;
  if (!leg?.arrivalTime) return null;
  const time =
    leg.arrivalDayOffset > 1
      ? `${formatDate(getArrivalDate(item), "dayMonth")} ${leg.arrivalTime}`
      : leg.arrivalTime;
  return joinParts([formatLegDuration(item.time, leg), t("itinerary.leg.arrives", { time })]);
}

/** Returns everything known about `item` besides its title and time, the most useful first. */
export function listItemFacts(item: ItineraryItem): string[] {
  const { leg, place, title, note } = item;
  const placeName = place?.name === title ? null : place?.name;
  return [formatItemSpan(item), leg && formatLegRoute(leg), note, placeName, place?.address].filter(
    (fact): fact is string => Boolean(fact),
  );
}

export function formatContinuation(continuation: Continuation): string {
  const { title, leg, nightCount } = continuation.item;
  if (continuation.type === "night")
    return t("itinerary.continuations.night", {
      name: title,
      number: continuation.nightNumber,
      total: nightCount ?? 1,
    });
  return t(`itinerary.continuations.${continuation.type}`, { name: leg?.to?.name ?? title });
}
