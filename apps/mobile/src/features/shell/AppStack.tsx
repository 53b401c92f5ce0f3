import { Stack } from "expo-router";
import type { ReactNode } from "react";

import { useTheme } from "@/theme";

const FORM_ROUTE_PATTERN = /(^|\/)(new|edit|sign-in|join)$/;

export function AppStack(): ReactNode {
  const { colors } = useTheme();
  // Forms are pushed, not presented as native modals, which would cover the app's sheets and toasts.
  return (
    <Stack
      screenOptions={({ route }) => ({
        headerShown: false,
        // By default iOS 26 goes back on a swipe from anywhere, which competes with panning a map or an image.
        fullScreenGestureEnabled: false,
        contentStyle: { backgroundColor: colors.screen },
        animation: FORM_ROUTE_PATTERN.test(route.name) ? "slide_from_bottom" : "default",
      })}
    />
  );
}
