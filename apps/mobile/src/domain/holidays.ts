import { getDayOffset, isDateInRange, type DateRange } from "./dates";

const UPCOMING_DAY_COUNT = 365;

interface HolidayDay {
  date: string;
  name: string;
  isMajor: boolean;
  festival: string | null;
  note: string | null;
}

export interface HolidayPeriod extends DateRange {
  name: string;
  /** The effect on travel; null unless the holiday is major. */
  note: string | null;
}

/** Joins consecutive days of one holiday, and keeps the periods of the year from `today`. `days` is sorted by date. */
export function listUpcomingHolidays(days: readonly HolidayDay[], today: string): HolidayPeriod[] {
  const periods: HolidayPeriod[] = [];
  const latestPeriods = new Map<string, HolidayPeriod>();
  for (const { date, name, festival, note } of days) {
    const holidayName = festival ?? name;
    const period = latestPeriods.get(holidayName);
    if (period && getDayOffset(period.endDate, date) <= 1) {
      period.endDate = date;
      period.name = holidayName;
    } else {
      const newPeriod = { name, note, startDate: date, endDate: date };
      periods.push(newPeriod);
      latestPeriods.set(holidayName, newPeriod);
    }
  }
  return periods.filter(
    ({ startDate, endDate }) => endDate >= today && getDayOffset(today, startDate) < UPCOMING_DAY_COUNT,
  );
}

/** The fields of a country guide that the holiday rule reads. */
export interface HolidayCalendar {
  country: string;
  holidays: HolidayDay[];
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
