import { addDays, getDayOffset, isDateInRange, MINUTES_PER_DAY, parseMinuteOfDay } from "../../dates";
import { getArrivalDate } from "../../itinerary";
import type { TripStop } from "../../trip-route";
import type { RuleContext } from "../context";
import type { Finding, LegItem } from "../types";
import { isNightCovered } from "./lodging";

/** Returns the eve of the arrival if the traveller checks out then and has no bed, which implies a night ride. */
function suggestDepartureDate({ plan, today }: RuleContext, origin: TripStop, stop: TripStop): string {
  const previousDate = addDays(stop.startDate, -1);
  const day = plan.days.find(({ id }) => id === previousDate);
  if (!day || previousDate < today || origin.endDate > previousDate) return stop.startDate;
  const isNightRideImplied =
    day.continuations.some(({ type }) => type === "checkOut") && !isNightCovered(day);
  return isNightRideImplied ? previousDate : stop.startDate;
}

export function findMissingTransport(context: RuleContext): Finding<"missingTransport">[] {
  const { stops, legItems } = context.plan;
  // A leg without a catalog destination accounts for one change of destination on its dates.
  const unmatchedItems = legItems.filter(({ leg }) => !leg.to?.destination);
  const findings: Finding<"missingTransport">[] = [];

  for (const [index, stop] of stops.entries()) {
    if (index === 0 || stop.arrivalMode !== null) continue;
    const origin = stops[index - 1];
    const itemIndex = unmatchedItems.findIndex(({ dayId }) =>
      isDateInRange(dayId, { startDate: origin.endDate, endDate: stop.startDate }),
    );
    if (itemIndex >= 0) unmatchedItems.splice(itemIndex, 1);
    else if (stop.startDate >= context.today) {
      findings.push({
        type: "missingTransport",
        id: `missingTransport:${origin.destination.id}:${stop.destination.id}:${stop.startDate}`,
        severity: "warning",
        date: suggestDepartureDate(context, origin, stop),
        from: origin.destination,
        to: stop.destination,
      });
    }
  }
  return findings;
}

/** A missing time takes its most favourable value, so only a certain overlap is negative. */
function computeConnectionMinutes(previousItem: LegItem, item: LegItem): number {
  const [arrivalZone, departureZone] = [previousItem.leg.to?.destination, item.leg.from?.destination];
  const zoneDifference =
    arrivalZone && departureZone ? departureZone.utcOffsetMinutes - arrivalZone.utcOffsetMinutes : 0;
  return (
    getDayOffset(getArrivalDate(previousItem), item.dayId) * MINUTES_PER_DAY +
    parseMinuteOfDay(item.time ?? "23:59") -
    parseMinuteOfDay(previousItem.leg.arrivalTime ?? "00:00") -
    zoneDifference
  );
}

export function findLegOverlaps({ plan, today }: RuleContext): Finding<"legOverlap">[] {
  const findings: Finding<"legOverlap">[] = [];
  let previousItem: LegItem | null = null;
  for (const item of plan.legItems) {
    if (previousItem && item.dayId >= today && computeConnectionMinutes(previousItem, item) < 0) {
      findings.push({
        type: "legOverlap",
        id: `legOverlap:${previousItem.id}:${item.id}`,
        severity: "error",
        date: item.dayId,
        item,
        previousItem,
      });
    }
    // A leg without an arrival must not hide an overlap between its neighbours.
    if (item.leg.arrivalTime !== null || item.leg.arrivalDayOffset > 0) previousItem = item;
  }
  return findings;
}
