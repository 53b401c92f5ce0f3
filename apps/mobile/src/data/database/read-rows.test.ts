import { loadSampleTrip } from "@dev/samples";
import { createTestServices } from "@dev/testing/services";

import { expenses, getDatabase, items, matchLiveRecords, readRows } from ".";

async function readSampleRows(table, sampleOptions) {
  const services = await createTestServices();
  const trip = await loadSampleTrip(services, sampleOptions);
  return getDatabase(services).read(async (db) => ({
    rows: await readRows(db, table, { where: matchLiveRecords(table, trip.id), orderBy: [table.id] }),
    selectedRows: await db.select().from(table).orderBy(table.id),
  }));
}

test.each([
  ["items", items, 100],
  ["expenses", expenses, 200],
])("returns the same %s as a plain select", async (_name, table, rowCount) => {
  const { rows, selectedRows } = await readSampleRows(table, { kind: "usual" });

  expect(rows).toHaveLength(rowCount);
  expect(rows).toEqual(selectedRows);
});

test.each(['Phở "bò" \\ 🍜\n', "[1, 2]", "007", "null"])("keeps the text %j as text", async (title) => {
  const { rows } = await readSampleRows(items, { items: [{ dayId: "2027-03-01", kind: "text", title }] });

  expect(rows[0].title).toBe(title);
});
