import { getMinorUnitFactor, isQuotedInThousands } from "./currencies";
import { formatAmount, formatAmountInput } from "./format-amount";

const THOUSAND = 1_000;
/** Below this many major units, a range keeps one decimal. */
const SMALL_AMOUNT = 5;

/** Formats an indicative price, rounded as people quote it: "$12–17", "$0.80–1.50", "₫300–450k". */
export function formatAmountRange(minMinor: number, maxMinor: number, currency: string): string {
  const isInThousands = isQuotedInThousands(currency) && minMinor >= THOUSAND;
  const factor = getMinorUnitFactor(currency);
  const step = minMinor < SMALL_AMOUNT * factor ? Math.max(1, factor / 10) : factor;
  const [min, max] = [minMinor, maxMinor].map((amount) =>
    isInThousands ? Math.round(amount / THOUSAND) : Math.round(amount / step) * step,
  );
  const upperBound = min === max ? "" : `–${formatAmountInput(max, currency)}`;
  return `${formatAmount(min, currency)}${upperBound}${isInThousands ? "k" : ""}`;
}
