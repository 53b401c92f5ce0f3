import { findCountryArrival, findFirstLocation, listStopDestinations, listTripStops } from "./trip-route";

const formatDay = (day) => `2027-03-0${day}`;
const buildDestination = (id) => ({ id, name: id, lat: 20, lon: 105 });
const buildDay = (day, id) => ({ id: formatDay(day), destination: buildDestination(id) });

function buildLeg(day, fromId, toId, arrivalDayOffset = 0) {
  const [from, to] = [fromId, toId].map((id) => ({ destination: buildDestination(id) }));
  return { dayId: formatDay(day), leg: { mode: "bus", from, to, arrivalDayOffset } };
}

function listStopIds({ days = [], items = [] }) {
  return listTripStops({ days, items }).map(({ destination }) => destination.id);
}

describe("listTripStops", () => {
  test("merges consecutive days in one destination", () => {
    const days = [buildDay(1, "hanoi"), buildDay(2, "hanoi"), buildDay(3, "hanoi")];

    expect(listTripStops({ days, items: [] })).toMatchObject([
      { startDate: "2027-03-01", endDate: "2027-03-03" },
    ]);
  });

  test.each(["hanoi", "hue"])("orders a travel day that is named %s by its leg", (destinationId) => {
    const itinerary = { days: [buildDay(1, destinationId)], items: [buildLeg(1, "hanoi", "hue")] };

    expect(listStopIds(itinerary)).toEqual(["hanoi", "hue"]);
  });

  test("dates an overnight arrival on the next day", () => {
    const stops = listTripStops({ days: [], items: [buildLeg(1, "hanoi", "sa-pa", 1)] });

    expect(stops[1]).toMatchObject({ startDate: "2027-03-02", arrivalMode: "bus" });
  });

  test("includes the change of an overnight connection", () => {
    const days = [buildDay(1, "hanoi"), buildDay(2, "sa-pa")];
    const items = [buildLeg(1, "hanoi", "lao-cai", 1), buildLeg(2, "lao-cai", "sa-pa")];

    expect(listStopIds({ days, items })).toEqual(["hanoi", "lao-cai", "sa-pa"]);
  });

  test("locates an unnamed day by its places", () => {
    const items = [{ dayId: formatDay(1), place: { destination: buildDestination("hue") } }];

    expect(listStopIds({ items })).toEqual(["hue"]);
  });

  test("counts a return as another stop but not another destination", () => {
    const stops = listTripStops({
      days: [buildDay(1, "hanoi"), buildDay(2, "hue"), buildDay(3, "hanoi")],
      items: [],
    });

    expect([stops.length, listStopDestinations(stops).length]).toEqual([3, 2]);
  });
});

describe("findFirstLocation", () => {
  const buildPinItem = (day) => ({ dayId: formatDay(day), place: { name: "Homestay", lat: 22, lon: 104 } });

  test("prefers the first day's destination to an item on that day", () => {
    expect(findFirstLocation({ days: [buildDay(1, "hue")], items: [buildPinItem(1)] }, ["TH"]).id).toBe(
      "hue",
    );
  });

  test("uses a located item that precedes every destination", () => {
    expect(findFirstLocation({ days: [buildDay(2, "hue")], items: [buildPinItem(1)] }, ["VN"])).toEqual({
      id: null,
      name: "Homestay",
      lat: 22,
      lon: 104,
    });
  });

  test.each([
    [["TH", "LA"], "bangkok"],
    [[], "hanoi"],
  ])("falls back from an empty plan in %j to %s", (countries, expectedId) => {
    expect(findFirstLocation({ days: [], items: [] }, countries).id).toBe(expectedId);
  });
});

test.each([
  [1, null],
  [4, { country: "VN", date: "2027-03-02" }],
  [5, { country: "LA", date: "2027-03-05" }],
])("finds the last arrival in a country by day %i", (day, expected) => {
  const stops = [
    [2, "VN"],
    [3, "VN"],
    [5, "LA"],
  ].map(([startDay, country]) => ({ startDate: formatDay(startDay), destination: { country } }));

  expect(findCountryArrival(stops, formatDay(day))).toEqual(expected);
});
