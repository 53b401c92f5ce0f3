import { addDays, MINUTES_PER_DAY, parseMinuteOfDay } from "../dates";
import type { ItemLeg, ItineraryItem } from "./types";

type LegTiming = Pick<ItemLeg, "from" | "to" | "arrivalTime" | "arrivalDayOffset">;

export function getCheckOutDate({ dayId, nightCount }: Pick<ItineraryItem, "dayId" | "nightCount">): string {
  return addDays(dayId, nightCount ?? 1);
}

export function getArrivalDate({ dayId, leg }: Pick<ItineraryItem, "dayId" | "leg">): string {
  return addDays(dayId, leg?.arrivalDayOffset ?? 0);
}

export function isOvernightLeg({ leg }: Pick<ItineraryItem, "leg">): boolean {
  return leg !== null && leg.arrivalDayOffset > 0;
}

/**
 * Returns the elapsed minutes between the two local times, or null if either is missing. The result is
 * negative if the arrival precedes the departure. An endpoint without a destination shares the other's zone.
 */
export function computeLegDurationMinutes(departureTime: string | null, leg: LegTiming): number | null {
  if (departureTime === null || leg.arrivalTime === null) return null;
  const [origin, destination] = [leg.from?.destination, leg.to?.destination];
  const zoneDifference = origin && destination ? destination.utcOffsetMinutes - origin.utcOffsetMinutes : 0;
  const arrivalMinute = leg.arrivalDayOffset * MINUTES_PER_DAY + parseMinuteOfDay(leg.arrivalTime);
  return arrivalMinute - parseMinuteOfDay(departureTime) - zoneDifference;
}

/** Returns 1 if a same-day arrival would precede the departure, else 0. */
export function inferArrivalDayOffset(departureTime: string | null, leg: LegTiming): number {
  return (computeLegDurationMinutes(departureTime, { ...leg, arrivalDayOffset: 0 }) ?? 0) < 0 ? 1 : 0;
}
