import { t } from "i18next";

import type { ItineraryItem } from "@/domain/itinerary";
import type { Reminder } from "@/domain/reminders";
import { formatDate, getCountryName } from "@/i18n";
import type { LocalNotification } from "@/services";

type NotificationContent = Pick<LocalNotification, "title" | "body" | "path">;

function buildDepartureContent(
  tripId: string,
  item: ItineraryItem,
  documentIds: readonly string[],
): NotificationContent {
  const { title, time, leg, dayId } = item;
  const documentId = documentIds.find((id) => id === item.documentId);
  const sentences = [
    leg?.from && t("reminders.departure.origin", { name: leg.from.name }),
    time === null && t("reminders.departure.confirmTime"),
    t(documentId ? "reminders.departure.ticket" : "reminders.departure.plan"),
  ];
  return {
    title:
      time === null
        ? t("reminders.departure.untimedTitle", { title })
        : t("reminders.departure.timedTitle", { title, time }),
    body: sentences.filter(Boolean).join(" "),
    path: documentId ? `/trips/${tripId}/document/${documentId}` : `/trips/${tripId}/itinerary?date=${dayId}`,
  };
}

/** `documentIds` are the trip's existing documents; an item can still name a deleted one. */
export function buildNotification(
  tripId: string,
  reminder: Reminder,
  documentIds: readonly string[],
): LocalNotification {
  const content =
    reminder.type === "departure"
      ? buildDepartureContent(tripId, reminder.item, documentIds)
      : {
          title: t("reminders.visaEnd.title", {
            count: reminder.remainingDayCount,
            country: getCountryName(reminder.country),
          }),
          body: t("reminders.visaEnd.body", { date: formatDate(reminder.lastPermittedDate) }),
          path: `/trips/${tripId}/check`,
        };
  return { id: `${tripId}:${reminder.id}`, triggerTime: reminder.triggerTime, ...content };
}
