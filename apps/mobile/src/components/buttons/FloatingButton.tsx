import type { ReactNode } from "react";
import { Pressable } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTheme } from "@/theme";

import { Icon } from "../Icon";
import { Text } from "../Text";
import type { ButtonProps } from "./Button";

const BOTTOM_MARGIN = 12;
const LIST_CLEARANCE = 88;

/** Returns the bottom padding that lets a list scroll clear of a floating button and the home indicator. */
export function useListBottomPadding(): number {
  return useSafeAreaInsets().bottom + LIST_CLEARANCE;
}

export function FloatingButton({
  testID,
  title,
  onPress,
  icon = "add",
}: Pick<ButtonProps, "testID" | "title" | "onPress" | "icon">): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const { colors } = useTheme();
  return (
    <Pressable
      testID={testID}
      role="button"
      aria-label={title}
      onPress={() => onPress()}
      className="absolute right-gutter min-h-[52px] flex-row items-center gap-1.5 rounded-pill bg-primary pl-4 pr-5 active:bg-primary-pressed"
      style={{ bottom: bottom + BOTTOM_MARGIN, boxShadow: `0 6px 18px ${colors.scrim}47` }}
    >
      <Icon name={icon} size={22} color="onPrimary" />
      <Text variant="subheading" color="onPrimary">
        {title}
      </Text>
    </Pressable>
  );
}
