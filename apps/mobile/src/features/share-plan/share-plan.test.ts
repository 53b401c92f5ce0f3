import ICAL from "ical.js";

import { buildItem, buildLeg, TRIP } from "@/domain/itinerary/testing/builders";

import { formatPlanCalendar } from "./calendar";
import { formatPlanText } from "./plan-text";

const FERRY = buildItem("Ferry", "2027-03-01", { kind: "transport", time: "10:00", leg: buildLeg() });
const HOSTEL = buildItem("Hostel", "2027-03-01", { kind: "stay", nightCount: 1 });

function exportEvents(items, trip = TRIP) {
  const text = formatPlanCalendar(trip, { days: [], items }, new Date("2027-02-01T00:00Z"));
  return new ICAL.Component(ICAL.parse(text))
    .getAllSubcomponents("vevent")
    .map((event) => new ICAL.Event(event));
}

const listInstants = ({ startDate, endDate }) =>
  [startDate, endDate].map((time) => time.toJSDate().toISOString());

describe("calendar", () => {
  test("a leg leaves and arrives in the zones of its ends", () => {
    expect(listInstants(exportEvents([FERRY])[0])).toEqual([
      "2027-03-01T02:00:00.000Z",
      "2027-03-01T02:45:00.000Z",
    ]);
  });

  test("an overnight leg ends on its arrival day", () => {
    const [event] = exportEvents([{ ...FERRY, leg: buildLeg({ arrivalDayOffset: 1 }) }]);

    expect(event.endDate.toString()).toBe("2027-03-02T09:45:00");
  });

  test("a timed item lasts an hour in the zone of the trip's country", () => {
    const [event] = exportEvents([buildItem("Pagoda", "2027-03-02", { time: "05:30" })], {
      ...TRIP,
      countries: ["MM"],
    });

    expect(listInstants(event)).toEqual(["2027-03-01T23:00:00.000Z", "2027-03-02T00:00:00.000Z"]);
  });

  test("a time in an unknown zone is floating", () => {
    const [event] = exportEvents([buildItem("Walk", "2027-03-02", { time: "08:00" })], {
      ...TRIP,
      countries: [],
    });

    expect(event.startDate.zone.tzid).toBe("floating");
  });

  test("a stay is an all-day event over its nights", () => {
    const [event] = exportEvents([{ ...HOSTEL, nightCount: 3 }]);

    expect([event.startDate, event.endDate].map(String)).toEqual(["2027-03-01", "2027-03-04"]);
  });

  test("a note with calendar syntax stays text", () => {
    const events = exportEvents([
      buildItem("Phở", "2027-03-01", { note: "Bún, chả; \\\r\nEND:VEVENT\rBEGIN:VEVENT" }),
    ]);

    expect(events.map((event) => event.description)).toEqual(["Bún, chả; \\\nEND:VEVENT\nBEGIN:VEVENT"]);
  });
});

test("the text lists every day with its items", () => {
  const text = formatPlanText(
    { ...TRIP, endDate: "2027-03-03" },
    { days: [{ id: "2027-03-01", title: "To Java", destination: null }], items: [FERRY, HOSTEL] },
  );

  expect(text).toBe(`Hanoi loop
1 Mar 2027 – 3 Mar 2027

Day 1 · To Java (Mon 1 Mar)
• 10:00 Ferry
   45 min · arrives 09:45
   Gilimanuk → Banyuwangi
• Hostel
   1 night · until 2 Mar

Day 2 (Tue 2 Mar)
• Check out · Hostel

Day 3 (Wed 3 Mar)
Nothing planned`);
});
