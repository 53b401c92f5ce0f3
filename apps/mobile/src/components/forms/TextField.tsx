import { useState, type ReactNode } from "react";
import { useController, type Control, type FieldPathByValue, type FieldValues } from "react-hook-form";
import { View } from "react-native";

import { Text } from "../Text";
import { Field, getControlClassName, type FieldProps } from "./Field";
import { TextInput, type TextInputProps } from "./TextInput";

interface TextFieldProps extends FieldProps, TextInputProps {
  prefix?: string;
  suffix?: string;
}

export function TextField({
  label,
  error,
  hint,
  className,
  prefix,
  suffix,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} error={error} hint={hint} className={className}>
      <View className={`gap-1.5 px-3.5 ${getControlClassName({ hasError: Boolean(error), isFocused })}`}>
        {prefix !== undefined && <Text>{prefix}</Text>}
        <TextInput
          label={label}
          className={`flex-1 px-0 py-3 ${inputProps.multiline ? "min-h-24" : "min-h-12"}`}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {suffix !== undefined && (
          <Text variant="caption" color="textSecondary" className="max-w-[50%] text-right">
            {suffix}
          </Text>
        )}
      </View>
    </Field>
  );
}

interface FormTextFieldProps<Input extends FieldValues, Output> extends TextFieldProps {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, string>;
}

/** A `TextField` bound to a react-hook-form field. */
export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Input, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
