import { loadSampleTrip } from "@dev/samples";
import { createTestServices } from "@dev/testing/services";
import { buildExpense } from "@/domain/money/testing/builders";

import { expenses, getDatabase } from "../database";
import { createExpense, deleteExpense, listExpenses, restoreExpense, updateExpense } from "./expenses";

async function createStoredExpense() {
  const services = await createTestServices();
  const database = getDatabase(services);
  const trip = await loadSampleTrip(services);
  const readExpenses = () => database.read((db) => listExpenses(db, trip.id));
  await database.write((context) => createExpense(context, trip, buildExpense({ title: "Phở" })));
  const [expense] = await readExpenses();
  return { database, trip, expense, readExpenses };
}

test("lists the latest date first", async () => {
  const { database, trip, readExpenses } = await createStoredExpense();

  await database.write((context) => createExpense(context, trip, buildExpense({ date: "2027-02-10" })));

  expect(await readExpenses()).toMatchObject([{ date: "2027-03-01" }, { date: "2027-02-10" }]);
});

test("keeps the id when an edit keeps the scope", async () => {
  const { database, expense, readExpenses } = await createStoredExpense();

  await database.write((context) => updateExpense(context, expense, buildExpense({ title: "Bún chả" })));

  expect(await readExpenses()).toMatchObject([{ id: expense.id, title: "Bún chả" }]);
});

test("replaces the record when an edit changes the scope", async () => {
  const { database, expense } = await createStoredExpense();

  await database.write((context) =>
    updateExpense(context, expense, buildExpense({ scope: "personal", title: "Gift" })),
  );

  expect(await database.read((db) => db.select().from(expenses).orderBy(expenses.id))).toMatchObject([
    { scope: "trip", title: "Phở", deleted: true, dirty: true },
    { scope: "personal", title: "Gift", deleted: false, dirty: true },
  ]);
});

test.each(["trip", "personal"])(
  "does not revive a deleted expense that is saved with scope %s",
  async (scope) => {
    const { database, expense, readExpenses } = await createStoredExpense();
    await database.write((context) => deleteExpense(context, expense));

    const isSaved = await database.write((context) =>
      updateExpense(context, expense, buildExpense({ scope })),
    );

    expect(isSaved).toBe(false);
    expect(await readExpenses()).toEqual([]);
  },
);

test("restores a deleted expense under a new id", async () => {
  const { database, expense, readExpenses } = await createStoredExpense();
  await database.write((context) => deleteExpense(context, expense));

  await database.write((context) => restoreExpense(context, expense));

  expect(await readExpenses()).toEqual([{ ...expense, id: expect.not.stringContaining(expense.id) }]);
});

test("writes the currency with an edited amount although another member has changed it", async () => {
  const { database, expense, readExpenses } = await createStoredExpense();
  await database.write(({ db }) => db.update(expenses).set({ currency: "LAK" }));

  await database.write((context) => updateExpense(context, expense, { ...expense, amountMinor: 777 }));

  expect(await readExpenses()).toMatchObject([{ amountMinor: 777, currency: expense.currency }]);
});
