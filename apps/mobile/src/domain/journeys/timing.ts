import { MINUTES_PER_DAY } from "../dates";
import type { Edge } from "./graph";

// An instant is a count of minutes from 00:00 UTC on the travel date. Every route runs daily.

const SAME_STOP_CHANGE_MINUTES = 30;
const OTHER_STOP_CHANGE_MINUTES = 90;

export function getMinuteOfDay(minutes: number): number {
  return ((minutes % MINUTES_PER_DAY) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

/** Returns the instants at which `edge` leaves on the travel date, in its origin's time zone. */
export function listDepartureInstants(edge: Edge): number[] {
  return edge.departureMinutes.map((minute) => minute - edge.from.destination.utcOffsetMinutes);
}

/** Returns the first departure of `next` that a traveller can make after arriving by `previous`. */
export function findConnectingDeparture(previous: Edge, arrivalInstant: number, next: Edge): number {
  const readyInstant =
    arrivalInstant + (previous.to === next.from ? SAME_STOP_CHANGE_MINUTES : OTHER_STOP_CHANGE_MINUTES);
  const readyMinute = getMinuteOfDay(readyInstant + next.from.destination.utcOffsetMinutes);
  const departureMinute =
    next.departureMinutes.find((minute) => minute >= readyMinute) ??
    next.departureMinutes[0] + MINUTES_PER_DAY;
  return readyInstant + departureMinute - readyMinute;
}
