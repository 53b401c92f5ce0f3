import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon, Text } from "@/components";
import type { Visual } from "@/theme";

import type { RowMetrics } from "./row-metrics";
import { TimedLine } from "./TimedLine";

interface AnnotationProps extends Visual {
  text: string;
  time?: string | null;
  metrics: RowMetrics;
}

/** One line between cards. */
export function Annotation({ icon, color, text, time, metrics }: AnnotationProps): ReactNode {
  return (
    <TimedLine accessible time={time} metrics={metrics} height={metrics.annotationHeight}>
      <View className="pl-6 pr-2">
        <Icon name={icon} size={15} color={color} />
      </View>
      <Text variant="caption" color="textSecondary" numberOfLines={1} className="flex-1">
        {text}
      </Text>
    </TimedLine>
  );
}
