import type { ReactNode } from "react";
import { Pressable, Switch, View } from "react-native";

import { useTheme } from "@/theme";

import { Text } from "../Text";

interface SwitchRowProps {
  testID: string;
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the touch target, because the platform switch is under 44 pt high. */
export function SwitchRow({ testID, title, subtitle, leading, value, onChange }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Pressable
      testID={testID}
      role="switch"
      aria-label={title}
      aria-checked={value}
      onPress={() => onChange(!value)}
      className="min-h-[54px] flex-row items-center gap-3 px-3.5 py-3 active:opacity-70"
    >
      {leading}
      <View className="flex-1">
        <Text>{title}</Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      <View aria-hidden style={{ pointerEvents: "none" }}>
        <Switch
          value={value}
          thumbColor={colors.onCover}
          trackColor={{ true: colors.primary, false: colors.borderStrong }}
        />
      </View>
    </Pressable>
  );
}
