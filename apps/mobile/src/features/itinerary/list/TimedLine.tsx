import { TYPOGRAPHY } from "@slowboat/tokens";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components";

import type { RowMetrics } from "./row-metrics";

interface TimedLineProps {
  time?: string | null;
  metrics: RowMetrics;
  height: number;
  /** The time is centred on the part of the line above this inset. */
  timeBottomInset?: number;
  accessible?: boolean;
  children: ReactNode;
}

/** Lays out `children` after the time column, which is only padding if there is no `time`. */
export function TimedLine({
  time,
  metrics: { timeColumnWidth },
  height,
  timeBottomInset,
  accessible,
  children,
}: TimedLineProps): ReactNode {
  return (
    <View
      accessible={accessible}
      className="flex-row items-center"
      style={{ height, paddingLeft: time ? 0 : timeColumnWidth }}
    >
      {time ? (
        <Text
          variant="caption"
          weight={700}
          tabular
          maxFontSizeMultiplier={TYPOGRAPHY.badge.maxFontSizeMultiplier}
          style={{ width: timeColumnWidth, marginBottom: timeBottomInset }}
        >
          {time}
        </Text>
      ) : null}
      {children}
    </View>
  );
}
