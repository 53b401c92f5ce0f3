import type { Ledger, MemberAmounts, Transfer } from "./ledger";
import { computeBaseAmounts } from "./shares";

/** Minor units of the base currency, by member id. */
export type BalanceMap = Map<string, number>;

function addToBalance(balances: BalanceMap, memberId: string, amountMinor: number): void {
  balances.set(memberId, (balances.get(memberId) ?? 0) + amountMinor);
}

/** Mutates `balances` as paying `transfer` does. */
export function applyTransfer(balances: BalanceMap, transfer: Transfer): void {
  addToBalance(balances, transfer.fromId, transfer.amountMinor);
  addToBalance(balances, transfer.toId, -transfer.amountMinor);
}

/** Returns the balances before any settlement. */
export function computeExpenseBalances(ledger: Ledger): BalanceMap {
  const balances: BalanceMap = new Map(ledger.memberIds.map((memberId) => [memberId, 0]));
  for (const expense of ledger.expenses) {
    if (expense.scope === "personal") continue;
    const { totalMinor, shares } = computeBaseAmounts(expense, ledger.baseCurrency);
    addToBalance(balances, expense.payerId, totalMinor);
    for (const share of shares) addToBalance(balances, share.memberId, -share.amountMinor);
  }
  return balances;
}

/** Returns paid minus owed for each member, in minor units of the base currency. The values sum to zero. */
export function computeBalances(ledger: Ledger): MemberAmounts {
  const balances = computeExpenseBalances(ledger);
  for (const settlement of ledger.settlements) applyTransfer(balances, settlement);
  return Object.fromEntries(balances);
}
