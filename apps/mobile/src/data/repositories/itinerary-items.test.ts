import { buildItem } from "@/domain/itinerary/testing/builders";

import { deleteRecords, items } from "../database";
import { insertItem, moveItem, saveItem } from "./itinerary-items";
import { createPlan } from "./testing/itinerary";

const DAY_1 = "2027-03-01";
const DAY_2 = "2027-03-02";
const TIMED_ITEMS = [
  buildItem("A", DAY_1, { time: "08:00" }),
  buildItem("B", DAY_1, { time: "12:00" }),
  buildItem("C", DAY_1, { time: "18:00" }),
];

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

test("an edit keeps the item's index", async () => {
  const plan = await createPlan({ items: TIMED_ITEMS });
  const { id } = await plan.readItem("A");

  await plan.write((context) =>
    saveItem(context, { tripId: plan.tripId, id }, buildItem("A2", DAY_1, { time: "23:00" })),
  );

  expect(await plan.readTitlesByDay()).toEqual({ [DAY_1]: ["A2", "B", "C"] });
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
