import { compareStrings } from "../ordering";
import { convertAmount } from "./conversion";
import { getMinorUnitFactor } from "./currencies";
import { sumAmounts, type Expense, type ExpenseShare, type MemberAmounts } from "./ledger";

export type Split = Pick<Expense, "amountMinor" | "currency" | "payerId" | "splitMode" | "shares">;

type Allocation = { memberId: string; amountMinor: number };

export const MAX_SHARE_WEIGHT = 999;

/** Parses a shares-mode weight. Returns null unless `text` is an integer from 1 to `MAX_SHARE_WEIGHT`. */
export function parseShareWeight(text: string): number | null {
  const weight = /^\d+$/.test(text.trim()) ? Number(text) : 0;
  return weight >= 1 && weight <= MAX_SHARE_WEIGHT ? weight : null;
}

/** Returns the minor units that exact `shares` leave unassigned; negative if they exceed `amountMinor`. */
export function getUnassignedAmount(amountMinor: number, shares: readonly ExpenseShare[]): number {
  return amountMinor - sumAmounts(shares.map((share) => share.value));
}

/** An exact split may miss its total by 0.01, which is zero in a currency without a minor unit. */
export function isWithinSplitTolerance(unassignedMinor: number, currency: string): boolean {
  return Math.abs(unassignedMinor) <= getMinorUnitFactor(currency) / 100;
}

/** Divides `totalMinor` * `weight` by `weightSum` exactly. BigInt is slower, so it is used only above 2^53. */
function divideProduct(
  totalMinor: number,
  weight: number,
  weightSum: number,
): { quotient: number; remainder: number } {
  const product = totalMinor * weight;
  if (Number.isSafeInteger(product))
    return { quotient: Math.floor(product / weightSum), remainder: product % weightSum };
  const bigProduct = BigInt(totalMinor) * BigInt(weight);
  return {
    quotient: Number(bigProduct / BigInt(weightSum)),
    remainder: Number(bigProduct % BigInt(weightSum)),
  };
}

/** Largest remainder method, ties by member id. */
function allocateByWeight(totalMinor: number, weights: readonly ExpenseShare[]): Allocation[] {
  const weightSum = sumAmounts(weights.map((weight) => weight.value));
  const quotas = weights.map(({ memberId, value }) => {
    const { quotient, remainder } = divideProduct(totalMinor, value, weightSum);
    return { memberId, quotient, remainder };
  });
  const unallocatedMinor = totalMinor - sumAmounts(quotas.map((quota) => quota.quotient));
  return quotas
    .sort((left, right) => right.remainder - left.remainder || compareStrings(left.memberId, right.memberId))
    .map(({ memberId, quotient }, index) => ({
      memberId,
      amountMinor: index < unallocatedMinor ? quotient + 1 : quotient,
    }));
}

function allocateEqually(totalMinor: number, shares: readonly ExpenseShare[], payerId: string): Allocation[] {
  const quotient = Math.floor(totalMinor / shares.length);
  const remainder = totalMinor % shares.length;
  return shares.map(({ memberId }) => ({
    memberId,
    amountMinor: memberId === payerId ? quotient + remainder : quotient,
  }));
}

/** Adds a tolerated difference from the total to the payer's share, else to the largest share. */
function reconcileExactShares(split: Split, shares: readonly ExpenseShare[]): readonly ExpenseShare[] {
  const unassignedMinor = getUnassignedAmount(split.amountMinor, shares);
  if (unassignedMinor === 0 || !isWithinSplitTolerance(unassignedMinor, split.currency)) return shares;

  const [largestShare] = [...shares].sort(
    (left, right) => right.value - left.value || compareStrings(left.memberId, right.memberId),
  );
  const adjustedShare = shares.find((share) => share.memberId === split.payerId) ?? largestShare;
  return shares.map((share) =>
    share === adjustedShare ? { ...share, value: share.value + unassignedMinor } : share,
  );
}

function allocateTotal(totalMinor: number, split: Split): Allocation[] {
  const shares = split.shares.filter((share) => share.value > 0);
  if (shares.length === 0) return [{ memberId: split.payerId, amountMinor: totalMinor }];
  if (split.splitMode === "exact") return allocateByWeight(totalMinor, reconcileExactShares(split, shares));

  const isPayerParticipant = shares.some((share) => share.memberId === split.payerId);
  return split.splitMode === "equal" && isPayerParticipant
    ? allocateEqually(totalMinor, shares, split.payerId)
    : allocateByWeight(totalMinor, shares);
}

/** Returns each participant's share in the expense's own currency. The shares sum to `amountMinor`. */
export function computeShares(split: Split): MemberAmounts {
  const allocations = allocateTotal(split.amountMinor, split);
  return Object.fromEntries(allocations.map(({ memberId, amountMinor }) => [memberId, amountMinor]));
}

type BaseAmounts = { totalMinor: number; shares: Allocation[] };

/** Converts the total once and then allocates it, so `shares` sum to `totalMinor`. A refund is negative. */
export function computeBaseAmounts(expense: Expense, baseCurrency: string): BaseAmounts {
  const totalMinor = convertAmount(expense.amountMinor, {
    fromCurrency: expense.currency,
    toCurrency: baseCurrency,
    rate: expense.rateToBase,
  });
  const shares = allocateTotal(totalMinor, expense);
  if (!expense.isRefund) return { totalMinor, shares };

  // Subtraction, because negating 0 gives -0.
  return {
    totalMinor: 0 - totalMinor,
    shares: shares.map(({ memberId, amountMinor }) => ({ memberId, amountMinor: 0 - amountMinor })),
  };
}

/** Returns undefined if `memberId` does not participate. */
export function findShareAmount(amounts: BaseAmounts, memberId: string): number | undefined {
  return amounts.shares.find((share) => share.memberId === memberId)?.amountMinor;
}
