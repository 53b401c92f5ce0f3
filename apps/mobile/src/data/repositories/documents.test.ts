import { loadSampleTrip } from "@dev/samples";
import { createTestServices } from "@dev/testing/services";

import { documents, expenses, getDatabase, insertRecords, items } from "../database";
import { addDocument, addPassport, readDocuments, readVaultItems } from "../documents/testing/records";
import { deleteDocument, updateDocument } from "./documents";
import { appendItems } from "./itinerary";
import { attachVaultItem, deleteVaultItem, listLinkedVaultItems, updateVaultItem } from "./vault";

async function createDevice(accountId = null) {
  const services = await createTestServices();
  const trip = await loadSampleTrip(services, { trip: { accountId } });
  return { services, database: getDatabase(services), tripId: trip.id };
}

function linkItemAndReceipt(database, { tripId, id }) {
  const expense = {
    tripId,
    id: "expense",
    amountMinor: 100,
    currency: "USD",
    rateToBase: "1",
    category: "food",
    date: "2027-03-04",
    scope: "trip",
    payerId: "a",
    splitMode: "equal",
    shares: [],
    isRefund: false,
    createdBy: "a",
    createdAt: 1,
    receiptDocumentId: id,
  };
  return database.write(async (context) => {
    await appendItems(context, tripId, [{ dayId: "2027-03-04", kind: "text", title: "Bus", documentId: id }]);
    await insertRecords(context, expenses, [expense]);
  });
}

function readLinks(database) {
  return database.read(async (db) => [
    (await db.select().from(items))[0].documentId,
    (await db.select().from(expenses))[0].receiptDocumentId,
  ]);
}

describe("visibility", () => {
  test.each([true, false])(
    "a change to isPrivate=%s in a synced trip is a tombstone and a new row",
    async (isPrivate) => {
      const { services, database, tripId } = await createDevice("account");
      const key = await addDocument(services, tripId, { isPrivate: !isPrivate });

      const newId = await database.write((context) => updateDocument(context, key, { isPrivate }));

      expect(await database.read((db) => db.select().from(documents))).toMatchObject([
        { id: key.id, deleted: true, dirty: true, isPrivate: !isPrivate },
        { id: newId, deleted: false, isPrivate, uploadState: "local" },
      ]);
    },
  );

  test("a document whose file is not downloaded stays shared", async () => {
    const { services, database, tripId } = await createDevice("account");
    const key = await addDocument(services, tripId);
    await database.write(({ db }) => db.update(documents).set({ localPath: null }));

    await database.write((context) => updateDocument(context, key, { isPrivate: true }));

    expect(await readDocuments(services, tripId)).toMatchObject([{ id: key.id, isPrivate: false }]);
  });

  test("item and receipt links follow the new id", async () => {
    const { services, database, tripId } = await createDevice("account");
    const key = await addDocument(services, tripId);
    await linkItemAndReceipt(database, key);

    const newId = await database.write((context) => updateDocument(context, key, { isPrivate: true }));

    expect(await readLinks(database)).toEqual([newId, newId]);
  });

  test("a change in a local trip keeps the id", async () => {
    const { services, database, tripId } = await createDevice();
    const key = await addDocument(services, tripId);

    await database.write((context) => updateDocument(context, key, { isPrivate: true }));

    expect(await readDocuments(services, tripId)).toMatchObject([{ id: key.id, isPrivate: true }]);
  });
});

describe("vault", () => {
  test("an attached item is private", async () => {
    const { services, tripId } = await createDevice("account");

    await addPassport(services, [tripId]);

    expect(await readDocuments(services, tripId)).toMatchObject([{ title: "Passport", isPrivate: true }]);
  });

  test("attaching an item twice creates one document", async () => {
    const { services, tripId } = await createDevice();

    await addPassport(services, [tripId, tripId]);

    expect(await readDocuments(services, tripId)).toHaveLength(1);
  });

  test("attaching after a detach uses a new id", async () => {
    const { services, database, tripId } = await createDevice("account");
    const itemId = await addPassport(services, [tripId]);
    const [link] = await readDocuments(services, tripId);
    await database.write((context) => deleteDocument(context, link));

    expect(await database.write((context) => attachVaultItem(context, itemId, tripId))).not.toBe(link.id);
  });

  test("deleting an item removes it from every trip", async () => {
    const { services, database, tripId } = await createDevice();
    const otherTrip = await loadSampleTrip(services);
    const itemId = await addPassport(services, [tripId, otherTrip.id]);

    await database.write((context) => deleteVaultItem(context, itemId));

    expect(await database.read((db) => db.select().from(documents))).toMatchObject([
      { deleted: true },
      { deleted: true },
    ]);
  });

  test("deleting an item clears its item and receipt links", async () => {
    const { services, database, tripId } = await createDevice();
    const itemId = await addPassport(services, [tripId]);
    await linkItemAndReceipt(database, (await readDocuments(services, tripId))[0]);

    await database.write((context) => deleteVaultItem(context, itemId));

    expect(await readLinks(database)).toEqual([null, null]);
  });

  test("an edit applies to the item's trip documents", async () => {
    const { services, database, tripId } = await createDevice();
    await addPassport(services, [tripId]);
    const [item] = await readVaultItems(services);

    await database.write((context) =>
      updateVaultItem(context, item, { title: "Visa", type: "other", expiryDate: "2027-06-01" }),
    );

    expect(await readDocuments(services, tripId)).toMatchObject([
      { title: "Visa", type: "other", expiryDate: "2027-06-01" },
    ]);
  });

  test("an item's links omit another account's trip", async () => {
    const { services, database, tripId } = await createDevice("other-account");
    const localTrip = await loadSampleTrip(services, { trip: { name: "Laos" } });
    await addPassport(services, [tripId, localTrip.id]);

    const [{ links }] = await database.read((db) => listLinkedVaultItems(db, "account"));

    expect(links).toMatchObject([{ trip: { name: "Laos" } }]);
  });
});
