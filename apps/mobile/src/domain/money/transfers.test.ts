import { buildExpense, buildLedger, buildShares } from "./testing/builders";
import { getSettledAmount, suggestTransfers } from "./transfers";

// Balances: a -900,000, b +800,000, c +600,000, d +700,000, e -1,200,000.
const FIVE_MEMBER_LEDGER = buildLedger({
  memberIds: ["a", "b", "c", "d", "e"],
  expenses: [
    buildExpense({ payerId: "b", amountMinor: 800_000, shares: buildShares({ a: 1 }) }),
    buildExpense({ payerId: "c", amountMinor: 600_000, shares: buildShares({ e: 1 }) }),
    buildExpense({
      payerId: "d",
      amountMinor: 700_000,
      splitMode: "shares",
      shares: buildShares({ a: 1, e: 6 }),
    }),
  ],
});

test("pairs the largest debtor with the largest creditor", () => {
  expect(suggestTransfers(FIVE_MEMBER_LEDGER)).toEqual([
    { fromId: "e", toId: "b", amountMinor: 800_000 },
    { fromId: "a", toId: "d", amountMinor: 700_000 },
    { fromId: "e", toId: "c", amountMinor: 400_000 },
    { fromId: "a", toId: "c", amountMinor: 200_000 },
  ]);
});

test("keeps the other suggestions after one is paid", () => {
  const settlements = [{ fromId: "e", toId: "c", amountMinor: 400_000 }];

  expect(suggestTransfers({ ...FIVE_MEMBER_LEDGER, settlements })).toEqual([
    { fromId: "e", toId: "b", amountMinor: 800_000 },
    { fromId: "a", toId: "d", amountMinor: 700_000 },
    { fromId: "a", toId: "c", amountMinor: 200_000 },
  ]);
});

test("suggests the rest after a partial settlement", () => {
  const ledger = buildLedger({
    expenses: [buildExpense({ shares: buildShares({ a: 1, b: 1 }) })],
    settlements: [{ fromId: "b", toId: "a", amountMinor: 20_000 }],
  });

  expect(suggestTransfers(ledger)).toEqual([{ fromId: "b", toId: "a", amountMinor: 25_000 }]);
});

test("reverses a settlement whose expense was deleted", () => {
  const ledger = buildLedger({ settlements: [{ fromId: "b", toId: "a", amountMinor: 100_000 }] });

  expect(suggestTransfers(ledger)).toEqual([{ fromId: "a", toId: "b", amountMinor: 100_000 }]);
});

test("settles the exact debt when its rounded conversion is paid in full", () => {
  expect(getSettledAmount({ baseDebtMinor: 33_333, debtMinor: 128, paidMinor: 128 })).toBe(33_333);
});

test("settles a partial payment in another currency in proportion", () => {
  expect(getSettledAmount({ baseDebtMinor: 2625, debtMinor: 682_500, paidMinor: 500_000 })).toBe(1923);
});
