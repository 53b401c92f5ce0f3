import { LinearGradient } from "expo-linear-gradient";
import { useState, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTheme } from "@/theme";

import { IconButton, type IconButtonProps } from "../buttons/IconButton";
import { Text } from "../Text";
import { LightStatusBar } from "./LightStatusBar";
import { BackButton } from "./Screen";

/** Less than any hero's height below the toolbar. */
const OPAQUE_SCROLL_OFFSET = 130;

interface HeroScrollViewProps {
  title: string;
  /** A cover needs light controls and a light status bar; a map follows the colour scheme. */
  heroKind: "cover" | "map";
  action?: Omit<IconButtonProps, "variant">;
  /** The first child is the hero, which extends under the status bar. */
  children: ReactNode;
}

/** Its toolbar floats above the hero, and becomes an opaque bar with `title` as the hero scrolls away. */
export function HeroScrollView({ title, heroKind, action, children }: HeroScrollViewProps): ReactNode {
  const { top } = useSafeAreaInsets();
  const { scrim } = useTheme().colors;
  const [isOpaque, setIsOpaque] = useState(false);
  const isOnCover = heroKind === "cover" && !isOpaque;
  const variant = isOnCover ? "cover" : "surface";
  return (
    <>
      <ScrollView
        bounces={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setIsOpaque(nativeEvent.contentOffset.y > OPAQUE_SCROLL_OFFSET)}
      >
        {children}
      </ScrollView>
      <View
        className={`absolute inset-x-0 top-0 ${isOpaque ? "border-b border-border bg-screen" : "bg-screen/0"}`}
        style={{ paddingTop: top }}
      >
        {isOnCover && (
          <LinearGradient colors={[`${scrim}8C`, `${scrim}00`]} style={StyleSheet.absoluteFill} />
        )}
        {isOnCover && <LightStatusBar />}
        <View className="min-h-14 flex-row items-center justify-between gap-2 px-3.5 py-1.5">
          <BackButton variant={variant} />
          {isOpaque && (
            <Text variant="heading" numberOfLines={1} className="flex-1 text-center">
              {title}
            </Text>
          )}
          <View className="min-w-touch">{action && <IconButton {...action} variant={variant} />}</View>
        </View>
      </View>
    </>
  );
}
