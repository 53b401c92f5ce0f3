import { t } from "i18next";
import type { ReactNode } from "react";

import { Chip, useDialogs, type Option } from "@/components";

const ANY_VALUE = "any";

interface FilterChipProps<Value extends string> {
  testID: string;
  title: string;
  options: Option<Value>[];
  /** Null while the filter is off. */
  value: Value | null;
  onChange(value: Value | null): void;
}

export function FilterChip<Value extends string>({
  testID,
  title,
  options,
  value,
  onChange,
}: FilterChipProps<Value>): ReactNode {
  const dialogs = useDialogs();

  async function selectValue(): Promise<void> {
    const selectedValue = await dialogs.selectOption<Value | typeof ANY_VALUE>({
      title,
      options: [{ value: ANY_VALUE, label: t("expenses.search.any") }, ...options],
      selectedValue: value ?? ANY_VALUE,
    });
    if (selectedValue) onChange(selectedValue === ANY_VALUE ? null : selectedValue);
  }

  return (
    <Chip
      testID={testID}
      label={options.find((option) => option.value === value)?.label ?? title}
      isSelected={value !== null}
      trailingIcon="chevron-down"
      onPress={selectValue}
    />
  );
}
