import { buildItem } from "./itinerary/testing/builders";
import { listUpcomingItems } from "./today";
import { buildLeg } from "./trip-validation/testing/builders";

const TODAY = "2027-03-04";
const MUSEUM = buildItem("museum", TODAY, { time: "09:00" });
const LAUNDRY = buildItem("laundry", TODAY);
const DINNER = buildItem("dinner", TODAY, { time: "19:00" });
const UNTIMED_BUS = buildLeg(TODAY, "hanoi", "hue");

const listTitles = (items, time) => listUpcomingItems(items, TODAY, time).map(({ item }) => item.title);

test("drops an item 15 minutes after its start", () => {
  expect(listTitles([MUSEUM, DINNER], "09:16")).toEqual(["dinner"]);
});

test("orders timed items by time, whatever their order in the plan", () => {
  expect(listTitles([DINNER, MUSEUM], "08:00")).toEqual(["museum", "dinner"]);
});

test("puts an untimed item after the timed ones", () => {
  expect(listTitles([LAUNDRY, DINNER], "08:00")).toEqual(["dinner", "laundry"]);
});

test("keeps an untimed leg in its position", () => {
  expect(listTitles([MUSEUM, UNTIMED_BUS, DINNER], "08:00")).toEqual(["museum", "hanoi-hue", "dinner"]);
});

test("drops an untimed item once the following timed item has started", () => {
  expect(listTitles([UNTIMED_BUS, DINNER], "19:01")).toEqual(["dinner"]);
});

test("continues with the next day", () => {
  expect(listTitles([DINNER, buildItem("market", "2027-03-05")], "23:00")).toEqual(["market"]);
});

test("keeps yesterday's night ride in progress until it arrives", () => {
  const ride = buildLeg("2027-03-03", "hanoi", "hue", {
    time: "22:00",
    arrivalTime: "08:00",
    arrivalDayOffset: 1,
  });

  expect(listUpcomingItems([ride], TODAY, "07:59")).toMatchObject([{ isInProgress: true }]);
});

test("keeps a leg without an arrival time for 90 minutes", () => {
  expect(listTitles([buildLeg(TODAY, "hanoi", "hue", { time: "08:00" })], "09:30")).toEqual(["hanoi-hue"]);
});
