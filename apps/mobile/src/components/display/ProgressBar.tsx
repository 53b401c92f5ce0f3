import type { ColorName } from "@slowboat/tokens";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useTheme } from "@/theme";

interface ProgressBarProps {
  label: string;
  /** Clamped to the range 0 to 1. */
  ratio: number;
  color?: ColorName;
  isThick?: boolean;
  /** Set on the filled part. */
  testID?: string;
}

export function ProgressBar({
  label,
  ratio,
  color = "primary",
  isThick,
  testID,
}: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const percentage = Math.round(Math.min(1, Math.max(0, ratio)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className={`overflow-hidden rounded-pill bg-inset ${isThick ? "h-2.5" : "h-1.5"}`}
    >
      <View
        testID={testID}
        className="h-full rounded-pill"
        style={{ width: `${percentage}%`, backgroundColor: colors[color] }}
      />
    </View>
  );
}
