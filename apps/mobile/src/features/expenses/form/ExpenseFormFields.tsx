import { t } from "i18next";
import { memo, type ReactNode } from "react";
import { View } from "react-native";

import { Card, Chip, Deferred, Flag, SegmentedControl, SwitchRow, useDialogs } from "@/components";
import { useRateTable } from "@/data/content";
import { EXPENSE_SCOPES, getCurrency, getDefaultRate, type ExpenseEntry } from "@/domain/money";
import { useCurrentTrip } from "@/features/trips";

import { AmountField } from "./AmountField";
import { CategoryField } from "./CategoryField";
import { DetailFields } from "./DetailFields";
import { buildCurrencyValues } from "./expense-values";
import { RateField } from "./RateField";
import { ReceiptField } from "./ReceiptField";
import { SplitFields } from "./SplitFields";
import { useExpenseForm } from "./useExpenseForm";

export interface ExpenseFormFieldsProps {
  /** The trip's expenses, which supply the default rate of each currency. */
  expenses: readonly ExpenseEntry[];
  isScopeEditable: boolean;
  /** `memberId` is null for the expense's own amount. */
  onFocusAmount(memberId: string | null): void;
  importedReceiptId: string | undefined;
  onImportReceipt(documentId: string): void;
}

export const ExpenseFormFields = memo(function ExpenseFormFields({
  expenses,
  isScopeEditable,
  onFocusAmount,
  importedReceiptId,
  onImportReceipt,
}: ExpenseFormFieldsProps): ReactNode {
  const { baseCurrency } = useCurrentTrip().trip;
  const dialogs = useDialogs();
  const rateTable = useRateTable();
  const { values, updateValues } = useExpenseForm();
  const isSplittable = values.scope === "trip" && values.participants.length > 1;

  async function selectCurrency(): Promise<void> {
    const currency = await dialogs.selectCurrency(values.currency);
    if (!currency || currency === values.currency) return;
    const rate = getDefaultRate({ baseCurrency, expenses }, currency, rateTable);
    updateValues(buildCurrencyValues(currency, rate, baseCurrency));
  }

  return (
    <>
      {isScopeEditable && (
        <SegmentedControl
          testID="expense-scope"
          options={EXPENSE_SCOPES.map((value) => ({ value, label: t(`expenses.scopes.${value}`) }))}
          value={values.scope}
          onChange={(scope) => updateValues({ scope })}
        />
      )}
      <View>
        <View className="-my-1 items-center">
          <Chip
            testID="expense-currency"
            label={values.currency}
            leading={<Flag country={getCurrency(values.currency).flagCountry} width={18} />}
            trailingIcon="chevron-down"
            onPress={selectCurrency}
          />
        </View>
        <AmountField onFocus={() => onFocusAmount(null)} />
        {values.currency !== baseCurrency && <RateField key={values.currency} rateTable={rateTable} />}
      </View>
      <CategoryField value={values.category} onChange={(category) => updateValues({ category })} />
      <DetailFields hasPayerChoice={isSplittable} />
      {/* The keyboard covers these fields when the form opens. */}
      <Deferred>
        {isSplittable && <SplitFields onFocusAmount={onFocusAmount} />}
        <Card>
          <SwitchRow
            testID="expense-refund"
            title={t("expenses.form.refund")}
            subtitle={t("expenses.form.refundHint")}
            value={values.isRefund}
            onChange={(isRefund) => updateValues({ isRefund })}
          />
        </Card>
        <ReceiptField importedId={importedReceiptId} onImport={onImportReceipt} />
      </Deferred>
    </>
  );
});
