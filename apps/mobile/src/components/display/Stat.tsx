import type { ColorName } from "@slowboat/tokens";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "../Text";

export function Stat({
  label,
  value,
  color,
  testID,
}: {
  label: string;
  value: string;
  color?: ColorName;
  testID?: string;
}): ReactNode {
  return (
    <View accessible className="max-w-full grow gap-0.5">
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      <Text testID={testID} variant="subheading" color={color} tabular>
        {value}
      </Text>
    </View>
  );
}

/** Lays out `Stat`s side by side, and wraps them when the values are long. */
export function StatRow({ children }: { children: ReactNode }): ReactNode {
  return <View className="flex-row flex-wrap gap-x-3 gap-y-2">{children}</View>;
}
