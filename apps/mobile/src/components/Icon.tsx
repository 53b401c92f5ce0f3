import Ionicons from "@expo/vector-icons/Ionicons";
import type { ColorName } from "@slowboat/tokens";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useTheme, type IconName, type Visual } from "@/theme";

const TILE_TINT_ALPHA_HEX = "24";

export function Icon({
  name,
  size = 20,
  color = "text",
}: {
  name: IconName;
  size?: number;
  color?: ColorName;
}): ReactNode {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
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
