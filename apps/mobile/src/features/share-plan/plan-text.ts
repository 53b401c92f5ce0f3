import { t } from "i18next";

import type { DateRange } from "@/domain/dates";
import { buildSchedule, type Itinerary, type ItineraryItem, type ScheduleDay } from "@/domain/itinerary";
import { formatContinuation, formatDayTitle, getDayCaption, listItemFacts } from "@/features/itinerary";
import { formatDate } from "@/i18n";

function formatEntry(time: string | null | undefined, text: string): string {
  return time ? `• ${time} ${text}` : `• ${text}`;
}

function formatItem(item: ItineraryItem): string {
  const factLines = listItemFacts(item).flatMap((fact) => fact.split(/\s*\n\s*/));
  return [formatEntry(item.time, item.title), ...factLines].join("\n   ");
}

function formatDay(day: ScheduleDay): string {
  const entries = [
    ...day.continuations.map((continuation) =>
      formatEntry(continuation.item.leg?.arrivalTime, formatContinuation(continuation)),
    ),
    ...day.items.map(formatItem),
  ];
  const heading = [formatDayTitle(day), getDayCaption(day)].filter(Boolean).join(": ");
  return `${heading} (${formatDate(day.id)})\n${entries.join("\n") || t("itinerary.emptyDayReadOnly")}`;
}

export function formatPlanText(trip: DateRange & { name: string }, itinerary: Itinerary): string {
  const dates = [trip.startDate, trip.endDate].map((date) => formatDate(date, "dayMonthYear")).join(" – ");
  return [`${trip.name}\n${dates}`, ...buildSchedule(trip, itinerary).days.map(formatDay)].join("\n\n");
}
