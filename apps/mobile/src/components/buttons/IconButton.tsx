import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import type { IconName } from "@/theme";

import { Icon } from "../Icon";

const VARIANTS = {
  surface: { className: "border border-border bg-surface", color: "text" },
  primary: { className: "bg-primary", color: "onPrimary" },
  cover: { className: "bg-scrim/60", color: "onCover" },
  plain: { className: "bg-surface/0", color: "textSecondary" },
} as const;

export interface IconButtonProps {
  testID: string;
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
}

export function IconButton({
  testID,
  icon,
  label,
  onPress,
  variant = "surface",
  isDisabled,
}: IconButtonProps): ReactNode {
  return (
    <Pressable
      testID={testID}
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-touch w-touch items-center justify-center active:opacity-60 ${isDisabled ? "opacity-40" : ""}`}
    >
      <View className={`h-10 w-10 items-center justify-center rounded-pill ${VARIANTS[variant].className}`}>
        <Icon name={icon} size={21} color={VARIANTS[variant].color} />
      </View>
    </Pressable>
  );
}
