import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo, View } from "react-native";

import { Icon } from "../Icon";
import { Text } from "../Text";

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
  /** For layout only, such as `flex-1`. */
  className?: string;
}

export function getControlClassName({
  hasError,
  isFocused,
}: {
  hasError: boolean;
  isFocused?: boolean;
}): string {
  const idleBorder = isFocused ? "border-primary" : "border-border";
  return `min-h-[50px] flex-row items-center rounded-control border bg-surface ${hasError ? "border-danger" : idleBorder}`;
}

export function FieldError({ message }: { message?: string }): ReactNode {
  // iOS has no live regions.
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <View accessible role="alert" className="flex-row gap-1.5">
      <Icon name="alert-circle" size={16} color="danger" />
      <Text variant="caption" color="danger" className="shrink">
        {message}
      </Text>
    </View>
  );
}

export function Field({
  label,
  error,
  hint,
  className = "",
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <View className={`gap-1.5 ${className}`}>
      <Text variant="caption" weight={600} color="textSecondary">
        {label}
      </Text>
      {children}
      <FieldError message={error} />
      {!error && hint !== undefined && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}
