import "@/i18n";

import { PlusJakartaSans_500Medium } from "@expo-google-fonts/plus-jakarta-sans/500Medium";
import { PlusJakartaSans_600SemiBold } from "@expo-google-fonts/plus-jakarta-sans/600SemiBold";
import { PlusJakartaSans_700Bold } from "@expo-google-fonts/plus-jakarta-sans/700Bold";
import { PlusJakartaSans_800ExtraBold } from "@expo-google-fonts/plus-jakarta-sans/800ExtraBold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, type ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { OverlayHost } from "@/components";
import { usePreference } from "@/data/preferences";
import { getQueryClient } from "@/data/queries";
import { useServices } from "@/services";
import { ThemeProvider } from "@/theme";

const FONTS = {
  PlusJakartaSans_500Medium,
  PlusJakartaSans_600SemiBold,
  PlusJakartaSans_700Bold,
  PlusJakartaSans_800ExtraBold,
  ...Ionicons.font,
};

export function AppProviders({ children }: { children: ReactNode }): ReactNode {
  const queryClient = getQueryClient(useServices());
  const [appearance] = usePreference("appearance");
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isReady = areFontsLoaded || fontError !== null;

  // The splash screen stays until the first frame has its fonts and its stored appearance.
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider appearance={appearance}>
            <OverlayHost>{children}</OverlayHost>
          </ThemeProvider>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
