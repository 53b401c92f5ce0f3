import { t } from "i18next";
import { useEffect, type ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from "react-native-reanimated";

import { Card } from "../lists/Card";

const PULSE_DURATION_MS = 800;

/** Pulses its children, which are `SkeletonBlock`s in the shape of the content. */
export function Skeleton({ children }: { children: ReactNode }): ReactNode {
  const opacity = useSharedValue(1);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.6, { duration: PULSE_DURATION_MS }), -1, true)),
    [opacity],
  );
  const style = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      testID="skeleton"
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      style={style}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({ className }: { className: string }): ReactNode {
  return <View className={`rounded-tile bg-inset ${className}`} />;
}

export function SkeletonRows({ rowCount = 4 }: { rowCount?: number }): ReactNode {
  return (
    <Skeleton>
      <View className="gap-3 p-gutter">
        {Array.from({ length: rowCount }, (_, index) => (
          <Card key={index} className="flex-row items-center gap-3 p-3.5">
            <SkeletonBlock className="h-10 w-10" />
            <View className="flex-1 gap-2">
              <SkeletonBlock className="h-3.5 w-3/5" />
              <SkeletonBlock className="h-3 w-2/5" />
            </View>
          </Card>
        ))}
      </View>
    </Skeleton>
  );
}
