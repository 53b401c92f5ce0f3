import { act, fireEvent, screen } from "expo-router/testing-library";
import { Dimensions } from "react-native";

import { loadSampleTrip } from "@dev/samples";
import { createSourceFile } from "@dev/testing/documents/files";
import { enterText, flushUpdates, pressTestId, renderApp, renderTrip } from "@dev/testing/render-app";
import { createTestServices } from "@dev/testing/services";
import { expenses, getDatabase, trips } from "@/data/database";
import { listDocuments } from "@/data/repositories/documents";
import { createExpense, listExpenses } from "@/data/repositories/expenses";
import { listMembers, removeLocalMember } from "@/data/repositories/members";
import { createSettlement } from "@/data/repositories/settlements";
import { buildExpense } from "@/domain/money/testing/builders";

/** Renders Expenses for a trip on which Alex, the traveller, paid 600 THB for Alex and Mia. */
async function renderSharedExpense({ isMiaRemoved = false, readOnlyReason = null } = {}) {
  const services = await createTestServices();
  const trip = await loadSampleTrip(services, {
    memberNames: ["Alex", "Mia"],
    trip: { name: "Islands", baseCurrency: "THB", readOnlyReason },
  });
  await getDatabase(services).write(async (context) => {
    const members = await listMembers(context.db, trip.id);
    const shares = members.map(({ id }) => ({ memberId: id, value: 1 }));
    const fields = {
      title: "Hostel",
      amountMinor: 60_000,
      currency: "THB",
      payerId: trip.selfMemberId,
      shares,
    };
    await createExpense(context, trip, buildExpense(fields));
    if (isMiaRemoved) await removeLocalMember(context, { tripId: trip.id, id: members[1].id });
  });
  return renderApp(`/trips/${trip.id}/expenses`, services);
}

async function settleDebt(amount?: string) {
  await pressTestId("expenses-view-balances");
  await pressTestId("mark-settled");
  if (amount) await enterText("payment-amount", amount);
  await pressTestId("payment-submit");
}

describe("expense form", () => {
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
});

describe("balances", () => {
  test("suggests the rest after a partial payment", async () => {
    await renderSharedExpense();

    await settleDebt("100");

    expect(screen.getByTestId("transfer")).toHaveTextContent("Mia pays you฿200");
  });

  test("records a second partial payment between the same members", async () => {
    await renderSharedExpense();
    await settleDebt("100");

    await settleDebt("100");

    expect(screen.getByTestId("transfer")).toHaveTextContent("Mia pays you฿100");
  });

  test("does not repeat a payment that another member recorded while the sheet was open", async () => {
    const services = await renderSharedExpense();
    await pressTestId("expenses-view-balances");
    await pressTestId("mark-settled");
    await act(() =>
      getDatabase(services).write(async (context) => {
        const [{ id: tripId }] = await context.db.select().from(trips);
        const [alex, mia] = await listMembers(context.db, tripId);
        const payment = { fromId: mia.id, toId: alex.id, amountMinor: 30_000 };
        await createSettlement(context, { ...payment, tripId, date: "2027-03-04" });
      }),
    );
    await flushUpdates();

    await pressTestId("payment-submit");

    expect(screen.getAllByTestId("settlement-row")).toHaveLength(1);
    expect(screen.getByTestId("toast")).toHaveTextContent(/just recorded on another phone/);
  });

  test("rejects a payment above the debt", async () => {
    await renderSharedExpense();

    await settleDebt("301");

    expect(screen.getByText("Only ฿300 is owed. Enter that or less.")).toBeOnTheScreen();
  });

  test("labels a former member who has a balance", async () => {
    await renderSharedExpense({ isMiaRemoved: true });

    await pressTestId("expenses-view-balances");

    expect(screen.getByText("Mia · Former member")).toBeOnTheScreen();
  });

  test("settles the debt of a former member", async () => {
    await renderSharedExpense({ isMiaRemoved: true });

    await settleDebt();

    expect(screen.getByText("All settled up")).toBeOnTheScreen();
  });

  test("keeps a settlement and reverses the debt when the expense is deleted", async () => {
    await renderSharedExpense();
    await settleDebt();

    await pressTestId("expenses-view-spending");
    await pressTestId("expense-row");
    await pressTestId("delete-expense");
    await pressTestId("expenses-view-balances");

    expect(screen.getByTestId("transfer")).toHaveTextContent("You pay Mia฿300");
    expect(screen.getByText("Mia paid you")).toBeOnTheScreen();
  });

  test("restores the debt when its settlement is deleted", async () => {
    await renderSharedExpense();
    await settleDebt();

    await pressTestId("settlement-row");
    await pressTestId("menu-delete");

    expect(screen.getByTestId("transfer")).toHaveTextContent("Mia pays you฿300");
  });

  test("shares a summary that names the traveller", async () => {
    const services = await renderSharedExpense();
    await pressTestId("expenses-view-balances");

    await pressTestId("share-balances");

    expect(services.shareText).toHaveBeenCalledWith(
      "Islands: who owes what\nAlex: +฿300\nMia: −฿300\n\nSettle up in 1 payment\nMia → Alex: ฿300",
    );
  });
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

describe("a refund", () => {
  beforeEach(async () => {
    await renderTrip("expenses", { memberNames: ["Alex", "Mia"] });
    await pressTestId("add-expense");
    await enterText("expense-amount", "40");
    await enterText("expense-title", "Deposit");
    await pressTestId("expense-refund");
    await pressTestId("form-submit");
  });

  test("is confirmed as a refund", async () => {
    expect(await screen.findByText("Added a refund of $40 · Deposit")).toBeOnTheScreen();
  });

  test("is named in the title of its form", async () => {
    await pressTestId("expense-row");

    expect(await screen.findByText("Edit refund")).toBeOnTheScreen();
  });

  test.each([
    [0, "Got $40 back · share $20"],
    [1, "Refund · share $20"],
  ])("reads in the statement of member %i as %s", async (memberIndex, expected) => {
    await pressTestId("expenses-view-balances");

    fireEvent.press(screen.getAllByTestId("balance-row")[memberIndex]);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });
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

describe.each([844, 568])("before the first expense, in a window of height %i", (height) => {
  beforeEach(async () => {
    Dimensions.set({ window: { width: 390, height, scale: 3, fontScale: 1 } });
    await renderTrip("expenses", { trip: { budgetMinor: 100_000 } });
  });

  test("shows the budget", async () => {
    expect(await screen.findByText("of $1,000 per person")).toBeOnTheScreen();
  });

  test("opens the expense form", async () => {
    await pressTestId("add-expense");

    expect(await screen.findByTestId("expense-form-screen")).toBeOnTheScreen();
  });
});

test("the form refuses an 81-character title", async () => {
  await renderTrip("expense/new");
  await enterText("expense-title", "x".repeat(81));

  await pressTestId("form-submit");

  expect(screen.getByText("Use 80 characters or fewer.")).toBeOnTheScreen();
});
