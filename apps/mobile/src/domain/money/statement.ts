import { sumAmounts, type Expense, type Ledger } from "./ledger";
import { computeBaseAmounts, findShareAmount } from "./shares";

export type StatementLine<TExpense> = { expense: TExpense; paidMinor: number; shareMinor: number };

/** `balanceMinor` = `paidMinor` - `shareMinor` + `sentMinor` - `receivedMinor`. */
type MemberStatement<TExpense> = {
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
