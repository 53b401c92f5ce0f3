import { isDateInRange, type DateRange } from "./dates";

/** The fields of a country guide that the holiday rule reads. */
export interface HolidayCalendar {
  country: string;
  holidays: { date: string; name: string; isMajor: boolean; festival: string | null; note: string | null }[];
}

export interface MajorHoliday {
  country: string;
  date: string;
  name: string;
  /** The effect on travel. */
  note: string | null;
}

/** Returns the first major holiday that one of `countries` has within `range`. */
export function findMajorHoliday(
  calendars: readonly HolidayCalendar[],
  countries: readonly string[],
  range: DateRange,
): MajorHoliday | null {
  for (const country of new Set(countries)) {
    const holiday = calendars
      .find((calendar) => calendar.country === country)
      ?.holidays.find(({ date, isMajor }) => isMajor && isDateInRange(date, range));
    if (holiday)
      return { country, date: holiday.date, name: holiday.festival ?? holiday.name, note: holiday.note };
  }
  return null;
}
