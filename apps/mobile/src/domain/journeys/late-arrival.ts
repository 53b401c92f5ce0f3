import { addDays, getDayOffset } from "../dates";
import type { TripStop } from "../trip-route";
import { listJourneys, type Journey } from "./schedule";

export interface LateArrival {
  /** The stop that the journey reaches after its `startDate`. */
  stop: TripStop;
  /** The same departure on the date that arrives as planned; null if it has passed or the plan leaves later. */
  earlierJourney: Journey | null;
}

/**
 * Returns null unless `journey` is still under way at the end of the first day of a stop that has no transport.
 * `departureIndex` is the journey's index in `listJourneys`, and `now` is in milliseconds.
 */
export function findLateArrival(
  { legs }: Journey,
  departureIndex: number,
  stops: readonly TripStop[],
  now: number,
): LateArrival | null {
  const { departure } = legs[0];
  const { arrival, to } = legs[legs.length - 1];
  const stopIndex = stops.findIndex(
    ({ destination, arrivalMode, startDate }, index) =>
      index > 0 &&
      arrivalMode === null &&
      destination.id === to.destination.id &&
      departure.date <= startDate &&
      startDate < arrival.date,
  );
  if (stopIndex === -1) return null;

  const stop = stops[stopIndex];
  const date = addDays(stop.startDate, -getDayOffset(departure.date, arrival.date));
  const earlierJourney = listJourneys(legs, { date, now })[departureIndex];
  const isAvailable = earlierJourney.legs[0].departure.date === date && date >= stops[stopIndex - 1].endDate;
  return { stop, earlierJourney: isAvailable ? earlierJourney : null };
}
