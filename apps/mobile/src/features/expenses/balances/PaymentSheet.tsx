import { t } from "i18next";
import { useState, type ReactNode } from "react";

import { Button, SegmentedControl, Sheet, TextField, useAmountInput } from "@/components";
import { formatAmount, formatTypedAmount, getCurrency, getSettledAmount, parseAmount } from "@/domain/money";

import { findPositiveAmountError } from "../amount-errors";

export interface Debt {
  currency: string;
  amountMinor: number;
}

interface PaymentSheetProps {
  title: string;
  /** One debt in each currency that it can be paid in, the base currency first. */
  debts: Debt[];
  /** `settledMinor` is in the base currency. */
  onClose(settledMinor?: number): void;
}

export function PaymentSheet({ title, debts, onClose }: PaymentSheetProps): ReactNode {
  const [baseDebt] = debts;
  const [debt, setDebt] = useState(baseDebt);
  const [text, setText] = useState(formatTypedAmount(debt.amountMinor, debt.currency));
  const inputProps = useAmountInput(text, setText);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const paidMinor = parseAmount(text, debt.currency) ?? 0;
  const isPartial = paidMinor > 0 && paidMinor < debt.amountMinor;
  const settledMinor = getSettledAmount({
    baseDebtMinor: baseDebt.amountMinor,
    debtMinor: debt.amountMinor,
    paidMinor,
  });
  const error =
    paidMinor > debt.amountMinor
      ? t("expenses.errors.paymentTooLarge", { amount: formatAmount(debt.amountMinor, debt.currency) })
      : findPositiveAmountError(text, debt.currency);

  function selectCurrency(currency: string): void {
    const selectedDebt = debts.find((candidate) => candidate.currency === currency) ?? baseDebt;
    setDebt(selectedDebt);
    setText(formatTypedAmount(selectedDebt.amountMinor, currency));
  }

  function submitPayment(): void {
    if (error) setIsSubmitted(true);
    else onClose(settledMinor);
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Button
          testID="payment-submit"
          title={t(isPartial ? "expenses.balances.markPartlySettled" : "expenses.balances.markSettled")}
          onPress={submitPayment}
        />
      }
    >
      {debts.length > 1 && (
        <SegmentedControl
          testID="payment-currency"
          options={debts.map(({ currency }) => ({ value: currency, label: currency }))}
          value={debt.currency}
          onChange={selectCurrency}
        />
      )}
      <TextField
        testID="payment-amount"
        label={t("expenses.balances.paymentAmount")}
        inputMode="decimal"
        selectTextOnFocus
        prefix={getCurrency(debt.currency).symbol}
        {...inputProps}
        error={isSubmitted ? error : undefined}
        hint={
          isPartial
            ? t("expenses.balances.paymentRemainder", {
                amount: formatAmount(baseDebt.amountMinor - settledMinor, baseDebt.currency),
              })
            : t("expenses.balances.paymentHint")
        }
        onSubmitEditing={submitPayment}
      />
    </Sheet>
  );
}
