import type { ReactNode } from "react";
import { useReanimatedKeyboardAnimation } from "react-native-keyboard-controller";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { useKeyboardOverlap } from "./Screen";

/**
 * Fills a screen down to the keyboard. `KeyboardAvoidingView` measures its position in the window, which is wrong
 * for a view that mounts behind another screen.
 */
export function KeyboardInsetView({ children }: { children: ReactNode }): ReactNode {
  const overlap = useKeyboardOverlap();
  // The height is negative while the keyboard is open.
  const { height } = useReanimatedKeyboardAnimation();
  const style = useAnimatedStyle(() => ({ paddingBottom: Math.max(0, -height.get() - overlap) }));
  return <Animated.View style={[{ flex: 1 }, style]}>{children}</Animated.View>;
}
