export {
  CURRENCIES,
  getCurrency,
  getMaxAmountMinor,
  getRegionCurrency,
  isQuotedInThousands,
  type Currency,
} from "./currencies";
export { formatAmount, formatAmountInput, formatSignedAmount } from "./format-amount";
export { parseAmount } from "./parse-amount";
