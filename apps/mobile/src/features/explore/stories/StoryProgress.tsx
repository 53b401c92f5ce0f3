import { t } from "i18next";
import { useEffect, useEffectEvent, useRef, type ReactNode } from "react";
import { View } from "react-native";
import Animated, {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

export const FRAME_DURATION_MS = 8_000;

interface FrameTimerProps {
  isPlaying: boolean;
  onFrameEnd(): void;
}

function FrameTimer({ isPlaying, onFrameEnd }: FrameTimerProps): ReactNode {
  const progress = useSharedValue(0);
  const remainingMs = useRef(FRAME_DURATION_MS);
  const endFrame = useEffectEvent(onFrameEnd);

  useEffect(() => {
    if (!isPlaying) return;
    const startTime = performance.now();
    const timeout = setTimeout(endFrame, remainingMs.current);
    progress.set(
      withTiming(1, {
        duration: remainingMs.current,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
    return () => {
      clearTimeout(timeout);
      cancelAnimation(progress);
      remainingMs.current -= performance.now() - startTime;
    };
  }, [isPlaying, progress]);

  const style = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));
  return (
    <Animated.View style={[{ transformOrigin: "left" }, style]}>
      <View className="h-[3px] bg-on-cover" />
    </Animated.View>
  );
}

export function StoryProgress({
  frameIndex,
  frameCount,
  ...timerProps
}: FrameTimerProps & { frameIndex: number; frameCount: number }): ReactNode {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("explore.story.progress", { number: frameIndex + 1, total: frameCount })}
      className="flex-row gap-1 px-gutter pt-2"
    >
      {Array.from({ length: frameCount }, (_, index) => (
        <View
          key={index}
          className={`h-[3px] flex-1 overflow-hidden rounded-pill ${index < frameIndex ? "bg-on-cover" : "bg-on-cover/30"}`}
        >
          {index === frameIndex && <FrameTimer {...timerProps} />}
        </View>
      ))}
    </View>
  );
}
