import { t } from "i18next";
import type { ReactNode } from "react";
import { View } from "react-native";

import { IconButton } from "../buttons/IconButton";
import { Icon } from "../Icon";
import { TextInput, type TextInputProps } from "./TextInput";

interface SearchFieldProps extends TextInputProps {
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ className = "", ...props }: SearchFieldProps): ReactNode {
  return (
    <View
      className={`min-h-12 flex-row items-center gap-2.5 rounded-pill border border-border bg-surface pl-3.5 pr-1 ${className}`}
    >
      <Icon name="search" size={18} color="textSecondary" />
      <TextInput
        placeholder={props.label}
        role="searchbox"
        returnKeyType="search"
        autoCorrect={false}
        autoCapitalize="none"
        className="min-h-touch flex-1 p-0"
        {...props}
      />
      {props.value !== "" && (
        <IconButton
          testID={`${props.testID}-clear`}
          icon="close-circle"
          label={t("common.clear")}
          variant="plain"
          onPress={() => props.onChangeText("")}
        />
      )}
    </View>
  );
}
