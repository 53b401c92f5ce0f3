import { formatIsoDate } from "./dates";
import { buildItem } from "./itinerary/testing/builders";
import { listDepartureReminders, listVisaReminders } from "./reminders";
import { buildContext, buildGuide, buildLeg } from "./trip-validation/testing/builders";

function listTriggerTimes(...items) {
  return listDepartureReminders(buildContext({ items }).plan.days, []).map(
    ({ triggerTime }) => new Date(triggerTime),
  );
}

function listVisaDates(endDate, stampDates = {}) {
  const { visaStays } = buildContext({
    trip: { countries: ["TH"], endDate },
    guides: [buildGuide("TH")],
    stampDates,
  });
  return listVisaReminders(visaStays).map(({ triggerTime }) => formatIsoDate(triggerTime));
}

test("triggers 90 minutes before a departure, in the origin's time zone", () => {
  expect(listTriggerTimes(buildLeg("2027-03-02", "gilimanuk", "banyuwangi", { time: "10:00" }))).toEqual([
    new Date("2027-03-02T08:30+08:00"),
  ]);
});

test("triggers 3 hours before a flight", () => {
  expect(listTriggerTimes(buildLeg("2027-03-02", "hanoi", "hue", { time: "10:00", mode: "flight" }))).toEqual(
    [new Date("2027-03-02T07:00+07:00")],
  );
});

test("triggers once on the evening before a day of untimed legs", () => {
  expect(
    listTriggerTimes(buildLeg("2027-03-02", "hanoi", "hue"), buildLeg("2027-03-02", "hue", "hoi-an")),
  ).toEqual([new Date("2027-03-01T19:00+07:00")]);
});

test("has no reminder for an item that is not a leg", () => {
  expect(listTriggerTimes(buildItem("museum", "2027-03-02", { time: "10:00" }))).toEqual([]);
});

test("triggers 7 days and 1 day before the last permitted date", () => {
  expect(listVisaDates("2027-04-04")).toEqual(["2027-03-23", "2027-03-29"]);
});

test("follows the stamped date", () => {
  expect(listVisaDates("2027-04-04", { "TH:1": "2027-03-15" })).toEqual(["2027-03-08", "2027-03-14"]);
});

test("has no visa reminder after the planned exit", () => {
  expect(listVisaDates("2027-03-22")).toEqual([]);
});
