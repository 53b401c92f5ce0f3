import type { DateRange } from "../dates";
import { getArrivalDate } from "../itinerary";
import type { TripStop } from "../trip-route";
import type { LegItem, TripOutline } from "./types";

/** The time between entering a country and leaving it. */
export interface CountryStay {
  /** The country and the ordinal of the entry (`TH:2`), so that it survives a change of dates. */
  id: string;
  country: string;
  /** From the entry day to the exit day. Null for a country of the trip that the plan does not reach yet. */
  range: DateRange | null;
}

interface CountrySegment extends DateRange {
  country: string;
}

/** Excludes the days spent on an overnight flight from or to a place outside the catalog. */
function excludeLongHaulDays(trip: DateRange, legItems: readonly LegItem[]): DateRange {
  const [first, last] = [legItems.at(0), legItems.at(-1)];
  const isInbound =
    first?.leg.mode === "flight" && !first.leg.from?.destination && first.dayId === trip.startDate;
  const isOutbound =
    last?.leg.mode === "flight" && !last.leg.to?.destination && getArrivalDate(last) >= trip.endDate;
  const startDate = isInbound ? getArrivalDate(first) : trip.startDate;
  const endDate = isOutbound ? last.dayId : trip.endDate;
  return startDate <= endDate ? { startDate, endDate } : trip;
}

/** Land borders close at night, so a night bus crosses on its arrival day. A flight exits on its departure day. */
function getExitDate(nextStop: TripStop, legItems: readonly LegItem[]): string {
  const flight = legItems.find(
    (item) =>
      item.leg.mode === "flight" &&
      item.leg.to?.destination?.id === nextStop.destination.id &&
      getArrivalDate(item) === nextStop.startDate,
  );
  return flight?.dayId ?? nextStop.startDate;
}

function listSegments(stops: readonly TripStop[], legItems: readonly LegItem[]): CountrySegment[] {
  const segments: CountrySegment[] = [];
  for (const stop of stops) {
    const { destination, startDate, endDate } = stop;
    const segment = segments.at(-1);
    if (segment?.country === destination.country) {
      segment.endDate = endDate;
      continue;
    }
    if (segment) segment.endDate = getExitDate(stop, legItems);
    segments.push({ country: destination.country, startDate, endDate });
  }
  return segments;
}

function createStays(segments: readonly CountrySegment[]): CountryStay[] {
  const entryCounts = new Map<string, number>();
  return segments.map(({ country, startDate, endDate }) => {
    const entryCount = (entryCounts.get(country) ?? 0) + 1;
    entryCounts.set(country, entryCount);
    // Overlapping legs can put the exit before the entry.
    return {
      id: `${country}:${entryCount}`,
      country,
      range: { startDate, endDate: endDate < startDate ? startDate : endDate },
    };
  });
}

/** Returns the stays in travel order. The day of a border crossing counts in both countries. */
export function listCountryStays(
  trip: TripOutline,
  stops: readonly TripStop[],
  legItems: readonly LegItem[],
): CountryStay[] {
  const { startDate, endDate } = excludeLongHaulDays(trip, legItems);
  if (stops.length === 0 && trip.countries.length === 1)
    return createStays([{ country: trip.countries[0], startDate, endDate }]);

  const segments = listSegments(stops, legItems);
  const unplannedCountries = trip.countries.filter(
    (country) => !segments.some((segment) => segment.country === country),
  );
  // While a country is unplanned, the days before the first stop and after the last may belong to it.
  if (segments.length > 0 && unplannedCountries.length === 0) {
    segments[0].startDate = startDate;
    segments[segments.length - 1].endDate = endDate;
  }
  return [
    ...createStays(segments),
    ...unplannedCountries.map((country) => ({ id: `${country}:1`, country, range: null })),
  ];
}
