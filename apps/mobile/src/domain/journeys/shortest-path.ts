import TinyQueue from "tinyqueue";

import type { Edge, Graph, Stop } from "./graph";
import { findConnectingDeparture, getMinuteOfDay, listDepartureInstants } from "./timing";

/** A path from the origin whose last ride is `edge`. */
interface Label {
  edge: Edge;
  previous: Label | null;
  arrivalInstant: number;
  durationMinutes: number;
  fareUsd: number;
  legCount: number;
}

interface Criterion {
  compareLabels(first: Label, second: Label): number;
  /** Whether `settled`, which ranks no worse, makes every continuation of `candidate` from its stop redundant. */
  isDominated(candidate: Label, settled: Label): boolean;
}

const CRITERIA = {
  duration: {
    compareLabels: (first, second) =>
      first.durationMinutes - second.durationMinutes || first.legCount - second.legCount,
    // A slower path can arrive at a better time of day, unless the faster one could have waited for it.
    isDominated: (candidate, settled) =>
      settled.durationMinutes + getMinuteOfDay(candidate.arrivalInstant - settled.arrivalInstant) <=
      candidate.durationMinutes,
  },
  fare: {
    compareLabels: (first, second) =>
      first.fareUsd - second.fareUsd || first.durationMinutes - second.durationMinutes,
    isDominated: () => true,
  },
  changes: {
    compareLabels: (first, second) =>
      first.legCount - second.legCount || first.durationMinutes - second.durationMinutes,
    isDominated: () => true,
  },
} satisfies Record<string, Criterion>;

interface PathQuery {
  fromId: string;
  toId: string;
  criterion: keyof typeof CRITERIA;
  firstMode?: string;
  maxDurationMinutes?: number;
  allowsClosedBorders?: boolean;
}

interface ShortestPath {
  edges: Edge[];
  durationMinutes: number;
}

function createLabel(edge: Edge, departureInstant: number, previous: Label | null): Label {
  const arrivalInstant = departureInstant + edge.route.durationMin;
  return {
    edge,
    previous,
    arrivalInstant,
    durationMinutes: previous
      ? previous.durationMinutes + arrivalInstant - previous.arrivalInstant
      : edge.route.durationMin,
    fareUsd: (previous?.fareUsd ?? 0) + edge.fareUsd,
    legCount: (previous?.legCount ?? 0) + 1,
  };
}

function listEdges(label: Label | null): Edge[] {
  return label ? [...listEdges(label.previous), label.edge] : [];
}

/** Dijkstra's algorithm over stops, between the destinations `fromId` and `toId`. */
export function findShortestPath(graph: Graph, query: PathQuery): ShortestPath | null {
  const { fromId, toId, firstMode, maxDurationMinutes = Infinity, allowsClosedBorders = false } = query;
  const { compareLabels, isDominated }: Criterion = CRITERIA[query.criterion];
  const queue = new TinyQueue<Label>([], compareLabels);
  const settledLabels = new Map<Stop, Label[]>();

  const listUsableEdges = (destinationId: string): Edge[] =>
    graph.edgesByOrigin
      .get(destinationId)
      ?.filter((edge) => (allowsClosedBorders || !edge.isClosed) && edge.to.destinationId !== fromId) ?? [];
  const isRedundant = (label: Label): boolean =>
    label.durationMinutes > maxDurationMinutes ||
    (settledLabels.get(label.edge.to)?.some((settled) => isDominated(label, settled)) ?? false);

  for (const edge of listUsableEdges(fromId)) {
    if (firstMode && edge.route.mode !== firstMode) continue;
    for (const instant of listDepartureInstants(edge)) queue.push(createLabel(edge, instant, null));
  }

  for (let label = queue.pop(); label; label = queue.pop()) {
    if (isRedundant(label)) continue;
    const stop = label.edge.to;
    if (stop.destinationId === toId)
      return { edges: listEdges(label), durationMinutes: label.durationMinutes };
    settledLabels.set(stop, [...(settledLabels.get(stop) ?? []), label]);
    for (const edge of listUsableEdges(stop.destinationId)) {
      const nextLabel = createLabel(
        edge,
        findConnectingDeparture(label.edge, label.arrivalInstant, edge),
        label,
      );
      if (!isRedundant(nextLabel)) queue.push(nextLabel);
    }
  }
  return null;
}
