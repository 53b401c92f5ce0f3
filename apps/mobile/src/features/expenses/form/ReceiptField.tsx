import { t } from "i18next";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components";
import { DocumentField } from "@/features/documents";
import { useCurrentTrip } from "@/features/trips";

import { useExpenseForm } from "./useExpenseForm";

interface ReceiptFieldProps {
  /** The document that was last imported in this form. */
  importedId: string | undefined;
  onImport(documentId: string): void;
}

export function ReceiptField({ importedId, onImport }: ReceiptFieldProps): ReactNode {
  const { trip } = useCurrentTrip();
  const { values, updateValues } = useExpenseForm();
  const label = t("expenses.form.receipt");
  return (
    <View className="gap-1.5">
      <DocumentField
        testID="expense-receipt"
        tripId={trip.id}
        label={label}
        placeholder={t("expenses.form.receiptPlaceholder")}
        defaultTitle={
          values.title.trim() ? t("expenses.form.receiptTitle", { title: values.title.trim() }) : label
        }
        defaultType="other"
        isPrivate
        value={values.receiptDocumentId}
        onImport={onImport}
        onChange={(receiptDocumentId) => updateValues({ receiptDocumentId })}
      />
      {values.scope === "trip" && values.receiptDocumentId === importedId && (
        <Text variant="caption" color="textSecondary">
          {t("expenses.form.receiptHint")}
        </Text>
      )}
    </View>
  );
}
