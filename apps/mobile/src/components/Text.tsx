import {
  FONT_FAMILIES,
  TYPOGRAPHY,
  type ColorName,
  type FontWeight,
  type TypographyRole,
} from "@slowboat/tokens";
import type { ReactNode } from "react";
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from "react-native";

import { useColorStyle } from "@/theme";

export interface TextProps extends NativeTextProps {
  variant?: TypographyRole;
  color?: ColorName;
  weight?: FontWeight;
  /** Uses figures of equal width, for amounts and times. */
  tabular?: boolean;
}

export function getTextStyle(variant: TypographyRole, weight?: FontWeight): TextStyle {
  const role = TYPOGRAPHY[variant];
  return {
    fontFamily: FONT_FAMILIES[weight ?? role.fontWeight],
    fontSize: role.fontSize,
    lineHeight: role.lineHeight,
    letterSpacing: "letterSpacing" in role ? role.letterSpacing : 0,
    textTransform: variant === "label" ? "uppercase" : "none",
  };
}

// A screen has hundreds of texts, which share these objects instead of building their own on each render.
const VARIANT_STYLES = StyleSheet.create(
  Object.fromEntries((Object.keys(TYPOGRAPHY) as TypographyRole[]).map((role) => [role, getTextStyle(role)])),
);
const WEIGHT_STYLES = StyleSheet.create(
  Object.fromEntries(Object.entries(FONT_FAMILIES).map(([weight, fontFamily]) => [weight, { fontFamily }])),
);
const FIGURE_STYLES = StyleSheet.create({ tabular: { fontVariant: ["tabular-nums"] } });

export function Text({
  variant = "body",
  color = "text",
  weight,
  tabular,
  style,
  ...props
}: TextProps): ReactNode {
  const colorStyle = useColorStyle(color);
  return (
    <NativeText
      // NativeWind otherwise wraps every text in a component that resolves class names.
      cssInterop={props.className === undefined ? false : undefined}
      maxFontSizeMultiplier={TYPOGRAPHY[variant].maxFontSizeMultiplier}
      style={[
        VARIANT_STYLES[variant],
        weight !== undefined && WEIGHT_STYLES[weight],
        colorStyle,
        tabular && FIGURE_STYLES.tabular,
        style,
      ]}
      {...props}
    />
  );
}
