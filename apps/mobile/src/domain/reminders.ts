import { addDays, isDateInRange, MS_PER_MINUTE, parseLocalDateTime, parseZonedDateTime } from "./dates";
import { resolveItemZones, type ItineraryItem, type ScheduleDay, type TimeZone } from "./itinerary";
import type { VisaStay } from "./trip-validation";

const DEPARTURE_LEAD_MINUTES = 90;
const FLIGHT_LEAD_MINUTES = 180;
const EVENING_REMINDER_TIME = "19:00";
const VISA_REMINDER_TIME = "09:00";
const VISA_LEAD_DAY_COUNTS = [7, 1];

export type Reminder = {
  /** Unique within a trip. */
  id: string;
  /** Milliseconds since the epoch. */
  triggerTime: number;
} & (
  | { type: "departure"; item: ItineraryItem }
  | { type: "visaEnd"; country: string; lastPermittedDate: string; remainingDayCount: number }
);

/** A null `zone` stands for the device's time zone. */
function computeTimestamp(date: string, time: string, zone: TimeZone | null): number {
  if (!zone) return parseLocalDateTime(date, time).getTime();
  return parseZonedDateTime(date, time, zone.utcOffsetMinutes);
}

/** A day whose first leg has no departure time gets one reminder on the evening before. */
export function listDepartureReminders(days: ScheduleDay[], countries: string[]): Reminder[] {
  const zonedLegs = resolveItemZones(days, countries).filter(({ item }) => item.leg);
  return zonedLegs.flatMap(({ item, startZone }, index) => {
    const { id, dayId, time, leg } = item;
    if (time === null && zonedLegs[index - 1]?.item.dayId === dayId) return [];
    const leadMinutes = leg?.mode === "flight" ? FLIGHT_LEAD_MINUTES : DEPARTURE_LEAD_MINUTES;
    const triggerTime =
      time === null
        ? computeTimestamp(addDays(dayId, -1), EVENING_REMINDER_TIME, startZone)
        : computeTimestamp(dayId, time, startZone) - leadMinutes * MS_PER_MINUTE;
    return { type: "departure", id: `departure:${id}`, triggerTime, item };
  });
}

/** Omits a reminder that falls outside the planned stay. */
export function listVisaReminders(stays: readonly VisaStay[]): Reminder[] {
  return stays.flatMap(({ id, country, range, limit }) => {
    if (!range || !limit) return [];
    const { lastPermittedDate } = limit;
    return VISA_LEAD_DAY_COUNTS.flatMap((remainingDayCount): Reminder[] => {
      const date = addDays(lastPermittedDate, -remainingDayCount);
      if (!isDateInRange(date, range)) return [];
      const triggerTime = computeTimestamp(date, VISA_REMINDER_TIME, null);
      return [
        {
          type: "visaEnd",
          id: `visaEnd:${id}:${remainingDayCount}`,
          triggerTime,
          country,
          lastPermittedDate,
          remainingDayCount,
        },
      ];
    });
  });
}
