import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import Svg, { Circle, Rect } from "react-native-svg";

import { Icon } from "@/components";
import { useTheme } from "@/theme";

import type { PackControl } from "./usePackControl";

const RING_SIZE = 28;
const RING_CENTER = RING_SIZE / 2;
const RING_RADIUS = 12;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

const STATE_STYLES = {
  loading: { icon: "ellipsis-horizontal", className: "bg-inset", color: "textSecondary" },
  missing: { icon: "arrow-down", className: "bg-primary-subtle", color: "primary" },
  failed: { icon: "refresh", className: "bg-danger", color: "surface" },
  saved: { icon: "checkmark", className: "bg-success", color: "surface" },
  outdated: { icon: "refresh", className: "bg-accent", color: "onAccent" },
} as const;

function ProgressRing({ ratio }: { ratio: number }): ReactNode {
  const { colors } = useTheme();
  const circle = { cx: RING_CENTER, cy: RING_CENTER, r: RING_RADIUS, strokeWidth: 3 };
  return (
    <View className="-rotate-90">
      <Svg width={RING_SIZE} height={RING_SIZE}>
        <Circle {...circle} fill={colors.surface} stroke={colors.primarySubtle} />
        <Circle
          {...circle}
          fill="none"
          stroke={colors.primary}
          strokeLinecap="round"
          strokeDasharray={[ratio * RING_LENGTH, RING_LENGTH]}
        />
        <Rect x={RING_CENTER - 4} y={RING_CENTER - 4} width={8} height={8} rx={1.5} fill={colors.primary} />
      </Svg>
    </View>
  );
}

export function PackIndicator({ state, ratio }: Pick<PackControl, "state" | "ratio">): ReactNode {
  if (state === "downloading") return <ProgressRing ratio={ratio} />;
  const { icon, className, color } = STATE_STYLES[state];
  return (
    <View className={`h-7 w-7 items-center justify-center rounded-pill ${className}`}>
      <Icon name={icon} size={17} color={color} />
    </View>
  );
}

/** Runs the pack's action. `children` replace the default round indicator. */
export function PackButton({ control, children }: { control: PackControl; children?: ReactNode }): ReactNode {
  return (
    <Pressable
      testID={`pack-${control.country}`}
      role="button"
      aria-label={control.actionLabel}
      disabled={control.state === "loading"}
      onPress={control.runAction}
      className="min-h-touch min-w-touch items-center justify-center active:opacity-70"
    >
      {children ?? (
        <View className="rounded-pill bg-surface p-1">
          <PackIndicator state={control.state} ratio={control.ratio} />
        </View>
      )}
    </Pressable>
  );
}
