import type { ReactNode } from "react";
import { View } from "react-native";

import type { IconName } from "@/theme";

import { Icon } from "../Icon";
import { Text } from "../Text";
import { TONES, type Tone } from "./tones";

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  testID?: string;
}

export function Badge({ label, tone = "neutral", icon, testID }: BadgeProps): ReactNode {
  const { className, color } = TONES[tone];
  return (
    <View
      testID={testID}
      className={`min-h-6 shrink flex-row items-center gap-1 rounded-pill px-2.5 ${className}`}
    >
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text variant="badge" color={color} numberOfLines={1} className="shrink">
        {label}
      </Text>
    </View>
  );
}
