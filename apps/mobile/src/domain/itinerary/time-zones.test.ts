import { buildSchedule } from "./schedule";
import { BALI, buildItem, buildLeg, JAVA, TRIP } from "./testing/builders";
import { resolveItemZones } from "./time-zones";

const listStartZones = ({ days = [], items = [buildItem("Walk")], countries = ["ID"] }) =>
  resolveItemZones(buildSchedule(TRIP, { days, items }).days, countries).map(
    ({ startZone }) => startZone?.timeZone ?? null,
  );

test("items around a leg take the zones of its ends", () => {
  const items = [
    buildItem("Breakfast"),
    buildItem("Ferry", "2027-03-01", { leg: buildLeg() }),
    buildItem("Lunch"),
  ];
  const days = [{ id: "2027-03-01", title: null, destination: JAVA }];

  expect(listStartZones({ days, items })).toEqual(["Asia/Makassar", "Asia/Makassar", "Asia/Jakarta"]);
});

test("a day without a destination keeps the zone of the day before", () => {
  const days = [{ id: "2027-03-01", title: null, destination: BALI }];

  expect(listStartZones({ days, items: [buildItem("Walk", "2027-03-03")] })).toEqual(["Asia/Makassar"]);
});

test.each([
  [["VN", "LA"], "Asia/Ho_Chi_Minh"],
  [["TH", "MY"], null],
  [["ID"], null],
  [[], null],
])("a plan without destinations in %j has the zone %s", (countries, expectedZone) => {
  expect(listStartZones({ countries })).toEqual([expectedZone]);
});

test("a flight from a typed airport has no zone", () => {
  const leg = buildLeg({ mode: "flight", from: { name: "London", destination: null } });

  expect(listStartZones({ items: [buildItem("Flight", "2027-03-01", { leg })], countries: ["VN"] })).toEqual([
    null,
  ]);
});
