import { t } from "i18next";
import { useState, type ReactNode } from "react";

import { Button } from "../buttons/Button";
import { TextField } from "../forms/TextField";
import { Sheet } from "./Sheet";

export interface PromptOptions {
  title: string;
  label: string;
  maxLength: number;
  initialValue?: string;
  placeholder?: string;
  submitLabel?: string;
  isOptional?: boolean;
  /** Returns an error message for the trimmed text, if it has a further fault. */
  validate?(text: string): string | undefined;
}

export function PromptSheet({
  title,
  label,
  maxLength,
  initialValue = "",
  placeholder,
  submitLabel,
  isOptional,
  validate,
  onClose,
}: PromptOptions & { onClose(text?: string): void }): ReactNode {
  const [value, setValue] = useState(initialValue);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const text = value.trim();

  function findError(): string | undefined {
    if (text === "" && !isOptional) return t("common.nameRequired");
    return text.length > maxLength ? t("common.tooLong", { max: maxLength }) : validate?.(text);
  }

  function submitText(): void {
    if (findError()) setIsSubmitted(true);
    else onClose(text);
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button testID="prompt-submit" title={submitLabel ?? t("common.save")} onPress={submitText} />}
    >
      <TextField
        testID="prompt-input"
        autoFocus
        label={label}
        placeholder={placeholder}
        value={value}
        error={isSubmitted ? findError() : undefined}
        returnKeyType="done"
        onChangeText={setValue}
        onSubmitEditing={submitText}
      />
    </Sheet>
  );
}
