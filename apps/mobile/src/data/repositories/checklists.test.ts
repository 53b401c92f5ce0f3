import { loadSampleTrip } from "@dev/samples";
import { createTestServices } from "@dev/testing/services";

import { checklistItems, getDatabase } from "../database";
import {
  appendChecklistItems,
  createChecklist,
  deleteChecklist,
  listChecklists,
  moveChecklistItem,
  toggleChecklistPrivacy,
} from "./checklists";

async function createList() {
  const services = await createTestServices();
  const database = getDatabase(services);
  const { id: tripId } = await loadSampleTrip(services);
  const items = [..."ABC"].map((text) => ({ text, isDone: text === "B" }));
  await database.write((context) =>
    createChecklist(context, { tripId, kind: "packing", title: "Packing", isPrivate: false, items }),
  );
  const readLists = () => database.read((db) => listChecklists(db, tripId));
  return { database, readLists, list: (await readLists())[0] };
}

test("moves the last item to the first position", async () => {
  const { database, list, readLists } = await createList();

  await database.write((context) => moveChecklistItem(context, { items: list.items, from: 2, to: 0 }));

  expect((await readLists())[0].items.map((item) => item.text)).toEqual(["C", "A", "B"]);
});

test("queues one record for a move", async () => {
  const { database, list, readLists } = await createList();
  await database.write(({ db }) => db.update(checklistItems).set({ dirty: false }));

  await database.write((context) => moveChecklistItem(context, { items: list.items, from: 0, to: 1 }));

  expect((await readLists())[0].items.filter((item) => item.dirty)).toMatchObject([{ text: "A" }]);
});

test("restores a deleted list with its ticks", async () => {
  const { database, list, readLists } = await createList();
  await database.write((context) => deleteChecklist(context, list));

  await database.write((context) => createChecklist(context, list));

  expect((await readLists())[0].items.map((item) => item.isDone)).toEqual([false, true, false]);
});

test("leaves only tombstones shared when a list becomes private", async () => {
  const { database, list } = await createList();

  await database.write((context) => toggleChecklistPrivacy(context, list));

  const rows = await database.read((db) => db.select().from(checklistItems));
  expect(rows.filter((row) => !row.isPrivate).map((row) => row.deleted)).toEqual([true, true, true]);
});

test("a privacy change keeps an item that was added after the list was read", async () => {
  const { database, list, readLists } = await createList();
  await database.write((context) => appendChecklistItems(context, list, [{ text: "D", isDone: false }]));

  await database.write((context) => toggleChecklistPrivacy(context, list));

  expect((await readLists())[0].items.map((item) => item.text)).toEqual(["A", "B", "C", "D"]);
});
