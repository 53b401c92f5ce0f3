import { getSampleDestination } from "@dev/samples/itinerary-catalog";
import { buildSampleLeg } from "@dev/samples/itinerary-entries";
import { buildItem } from "@/domain/itinerary/testing/builders";

import { items } from "../database";
import { createPlan } from "./testing/itinerary";
import { changeTripDates, insertExtraNight } from "./trip-dates";

const HANOI = getSampleDestination("hanoi");
const FULL_PLAN = [1, 2, 3, 4, 5].map((day) => buildItem(`Day ${day}`, `2027-03-0${day}`));
const LATER_RANGE = { startDate: "2027-03-10", endDate: "2027-03-12" };

const changeDates = (plan, change) => plan.write((context) => changeTripDates(context, plan.tripId, change));
const addNight = (plan, date) => plan.write((context) => insertExtraNight(context, plan.tripId, date));
const readIds = (plan, titles) => Promise.all(titles.map(async (title) => (await plan.readItem(title)).id));
const buildStay = (title, dayId, nightCount) => buildItem(title, dayId, { kind: "stay", nightCount });
const buildRide = (title, dayId, arrivalDayOffset) =>
  buildItem(title, dayId, { kind: "transport", leg: buildSampleLeg("hanoi", "sa-pa", { arrivalDayOffset }) });

describe("changeTripDates", () => {
  test("a shift moves the items that no longer fit to the end of the last day", async () => {
    const plan = await createPlan({ items: FULL_PLAN });
    const displacedItems = { ids: await readIds(plan, ["Day 4", "Day 5"]), action: "move" };

    await changeDates(plan, { range: LATER_RANGE, shouldShiftPlan: true, displacedItems });

    expect(await plan.readTitlesByDay()).toEqual({
      "2027-03-10": ["Day 1"],
      "2027-03-11": ["Day 2"],
      "2027-03-12": ["Day 3", "Day 4", "Day 5"],
    });
  });

  test("items before a later start move to the top of the first day", async () => {
    const plan = await createPlan({ items: FULL_PLAN.slice(0, 3) });
    const displacedItems = { ids: await readIds(plan, ["Day 1", "Day 2"]), action: "move" };

    await changeDates(plan, {
      range: { startDate: "2027-03-03", endDate: "2027-03-05" },
      shouldShiftPlan: false,
      displacedItems,
    });

    expect(await plan.readTitlesByDay()).toEqual({ "2027-03-03": ["Day 1", "Day 2", "Day 3"] });
  });

  test("deletes only the items that the traveller was asked about", async () => {
    const plan = await createPlan({ items: FULL_PLAN.slice(3) });
    const displacedItems = { ids: await readIds(plan, ["Day 4"]), action: "delete" };

    await changeDates(plan, { range: LATER_RANGE, shouldShiftPlan: true, displacedItems });

    expect(await plan.readTitlesByDay()).toEqual({ "2027-03-14": ["Day 5"] });
  });

  test("a shift to earlier dates crosses the end of a month", async () => {
    const plan = await createPlan({ items: FULL_PLAN.slice(0, 2) });

    await changeDates(plan, {
      range: { startDate: "2027-02-28", endDate: "2027-03-04" },
      shouldShiftPlan: true,
    });

    expect(await plan.readTitlesByDay()).toEqual({ "2027-02-28": ["Day 1"], "2027-03-01": ["Day 2"] });
  });

  test("a shift carries day titles along and clears the vacated dates", async () => {
    const plan = await createPlan({ days: [{ id: "2027-03-01", title: "Arrive", destination: HANOI }] });

    await changeDates(plan, { range: LATER_RANGE, shouldShiftPlan: true });

    expect((await plan.readItinerary()).days).toMatchObject([
      { id: "2027-03-01", title: null, destination: null },
      { id: "2027-03-10", title: "Arrive", destination: { id: "hanoi" } },
    ]);
  });

  test("a shift marks the items for sync", async () => {
    const plan = await createPlan({ items: FULL_PLAN.slice(0, 1) });
    await plan.write(({ db }) => db.update(items).set({ dirty: false }));

    await changeDates(plan, { range: LATER_RANGE, shouldShiftPlan: true });

    expect(await plan.readItem("Day 1")).toMatchObject({ dirty: true });
  });
});

describe("insertExtraNight", () => {
  test("moves the later days one day on", async () => {
    const plan = await createPlan({ items: FULL_PLAN.slice(1, 3) });

    await addNight(plan, "2027-03-02");

    expect(await plan.readTitlesByDay()).toEqual({ "2027-03-02": ["Day 2"], "2027-03-04": ["Day 3"] });
  });

  test("lengthens the trip from its last day", async () => {
    const plan = await createPlan({});

    await addNight(plan, "2027-03-05");

    expect(await plan.readRange()).toEqual({ startDate: "2027-03-01", endDate: "2027-03-06" });
  });

  test("gives the new day the same destination and no title", async () => {
    const plan = await createPlan({
      days: [
        { id: "2027-03-01", title: "Arrive", destination: HANOI },
        { id: "2027-03-02", title: "Trek", destination: getSampleDestination("sa-pa") },
      ],
    });

    await addNight(plan, "2027-03-01");

    expect((await plan.readItinerary()).days.slice(1)).toMatchObject([
      { id: "2027-03-02", title: null, destination: { id: "hanoi" } },
      { id: "2027-03-03", title: "Trek", destination: { id: "sa-pa" } },
    ]);
  });

  test("does not restore the title and destination of a removed day", async () => {
    const plan = await createPlan({ days: [{ id: "2027-03-06", title: "Fly home", destination: HANOI }] });

    await addNight(plan, "2027-03-05");

    expect((await plan.readItinerary()).days).toMatchObject([{ title: null, destination: null }]);
  });

  test("extends only the stay that covers the night", async () => {
    const plan = await createPlan({
      items: [
        buildStay("Before", "2027-03-01", 1),
        buildStay("Now", "2027-03-02", 2),
        buildStay("After", "2027-03-04", 1),
      ],
    });

    await addNight(plan, "2027-03-02");

    expect((await plan.readItinerary()).items.map((item) => item.nightCount)).toEqual([1, 3, 1]);
  });

  test("replaces a night ride with another night in the same bed", async () => {
    const plan = await createPlan({
      items: [buildStay("Hostel", "2027-03-01", 1), buildRide("Sleeper", "2027-03-02", 1)],
    });

    await addNight(plan, "2027-03-02");

    expect((await plan.readItinerary()).items).toMatchObject([
      { nightCount: 2 },
      { title: "Sleeper", dayId: "2027-03-03" },
    ]);
  });

  test("does not extend a stay in a town that was left that day", async () => {
    const plan = await createPlan({
      items: [buildStay("Hostel", "2027-03-01", 1), buildRide("Van", "2027-03-02", 0)],
    });

    await addNight(plan, "2027-03-02");

    expect(await plan.readItem("Hostel")).toMatchObject({ nightCount: 1 });
  });

  test("refuses a 121st day", async () => {
    const plan = await createPlan({ trip: { startDate: "2027-01-01", endDate: "2027-04-30" } });

    await expect(addNight(plan, "2027-01-01")).rejects.toThrow("MAX_TRIP_DAYS=120");
  });
});
