import { t } from "i18next";

import type { Member } from "@/data/repositories/members";
import type { Trip } from "@/data/repositories/trips";
import { countDays, type DateRange } from "@/domain/dates";
import { formatDateRange } from "@/i18n";

export function formatTripDates(trip: DateRange, today: string): string {
  return `${formatDateRange(trip, today)} · ${t("common.units.days", { count: countDays(trip) })}`;
}

/** Returns "You" for the traveller on this device, else the member's name. */
export function getMemberLabel({ id, displayName }: Pick<Member, "id" | "displayName">, trip: Trip): string {
  return id === trip.selfMemberId ? t("common.you") : displayName;
}
