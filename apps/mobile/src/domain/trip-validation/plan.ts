import { isDateInRange } from "../dates";
import {
  buildSchedule,
  clipItinerary,
  type DestinationRef,
  type Itinerary,
  type ScheduleDay,
} from "../itinerary";
import { listTripStops, type TripStop } from "../trip-route";
import { listCountryStays, type CountryStay } from "./country-stays";
import type { LegItem, TripOutline } from "./types";

/** The views of an itinerary that several rules share. Records dated outside the trip are excluded. */
export interface Plan {
  days: ScheduleDay[];
  legItems: LegItem[];
  stops: TripStop[];
  countryStays: CountryStay[];
  isEmpty: boolean;
}

export function buildPlan(trip: TripOutline, itinerary: Itinerary): Plan {
  const { days } = buildSchedule(trip, itinerary);
  const { items } = clipItinerary(itinerary, trip);
  const legItems = items.filter((item): item is LegItem => item.leg !== null);
  const stops = listTripStops({ days, items });
  return {
    days,
    legItems,
    stops,
    countryStays: listCountryStays(trip, stops, legItems),
    isEmpty: items.length === 0 && stops.length === 0,
  };
}

/** Returns the last destination reached by the end of `date`, or null if no country stay includes that date. */
export function findDestinationOn({ stops, countryStays }: Plan, date: string): DestinationRef | null {
  if (!countryStays.some(({ range }) => range && isDateInRange(date, range))) return null;
  return (stops.findLast((stop) => stop.startDate <= date) ?? stops.at(0))?.destination ?? null;
}
