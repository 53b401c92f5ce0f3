import { COLORS, type ColorName, type ColorScheme } from "@slowboat/tokens";
import { StyleSheet, type TextStyle } from "react-native";

import { useTheme } from "./ThemeProvider";

function createColorStyles(scheme: ColorScheme): Record<string, TextStyle> {
  return StyleSheet.create(
    Object.fromEntries(Object.entries(COLORS[scheme]).map(([name, color]) => [name, { color }])),
  );
}

const COLOR_STYLES = { light: createColorStyles("light"), dark: createColorStyles("dark") };

/** Returns a shared style object that sets the text colour. */
export function useColorStyle(color: ColorName): TextStyle {
  return COLOR_STYLES[useTheme().scheme][color];
}
