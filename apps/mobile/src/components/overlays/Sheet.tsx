import { MOTION_DURATION_MS } from "@slowboat/tokens";
import { t } from "i18next";
import { useEffect, useEffectEvent, type ReactNode } from "react";
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useServices } from "@/services";

import { IconButton } from "../buttons/IconButton";
import { useKeyboardOverlap } from "../screens/Screen";
import { Text } from "../Text";

const DISMISS_DISTANCE = 80;
const EDGE_MARGIN = 16;

interface SheetProps {
  title: string;
  message?: string;
  onClose(): void;
  /** Fills the screen and leaves scrolling and padding to `children`, for a virtualized list. */
  isFullHeight?: boolean;
  /** Buttons that stay visible below the content. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** Render it through `useDialogs().openOverlay`. */
export function Sheet({ title, message, onClose, isFullHeight, footer, children }: SheetProps): ReactNode {
  const { interceptBackButton } = useServices();
  const { top, bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const keyboardOverlap = useKeyboardOverlap();
  const offset = useSharedValue(height);

  // The latest subscriber receives the back button, so subscribing again would take it from a sheet above.
  const handleBackButton = useEffectEvent(onClose);
  useEffect(() => interceptBackButton(() => handleBackButton()), [interceptBackButton]);
  useEffect(() => offset.set(withTiming(0, { duration: MOTION_DURATION_MS.slow })), [offset]);

  const scrimStyle = useAnimatedStyle(() => ({ opacity: 1 - offset.get() / height }));
  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const dismissGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(10)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      // A sheet with unsaved changes stays open after `onClose`.
      offset.set(withTiming(0));
      if (translationY > DISMISS_DISTANCE) onClose();
    });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-keyboardOverlap}
      style={{ flex: 1, justifyContent: "flex-end", overflow: "hidden", paddingTop: top + EDGE_MARGIN }}
    >
      <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
        <Pressable
          testID="sheet-scrim"
          aria-hidden
          tabIndex={-1}
          onPress={() => onClose()}
          className="flex-1 bg-scrim/60"
        />
      </Animated.View>
      <Animated.View style={[isFullHeight ? { flex: 1 } : { flexShrink: 1 }, panelStyle]}>
        <View
          testID="sheet"
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={() => onClose()}
          className="shrink grow rounded-t-sheet border-t border-border bg-screen"
          style={{ paddingBottom: Math.max(bottom, EDGE_MARGIN) }}
        >
          <GestureDetector gesture={dismissGesture}>
            <View collapsable={false} className="pb-1 pl-gutter pr-2 pt-2">
              <View className="h-1 w-9 self-center rounded-pill bg-border-strong/50" />
              <View className="flex-row items-center gap-2 pt-1">
                <Text role="heading" variant="heading" numberOfLines={3} className="flex-1 py-2">
                  {title}
                </Text>
                <IconButton
                  testID="sheet-close"
                  icon="close"
                  label={t("common.close")}
                  variant="plain"
                  onPress={onClose}
                />
              </View>
            </View>
          </GestureDetector>
          {isFullHeight ? (
            <View className="flex-1">{children}</View>
          ) : (
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="gap-3.5 px-gutter"
            >
              {message !== undefined && <Text color="textSecondary">{message}</Text>}
              {children}
            </ScrollView>
          )}
          {footer && <View className="gap-1.5 px-gutter pt-4">{footer}</View>}
        </View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}
