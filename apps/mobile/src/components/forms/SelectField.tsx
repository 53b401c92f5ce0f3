import { t } from "i18next";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import type { IconName } from "@/theme";

import { IconButton } from "../buttons/IconButton";
import { Icon } from "../Icon";
import { Text } from "../Text";
import { Field, getControlClassName, type FieldProps } from "./Field";

export interface SelectFieldProps extends FieldProps {
  testID: string;
  value: string | null;
  placeholder?: string;
  detail?: string;
  icon?: IconName;
  leading?: ReactNode;
  trailingIcon?: IconName;
  isDisabled?: boolean;
  onPress(): void;
  /** Shows a clear button while the field has a value. */
  onClear?(): void;
}

/** A field whose value is chosen in a picker. */
export function SelectField({
  testID,
  value,
  placeholder,
  detail,
  icon,
  leading,
  trailingIcon,
  isDisabled,
  onPress,
  onClear,
  ...fieldProps
}: SelectFieldProps): ReactNode {
  const { label, error } = fieldProps;
  const isClearable = onClear !== undefined && value !== null && !isDisabled;
  return (
    <Field {...fieldProps}>
      <View className={getControlClassName({ hasError: Boolean(error) })}>
        <Pressable
          testID={testID}
          role="button"
          aria-label={`${label}: ${value ?? placeholder ?? ""}`}
          disabled={isDisabled}
          onPress={() => onPress()}
          className={`min-h-12 flex-1 flex-row items-center gap-2 py-2 pl-3.5 active:opacity-60 ${isClearable ? "" : "pr-3"}`}
        >
          {leading}
          {icon && <Icon name={icon} size={18} color="textSecondary" />}
          <Text color={value === null ? "textSecondary" : "text"} numberOfLines={2} className="flex-1">
            {value ?? placeholder}
            {detail !== undefined && <Text variant="caption" color="textSecondary">{`\u2002${detail}`}</Text>}
          </Text>
          {trailingIcon && !isClearable && <Icon name={trailingIcon} size={18} color="textSecondary" />}
        </Pressable>
        {isClearable && (
          <IconButton
            testID={`${testID}-clear`}
            icon="close-circle"
            label={t("common.clearField", { label })}
            variant="plain"
            onPress={onClear}
          />
        )}
      </View>
    </Field>
  );
}
