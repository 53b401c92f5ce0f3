import {
  getArrivalDate,
  isOvernightLeg,
  type ItineraryItem,
  type ScheduleDay,
  type TransportMode,
} from "../../itinerary";
import type { RuleContext } from "../context";
import { findDestinationOn } from "../plan";
import type { Finding } from "../types";

const NIGHT_RIDE_MODES: TransportMode[] = ["sleeperBus", "bus", "train", "ferry"];
const EARLIEST_NIGHT_DEPARTURE = "20:00";
const EARLIEST_SLEEPER_DEPARTURE = "17:00";

/** Without an arrival time, the departure decides, unless the day is planned to end at the leg's destination. */
function isNightRide(item: ItineraryItem, day: ScheduleDay): boolean {
  const { leg, time } = item;
  if (isOvernightLeg(item)) return true;
  if (!leg || leg.arrivalTime !== null || !NIGHT_RIDE_MODES.includes(leg.mode)) return false;
  if (day.destination && day.destination.id === leg.to?.destination?.id) return false;
  if (leg.mode === "sleeperBus") return time === null || time >= EARLIEST_SLEEPER_DEPARTURE;
  return time !== null && time >= EARLIEST_NIGHT_DEPARTURE;
}

/** Checks the night that starts on `day`. */
export function isNightCovered(day: ScheduleDay): boolean {
  return (
    day.items.some((item) => item.kind === "stay" || isNightRide(item, day)) ||
    day.continuations.some(({ type }) => type === "night")
  );
}

function groupConsecutiveDays(days: ScheduleDay[]): ScheduleDay[][] {
  const groups: ScheduleDay[][] = [];
  for (const day of days) {
    const group = groups.at(-1);
    if (group?.at(-1)?.dayNumber === day.dayNumber - 1) group.push(day);
    else groups.push([day]);
  }
  return groups;
}

export function findMissingLodging({ plan, today }: RuleContext): Finding<"missingLodging">[] {
  if (plan.isEmpty) return [];
  const multiNightItems = plan.legItems.filter(({ leg }) => leg.arrivalDayOffset > 1);
  // The last day of a trip has no night.
  const uncoveredDays = plan.days
    .slice(0, -1)
    .filter((day) => !isNightCovered(day))
    .filter(({ id }) => !multiNightItems.some((item) => item.dayId < id && id < getArrivalDate(item)));

  return groupConsecutiveDays(uncoveredDays).flatMap((group) => {
    const dates = group.map(({ id }) => id).filter((date) => date >= today);
    if (dates.length === 0) return [];
    return {
      type: "missingLodging",
      // The id includes past nights, so that a dismissal lasts while the days pass.
      id: `missingLodging:${group[0].id}:${group.length}`,
      severity: "warning",
      date: dates[0],
      nightDestinations: dates.map((date) => findDestinationOn(plan, date)),
    };
  });
}
