import { buildItem, buildLeg } from "@/domain/itinerary/testing/builders";

import { deleteRecords, items } from "../database";
import { insertItem, moveItem, saveItem } from "./itinerary-items";
import { saveRide } from "./journeys";
import { createPlan } from "./testing/itinerary";

const DAY_1 = "2027-03-01";
const DAY_2 = "2027-03-02";
const TIMED_ITEMS = [
  buildItem("A", DAY_1, { time: "08:00" }),
  buildItem("B", DAY_1, { time: "12:00" }),
  buildItem("C", DAY_1, { time: "18:00" }),
];

async function editAndListTitles(dayItems, title, changes) {
  const plan = await createPlan({ items: dayItems });
  const item = await plan.readItem(title);
  await plan.write((context) => saveItem(context, item, { ...item, ...changes }));
  return (await plan.readTitlesByDay())[DAY_1];
}

test("appends an item without a time after three timed items", async () => {
  const plan = await createPlan({ items: TIMED_ITEMS });

  await plan.write((context) => insertItem(context, plan.tripId, buildItem("New", DAY_1)));

  expect(await plan.readTitlesByDay()).toEqual({ [DAY_1]: ["A", "B", "C", "New"] });
});

test("inserts a timed item before the first later one", async () => {
  const plan = await createPlan({ items: TIMED_ITEMS });

  await plan.write((context) => insertItem(context, plan.tripId, buildItem("New", DAY_1, { time: "12:00" })));

  expect(await plan.readTitlesByDay()).toEqual({ [DAY_1]: ["A", "B", "New", "C"] });
});

test("moves an item to an index of another day", async () => {
  const plan = await createPlan({ items: [...TIMED_ITEMS, buildItem("D", DAY_2)] });
  const { id } = await plan.readItem("D");

  await plan.write((context) => moveItem(context, plan.tripId, { itemId: id, dayId: DAY_1, index: 1 }));

  expect(await plan.readTitlesByDay()).toEqual({ [DAY_1]: ["A", "D", "B", "C"] });
});

test("a move marks only the moved item for sync", async () => {
  const plan = await createPlan({ items: TIMED_ITEMS });
  const { id } = await plan.readItem("C");
  await plan.write(({ db }) => db.update(items).set({ dirty: false }));

  await plan.write((context) => moveItem(context, plan.tripId, { itemId: id, dayId: DAY_1, index: 0 }));

  expect((await plan.readItinerary()).items).toMatchObject([
    { title: "C", dirty: true },
    { dirty: false },
    { dirty: false },
  ]);
});

test.each([
  ["A", "14:00", ["B", "A", "C"]],
  ["C", "07:00", ["C", "A", "B"]],
])("an edit that puts %s out of order at %s moves it by time", async (title, time, expectedTitles) => {
  expect(await editAndListTitles(TIMED_ITEMS, title, { time })).toEqual(expectedTitles);
});

test("an item that gets its first time moves by time", async () => {
  const dayItems = [...TIMED_ITEMS, buildItem("D", DAY_1)];

  expect(await editAndListTitles(dayItems, "D", { time: "09:00" })).toEqual(["A", "D", "B", "C"]);
});

test.each(["09:00", "12:00", null])(
  "an edit to time=%s, which is in order, keeps the index",
  async (time) => {
    const dayItems = [TIMED_ITEMS[0], buildItem("Untimed", DAY_1), TIMED_ITEMS[1]];

    expect(await editAndListTitles(dayItems, "A", { time })).toEqual(["A", "Untimed", "B"]);
  },
);

test("an edit of the title keeps a manual order that is not by time", async () => {
  expect(await editAndListTitles([...TIMED_ITEMS].reverse(), "C", { title: "C2" })).toEqual(["C2", "B", "A"]);
});

test("a ride that is saved again with another departure moves by time", async () => {
  const ride = buildItem("Bus", DAY_1, { time: "07:00", leg: buildLeg({ routeId: "route-1" }) });
  const plan = await createPlan({ items: [ride, ...TIMED_ITEMS] });

  await plan.write((context) => saveRide(context, plan.tripId, { ...ride, time: "22:00" }));

  expect(await plan.readTitlesByDay()).toEqual({ [DAY_1]: ["A", "B", "C", "Bus"] });
});

test("an edit of the day inserts the item there in time order", async () => {
  const plan = await createPlan({ items: [...TIMED_ITEMS, buildItem("D", DAY_2)] });
  const { id } = await plan.readItem("D");

  await plan.write((context) =>
    saveItem(context, { tripId: plan.tripId, id }, buildItem("D", DAY_1, { time: "13:00" })),
  );

  expect(await plan.readTitlesByDay()).toEqual({ [DAY_1]: ["A", "B", "D", "C"] });
});

test("saving an item that was deleted meanwhile keeps the edit", async () => {
  const plan = await createPlan({ items: [buildItem("A", DAY_1)] });
  const { id } = await plan.readItem("A");
  await plan.write((context) => deleteRecords(context, items, plan.tripId, [id]));

  await plan.write((context) => saveItem(context, { tripId: plan.tripId, id }, buildItem("A2", DAY_1)));

  expect(await plan.readTitlesByDay()).toEqual({ [DAY_1]: ["A2"] });
});

test("an edit of the title keeps a time that another member set meanwhile", async () => {
  const plan = await createPlan({ items: [buildItem("A", DAY_1)] });
  const item = await plan.readItem("A");
  await plan.write(({ db }) => db.update(items).set({ time: "09:00" }));

  await plan.write((context) => saveItem(context, item, { ...item, title: "A2" }));

  expect(await plan.readItem("A2")).toMatchObject({ time: "09:00" });
});

test("a move by time keeps a title that another member set meanwhile", async () => {
  const plan = await createPlan({ items: TIMED_ITEMS });
  const item = await plan.readItem("A");
  await plan.write((context) => saveItem(context, item, { ...item, title: "A2" }));

  await plan.write((context) => saveItem(context, item, { ...item, time: "23:00" }));

  expect(await plan.readTitlesByDay()).toEqual({ [DAY_1]: ["B", "C", "A2"] });
});
