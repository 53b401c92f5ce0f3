import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Cover, type CoverProps } from "../display/Cover";
import { Text } from "../Text";
import { LightStatusBar } from "./LightStatusBar";
import { BackButton } from "./Screen";

interface CoverHeaderProps {
  cover: string;
  /** The minimum height below the status bar. */
  height?: number;
  position?: CoverProps["position"];
  /** A title between the buttons, for the compact form. */
  title?: string;
  actions?: ReactNode;
  /** `onCover` content along the bottom edge. */
  children?: ReactNode;
}

export function CoverHeader({
  cover,
  height = 0,
  position,
  title,
  actions,
  children,
}: CoverHeaderProps): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <Cover
      name={cover}
      hasScrim
      position={position}
      className="justify-between"
      style={{ minHeight: top + height, paddingTop: top }}
    >
      <LightStatusBar />
      {title !== undefined && <View className="absolute inset-0 bg-scrim/30" />}
      <View className="min-h-14 flex-row items-center gap-2 px-3.5 py-1.5">
        <BackButton variant="cover" />
        <View className="flex-1">
          {title !== undefined && (
            <Text
              role="heading"
              variant="heading"
              color="onCover"
              numberOfLines={1}
              adjustsFontSizeToFit
              minimumFontScale={0.8}
              className="text-center"
            >
              {title}
            </Text>
          )}
        </View>
        <View className="min-w-touch flex-row">{actions}</View>
      </View>
      {children && <View className="px-gutter pb-3">{children}</View>}
    </Cover>
  );
}
