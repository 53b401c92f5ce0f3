import { TYPOGRAPHY } from "@slowboat/tokens";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon, Text } from "@/components";
import type { Visual } from "@/theme";

import type { RowMetrics } from "./row-metrics";

export function TimeLabel({ text, metrics }: { text?: string | null; metrics: RowMetrics }): ReactNode {
  return (
    <Text
      variant="caption"
      weight={700}
      tabular
      maxFontSizeMultiplier={TYPOGRAPHY.badge.maxFontSizeMultiplier}
      style={{ width: metrics.timeColumnWidth }}
    >
      {text}
    </Text>
  );
}

interface AnnotationProps extends Visual {
  text: string;
  time?: string | null;
  metrics: RowMetrics;
}

/** One line between cards. */
export function Annotation({ icon, color, text, time, metrics }: AnnotationProps): ReactNode {
  return (
    <View accessible className="flex-row items-center" style={{ height: metrics.annotationHeight }}>
      <TimeLabel text={time} metrics={metrics} />
      <View className="pl-6 pr-2">
        <Icon name={icon} size={15} color={color} />
      </View>
      <Text variant="caption" color="textSecondary" numberOfLines={1} className="flex-1">
        {text}
      </Text>
    </View>
  );
}
