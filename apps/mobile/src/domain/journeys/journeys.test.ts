import { buildBookingUrl, compareJourneys, getPathId, listJourneys, resolvePath, searchPaths } from ".";
import { buildTestGraph } from "./testing/network";

const TRAVEL_DATE = { date: "2027-03-10", now: 0 };

const scheduleRoutes = (routes, utcOffsets?) =>
  listJourneys(buildTestGraph(routes, utcOffsets).edges, TRAVEL_DATE)[0];
const searchRoutes = (routes) => searchPaths(buildTestGraph(routes), "a", "z");
const compareRoutes = (routes, filter, travelDate = TRAVEL_DATE) =>
  compareJourneys(searchRoutes(routes.map((route) => ({ from: "a", to: "z", ...route }))).paths, travelDate, {
    sort: "cheapest",
    ...filter,
  });

describe("scheduling", () => {
  test("arrives at 09:45 on a 45-minute ferry that leaves at 10:00 one time zone east", () => {
    const journey = scheduleRoutes([{ from: "a", to: "z", durationMin: 45, departures: ["10:00"] }], {
      a: 480,
    });

    expect(journey).toMatchObject({
      durationMinutes: 45,
      legs: [{ arrival: { date: "2027-03-10", time: "09:45" } }],
    });
  });

  test("arrives on the next day after a night ride", () => {
    const journey = scheduleRoutes([{ from: "a", to: "z", durationMin: 360, departures: ["22:00"] }]);

    expect(journey).toMatchObject({
      savesNight: true,
      legs: [{ arrival: { date: "2027-03-11", time: "04:00" } }],
    });
  });

  test.each([
    ["the same stop", "b", "09:30"],
    ["another stop", "b2", "10:30"],
  ])("allows the change time to %s", (_name, from, expectedTime) => {
    const journey = scheduleRoutes([
      { from: "a", to: "b" },
      { from, to: "z", departures: ["09:29", "09:30", "10:29", "10:30"] },
    ]);

    expect(journey.legs[1].departure.time).toBe(expectedTime);
  });

  test("waits for the next day after the last departure", () => {
    expect(
      scheduleRoutes([
        { from: "a", to: "b" },
        { from: "b", to: "z" },
      ]).legs[1].departure,
    ).toEqual({ date: "2027-03-11", time: "08:00" });
  });

  test("gives a route without a timetable no clock time", () => {
    const journey = scheduleRoutes([{ from: "a", to: "z", departures: [] }]);

    expect(journey).toMatchObject({
      isTimed: false,
      legs: [{ departure: { time: null }, arrival: { time: null } }],
    });
  });

  test("books a later leg for its own date", () => {
    const journey = scheduleRoutes([
      { from: "a", to: "b" },
      { from: "b", to: "z", bookable: true, bookingRef: "hanoi/sapa" },
    ]);

    expect(buildBookingUrl(journey.legs[1], 3)).toBe(
      "https://12go.asia/en/travel/hanoi/sapa?date=2027-03-11&people=3",
    );
  });
});

describe("search", () => {
  test("lists a train connection beside a faster and cheaper direct bus", () => {
    const { paths } = searchRoutes([
      { from: "a", to: "z" },
      { from: "a", to: "b", mode: "train" },
      { from: "b", to: "z", departures: ["10:00"] },
    ]);

    expect(paths.map(getPathId)).toEqual(["a-z", "a-b,b-z"]);
  });

  test("names the closed route that causes a detour", () => {
    const result = searchRoutes([
      { from: "a", to: "z", borderCrossingId: "closed" },
      { from: "a", to: "b" },
      { from: "b", to: "z" },
    ]);

    expect([result.closedEdge.route.id, result.paths.map(getPathId)]).toEqual(["a-z", ["a-b,b-z"]]);
  });

  test("does not ride a route backwards", () => {
    expect(searchRoutes([{ from: "z", to: "a" }])).toEqual({ paths: [], closedEdge: null });
  });

  test.each(["unknown", "a-z", "a-b,a-b"])("does not resolve the path id %s", (pathId) => {
    const graph = buildTestGraph([
      { from: "a", to: "z", borderCrossingId: "closed" },
      { from: "a", to: "b" },
    ]);

    expect(resolvePath(graph, pathId)).toBeNull();
  });
});

describe("comparison", () => {
  const ROUTES = [
    { id: "van", mode: "van", fareMin: 20, durationMin: 300, departures: ["09:00"] },
    { id: "bus", fareMin: 250_000, currency: "VND", durationMin: 400, departures: ["07:00", "22:00"] },
    { id: "untimed", fareMin: 15, durationMin: 350, departures: [] },
  ];

  test.each([
    [{ sort: "cheapest" }, ["bus", "untimed", "van"]],
    [{ sort: "fastest" }, ["van", "untimed", "bus"]],
    [{ sort: "departure" }, ["bus", "van", "untimed"]],
    [{ mode: "van" }, ["van"]],
  ])("applies %j", (filter, expectedIds) => {
    expect(compareRoutes(ROUTES, filter).map(({ legs }) => getPathId(legs))).toEqual(expectedIds);
  });

  test("labels the cheapest and the fastest", () => {
    expect(compareRoutes(ROUTES, {}).map(({ isCheapest, isFastest }) => [isCheapest, isFastest])).toEqual([
      [true, false],
      [false, false],
      [false, true],
    ]);
  });

  test("compares fare ranges by their midpoints", () => {
    const routes = [
      { id: "wide", fareMin: 30, fareMax: 55 },
      { id: "narrow", fareMin: 31, fareMax: 35 },
    ];

    expect(compareRoutes(routes, {}).map(({ legs }) => getPathId(legs))).toEqual(["narrow", "wide"]);
  });

  test("selects the night departure for the overnight filter", () => {
    expect(compareRoutes(ROUTES, { isOvernightOnly: true })).toMatchObject([
      { legs: [{ departure: { time: "22:00" } }] },
    ]);
  });

  test("offers no departure that has already left", () => {
    const options = compareRoutes(
      ROUTES.slice(0, 2),
      {},
      { date: "2027-03-10", now: Date.parse("2027-03-10T14:00+07:00") },
    );

    expect(options.map(({ legs }) => legs[0].departure)).toEqual([
      { date: "2027-03-10", time: "22:00" },
      { date: "2027-03-11", time: "09:00" },
    ]);
  });
});
