import { t } from "i18next";
import type { ReactNode } from "react";

import { Button } from "@/components";
import { formatTypedAmount, isQuotedInThousands, parseAmount } from "@/domain/money";
import { playHaptic } from "@/theme";

import { useExpenseForm } from "./useExpenseForm";

/** Multiplies the exact amount of `memberId` by 1,000 while that input is shown, else the expense's amount. */
export function ThousandKey({ memberId }: { memberId: string | null }): ReactNode {
  const { values, updateValues, updateParticipant } = useExpenseForm();
  const { currency } = values;
  if (!isQuotedInThousands(currency)) return null;

  function multiplyText(text: string): string {
    const amountMinor = parseAmount(text, currency);
    return amountMinor ? formatTypedAmount(amountMinor * 1000, currency) : text;
  }

  function appendZeros(): void {
    playHaptic("selection");
    const participant = values.participants.find((candidate) => candidate.memberId === memberId);
    if (participant?.isIncluded && values.scope === "trip" && values.splitMode === "exact") {
      updateParticipant(participant.memberId, { exactAmount: multiplyText(participant.exactAmount) });
    } else {
      updateValues({ amount: multiplyText(values.amount) });
    }
  }

  return (
    <Button
      testID="thousand-key"
      title="000"
      accessibilityLabel={t("expenses.form.thousand")}
      variant="secondary"
      onPress={appendZeros}
      className="min-w-20"
    />
  );
}
