import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View, type ScrollViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton, type IconButtonProps } from "../buttons/IconButton";
import { Text } from "../Text";

const MIN_BOTTOM_PADDING = 12;

/** A screen opened by a link has no history, and goes to Trips. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

export function BackButton({
  variant,
  isClose,
}: {
  variant?: IconButtonProps["variant"];
  isClose?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      testID="back"
      icon={isClose ? "close" : "chevron-back"}
      label={t(isClose ? "common.close" : "common.back")}
      variant={variant}
      onPress={navigateBack}
    />
  );
}

export interface ScreenProps {
  testID: string;
  title: string;
  /** `IconButton`s at the end of the header. */
  actions?: ReactNode;
  children: ReactNode;
}

/** A pushed screen with a back button and a centred title. */
export function Screen({
  testID,
  title,
  actions,
  isModal,
  children,
}: ScreenProps & { isModal?: boolean }): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <View testID={testID} className="flex-1 bg-screen" style={{ paddingTop: top }}>
      <View className="min-h-14 flex-row items-center gap-2 px-3.5 py-1.5">
        <BackButton isClose={isModal} />
        <Text role="heading" variant="heading" numberOfLines={1} className="flex-1 text-center">
          {title}
        </Text>
        <View className="min-w-touch flex-row">{actions}</View>
      </View>
      {children}
    </View>
  );
}

/** The root screen of a bottom tab, with a large title. */
export function TabScreen({ testID, title, actions, children }: ScreenProps): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <View testID={testID} className="flex-1 bg-screen" style={{ paddingTop: top }}>
      <View className="min-h-[68px] flex-row items-center gap-1 py-3 pl-gutter pr-3.5">
        <Text role="heading" variant="display" numberOfLines={1} className="flex-1">
          {title}
        </Text>
        {actions}
      </View>
      {children}
    </View>
  );
}

/** A screen's scrolling body, with the gutter and a gap between its children. */
export function ScrollBody({ children, ...props }: ScrollViewProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" {...props}>
      <View className="gap-3 px-gutter pt-1" style={{ paddingBottom: bottom + MIN_BOTTOM_PADDING }}>
        {children}
      </View>
    </ScrollView>
  );
}

/** Holds a screen's main actions in a row above the home indicator. */
export function BottomBar({ children }: { children: ReactNode }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      className="flex-row items-center gap-2.5 border-t border-border bg-surface px-gutter pt-3"
      style={{ paddingBottom: Math.max(bottom, MIN_BOTTOM_PADDING) }}
    >
      {children}
    </View>
  );
}

/** Returns how much of a bottom bar's padding an open keyboard may cover. */
export function useKeyboardOverlap(): number {
  return Math.max(0, useSafeAreaInsets().bottom - MIN_BOTTOM_PADDING);
}
