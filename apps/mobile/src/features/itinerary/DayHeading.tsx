import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components";

interface DayHeadingProps {
  title: string;
  subtitle: string;
  height?: number;
  /** The controls at the end. */
  children?: ReactNode;
}

export function DayHeading({ title, subtitle, height, children }: DayHeadingProps): ReactNode {
  return (
    <View className="flex-row items-center pt-3.5" style={{ height }}>
      <View className="flex-1 pr-2">
        <Text testID="day-title" role="heading" variant="heading" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {subtitle}
        </Text>
      </View>
      {children}
    </View>
  );
}
