import type { ReactNode } from "react";
import { ActivityIndicator, Pressable } from "react-native";

import { useTheme, type IconName } from "@/theme";

import { Icon } from "../Icon";
import { Text } from "../Text";

const VARIANTS = {
  primary: { className: "bg-primary active:bg-primary-pressed", color: "onPrimary" },
  secondary: { className: "bg-primary-subtle active:opacity-70", color: "primary" },
  ghost: { className: "active:opacity-60", color: "primary" },
  neutral: { className: "active:opacity-60", color: "textSecondary" },
  destructive: { className: "bg-danger-subtle active:opacity-70", color: "danger" },
} as const;

const SIZES = {
  medium: { className: "min-h-[50px] px-4", textVariant: "subheading", iconSize: 19 },
  small: { className: "min-h-touch px-3.5", textVariant: "caption", iconSize: 16 },
} as const;

export interface ButtonProps {
  testID: string;
  title: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  /** For layout only, such as `flex-1`. */
  className?: string;
}

export function Button({
  testID,
  title,
  onPress,
  variant = "primary",
  size = "medium",
  icon,
  isLoading,
  isDisabled,
  accessibilityLabel = title,
  className = "",
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { color } = VARIANTS[variant];
  return (
    <Pressable
      testID={testID}
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-control py-2 ${VARIANTS[variant].className} ${SIZES[size].className} ${isDisabled ? "opacity-40" : ""} ${className}`}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        icon && <Icon name={icon} size={SIZES[size].iconSize} color={color} />
      )}
      <Text variant={SIZES[size].textVariant} weight={700} color={color} className="shrink text-center">
        {title}
      </Text>
    </Pressable>
  );
}
