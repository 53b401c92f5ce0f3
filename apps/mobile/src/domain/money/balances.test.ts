import { buildExpense, buildLedger, buildShares } from "./testing/builders";
import { computeBalances } from "./balances";

test("credits the payer with the other participants' shares", () => {
  const ledger = buildLedger({ expenses: [buildExpense({ amountMinor: 100_000 })] });

  expect(computeBalances(ledger)).toEqual({ a: 66_666, b: -33_333, c: -33_333 });
});

test("converts the total before splitting it", () => {
  const expenses = [buildExpense({ amountMinor: 100_000, rateToBase: "0.00004" })];

  expect(computeBalances(buildLedger({ baseCurrency: "USD", expenses }))).toEqual({
    a: 266,
    b: -133,
    c: -133,
  });
});

test("ignores personal expenses", () => {
  const ledger = buildLedger({ expenses: [buildExpense({ scope: "personal" })] });

  expect(computeBalances(ledger)).toEqual({ a: 0, b: 0, c: 0 });
});

test("makes the receiver of a refund owe the other participants", () => {
  const ledger = buildLedger({ expenses: [buildExpense({ isRefund: true })] });

  expect(computeBalances(ledger)).toEqual({ a: -60_000, b: 30_000, c: 30_000 });
});

test("settles against the rate frozen on the expense, not the rate table", () => {
  const ledger = buildLedger({
    baseCurrency: "USD",
    expenses: [
      buildExpense({
        amountMinor: 100_000,
        currency: "THB",
        rateToBase: "0.03",
        shares: buildShares({ a: 1, b: 1 }),
      }),
    ],
    settlements: [{ fromId: "b", toId: "a", amountMinor: 1500 }],
  });

  expect(computeBalances(ledger)).toEqual({ a: 0, b: 0, c: 0 });
});

test("includes a participant whose member record has not synced yet", () => {
  const ledger = buildLedger({ memberIds: ["a"], expenses: [buildExpense()] });

  expect(computeBalances(ledger)).toEqual({ a: 60_000, b: -30_000, c: -30_000 });
});
