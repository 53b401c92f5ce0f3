import { t } from "i18next";
import type { ReactNode } from "react";
import { View } from "react-native";

import { IconButton } from "../buttons/IconButton";
import { Text } from "../Text";
import { Field, getControlClassName, type FieldProps } from "./Field";

interface StepperProps extends FieldProps {
  testID: string;
  value: number;
  valueText: string;
  min: number;
  max: number;
  onChange(value: number): void;
}

export function Stepper({
  testID,
  value,
  valueText,
  min,
  max,
  onChange,
  ...fieldProps
}: StepperProps): ReactNode {
  const { label, error } = fieldProps;
  return (
    <Field {...fieldProps}>
      <View className={`pl-3.5 pr-1 ${getControlClassName({ hasError: Boolean(error) })}`}>
        <Text testID={testID} aria-live="polite" className="flex-1">
          {valueText}
        </Text>
        <IconButton
          testID={`${testID}-decrease`}
          icon="remove"
          label={t("common.decrease", { label })}
          isDisabled={value <= min}
          onPress={() => onChange(value - 1)}
        />
        <IconButton
          testID={`${testID}-increase`}
          icon="add"
          label={t("common.increase", { label })}
          isDisabled={value >= max}
          onPress={() => onChange(value + 1)}
        />
      </View>
    </Field>
  );
}
