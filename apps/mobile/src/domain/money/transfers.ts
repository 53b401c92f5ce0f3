import { compareStrings } from "../ordering";
import { applyTransfer, computeExpenseBalances, type BalanceMap } from "./balances";
import { type Ledger, type MemberAmounts, type Transfer } from "./ledger";

/** Returns the payment from the largest debtor to the largest creditor, ties by member id. */
function findNextTransfer(balances: BalanceMap): Transfer | null {
  const members = [...balances]
    .map(([id, balance]) => ({ id, balance }))
    .sort(
      (left, right) => Math.abs(right.balance) - Math.abs(left.balance) || compareStrings(left.id, right.id),
    );
  const debtor = members.find((member) => member.balance < 0);
  const creditor = members.find((member) => member.balance > 0);
  if (!debtor || !creditor) return null;
  return { fromId: debtor.id, toId: creditor.id, amountMinor: Math.min(-debtor.balance, creditor.balance) };
}

function planGreedyTransfers(balances: BalanceMap): Transfer[] {
  const remainingBalances = new Map(balances);
  const transfers: Transfer[] = [];
  let transfer = findNextTransfer(remainingBalances);
  while (transfer) {
    transfers.push(transfer);
    applyTransfer(remainingBalances, transfer);
    transfer = findNextTransfer(remainingBalances);
  }
  return transfers;
}

function isSameTransfer(left: Transfer, right: Transfer): boolean {
  return left.fromId === right.fromId && left.toId === right.toId && left.amountMinor === right.amountMinor;
}

export type LedgerSummary = { balances: MemberAmounts; transfers: Transfer[] };

/**
 * Returns the balances and the transfers that bring each to zero, in one pass over the expenses.
 *
 * A greedy plan of the current balances would pair members differently after each payment. Replaying the
 * settlements over the plan for the expenses keeps the other suggestions unchanged when one is paid.
 */
export function summarizeLedger(ledger: Ledger): LedgerSummary {
  const balances = computeExpenseBalances(ledger);
  let transfers = planGreedyTransfers(balances);
  for (const settlement of ledger.settlements) {
    applyTransfer(balances, settlement);
    const unpaidTransfers = transfers.filter((transfer) => !isSameTransfer(transfer, settlement));
    transfers = unpaidTransfers.length < transfers.length ? unpaidTransfers : planGreedyTransfers(balances);
  }
  return { balances: Object.fromEntries(balances), transfers };
}

export function suggestTransfers(ledger: Ledger): Transfer[] {
  return summarizeLedger(ledger).transfers;
}

/**
 * Returns the part of `baseDebtMinor` that a payment settles, at least one minor unit. `debtMinor` and
 * `paidMinor` are in the currency paid. A proportion, unlike a second conversion, settles a full payment exactly.
 */
export function getSettledAmount({
  baseDebtMinor,
  debtMinor,
  paidMinor,
}: Record<"baseDebtMinor" | "debtMinor" | "paidMinor", number>): number {
  return Math.max(1, Math.round(baseDebtMinor * (paidMinor / debtMinor)));
}
