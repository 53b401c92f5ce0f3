export const EXPENSE_CATEGORIES = ["transport", "stay", "food", "activities", "shopping", "other"] as const;
export const EXPENSE_SCOPES = ["trip", "personal"] as const;
export const SPLIT_MODES = ["equal", "exact", "shares"] as const;

export type ExpenseCategory = (typeof EXPENSE_CATEGORIES)[number];
export type ExpenseScope = (typeof EXPENSE_SCOPES)[number];
export type SplitMode = (typeof SPLIT_MODES)[number];

export type ExpenseShare = {
  memberId: string;
  /** 1 in equal mode, minor units of the expense's currency in exact mode, a weight in shares mode. */
  value: number;
};

export type Expense = {
  amountMinor: number;
  currency: string;
  /** Major units of the base currency per major unit of `currency`, as a decimal string. */
  rateToBase: string;
  scope: ExpenseScope;
  /** The payer received `amountMinor` on behalf of the participants. */
  isRefund: boolean;
  payerId: string;
  splitMode: SplitMode;
  shares: ExpenseShare[];
};

/** An expense with the fields that describe it but do not affect balances. */
export type ExpenseEntry = Expense & {
  title: string | null;
  category: ExpenseCategory;
  date: string;
  createdAt: number;
};

/** A payment between two members, in minor units of the base currency. */
export type Transfer = { fromId: string; toId: string; amountMinor: number };

/** A transfer that has been paid. */
type Settlement = Transfer;

export type Ledger = {
  baseCurrency: string;
  memberIds: readonly string[];
  expenses: readonly Expense[];
  /** In the order they were recorded. */
  settlements: readonly Settlement[];
};

/** Minor units by member id. */
export type MemberAmounts = Record<string, number>;

export function sumAmounts(amounts: readonly number[]): number {
  return amounts.reduce((total, amount) => total + amount, 0);
}
