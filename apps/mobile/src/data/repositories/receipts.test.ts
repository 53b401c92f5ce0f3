import { loadSampleTrip } from "@dev/samples";
import { createTestServices } from "@dev/testing/services";
import { buildExpense } from "@/domain/money/testing/builders";

import { getDatabase } from "../database";
import { insertDocument, listDocuments } from "./documents";
import { createExpense, listExpenses, updateExpense } from "./expenses";
import { shareImportedReceipt } from "./receipts";

const FILE = { title: "Receipt", mimeType: "image/png", fileName: "a.png", sizeBytes: 1, localPath: "a.png" };

async function createTripWithDocument(fields) {
  const services = await createTestServices();
  const database = getDatabase(services);
  const trip = await loadSampleTrip(services);
  const id = await database.write((context) => insertDocument(context, trip.id, { ...FILE, ...fields }));
  return { database, trip, id, readDocuments: () => database.read((db) => listDocuments(db, trip.id)) };
}

test("keeps a passport private when it is imported as a receipt", async () => {
  const { database, trip, id, readDocuments } = await createTripWithDocument({
    type: "passport",
    isPrivate: true,
  });

  await database.write((context) => shareImportedReceipt(context, { tripId: trip.id, id }));

  expect(await readDocuments()).toMatchObject([{ isPrivate: true }]);
});

test.each([
  ["other", true],
  ["ticket", false],
])("making an expense personal leaves its receipt of type %s with isPrivate=%s", async (type, expected) => {
  const { database, trip, id, readDocuments } = await createTripWithDocument({ type, isPrivate: false });
  const fields = { ...buildExpense(), receiptDocumentId: id };
  await database.write((context) => createExpense(context, trip, fields));
  const [expense] = await database.read((db) => listExpenses(db, trip.id));

  await database.write((context) => updateExpense(context, expense, { ...fields, scope: "personal" }));

  expect(await readDocuments()).toMatchObject([{ isPrivate: expected }]);
});
