import * as fc from "fast-check";

import { listJourneys, searchPaths } from ".";
import { findShortestPath } from "./shortest-path";
import { buildTestGraph } from "./testing/network";

const OPTIONS = { seed: 20_270_109, numRuns: 400 };

const stopArbitrary = fc.constantFrom("a1", "a2", "b1", "b2", "c1", "d1", "d2", "z1", "z2");
const routeArbitrary = fc
  .record({
    from: stopArbitrary,
    to: stopArbitrary,
    mode: fc.constantFrom("bus", "train"),
    durationMin: fc.integer({ min: 20, max: 900 }),
    fareMin: fc.integer({ min: 1, max: 40 }),
    departures: fc.subarray(["00:10", "06:00", "09:45", "13:30", "18:00", "23:50"], { minLength: 1 }),
    borderCrossingId: fc.constantFrom(null, null, null, "closed"),
  })
  .filter(({ from, to }) => from[0] !== to[0]);
const networkArbitrary = fc.record({
  routes: fc
    .array(routeArbitrary, { minLength: 8, maxLength: 20 })
    .map((routes) => routes.map((route, index) => ({ ...route, id: `r${index}` }))),
  utcOffsets: fc.record(Object.fromEntries([..."abcdz"].map((id) => [id, fc.constantFrom(390, 420, 480)]))),
});

function enumeratePaths(routes, visitedIds = ["a"]) {
  if (visitedIds.at(-1) === "z") return [[]];
  return routes
    .filter(
      (route) =>
        route.from[0] === visitedIds.at(-1) && !visitedIds.includes(route.to[0]) && !route.borderCrossingId,
    )
    .flatMap((route) => enumeratePaths(routes, [...visitedIds, route.to[0]]).map((path) => [route, ...path]));
}

/** Scans an explicit two-week timetable, independently of the search's modular arithmetic. */
function computeShortestDuration(path, utcOffsets) {
  const listInstants = (route, dayCount) =>
    Array.from({ length: dayCount }, (_, day) =>
      route.departures.map(
        (time) =>
          (day - 1) * 1440 +
          Number(time.slice(0, 2)) * 60 +
          Number(time.slice(3)) -
          utcOffsets[route.from[0]],
      ),
    ).flat();
  const computeArrival = (start) =>
    path.slice(1).reduce((arrival, route, index) => {
      const changeMinutes = path[index].to === route.from ? 30 : 90;
      return (
        listInstants(route, 14).find((instant) => instant >= arrival + changeMinutes) + route.durationMin
      );
    }, start + path[0].durationMin);
  return Math.min(...listInstants(path[0], 2).map((start) => computeArrival(start) - start));
}

test("finds the duration, fare and leg count that brute force finds", () => {
  const property = fc.property(networkArbitrary, ({ routes, utcOffsets }) => {
    const allPaths = enumeratePaths(routes);
    const journeys = searchPaths(buildTestGraph(routes, utcOffsets), "a", "z").paths.flatMap((path) =>
      listJourneys(path, { date: "2027-03-10", now: 0 }),
    );

    expect({
      durationMinutes: Math.min(...journeys.map((journey) => journey.durationMinutes)),
      fareUsd: Math.min(...journeys.map((journey) => journey.fareUsd)),
      legCount: Math.min(...journeys.map((journey) => journey.legs.length)),
    }).toEqual({
      durationMinutes: Math.min(...allPaths.map((path) => computeShortestDuration(path, utcOffsets))),
      fareUsd: Math.min(...allPaths.map((path) => path.reduce((total, route) => total + route.fareMin, 0))),
      legCount: Math.min(...allPaths.map((path) => path.length)),
    });
  });

  fc.assert(property, OPTIONS);
});

test("finds the fastest path that starts by train, as brute force does", () => {
  const property = fc.property(networkArbitrary, ({ routes, utcOffsets }) => {
    const trainPaths = enumeratePaths(routes).filter(([firstRoute]) => firstRoute.mode === "train");
    const path = findShortestPath(buildTestGraph(routes, utcOffsets), {
      fromId: "a",
      toId: "z",
      criterion: "duration",
      firstMode: "train",
    });

    expect(path?.durationMinutes ?? Infinity).toBe(
      Math.min(...trainPaths.map((trainPath) => computeShortestDuration(trainPath, utcOffsets))),
    );
  });

  fc.assert(property, OPTIONS);
});
