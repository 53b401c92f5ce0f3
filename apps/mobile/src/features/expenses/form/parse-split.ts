import { t } from "i18next";

import {
  formatAmountInput,
  getUnassignedAmount,
  isWithinSplitTolerance,
  MAX_SHARE_WEIGHT,
  parseAmount,
  parseShareWeight,
  type ExpenseShare,
} from "@/domain/money";

import { describeUnreadableAmount } from "../amount-errors";
import type { ExpenseValues, Participant } from "./expense-values";

interface SplitError {
  message: string;
  /** The participant whose input shows the message; undefined if there is no participant. */
  memberId?: string;
}

interface ParsedSplit {
  /** The valid, positive shares. */
  shares: ExpenseShare[];
  error?: SplitError;
}

function parseShareValue(
  { exactAmount, weight }: Participant,
  { splitMode, currency }: ExpenseValues,
): number | null {
  if (splitMode === "equal") return 1;
  if (splitMode === "shares") return parseShareWeight(weight);
  return exactAmount.trim() === "" ? 0 : parseAmount(exactAmount, currency);
}

function findSplitError(
  values: ExpenseValues,
  participants: Participant[],
  shares: ExpenseShare[],
): SplitError | undefined {
  const { splitMode, currency } = values;
  if (participants.length === 0) return { message: t("expenses.errors.noParticipants") };

  const invalidParticipant = participants.find(
    (participant) => parseShareValue(participant, values) === null,
  );
  if (invalidParticipant) {
    const message =
      splitMode === "shares"
        ? t("expenses.errors.weightInvalid", { max: MAX_SHARE_WEIGHT })
        : describeUnreadableAmount(invalidParticipant.exactAmount, currency);
    return { message, memberId: invalidParticipant.memberId };
  }

  const amountMinor = parseAmount(values.amount, currency);
  if (splitMode !== "exact" || !amountMinor) return undefined;
  const unassignedMinor = getUnassignedAmount(amountMinor, shares);
  if (shares.length > 0 && isWithinSplitTolerance(unassignedMinor, currency)) return undefined;
  return {
    message: t(unassignedMinor > 0 ? "expenses.errors.exactUnder" : "expenses.errors.exactOver", {
      total: formatAmountInput(amountMinor, currency),
      difference: formatAmountInput(Math.abs(unassignedMinor), currency),
      currency,
    }),
    memberId: participants[participants.length - 1].memberId,
  };
}

export function parseSplit(values: ExpenseValues): ParsedSplit {
  const participants = values.participants.filter((participant) => participant.isIncluded);
  const shares = participants.flatMap((participant) => {
    const value = parseShareValue(participant, values);
    return value ? [{ memberId: participant.memberId, value }] : [];
  });
  return { shares, error: findSplitError(values, participants, shares) };
}
