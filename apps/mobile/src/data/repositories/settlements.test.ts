import { loadSampleTrip } from "@dev/samples";
import { createTestServices } from "@dev/testing/services";

import { getDatabase } from "../database";
import { createSettlement, deleteSettlement, listSettlements } from "./settlements";

async function createTripDatabase() {
  const services = await createTestServices();
  const database = getDatabase(services);
  const { id: tripId } = await loadSampleTrip(services);
  return {
    database,
    readSettlements: () => database.read((db) => listSettlements(db, tripId)),
    recordPayment: (amountMinor, now = 1_000) =>
      database.write((context) =>
        createSettlement(
          { ...context, now },
          { tripId, fromId: "b", toId: "a", amountMinor, date: "2027-03-04" },
        ),
      ),
  };
}

test("numbers the ids of repeated equal payments", async () => {
  const { recordPayment, readSettlements } = await createTripDatabase();

  await recordPayment(500);
  await recordPayment(50);
  await recordPayment(500);

  expect(await readSettlements()).toMatchObject([
    { id: "b:a:500:0" },
    { id: "b:a:50:0" },
    { id: "b:a:500:1" },
  ]);
});

test("does not reuse the id of a deleted settlement", async () => {
  const { database, recordPayment, readSettlements } = await createTripDatabase();
  await recordPayment(500);
  const [settlement] = await readSettlements();
  await database.write((context) => deleteSettlement(context, settlement));

  await recordPayment(500);

  expect(await readSettlements()).toMatchObject([{ id: "b:a:500:1" }]);
});

test("lists a new settlement last even if the clock is slow", async () => {
  const { recordPayment, readSettlements } = await createTripDatabase();

  await recordPayment(900, 5_000);
  await recordPayment(100, 1_000);

  expect(await readSettlements()).toMatchObject([{ amountMinor: 900 }, { amountMinor: 100 }]);
});
