import { act, screen } from "expo-router/testing-library";

import { enterText, flushUpdates, pressTestId } from "@dev/testing/render-app";
import { getDatabase, trips } from "@/data/database";
import { listMembers } from "@/data/repositories/members";
import { createSettlement } from "@/data/repositories/settlements";

import { renderSharedExpense } from "../testing/render-shared-expense";

async function settleDebt(amount?: string) {
  await pressTestId("expenses-view-balances");
  await pressTestId("mark-settled");
  if (amount) await enterText("payment-amount", amount);
  await pressTestId("payment-submit");
}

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
