import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import type { IconName } from "@/theme";

import { Icon } from "../Icon";
import { Text } from "../Text";
import { TONES, type Tone } from "./tones";

interface BannerProps {
  testID: string;
  message: string;
  icon: IconName;
  tone?: Tone;
  onPress?(): void;
}

export function Banner({ testID, message, icon, tone = "warning", onPress }: BannerProps): ReactNode {
  const { className, color } = TONES[tone];
  const content = (
    <View className={`min-h-touch flex-row items-center gap-2.5 rounded-tile px-3 py-2 ${className}`}>
      <Icon name={icon} size={18} color={color} />
      <Text variant="caption" weight={600} color={color} className="flex-1">
        {message}
      </Text>
      {onPress && <Icon name="chevron-forward" size={16} color={color} />}
    </View>
  );
  if (!onPress)
    return (
      <View testID={testID} aria-live="polite">
        {content}
      </View>
    );
  return (
    <Pressable
      testID={testID}
      role="button"
      aria-label={message}
      onPress={() => onPress()}
      className="active:opacity-70"
    >
      {content}
    </Pressable>
  );
}
