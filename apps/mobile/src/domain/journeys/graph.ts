import { groupByKey } from "../collections";
import { MINUTES_PER_HOUR, parseMinuteOfDay } from "../dates";
import type { Coordinates } from "../geo";
import type { DestinationRef, TransportMode } from "../itinerary";
import type { RateTable } from "../money";

const LONG_RIDE_MINUTES = 5 * MINUTES_PER_HOUR;

/** The first and last hour at which a route without a timetable is assumed to leave. They are never displayed. */
const ASSUMED_HOURS = { short: [6, 18], long: [7, 10], sleeper: [19, 22] };

interface NetworkStop extends Coordinates {
  id: string;
  name: string;
  destinationId: string;
}

interface NetworkRoute {
  id: string;
  fromStopId: string;
  toStopId: string;
  mode: TransportMode;
  operator: string;
  durationMin: number;
  departures: string[];
  /** Fares are in major units of `currency`. */
  fareMin: number;
  fareMax: number;
  currency: string;
  borderCrossingId: string | null;
  notes: string | null;
  bookable: boolean;
  bookingRef: string | null;
  source: { name: string; url: string | null; date: string | null } | null;
  isEstimate: boolean;
}

export interface Network {
  destinations: DestinationRef[];
  stops: NetworkStop[];
  routes: NetworkRoute[];
  borderCrossings: { id: string; status: string }[];
}

export interface Stop extends NetworkStop {
  destination: DestinationRef;
}

export interface Edge {
  route: NetworkRoute;
  from: Stop;
  to: Stop;
  /** Sorted local minutes of the day: the timetable's, or else assumed ones. */
  departureMinutes: number[];
  /** The midpoint of the fare range. */
  fareUsd: number;
  isClosed: boolean;
}

export interface Graph {
  edges: Edge[];
  /** Keyed by destination id. */
  edgesByOrigin: Map<string, Edge[]>;
}

function listDepartureMinutes({ departures, mode, durationMin }: NetworkRoute): number[] {
  if (departures.length > 0) return [...departures].sort().map(parseMinuteOfDay);
  const daytimeHours = durationMin < LONG_RIDE_MINUTES ? ASSUMED_HOURS.short : ASSUMED_HOURS.long;
  const [firstHour, lastHour] = mode === "sleeperBus" ? ASSUMED_HOURS.sleeper : daytimeHours;
  return Array.from(
    { length: lastHour - firstHour + 1 },
    (_, index) => (firstHour + index) * MINUTES_PER_HOUR,
  );
}

export function isRouteClosed(
  { borderCrossingId }: NetworkRoute,
  crossings: Network["borderCrossings"],
): boolean {
  return (
    borderCrossingId !== null &&
    crossings.some(({ id, status }) => id === borderCrossingId && status === "closed")
  );
}

export function buildGraph(network: Network, { perUsd }: Pick<RateTable, "perUsd">): Graph {
  const destinations = new Map(network.destinations.map((destination) => [destination.id, destination]));
  const stops = new Map<string, Stop>();
  for (const stop of network.stops) {
    const destination = destinations.get(stop.destinationId);
    if (destination) stops.set(stop.id, { ...stop, destination });
  }

  const edges = network.routes.flatMap((route): Edge[] => {
    const from = stops.get(route.fromStopId);
    const to = stops.get(route.toStopId);
    if (!from || !to) return [];
    const typicalFare = (route.fareMin + route.fareMax) / 2;
    // A fare without an exchange rate cannot be compared, so it never ranks as the cheapest.
    const fareUsd = route.currency in perUsd ? typicalFare / Number(perUsd[route.currency]) : Infinity;
    return [
      {
        route,
        from,
        to,
        fareUsd,
        departureMinutes: listDepartureMinutes(route),
        isClosed: isRouteClosed(route, network.borderCrossings),
      },
    ];
  });
  return { edges, edgesByOrigin: groupByKey(edges, (edge) => edge.from.destinationId) };
}

export function getPathId(path: Edge[]): string {
  return path.map((edge) => edge.route.id).join(",");
}

/** Returns null unless every route of `pathId` exists, is open and starts where the previous one ends. */
export function resolvePath(graph: Graph, pathId: string): Edge[] | null {
  const path: Edge[] = [];
  for (const routeId of pathId.split(",")) {
    const previous = path.at(-1);
    const candidates = previous ? graph.edgesByOrigin.get(previous.to.destinationId) : graph.edges;
    const edge = candidates?.find(({ route }) => route.id === routeId);
    if (!edge || edge.isClosed) return null;
    path.push(edge);
  }
  return path;
}
