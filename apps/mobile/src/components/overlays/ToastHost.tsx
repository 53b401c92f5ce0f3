import { t } from "i18next";
import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo, Pressable, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useStore } from "zustand";

import { useServices } from "@/services";

import { useListBottomPadding } from "../buttons/FloatingButton";
import { Text } from "../Text";
import { getOverlayStore } from "./overlay-store";

const TOAST_DURATION_MS = 6_000;

export function ToastHost(): ReactNode {
  const store = getOverlayStore(useServices());
  const toast = useStore(store, (state) => state.toast);
  const bottom = useListBottomPadding();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(() => store.setState({ toast: null }), TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [store, toast]);

  if (!toast) return null;
  const { message, action } = toast;
  return (
    <KeyboardStickyView style={{ position: "absolute", left: 0, right: 0, bottom }}>
      <View testID="toast" className="mx-gutter flex-row items-center rounded-control bg-inverse">
        <Pressable
          testID="toast-message"
          role="button"
          accessibilityHint={t("common.close")}
          onPress={() => store.setState({ toast: null })}
          className="min-h-[50px] flex-1 justify-center px-4 py-3 active:opacity-60"
        >
          <Text color="onInverse" numberOfLines={3}>
            {message}
          </Text>
        </Pressable>
        {action && (
          <Pressable
            testID="toast-action"
            role="button"
            onPress={() => {
              store.setState({ toast: null });
              action.onPress();
            }}
            className="min-h-touch justify-center px-4 active:opacity-60"
          >
            <Text variant="subheading" color="onInverse">
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </KeyboardStickyView>
  );
}
