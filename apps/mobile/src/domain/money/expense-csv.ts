import Papa from "papaparse";

import { getMinorUnitFactor } from "./currencies";
import type { ExpenseCategory, ExpenseEntry, ExpenseScope } from "./ledger";
import { computeBaseAmounts, findShareAmount } from "./shares";

const CSV_COLUMNS = [
  "date",
  "title",
  "category",
  "scope",
  "payer",
  "amount",
  "currency",
  "rate",
  "baseAmount",
] as const;

type CsvColumn = (typeof CSV_COLUMNS)[number];

type CsvLabels = {
  getColumnLabel: (column: CsvColumn) => string;
  getShareLabel: (memberName: string) => string;
  getCategoryLabel: (category: ExpenseCategory) => string;
  getScopeLabel: (scope: ExpenseScope) => string;
};

type CsvSource = {
  baseCurrency: string;
  members: readonly { id: string; displayName: string }[];
  expenses: readonly ExpenseEntry[];
};

/** Without it, Excel decodes the file with the system code page. */
const BYTE_ORDER_MARK = "\uFEFF";

/** Papa Parse's default pattern does not match a formula that contains a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

/** Builds one row per expense, oldest first, with a column for each member's share. Refunds are negative. */
export function buildExpenseCsv({ baseCurrency, members, expenses }: CsvSource, labels: CsvLabels): string {
  const baseFactor = getMinorUnitFactor(baseCurrency);
  const header = [
    ...CSV_COLUMNS.map(labels.getColumnLabel),
    ...members.map((member) => labels.getShareLabel(member.displayName)),
  ];
  const rows = [...expenses]
    .sort((left, right) => left.date.localeCompare(right.date) || left.createdAt - right.createdAt)
    .map((expense) => {
      const amounts = computeBaseAmounts(expense, baseCurrency);
      return [
        expense.date,
        expense.title,
        labels.getCategoryLabel(expense.category),
        labels.getScopeLabel(expense.scope),
        members.find((member) => member.id === expense.payerId)?.displayName,
        (expense.isRefund ? -expense.amountMinor : expense.amountMinor) /
          getMinorUnitFactor(expense.currency),
        expense.currency,
        expense.rateToBase,
        amounts.totalMinor / baseFactor,
        ...members.map((member) => (findShareAmount(amounts, member.id) ?? 0) / baseFactor),
      ];
    });
  return BYTE_ORDER_MARK + Papa.unparse([header, ...rows], { escapeFormulae: FORMULA_PATTERN });
}
