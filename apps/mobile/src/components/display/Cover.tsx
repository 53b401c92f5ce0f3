import { Image, type ImageContentPosition } from "expo-image";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { getCoverSource, useTheme } from "@/theme";

export interface CoverProps extends ViewProps {
  name: string;
  /** Darkens the image under `onCover` text. */
  hasScrim?: boolean;
  position?: ImageContentPosition;
}

/** Fills its box with a cover illustration and draws `children` above it. Size it with `className`. */
export function Cover({
  name,
  hasScrim,
  position = "center",
  className = "",
  children,
  ...props
}: CoverProps): ReactNode {
  const { scrim } = useTheme().colors;
  return (
    <View className={`overflow-hidden bg-inset ${className}`} {...props}>
      <Image
        source={getCoverSource(name)}
        recyclingKey={name}
        alt=""
        contentFit="cover"
        contentPosition={position}
        style={StyleSheet.absoluteFill}
      />
      {hasScrim && (
        <LinearGradient
          colors={[`${scrim}40`, `${scrim}00`, `${scrim}66`, `${scrim}D9`]}
          locations={[0, 0.3, 0.58, 1]}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}
