export { computeBalances } from "./balances";
export { computeDailyAverage, summarizeBudget } from "./budget";
export { convertAmount, type Conversion } from "./conversion";
export {
  convertToMinorUnits,
  CURRENCIES,
  getCurrency,
  getMaxAmountMinor,
  getMinorUnitFactor,
  getRegionCurrency,
  isQuotedInThousands,
  type Currency,
} from "./currencies";
export { buildExpenseCsv } from "./expense-csv";
export {
  formatAmount,
  formatAmountInput,
  formatSignedAmount,
  getAmountPrefix,
  groupDigits,
} from "./format-amount";
export { formatAmountRange } from "./format-range";
export {
  EXPENSE_CATEGORIES,
  EXPENSE_SCOPES,
  SPLIT_MODES,
  sumAmounts,
  type Expense,
  type ExpenseCategory,
  type ExpenseEntry,
  type ExpenseScope,
  type ExpenseShare,
  type Ledger,
  type MemberAmounts,
  type SplitMode,
  type Transfer,
} from "./ledger";
export { parseAmount } from "./parse-amount";
export {
  buildRateQuote,
  getQuotedRate,
  isQuoteValueInRange,
  MAX_QUOTE_VALUE,
  MIN_QUOTE_VALUE,
  parseQuoteValue,
  type RateQuote,
} from "./rate-quote";
export {
  BUNDLED_RATE_TABLE,
  convertAtTableRate,
  getTableRate,
  selectRateTable,
  type RateTable,
} from "./rate-table";
export {
  computeBaseAmounts,
  computeShares,
  getUnassignedAmount,
  isWithinSplitTolerance,
  MAX_SHARE_WEIGHT,
  parseShareWeight,
  type Split,
} from "./shares";
export { computeSpending, type CategoryTotal, type Spending } from "./spending";
export { buildMemberStatement, type StatementLine } from "./statement";
export { getSettledAmount, suggestTransfers, summarizeLedger, type LedgerSummary } from "./transfers";
export { getDefaultCurrency, getDefaultRate, getLocalConversion } from "./trip-rates";
export { applyAmountEdit, formatTypedAmount, groupTypedAmount, type AmountText } from "./typed-amount";
