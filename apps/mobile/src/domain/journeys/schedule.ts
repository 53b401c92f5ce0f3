import { addDays, getDayOffset, MINUTES_PER_DAY, MINUTES_PER_HOUR, MS_PER_MINUTE } from "../dates";
import { createDestinationRef, type ItemLeg } from "../itinerary";
import type { Edge, Stop } from "./graph";
import { findConnectingDeparture, getMinuteOfDay, listDepartureInstants } from "./timing";

/** A ride that crosses midnight replaces a bed only if it lasts until this hour. */
const NIGHT_END_MINUTE = 4 * MINUTES_PER_HOUR;

/** A local date and time. `time` is null on a route without a timetable, whose `date` is an estimate. */
export interface StopTime {
  date: string;
  time: string | null;
}

export interface JourneyLeg extends Edge {
  departure: StopTime;
  arrival: StopTime;
  departureInstant: number;
  arrivalInstant: number;
  savesNight: boolean;
}

export interface Journey {
  legs: JourneyLeg[];
  durationMinutes: number;
  fareUsd: number;
  /** False if any leg lacks a timetable, which makes the waits, and so the duration, estimates. */
  isTimed: boolean;
  savesNight: boolean;
}

export interface TravelDate {
  date: string;
  /** The current time in milliseconds. A departure before it moves to the following day. */
  now: number;
}

function scheduleLeg(edge: Edge, date: string, departureInstant: number): JourneyLeg {
  const { durationMin, departures, mode } = edge.route;
  const arrivalInstant = departureInstant + durationMin;
  const localDeparture = departureInstant + edge.from.destination.utcOffsetMinutes;
  const localArrival = arrivalInstant + edge.to.destination.utcOffsetMinutes;
  const nextMidnight = localDeparture - getMinuteOfDay(localDeparture) + MINUTES_PER_DAY;
  const isTimed = departures.length > 0;
  const createStopTime = (localMinutes: number): StopTime => ({
    date: addDays(date, Math.floor(localMinutes / MINUTES_PER_DAY)),
    time: isTimed ? new Date(localMinutes * MS_PER_MINUTE).toISOString().slice(11, 16) : null,
  });
  return {
    ...edge,
    departureInstant,
    arrivalInstant,
    departure: createStopTime(localDeparture),
    arrival: createStopTime(localArrival),
    savesNight: (isTimed || mode === "sleeperBus") && localArrival >= nextMidnight + NIGHT_END_MINUTE,
  };
}

function scheduleJourney(
  [firstEdge, ...laterEdges]: Edge[],
  date: string,
  departureInstant: number,
): Journey {
  let lastLeg = scheduleLeg(firstEdge, date, departureInstant);
  const legs = [lastLeg];
  for (const edge of laterEdges) {
    lastLeg = scheduleLeg(edge, date, findConnectingDeparture(lastLeg, lastLeg.arrivalInstant, edge));
    legs.push(lastLeg);
  }
  return {
    legs,
    durationMinutes: lastLeg.arrivalInstant - departureInstant,
    fareUsd: legs.reduce((total, leg) => total + leg.fareUsd, 0),
    isTimed: legs.every((leg) => leg.departure.time !== null),
    savesNight: legs.some((leg) => leg.savesNight),
  };
}

/** Returns one journey along `path` for each departure of its first route, in the order of the timetable. */
export function listJourneys(path: Edge[], { date, now }: TravelDate): Journey[] {
  const currentInstant = (now - Date.parse(date)) / MS_PER_MINUTE;
  return listDepartureInstants(path[0]).map((instant) =>
    scheduleJourney(path, date, instant < currentInstant ? instant + MINUTES_PER_DAY : instant),
  );
}

export function createItemLeg({ route, from, to, departure, arrival }: JourneyLeg): ItemLeg {
  const createEndpoint = (stop: Stop): ItemLeg["from"] => ({
    name: stop.name,
    destination: createDestinationRef(stop.destination),
  });
  return {
    mode: route.mode,
    from: createEndpoint(from),
    to: createEndpoint(to),
    arrivalTime: arrival.time,
    // A short ride west just after midnight arrives on the previous date, which an item cannot store.
    arrivalDayOffset: Math.max(0, getDayOffset(departure.date, arrival.date)),
    routeId: route.id,
    borderCrossingId: route.borderCrossingId,
  };
}
