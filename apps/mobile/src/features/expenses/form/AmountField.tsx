import { t } from "i18next";
import { useState, type ReactNode } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";

import { FieldError, TextInput, useAmountInput } from "@/components";
import { getAmountPrefix, getCurrency } from "@/domain/money";

import { findAmountError } from "./expense-schema";
import { useExpenseForm } from "./useExpenseForm";

const MAX_FONT_SIZE = 48;
const MAX_TEXT_LENGTH = 24;
/** The width of a tabular figure as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.64;

export function AmountField({ onFocus }: { onFocus(): void }): ReactNode {
  const { control, values, hasFailedValidation } = useExpenseForm();
  const {
    field: { ref, value, onChange },
  } = useController({ control, name: "amount" });
  const input = useAmountInput(value, onChange);
  const [width, setWidth] = useState(0);
  const prefix = getAmountPrefix(values.currency);
  const text = value === "" ? "" : prefix + input.value;
  const fontSize =
    width === 0 ? MAX_FONT_SIZE : Math.min(MAX_FONT_SIZE, width / (text.length * CHARACTER_WIDTH_RATIO));

  return (
    <View className="items-center" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <TextInput
        ref={ref}
        testID="expense-amount"
        label={t("expenses.form.amount")}
        variant="display"
        autoFocus={value === ""}
        inputMode={getCurrency(values.currency).minorDigits === 0 ? "numeric" : "decimal"}
        allowFontScaling={false}
        maxLength={MAX_TEXT_LENGTH}
        placeholder={`${prefix}0`}
        value={text}
        onChangeText={(editedText) => input.onChangeText(editedText.replace(prefix, ""))}
        onFocus={onFocus}
        className="h-16 w-full p-0"
        style={{ fontSize, textAlign: "center", fontVariant: ["tabular-nums"] }}
      />
      <FieldError message={hasFailedValidation ? findAmountError(values) : undefined} />
    </View>
  );
}
