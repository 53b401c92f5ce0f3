import { sumAmounts, type Expense, type Ledger, type MemberAmounts, type Transfer } from "./ledger";
import { computeBaseAmounts, findShareAmount } from "./shares";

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

export type StatementLine<TExpense> = { expense: TExpense; paidMinor: number; shareMinor: number };

/** `balanceMinor` = `paidMinor` - `shareMinor` + `sentMinor` - `receivedMinor`. */
export type MemberStatement<TExpense> = {
  lines: StatementLine<TExpense>[];
  paidMinor: number;
  shareMinor: number;
  sentMinor: number;
  receivedMinor: number;
  balanceMinor: number;
};

/** Itemizes the balance of `memberId`, with one line for each trip expense that they paid or share. */
export function buildMemberStatement<TExpense extends Expense>(
  ledger: Omit<Ledger, "expenses"> & { expenses: readonly TExpense[] },
  memberId: string,
): MemberStatement<TExpense> {
  const lines = ledger.expenses.flatMap((expense) => {
    if (expense.scope === "personal") return [];
    const amounts = computeBaseAmounts(expense, ledger.baseCurrency);
    const shareMinor = findShareAmount(amounts, memberId);
    const isPayer = expense.payerId === memberId;
    if (!isPayer && shareMinor === undefined) return [];
    return [{ expense, paidMinor: isPayer ? amounts.totalMinor : 0, shareMinor: shareMinor ?? 0 }];
  });
  const sumSettlements = (party: "fromId" | "toId"): number =>
    sumAmounts(
      ledger.settlements.map((settlement) => (settlement[party] === memberId ? settlement.amountMinor : 0)),
    );

  const paidMinor = sumAmounts(lines.map((line) => line.paidMinor));
  const shareMinor = sumAmounts(lines.map((line) => line.shareMinor));
  const sentMinor = sumSettlements("fromId");
  const receivedMinor = sumSettlements("toId");
  const balanceMinor = paidMinor - shareMinor + sentMinor - receivedMinor;
  return { lines, paidMinor, shareMinor, sentMinor, receivedMinor, balanceMinor };
}
