import fc from "fast-check";

import {
  BUNDLED_RATE_TABLE,
  computeBalances,
  computeBaseAmounts,
  computeShares,
  CURRENCIES,
  EXPENSE_SCOPES,
  formatAmount,
  formatAmountInput,
  getMaxAmountMinor,
  getTableRate,
  parseAmount,
  SPLIT_MODES,
  suggestTransfers,
  sumAmounts,
  type Expense,
  type Ledger,
  type Transfer,
} from ".";
import { buildMemberStatement } from "./statement";

fc.configureGlobal({ seed: 20270301, numRuns: 200 });

const MEMBER_IDS = [..."abcdefghijkl"];
const currencyArbitrary = fc.constantFrom(...CURRENCIES.map((currency) => currency.code));

function createExpenseArbitrary(baseCurrency: string): fc.Arbitrary<Expense> {
  return fc.tuple(currencyArbitrary, fc.constantFrom(...SPLIT_MODES)).chain(([currency, splitMode]) => {
    const maxAmountMinor = getMaxAmountMinor(currency);
    const maxValue = { equal: 1, shares: 999, exact: Math.floor(maxAmountMinor / MEMBER_IDS.length) }[
      splitMode
    ];
    const share = fc.record({
      memberId: fc.constantFrom(...MEMBER_IDS),
      value: fc.integer({ min: 1, max: maxValue }),
    });
    return fc
      .record({
        amountMinor: fc.integer({ min: 1, max: maxAmountMinor }),
        exactDifference: fc.integer({ min: -1, max: 1 }),
        scope: fc.constantFrom(...EXPENSE_SCOPES),
        isRefund: fc.boolean(),
        payerId: fc.constantFrom(...MEMBER_IDS),
        shares: fc.uniqueArray(share, { minLength: 1, maxLength: 12, selector: ({ memberId }) => memberId }),
      })
      .map(({ exactDifference, ...fields }) => {
        const exactTotal = Math.max(1, sumAmounts(fields.shares.map(({ value }) => value)) + exactDifference);
        return {
          ...fields,
          amountMinor: splitMode === "exact" ? exactTotal : fields.amountMinor,
          currency,
          splitMode,
          rateToBase: getTableRate(BUNDLED_RATE_TABLE, currency, baseCurrency)!,
        };
      });
  });
}

const settlementArbitrary = fc
  .record({
    fromId: fc.constantFrom(...MEMBER_IDS),
    toId: fc.constantFrom(...MEMBER_IDS),
    amountMinor: fc.integer({ min: 1, max: 10_000_000 }),
  })
  .filter(({ fromId, toId }) => fromId !== toId);

const ledgerArbitrary: fc.Arbitrary<Ledger> = currencyArbitrary.chain((baseCurrency) =>
  fc.record({
    baseCurrency: fc.constant(baseCurrency),
    memberIds: fc.constant(MEMBER_IDS),
    expenses: fc.array(createExpenseArbitrary(baseCurrency), { minLength: 1, maxLength: 15 }),
    settlements: fc.array(settlementArbitrary, { maxLength: 4 }),
  }),
);

function recordSettlements(ledger: Ledger, transfers: Transfer[]) {
  return { ...ledger, settlements: [...ledger.settlements, ...transfers] };
}

function assertForAllLedgers(assertion: (ledger: Ledger) => void) {
  fc.assert(fc.property(ledgerArbitrary, assertion));
}

test("shares sum to the amount", () => {
  assertForAllLedgers(({ expenses }) => {
    for (const expense of expenses) {
      expect(sumAmounts(Object.values(computeShares(expense)))).toBe(expense.amountMinor);
    }
  });
});

test("converted shares sum to the converted total", () => {
  assertForAllLedgers(({ baseCurrency, expenses }) => {
    for (const expense of expenses) {
      const { totalMinor, shares } = computeBaseAmounts(expense, baseCurrency);
      expect(sumAmounts(shares.map((share) => share.amountMinor))).toBe(totalMinor);
    }
  });
});

test("balances sum to zero", () => {
  assertForAllLedgers((ledger) => {
    expect(sumAmounts(Object.values(computeBalances(ledger)))).toBe(0);
  });
});

test("refunding every expense leaves nothing to settle", () => {
  assertForAllLedgers((ledger) => {
    const refunds = ledger.expenses.map((expense) => ({ ...expense, isRefund: !expense.isRefund }));

    expect(
      suggestTransfers({ ...ledger, expenses: [...ledger.expenses, ...refunds], settlements: [] }),
    ).toEqual([]);
  });
});

test("a member's statement totals their balance", () => {
  assertForAllLedgers((ledger) => {
    expect(buildMemberStatement(ledger, "a").balanceMinor).toBe(computeBalances(ledger).a);
  });
});

test("the suggested transfers clear every balance", () => {
  assertForAllLedgers((ledger) => {
    const balances = computeBalances(recordSettlements(ledger, suggestTransfers(ledger)));

    expect(Object.values(balances).filter((balance) => balance !== 0)).toEqual([]);
  });
});

test("paying any suggested transfer leaves the others unchanged", () => {
  assertForAllLedgers((ledger) => {
    const transfers = suggestTransfers(ledger);
    for (const paidTransfer of transfers) {
      const otherTransfers = transfers.filter((transfer) => transfer !== paidTransfer);
      expect(suggestTransfers(recordSettlements(ledger, [paidTransfer]))).toEqual(otherTransfers);
    }
  });
});

test("suggestions do not depend on the order of members, expenses or participants", () => {
  assertForAllLedgers((ledger) => {
    const reversedLedger = {
      ...ledger,
      memberIds: [...ledger.memberIds].reverse(),
      expenses: ledger.expenses
        .map((expense) => ({ ...expense, shares: [...expense.shares].reverse() }))
        .reverse(),
    };

    expect(suggestTransfers(reversedLedger)).toEqual(suggestTransfers(ledger));
  });
});

test.each([formatAmount, formatAmountInput])("parseAmount inverts %p", (format) => {
  fc.assert(
    fc.property(currencyArbitrary, fc.nat(), (currency, amountMinor) => {
      expect(parseAmount(format(amountMinor, currency), currency)).toBe(amountMinor);
    }),
  );
});
