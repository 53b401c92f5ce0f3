import { getDayOffset, isDateInRange, listDates, type DateRange } from "../dates";
import { getArrivalDate, isOvernightLeg } from "./timing";
import type { Itinerary, ItineraryDay, ItineraryItem } from "./types";

/** The part of a stay or an overnight leg that falls on a later day than its item. */
export type Continuation =
  | { type: "arrival" | "checkOut"; item: ItineraryItem }
  | { type: "night"; item: ItineraryItem; nightNumber: number };

export interface ScheduleDay extends ItineraryDay {
  /** Starts at 1. */
  dayNumber: number;
  items: ItineraryItem[];
  continuations: Continuation[];
}

export interface Schedule {
  /** One for each date of the trip. */
  days: ScheduleDay[];
  /** Items dated outside the trip, such as one that a member added offline while another shortened it. */
  outsideItems: ItineraryItem[];
}

function addStayContinuations(days: ScheduleDay[], item: ItineraryItem): void {
  const checkInIndex = getDayOffset(days[0].id, item.dayId);
  const nightCount = item.nightCount ?? 1;
  for (let offset = 1; offset < nightCount; offset++)
    days[checkInIndex + offset]?.continuations.push({ type: "night", item, nightNumber: offset + 1 });
  days[checkInIndex + nightCount]?.continuations.push({ type: "checkOut", item });
}

export function buildSchedule(range: DateRange, itinerary: Itinerary): Schedule {
  const storedDays = new Map(itinerary.days.map((day) => [day.id, day]));
  const days = listDates(range).map((id, index): ScheduleDay => ({
    id,
    dayNumber: index + 1,
    title: storedDays.get(id)?.title ?? null,
    destination: storedDays.get(id)?.destination ?? null,
    items: [],
    continuations: [],
  }));
  const daysById = new Map(days.map((day) => [day.id, day]));
  const outsideItems: ItineraryItem[] = [];

  for (const item of itinerary.items) {
    (daysById.get(item.dayId)?.items ?? outsideItems).push(item);
    if (item.kind === "stay") addStayContinuations(days, item);
    if (isOvernightLeg(item))
      daysById.get(getArrivalDate(item))?.continuations.push({ type: "arrival", item });
  }
  return { days, outsideItems };
}

/** Omits the records dated outside `range`, such as the day records that remain after a trip is shortened. */
export function clipItinerary({ days, items }: Itinerary, range: DateRange): Itinerary {
  return {
    days: days.filter((day) => isDateInRange(day.id, range)),
    items: items.filter((item) => isDateInRange(item.dayId, range)),
  };
}
