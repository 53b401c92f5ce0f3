import { act, fireEvent, screen } from "expo-router/testing-library";

import { loadSampleTrip } from "@dev/samples";
import { createSourceFile } from "@dev/testing/documents/files";
import { enterText, flushUpdates, pressTestId, renderApp, renderTrip } from "@dev/testing/render-app";
import { createTestServices } from "@dev/testing/services";
import { expenses, getDatabase, trips } from "@/data/database";
import { listDocuments } from "@/data/repositories/documents";
import { listExpenses } from "@/data/repositories/expenses";

import { renderSharedExpense } from "../testing/render-shared-expense";

test("saves one expense when Save is tapped twice", async () => {
  await renderTrip("expenses");
  await pressTestId("add-expense");
  await enterText("expense-amount", "12,50");

  fireEvent.press(screen.getByTestId("form-submit"));
  fireEvent.press(screen.getByTestId("form-submit"));
  await flushUpdates();

  expect(await screen.findAllByTestId("expense-row")).toHaveLength(1);
});

test("lists a saved expense before the expenses have been read again", async () => {
  const services = await createTestServices();
  const { executeSql } = services;
  services.executeSql = jest.fn(executeSql);
  const trip = await loadSampleTrip(services);
  await renderApp(`/trips/${trip.id}/expenses`, services);
  await pressTestId("add-expense");
  await enterText("expense-amount", "12");
  services.executeSql.mockImplementation((sql, params) =>
    /^select .* from "expenses"/.test(sql) ? new Promise(() => {}) : executeSql(sql, params),
  );

  await pressTestId("form-submit");

  expect(await screen.findByTestId("expense-row")).toHaveTextContent(/\$12/);
});

test("saves the values that a link prefills", async () => {
  const { services, trip } = await renderTrip(
    "expense/new?title=Bus&category=transport&amountMinor=350000&currency=VND&date=2027-03-05",
  );

  await pressTestId("form-submit");

  expect(await getDatabase(services).read((db) => listExpenses(db, trip.id))).toMatchObject([
    { title: "Bus", category: "transport", amountMinor: 350_000, currency: "VND", date: "2027-03-05" },
  ]);
});

test("appends three zeros with the 000 key", async () => {
  await renderTrip("expense/new?currency=VND");
  await enterText("expense-amount", "150");

  await pressTestId("thousand-key");

  expect(screen.getByTestId("expense-amount")).toHaveDisplayValue("₫150,000");
});

test("leaves a former member out of a new expense", async () => {
  await renderSharedExpense({ isMiaRemoved: true });
  await pressTestId("add-expense");
  await enterText("expense-amount", "100");

  await pressTestId("form-submit");

  expect(await screen.findByTestId("spent-total")).toHaveTextContent("฿400");
});

test.each([
  ["trip", false],
  ["personal", true],
])("stores the receipt of a %s expense with isPrivate=%s", async (scope, expected) => {
  const { services, trip } = await renderTrip("expense/new?amountMinor=500&currency=USD");
  services.pickFile = async () => createSourceFile("receipt.pdf");
  await pressTestId("expense-receipt");
  await pressTestId("option-file");
  await pressTestId("document-save");

  await pressTestId(`expense-scope-${scope}`);
  await pressTestId("form-submit");

  expect(await getDatabase(services).read((db) => listDocuments(db, trip.id))).toMatchObject([
    { isPrivate: expected },
  ]);
});

test("restores a deleted expense with Undo", async () => {
  await renderSharedExpense();
  await pressTestId("expense-row");
  await enterText("expense-title", "Unsaved title");
  await pressTestId("delete-expense");
  await screen.findByText("No expenses yet");

  await pressTestId("toast-action");

  expect(await screen.findByText("Hostel")).toBeOnTheScreen();
});

test("opens an expense of a read-only trip without a form", async () => {
  await renderSharedExpense({ readOnlyReason: "removed" });

  await pressTestId("expense-row");

  expect(screen.getByTestId("expense-details-screen")).toBeOnTheScreen();
});

test("an edit of the title keeps an amount that another member changed while the form was open", async () => {
  const services = await renderSharedExpense();
  await pressTestId("expense-row");
  await enterText("expense-title", "Dorm");
  await act(() => getDatabase(services).write(({ db }) => db.update(expenses).set({ amountMinor: 120_000 })));

  await pressTestId("form-submit");

  expect(await screen.findByTestId("expense-row")).toHaveTextContent(/Dorm.*฿1,200/);
});

test("Undo restores an amount that another member changed while the form was open", async () => {
  const services = await renderSharedExpense();
  await pressTestId("expense-row");
  await act(() => getDatabase(services).write(({ db }) => db.update(expenses).set({ amountMinor: 120_000 })));
  await pressTestId("delete-expense");

  await pressTestId("toast-action");

  expect(await screen.findByTestId("expense-row")).toHaveTextContent(/฿1,200/);
});

test("explains why the form closes when its trip becomes read-only", async () => {
  const services = await renderSharedExpense();
  await pressTestId("add-expense");
  await enterText("expense-amount", "12");

  await act(() =>
    getDatabase(services).write(({ db }) => db.update(trips).set({ readOnlyReason: "deleted" })),
  );

  expect(await screen.findByText("This trip is now read-only, so nothing was added.")).toBeOnTheScreen();
  expect(await screen.findByTestId("expense-row")).toBeOnTheScreen();
});

test("the form refuses an 81-character title", async () => {
  await renderTrip("expense/new");
  await enterText("expense-title", "x".repeat(81));

  await pressTestId("form-submit");

  expect(screen.getByText("Use 80 characters or fewer.")).toBeOnTheScreen();
});
