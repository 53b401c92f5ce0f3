import { buildMemberStatement } from "./statement";
import { buildExpense, buildLedger, buildShares } from "./testing/builders";

test("itemizes only the expenses and settlements that involve the member", () => {
  const ledger = buildLedger({
    expenses: [
      buildExpense(),
      buildExpense({ amountMinor: 30_000, payerId: "b" }),
      buildExpense({ shares: buildShares({ c: 1 }) }),
    ],
    settlements: [
      { fromId: "b", toId: "a", amountMinor: 4000 },
      { fromId: "c", toId: "a", amountMinor: 7000 },
    ],
  });

  expect(buildMemberStatement(ledger, "b")).toMatchObject({
    lines: [
      { paidMinor: 0, shareMinor: 30_000 },
      { paidMinor: 30_000, shareMinor: 10_000 },
    ],
    sentMinor: 4000,
    receivedMinor: 0,
    balanceMinor: -6000,
  });
});
