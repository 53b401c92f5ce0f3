import { format } from "date-fns/format";
import { t } from "i18next";

import { MINUTES_PER_HOUR, parseLocalDateTime, type DateRange } from "@/domain/dates";
import { groupDigits } from "@/domain/money";

import { countries } from "./en/countries";

const MAX_DISPLAYED_KILOBYTES = 999;
const BYTES_PER_KILOBYTE = 1_024;
const METERS_PER_KILOMETER = 1_000;

const DATE_PATTERNS = {
  weekdayDayMonth: "EEE d MMM",
  dayMonth: "d MMM",
  dayMonthYear: "d MMM yyyy",
  monthYear: "MMM yyyy",
  weekday: "EEE",
  month: "MMM",
  day: "d",
};

/** date-fns always uses the Gregorian calendar, whereas `Intl` follows a Thai device's Buddhist one. */
export function formatDate(date: string, style: keyof typeof DATE_PATTERNS = "weekdayDayMonth"): string {
  return format(parseLocalDateTime(date), DATE_PATTERNS[style]);
}

/** Omits the month that both dates share, and the year if it is the year of `today`. */
export function formatDateRange({ startDate, endDate }: DateRange, today: string): string {
  const end = formatDate(endDate, endDate.slice(0, 4) === today.slice(0, 4) ? "dayMonth" : "dayMonthYear");
  if (startDate === endDate) return end;
  return `${formatDate(startDate, startDate.slice(0, 7) === endDate.slice(0, 7) ? "day" : "dayMonth")} – ${end}`;
}

export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (hours === 0) return t("common.units.minutes", { minutes });
  if (minutes === 0) return t("common.units.hours", { hours });
  return t("common.units.hoursMinutes", { hours, minutes: String(minutes).padStart(2, "0") });
}

export function formatDistance(meters: number): string {
  const roundedMeters = Math.round(meters / 10) * 10;
  if (roundedMeters < METERS_PER_KILOMETER) return t("common.units.meters", { value: roundedMeters });
  const kilometers = meters / METERS_PER_KILOMETER;
  const roundedKilometers = Number(kilometers.toFixed(kilometers < 10 ? 1 : 0));
  return t("common.units.kilometers", { value: groupDigits(String(roundedKilometers)) });
}

export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / BYTES_PER_KILOBYTE);
  if (kilobytes <= MAX_DISPLAYED_KILOBYTES) return t("common.units.kilobytes", { value: kilobytes });
  return t("common.units.megabytes", { value: Number((kilobytes / BYTES_PER_KILOBYTE).toFixed(1)) });
}

export function getCountryName(country: string): string {
  return country in countries ? t(`countries.${country as keyof typeof countries}`) : country;
}

/** Joins the parts of a caption, and omits the empty ones. */
export function joinParts(parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}
