import { t } from "i18next";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { FieldError, getControlClassName, Text, TextInput } from "@/components";
import { EMAIL_CODE_LENGTH } from "@/domain/codes";

/** iOS sends no touches to a view whose opacity is 0.01 or less, which would disable the paste menu. */
const HIDDEN_INPUT_STYLE = { opacity: 0.02, color: "transparent" };

interface CodeInputProps {
  value: string;
  error: string | undefined;
  onChangeText(text: string): void;
  onSubmitEditing(): void;
}

/** Draws one box per digit under a single real input, so that paste and autofill work. */
export function CodeInput({ error, ...inputProps }: CodeInputProps): ReactNode {
  const { value } = inputProps;
  return (
    <View className="gap-2">
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({ length: EMAIL_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              className={`h-[60px] flex-1 justify-center ${getControlClassName({ hasError: Boolean(error), isFocused: index === value.length })}`}
            >
              <Text variant="title" tabular>
                {value[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          testID="sign-in-code"
          label={t("auth.code.label")}
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          caretHidden
          style={[StyleSheet.absoluteFill, HIDDEN_INPUT_STYLE]}
          {...inputProps}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}
