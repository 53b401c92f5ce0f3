import type { ExpenseEntry, ExpenseShare, Ledger } from "../ledger";

export function buildShares(valueByMemberId: Record<string, number>): ExpenseShare[] {
  return Object.entries(valueByMemberId).map(([memberId, value]) => ({ memberId, value }));
}

/** Defaults to 90,000 VND that "a" paid for "a", "b" and "c". */
export function buildExpense(overrides: Partial<ExpenseEntry> = {}): ExpenseEntry {
  return {
    title: null,
    amountMinor: 90_000,
    currency: "VND",
    rateToBase: "1",
    category: "food",
    date: "2027-03-01",
    scope: "trip",
    isRefund: false,
    payerId: "a",
    splitMode: "equal",
    shares: buildShares({ a: 1, b: 1, c: 1 }),
    createdAt: 0,
    ...overrides,
  };
}

export function buildLedger(overrides: Partial<Ledger> = {}): Ledger {
  return { baseCurrency: "VND", memberIds: ["a", "b", "c"], expenses: [], settlements: [], ...overrides };
}
