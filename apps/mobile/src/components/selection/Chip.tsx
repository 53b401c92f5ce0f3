import type { ReactNode } from "react";
import { Pressable, ScrollView, View } from "react-native";

import { playHaptic, type IconName } from "@/theme";

import { Icon } from "../Icon";
import { Text } from "../Text";

interface ChipProps {
  testID: string;
  label: string;
  onPress(): void;
  /** Omit for a chip that acts as a button. */
  isSelected?: boolean;
  icon?: IconName;
  leading?: ReactNode;
  trailingIcon?: IconName;
}

export function Chip({
  testID,
  label,
  onPress,
  isSelected,
  icon,
  leading,
  trailingIcon,
}: ChipProps): ReactNode {
  const color = isSelected ? "onPrimary" : "text";
  return (
    <Pressable
      testID={testID}
      role={isSelected === undefined ? "button" : "checkbox"}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => {
        playHaptic("selection");
        onPress();
      }}
      className="min-h-touch min-w-touch max-w-full justify-center py-1 active:opacity-70"
    >
      <View
        className={`min-h-9 flex-row items-center justify-center gap-1.5 rounded-pill border px-3.5 ${isSelected ? "border-primary bg-primary" : "border-border bg-surface"}`}
      >
        {leading}
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="caption" weight={600} color={color} numberOfLines={1} className="shrink">
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
      </View>
    </Pressable>
  );
}

/** Scrolls its chips horizontally from edge to edge, with the screen gutter inside. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-gutter"
      >
        {children}
      </ScrollView>
    </View>
  );
}

export function ChipGroup({ children }: { children: ReactNode }): ReactNode {
  return <View className="flex-row flex-wrap gap-x-2">{children}</View>;
}
