import { TYPOGRAPHY, type TypographyRole } from "@slowboat/tokens";
import type { ReactNode, Ref } from "react";
import { TextInput as NativeTextInput, type TextInputProps as NativeTextInputProps } from "react-native";

import { useTheme } from "@/theme";

import { getTextStyle } from "../Text";

export interface TextInputProps extends NativeTextInputProps {
  testID: string;
  label: string;
  variant?: TypographyRole;
  ref?: Ref<NativeTextInput>;
}

/** A themed input with no border; `label` is read by screen readers only. */
export function TextInput({ label, variant = "body", style, ...props }: TextInputProps): ReactNode {
  const { colors, scheme } = useTheme();
  // iOS misaligns a single-line input that has a line height.
  const { lineHeight, ...textStyle } = getTextStyle(variant);
  return (
    <NativeTextInput
      aria-label={label}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={TYPOGRAPHY[variant].maxFontSizeMultiplier}
      textAlignVertical={props.multiline ? "top" : "center"}
      style={[textStyle, { color: colors.text, minWidth: 0 }, props.multiline && { lineHeight }, style]}
      {...props}
    />
  );
}
