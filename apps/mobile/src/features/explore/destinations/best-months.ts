import { t } from "i18next";

import { formatDate } from "@/i18n";

const MONTHS_PER_YEAR = 12;

const getNextMonth = (month: number): number => (month % MONTHS_PER_YEAR) + 1;
const formatMonth = (month: number): string =>
  formatDate(`2000-${String(month).padStart(2, "0")}-01`, "month");

/** Joins consecutive months (1 to 12) into ranges, also across the new year. */
export function formatBestMonths(months: number[]): string {
  if (months.length === MONTHS_PER_YEAR) return t("explore.destination.allYear");
  const firstMonths = months.filter((month) => !months.some((other) => getNextMonth(other) === month));
  return firstMonths
    .map((firstMonth) => {
      let lastMonth = firstMonth;
      while (months.includes(getNextMonth(lastMonth))) lastMonth = getNextMonth(lastMonth);
      return [...new Set([firstMonth, lastMonth])].map(formatMonth).join(" – ");
    })
    .join(", ");
}
