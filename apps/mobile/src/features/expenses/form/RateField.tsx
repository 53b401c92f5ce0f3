import { t } from "i18next";
import { useState, type ReactNode } from "react";
import { Pressable } from "react-native";

import { FormTextField, Text, useAmountInput } from "@/components";
import { convertAmount, formatAmount, getTableRate, parseAmount, type RateTable } from "@/domain/money";
import { useCurrentTrip } from "@/features/trips";
import { formatDate } from "@/i18n";

import { formatQuote } from "../labels";
import { parseRate } from "./parse-rate";
import { useExpenseForm } from "./useExpenseForm";

/** Shows the converted amount and its rate, and an input for the rate on request. */
export function RateField({ rateTable }: { rateTable: RateTable }): ReactNode {
  const { baseCurrency } = useCurrentTrip().trip;
  const { control, values, hasFailedValidation, updateValues } = useExpenseForm();
  const { currency, initialRate } = values;
  const [isEditing, setIsEditing] = useState(initialRate === null);
  const inputProps = useAmountInput(values.quote, (text) => updateValues({ quote: text }));
  const { quote, rateToBase, error } = parseRate(values, baseCurrency);
  const amountMinor = parseAmount(values.amount, currency);
  const convertedAmount =
    amountMinor && rateToBase
      ? formatAmount(
          convertAmount(amountMinor, { fromCurrency: currency, toCurrency: baseCurrency, rate: rateToBase }),
          baseCurrency,
        )
      : undefined;

  function describeInitialRate(): string | undefined {
    if (initialRate === null) return undefined;
    if (initialRate !== getTableRate(rateTable, currency, baseCurrency))
      return t("expenses.form.tripRateHint");
    return t("expenses.form.tableRateHint", {
      date: formatDate(rateTable.date, "dayMonthYear"),
      source: rateTable.source,
    });
  }

  if (isEditing) {
    return (
      <>
        <Text color="textSecondary" tabular className="mb-2 min-h-6 text-center">
          {convertedAmount}
        </Text>
        <FormTextField
          testID="expense-rate"
          control={control}
          name="quote"
          label={t("expenses.form.rate")}
          inputMode="decimal"
          autoFocus
          selectTextOnFocus
          prefix={t("expenses.form.quotePrefix", { currency: quote.unitCurrency })}
          suffix={quote.quoteCurrency}
          {...inputProps}
          hint={describeInitialRate()}
          error={hasFailedValidation ? error : undefined}
        />
      </>
    );
  }

  const quoteText = formatQuote(quote);
  return (
    <Pressable
      testID="edit-rate"
      role="button"
      onPress={() => setIsEditing(true)}
      className="-my-2 min-h-touch justify-center active:opacity-60"
    >
      <Text variant="caption" color="textSecondary" className="text-center">
        {convertedAmount
          ? t("expenses.form.conversion", { amount: convertedAmount, quote: quoteText })
          : quoteText}
        {" · "}
        <Text variant="caption" weight={700} color="primary">
          {t("expenses.form.editRate")}
        </Text>
      </Text>
    </Pressable>
  );
}
