import type { Destination, Route, RouteNetwork } from "@/data/content";
import { isRouteClosed } from "@/domain/journeys";

export interface DestinationSuggestion {
  destination: Destination;
  /** The fastest direct route to `destination`. */
  route?: Route;
}

/** Lists the destinations with a direct route from `originId` that crosses no closed border, nearest first. */
export function listDirectDestinations(
  { destinations, stops, routes, borderCrossings }: RouteNetwork,
  originId: string,
): DestinationSuggestion[] {
  const destinationIdsByStop = new Map(stops.map((stop) => [stop.id, stop.destinationId]));
  const departingRoutes = routes
    .filter(
      (route) =>
        destinationIdsByStop.get(route.fromStopId) === originId && !isRouteClosed(route, borderCrossings),
    )
    .sort((first, second) => first.durationMin - second.durationMin);

  const suggestions = new Map<string, DestinationSuggestion>();
  for (const route of departingRoutes) {
    const destination = destinations.find(({ id }) => id === destinationIdsByStop.get(route.toStopId));
    if (destination && !suggestions.has(destination.id))
      suggestions.set(destination.id, { destination, route });
  }
  return [...suggestions.values()];
}
