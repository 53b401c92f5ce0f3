import { t } from "i18next";

import { countDays, type DateRange } from "@/domain/dates";
import { formatDateRange } from "@/i18n";

export function formatTripDates(trip: DateRange, today: string): string {
  return `${formatDateRange(trip, today)} · ${t("common.units.days", { count: countDays(trip) })}`;
}
