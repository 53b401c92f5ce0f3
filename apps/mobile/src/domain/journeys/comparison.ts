import type { TransportMode } from "../itinerary";
import { convertAtTableRate, convertToMinorUnits, type RateTable } from "../money";
import type { Edge } from "./graph";
import { listJourneys, type Journey, type TravelDate } from "./schedule";

export const JOURNEY_SORTS = ["cheapest", "fastest", "departure"] as const;
const SLEEPING_MODES: TransportMode[] = ["sleeperBus", "train"];
const EARLIEST_PREFERRED_TIME = "05:00";

export interface JourneyFilter {
  sort: (typeof JOURNEY_SORTS)[number];
  /** A journey matches if any leg has this mode. */
  mode: TransportMode | null;
  isOvernightOnly: boolean;
}

export interface JourneyOption extends Journey {
  /** The journey's index in `listJourneys`. */
  departureIndex: number;
  isCheapest: boolean;
  isFastest: boolean;
}

type Comparator = (first: Journey, second: Journey) => number;

function compareByKeys(...getKeys: ((journey: Journey) => number | boolean)[]): Comparator {
  return (first, second) =>
    getKeys.map((getKey) => Number(getKey(first)) - Number(getKey(second))).find(Boolean) ?? 0;
}

const getDuration = (journey: Journey): number => journey.durationMinutes;
const getFare = (journey: Journey): number => journey.fareUsd;
const getDeparture = (journey: Journey): number => journey.legs[0].departureInstant;

const SORT_COMPARATORS: Record<JourneyFilter["sort"], Comparator> = {
  cheapest: compareByKeys(getFare, getDuration),
  fastest: compareByKeys(getDuration, getFare),
  departure: compareByKeys(({ legs }) => legs[0].departure.time === null, getDeparture),
};

/** Prefers the requested date, then short waits, then a night in a berth, then the first departure of the morning. */
function createDepartureComparator(date: string): Comparator {
  return compareByKeys(
    ({ legs }) => legs[0].departure.date !== date,
    getDuration,
    ({ legs }) => !legs.some((leg) => leg.savesNight && SLEEPING_MODES.includes(leg.route.mode)),
    ({ legs }) => (legs[0].departure.time ?? EARLIEST_PREFERRED_TIME) < EARLIEST_PREFERRED_TIME,
    getDeparture,
  );
}

/** Returns the best departure of each path that matches `filter`, sorted and labelled. */
export function compareJourneys(
  paths: Edge[][],
  travelDate: TravelDate,
  filter: JourneyFilter,
): JourneyOption[] {
  const options = paths
    .filter((path) => !filter.mode || path.some((edge) => edge.route.mode === filter.mode))
    .flatMap((path) =>
      listJourneys(path, travelDate)
        .map((journey, departureIndex) => ({ ...journey, departureIndex }))
        .filter((journey) => !filter.isOvernightOnly || journey.savesNight)
        .sort(createDepartureComparator(travelDate.date))
        .slice(0, 1),
    );
  const isBest = (option: Journey, getKey: (journey: Journey) => number): boolean =>
    options.length > 1 && getKey(option) === Math.min(...options.map(getKey));
  return options
    .map((option) => ({
      ...option,
      isCheapest: isBest(option, getFare),
      isFastest: isBest(option, getDuration),
    }))
    .sort(SORT_COMPARATORS[filter.sort]);
}

/** Returns the total of the `bound` fares in minor units of `currency`, or null if `rateTable` lacks a rate. */
export function sumFares(
  path: Edge[],
  bound: "fareMin" | "fareMax",
  currency: string,
  rateTable: RateTable,
): number | null {
  let totalMinor = 0;
  for (const { route } of path) {
    const fareMinor = convertAtTableRate(
      convertToMinorUnits(route[bound], route.currency),
      route.currency,
      currency,
      rateTable,
    );
    if (fareMinor === null) return null;
    totalMinor += fareMinor;
  }
  return totalMinor;
}
