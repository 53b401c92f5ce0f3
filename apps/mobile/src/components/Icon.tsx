import Ionicons from "@expo/vector-icons/Ionicons";
import type { ColorName } from "@slowboat/tokens";
import type { ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";

import { useColorStyle, useTheme, type IconName, type Visual } from "@/theme";

const TILE_TINT_ALPHA_HEX = "24";
const STYLES = StyleSheet.create({ glyph: { fontFamily: Ionicons.getFontFamily(), userSelect: "none" } });

/** Draws the glyph directly: the font is loaded at launch, and the `Ionicons` component checks it on every mount. */
export function Icon({
  name,
  size = 20,
  color = "text",
}: {
  name: IconName;
  size?: number;
  color?: ColorName;
}): ReactNode {
  const colorStyle = useColorStyle(color);
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      cssInterop={false}
      style={[STYLES.glyph, colorStyle, { fontSize: size }]}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
}

export function IconTile({
  icon,
  color,
  size = 40,
  isFilled,
}: Visual & { size?: number; isFilled?: boolean }): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = isFilled ? colors[color] : colors[color] + TILE_TINT_ALPHA_HEX;
  return (
    <View
      className="items-center justify-center rounded-tile"
      style={{ width: size, height: size, backgroundColor }}
    >
      <Icon name={icon} size={size / 2} color={isFilled ? "surface" : color} />
    </View>
  );
}
