import { addDays, isDateInRange, listDates, type DateRange } from "../dates";
import { getCheckOutDate, isOvernightLeg } from "./timing";
import type { Itinerary, ItineraryDay, ItineraryItem } from "./types";

function hasDayContent(day: ItineraryDay | undefined): boolean {
  return Boolean(day?.title ?? day?.destination);
}

/** A shift is offered when a trip with a plan starts on another date, unless it only gains days. */
export function canShiftPlan({ days, items }: Itinerary, oldRange: DateRange, newRange: DateRange): boolean {
  const isExtension = newRange.startDate <= oldRange.startDate && newRange.endDate >= oldRange.endDate;
  if (isExtension || newRange.startDate === oldRange.startDate) return false;
  const plannedDates = [
    ...items.map((item) => item.dayId),
    ...days.filter(hasDayContent).map((day) => day.id),
  ];
  return plannedDates.some((date) => isDateInRange(date, oldRange));
}

/** Returns the items of `oldRange` that fall outside `newRange` once shifted by `dayOffset`. */
export function listDisplacedItems(
  items: ItineraryItem[],
  oldRange: DateRange,
  newRange: DateRange,
  dayOffset: number,
): ItineraryItem[] {
  return items.filter(
    ({ dayId }) => isDateInRange(dayId, oldRange) && !isDateInRange(addDays(dayId, dayOffset), newRange),
  );
}

/** Returns the day records to write so that the titles and destinations of `range` move by `dayOffset`. */
export function computeShiftedDays(
  days: ItineraryDay[],
  range: DateRange,
  dayOffset: number,
): ItineraryDay[] {
  const daysById = new Map(days.map((day) => [day.id, day]));
  const affectedDates = new Set(listDates(range).flatMap((date) => [date, addDays(date, dayOffset)]));
  return [...affectedDates]
    .map((id) => {
      const sourceDate = addDays(id, -dayOffset);
      const source = isDateInRange(sourceDate, range) ? daysById.get(sourceDate) : undefined;
      return { id, title: source?.title ?? null, destination: source?.destination ?? null };
    })
    .filter((day) => hasDayContent(day) || hasDayContent(daysById.get(day.id)));
}

interface ExtraNightChanges {
  /** The overnight leg of the date and the items after it, which move to the inserted day. */
  postponedItems: ItineraryItem[];
  extendedStays: ItineraryItem[];
}

/** Returns what changes on and before `date` when a day is inserted after it. */
export function computeExtraNightChanges(items: ItineraryItem[], date: string): ExtraNightChanges {
  const dayItems = items.filter((item) => item.dayId === date);
  const departureIndex = dayItems.findIndex(isOvernightLeg);
  const postponedItems = departureIndex === -1 ? [] : dayItems.slice(departureIndex);

  const stays = items.filter(
    (item) => item.kind === "stay" && item.dayId <= date && !postponedItems.includes(item),
  );
  const currentStays = stays.filter((stay) => getCheckOutDate(stay) > date);
  // The stay that ends on `date` is extended only if `date` has no other stay and no departing leg.
  const hasDeparted = dayItems.some((item) => item.leg !== null && !postponedItems.includes(item));
  if (currentStays.length > 0 || hasDeparted) return { postponedItems, extendedStays: currentStays };
  return { postponedItems, extendedStays: stays.filter((stay) => getCheckOutDate(stay) === date) };
}
