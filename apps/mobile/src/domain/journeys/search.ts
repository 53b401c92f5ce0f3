import { getPathId, type Edge, type Graph } from "./graph";
import { findShortestPath } from "./shortest-path";

/** The best path of a first mode is a detour, and is left out, beyond this ratio to the fastest plus the margin. */
const MAX_DETOUR_RATIO = 1.5;
const DETOUR_MARGIN_MINUTES = 240;

interface PathSearchResult {
  paths: Edge[][];
  /** The closed route that would make the journey possible, or faster. */
  closedEdge: Edge | null;
}

/** Returns every direct route, and the best path by duration, by fare, by changes and for each first mode. */
export function searchPaths(graph: Graph, fromId: string, toId: string): PathSearchResult {
  const pair = { fromId, toId };
  const unrestricted = findShortestPath(graph, { ...pair, criterion: "duration", allowsClosedBorders: true });
  const closedEdge = unrestricted?.edges.find((edge) => edge.isClosed) ?? null;
  const fastest = closedEdge ? findShortestPath(graph, { ...pair, criterion: "duration" }) : unrestricted;
  if (!fastest) return { paths: [], closedEdge };

  const firstEdges = graph.edgesByOrigin.get(fromId)?.filter((edge) => !edge.isClosed) ?? [];
  const otherModes = new Set(firstEdges.map((edge) => edge.route.mode));
  otherModes.delete(fastest.edges[0].route.mode);
  const maxDurationMinutes = fastest.durationMinutes * MAX_DETOUR_RATIO + DETOUR_MARGIN_MINUTES;

  const bestPaths = [
    fastest,
    findShortestPath(graph, { ...pair, criterion: "fare" }),
    findShortestPath(graph, { ...pair, criterion: "changes" }),
    ...[...otherModes].map((firstMode) =>
      findShortestPath(graph, { ...pair, criterion: "duration", firstMode, maxDurationMinutes }),
    ),
  ].flatMap((path) => (path ? [path.edges] : []));
  const directPaths = firstEdges.filter((edge) => edge.to.destinationId === toId).map((edge) => [edge]);
  const pathsById = new Map([...directPaths, ...bestPaths].map((path) => [getPathId(path), path]));
  return { paths: [...pathsById.values()], closedEdge };
}
