import { buildExpense, buildShares } from "./testing/builders";
import { computeSpending } from "./spending";

test("adds the member's trip shares to their personal expenses", () => {
  const expenses = [
    buildExpense({ payerId: "b" }),
    buildExpense({ scope: "personal", amountMinor: 5000, shares: buildShares({ a: 1 }) }),
  ];

  expect(computeSpending({ baseCurrency: "VND", expenses }, "a").totalMinor).toBe(35_000);
});

test("excludes what the member paid for others", () => {
  const expenses = [buildExpense({ shares: buildShares({ b: 1 }) })];

  expect(computeSpending({ baseCurrency: "VND", expenses }, "a").totalMinor).toBe(0);
});

test("orders categories by their total net of refunds", () => {
  const expenses = [
    buildExpense({ category: "transport", amountMinor: 300_000 }),
    buildExpense({ category: "transport", amountMinor: 270_000, isRefund: true }),
    buildExpense({ category: "food" }),
  ];

  expect(computeSpending({ baseCurrency: "VND", expenses }, "a").categoryTotals).toEqual([
    { category: "food", amountMinor: 30_000 },
    { category: "transport", amountMinor: 10_000 },
  ]);
});
