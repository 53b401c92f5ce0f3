import { t } from "i18next";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";

import { Banner, FieldError, RowGroup, SegmentedControl } from "@/components";
import {
  computeShares,
  formatAmount,
  getUnassignedAmount,
  isWithinSplitTolerance,
  parseAmount,
  SPLIT_MODES,
  sumAmounts,
  type Split,
} from "@/domain/money";

import { parseSplit } from "./parse-split";
import { ParticipantRow } from "./ParticipantRow";
import { useExpenseForm } from "./useExpenseForm";

function SplitStatus({ split: { amountMinor, currency, splitMode, shares } }: { split: Split }): ReactNode {
  const isWeighted = splitMode === "shares" && shares.length > 0;
  const unassignedMinor = isWeighted ? 0 : getUnassignedAmount(amountMinor, shares);

  if (isWithinSplitTolerance(unassignedMinor, currency)) {
    const message = isWeighted
      ? t("expenses.form.weightTotal", { count: sumAmounts(shares.map((share) => share.value)) })
      : t("expenses.form.assigned");
    return <Banner testID="split-status" tone="success" icon="checkmark-circle" message={message} />;
  }
  const amount = formatAmount(Math.abs(unassignedMinor), currency);
  const message = t(unassignedMinor > 0 ? "expenses.form.unassigned" : "expenses.form.overassigned", {
    amount,
  });
  return <Banner testID="split-status" icon="pie-chart" message={message} />;
}

export function SplitFields({ onFocusAmount }: { onFocusAmount(memberId: string): void }): ReactNode {
  const { control, values, hasFailedValidation, updateValues, updateParticipant } = useExpenseForm();
  const { ref } = useController({ control, name: "splitMode" }).field;
  const { currency, payerId, splitMode, participants } = values;
  const { shares, error } = parseSplit(values);
  const split = {
    amountMinor: parseAmount(values.amount, currency) ?? 0,
    currency,
    payerId,
    splitMode,
    shares,
  };
  const shareAmounts = computeShares(split);

  return (
    <>
      <SegmentedControl
        testID="split-mode"
        options={SPLIT_MODES.map((value) => ({ value, label: t(`expenses.splitModes.${value}`) }))}
        value={splitMode}
        onChange={(value) => updateValues({ splitMode: value })}
      />
      {error && !error.memberId && <FieldError message={error.message} />}
      {splitMode !== "equal" && split.amountMinor > 0 && <SplitStatus split={split} />}
      <RowGroup>
        {participants.map((participant) => {
          const { memberId } = participant;
          const hasError = error?.memberId === memberId;
          return (
            <ParticipantRow
              key={memberId}
              participant={participant}
              splitMode={splitMode}
              currency={currency}
              shareMinor={shareAmounts[memberId] ?? 0}
              error={hasError && hasFailedValidation ? error.message : undefined}
              // A failed submission focuses this input, which scrolls its message into view.
              inputRef={hasError ? ref : undefined}
              onChange={(changes) => updateParticipant(memberId, changes)}
              onFocusAmount={() => onFocusAmount(memberId)}
            />
          );
        })}
      </RowGroup>
    </>
  );
}
