import { buildGraph } from "..";

/** A stop id is its destination's letter with an optional digit. */
export function buildTestGraph(routes, utcOffsets = {}) {
  const stopIds = [...new Set(routes.flatMap((route) => [route.from, route.to]))];
  const network = {
    destinations: stopIds.map(([id]) => ({ id, name: id, utcOffsetMinutes: utcOffsets[id] ?? 420 })),
    stops: stopIds.map((id) => ({ id, name: id, destinationId: id[0] })),
    routes: routes.map(({ from, to, ...fields }) => ({
      id: `${from}-${to}`,
      fromStopId: from,
      toStopId: to,
      mode: "bus",
      durationMin: 60,
      departures: ["08:00"],
      fareMin: 10,
      fareMax: fields.fareMin ?? 10,
      currency: "USD",
      borderCrossingId: null,
      ...fields,
    })),
    borderCrossings: [{ id: "closed", status: "closed" }],
  };
  return buildGraph(network, { perUsd: { USD: "1", VND: "25000" } });
}
