import { COLORS, createColorVariables, type Colors, type ColorScheme } from "@slowboat/tokens";
import {
  DefaultTheme,
  ThemeProvider as NavigationThemeProvider,
  type Theme as NavigationTheme,
} from "expo-router";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { vars } from "nativewind";
import { createContext, useContext, useEffect, type ReactNode } from "react";
import { useColorScheme, View } from "react-native";

import { useServices, type Appearance } from "@/services";

interface Theme {
  scheme: ColorScheme;
  colors: Colors;
}

const THEMES: Record<ColorScheme, Theme> = {
  light: { scheme: "light", colors: COLORS.light },
  dark: { scheme: "dark", colors: COLORS.dark },
};
const COLOR_VARIABLES = {
  light: vars(createColorVariables("light")),
  dark: vars(createColorVariables("dark")),
};
const NAVIGATION_THEMES = { light: createNavigationTheme("light"), dark: createNavigationTheme("dark") };

const ThemeContext = createContext(THEMES.light);

/** A native stack shows this background between its screens during a transition. */
function createNavigationTheme(scheme: ColorScheme): NavigationTheme {
  const colors = { ...DefaultTheme.colors, background: COLORS[scheme].screen };
  return { ...DefaultTheme, dark: scheme === "dark", colors };
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

export function ThemeProvider({
  appearance,
  children,
}: {
  appearance: Appearance;
  children: ReactNode;
}): ReactNode {
  const { setNativeAppearance } = useServices();
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = appearance === "system" ? systemScheme : appearance;

  useEffect(() => setNativeAppearance(appearance), [appearance, setNativeAppearance]);
  useEffect(() => void setBackgroundColorAsync(COLORS[scheme].screen), [scheme]);

  return (
    <ThemeContext value={THEMES[scheme]}>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      <View className="flex-1 bg-screen" style={COLOR_VARIABLES[scheme]}>
        <NavigationThemeProvider value={NAVIGATION_THEMES[scheme]}>{children}</NavigationThemeProvider>
      </View>
    </ThemeContext>
  );
}
