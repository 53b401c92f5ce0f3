import { formatISO } from "date-fns/formatISO";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";

// Dates (`YYYY-MM-DD`) and times (`HH:mm`) are wall-clock strings, and compare correctly as strings.
// Date arithmetic runs in UTC, where every day has the same length.

const MS_PER_DAY = 86_400_000;
export const MS_PER_MINUTE = 60_000;
export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 1_440;

export interface DateRange {
  startDate: string;
  endDate: string;
}

export function parseLocalDateTime(date: string, time = "12:00"): Date {
  return parseISO(`${date}T${time}`);
}

/** Returns the milliseconds since the epoch of a wall-clock time at `utcOffsetMinutes`. */
export function parseZonedDateTime(date: string, time: string, utcOffsetMinutes: number): number {
  return Date.parse(`${date}T${time}:00Z`) - utcOffsetMinutes * MS_PER_MINUTE;
}

/** Returns the local calendar date of `instant`. */
export function formatIsoDate(instant: Date | number): string {
  return formatISO(instant, { representation: "date" });
}

/** Returns the local clock time of `instant`. */
export function formatIsoTime(instant: Date | number): string {
  return lightFormat(instant, "HH:mm");
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}

/** Returns the signed number of days from `fromDate` to `toDate`. */
export function getDayOffset(fromDate: string, toDate: string): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / MS_PER_DAY;
}

/** Counts both the first and the last day. */
export function countDays({ startDate, endDate }: DateRange): number {
  return getDayOffset(startDate, endDate) + 1;
}

export function listDates(range: DateRange): string[] {
  return Array.from({ length: countDays(range) }, (_, index) => addDays(range.startDate, index));
}

export function isDateInRange(date: string, { startDate, endDate }: DateRange): boolean {
  return startDate <= date && date <= endDate;
}

export function clampDate(date: string, { startDate, endDate }: DateRange): string {
  if (date < startDate) return startDate;
  return date > endDate ? endDate : date;
}

export function parseMinuteOfDay(time: string): number {
  const [hours, minutes] = time.split(":").map(Number);
  return hours * MINUTES_PER_HOUR + minutes;
}
