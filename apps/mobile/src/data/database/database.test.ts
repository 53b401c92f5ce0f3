import { loadSampleTrip } from "@dev/samples";
import { createTestServices, openMemorySqlite } from "@dev/testing/services";

import { deleteRecords, getDatabase, items, updateRecord } from ".";
import { applyMigrations } from "./migrate";

async function createItem() {
  const services = await createTestServices();
  const database = getDatabase(services);
  await loadSampleTrip(services, { items: [{ dayId: "2027-03-01", kind: "text", title: "Original" }] });
  const readItem = async () => (await database.read((db) => db.select().from(items)))[0];
  return { database, readItem, item: await readItem() };
}

test("rolls back every statement of a failed write", async () => {
  const { database, item, readItem } = await createItem();

  const write = database.write(async (context) => {
    await updateRecord(context, items, item, { title: "Changed" });
    throw new Error("disk is full");
  });

  await expect(write).rejects.toThrow("disk is full");
  expect((await readItem()).title).toBe("Original");
});

test("gives an edit a later updatedAt than a version from a fast clock", async () => {
  const { database, item, readItem } = await createItem();
  await database.write(({ db }) => db.update(items).set({ updatedAt: 4_000_000_000_000 }));

  await database.write((context) => updateRecord(context, items, item, { title: "Changed" }));

  expect((await readItem()).updatedAt).toBe(4_000_000_000_001);
});

test("does not edit a tombstone", async () => {
  const { database, item } = await createItem();
  await database.write((context) => deleteRecords(context, items, item.tripId, [item.id]));

  expect(await database.write((context) => updateRecord(context, items, item, { title: "Changed" }))).toBe(
    false,
  );
});

test("reports the written tables after a commit", async () => {
  const { database, item } = await createItem();
  const listener = jest.fn();
  database.subscribe(listener);

  await database.write((context) => updateRecord(context, items, item, { title: "Changed" }));

  expect(listener.mock.calls).toEqual([[new Set(["items"])]]);
});

test("runs a read while an earlier read is in progress", async () => {
  const { database, readItem } = await createItem();
  void database.read(() => new Promise(() => {}));

  expect((await readItem()).title).toBe("Original");
});

test("starts a write only after every earlier read", async () => {
  const { database, item } = await createItem();
  const slowRead = database.read(async (db) => {
    await new Promise((resolve) => setTimeout(resolve));
    return db.select({ title: items.title }).from(items);
  });
  void database.read(async () => {});

  await database.write((context) => updateRecord(context, items, item, { title: "Changed" }));

  expect(await slowRead).toEqual([{ title: "Original" }]);
});

test("starts a read only after an earlier write", async () => {
  const { database, item, readItem } = await createItem();

  void database.write((context) => updateRecord(context, items, item, { title: "Changed" }));

  expect((await readItem()).title).toBe("Changed");
});

test("applies only the pending migrations to stored data", async () => {
  const executeSql = await openMemorySqlite();
  const migrations = [
    "CREATE TABLE t (a)--> statement-breakpoint INSERT INTO t VALUES (1)",
    "ALTER TABLE t ADD b DEFAULT 2",
  ];
  await applyMigrations(executeSql, migrations.slice(0, 1));

  await applyMigrations(executeSql, migrations);

  expect(await executeSql("SELECT * FROM t", [])).toEqual([[1, 2]]);
});

test("leaves no part of a failed migration", async () => {
  const executeSql = await openMemorySqlite();

  await expect(
    applyMigrations(executeSql, ["CREATE TABLE t (a)--> statement-breakpoint INVALID"]),
  ).rejects.toThrow("syntax error");

  expect(await executeSql("SELECT name FROM sqlite_master", [])).toEqual([]);
});
