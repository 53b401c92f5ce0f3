import { Tabs, type BottomTabBarProps } from "expo-router/js-tabs";
import { t } from "i18next";
import { memo, type ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Icon, Text } from "@/components";
import { playHaptic, useTheme } from "@/theme";

/** Larger labels touch each other. */
const MAX_LABEL_SCALE = 1.15;
const TABS = [
  { name: "index", icon: "map" },
  { name: "explore", icon: "compass" },
  { name: "transport", icon: "bus" },
  { name: "handbook", icon: "book" },
  { name: "profile", icon: "person-circle" },
] as const;

interface MainTabBarProps {
  selectedName: string;
  bottomInset: number;
  navigation: BottomTabBarProps["navigation"];
}

/** Memoized, because the navigator renders three times for each change of tab. */
const MainTabBar = memo(function MainTabBar({
  selectedName,
  bottomInset,
  navigation,
}: MainTabBarProps): ReactNode {
  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-surface"
      style={{ paddingBottom: bottomInset }}
    >
      {TABS.map(({ name, icon }) => {
        const isSelected = selectedName === name;
        const color = isSelected ? "primary" : "textSecondary";
        return (
          <Pressable
            key={name}
            testID={`tab-${name}`}
            role="tab"
            aria-selected={isSelected}
            onPress={() => {
              playHaptic("selection");
              navigation.navigate(name);
            }}
            className="min-h-[52px] flex-1 items-center justify-center pt-1 active:opacity-60"
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
            <Text
              variant="tab"
              weight={isSelected ? 700 : 500}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
              adjustsFontSizeToFit
            >
              {t(`common.tabs.${name}`)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
});

export function MainTabs(): ReactNode {
  const { colors } = useTheme();
  return (
    <Tabs
      tabBar={({ state, insets, navigation }) => (
        <MainTabBar
          selectedName={state.routes[state.index].name}
          bottomInset={insets.bottom}
          navigation={navigation}
        />
      )}
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.screen } }}
    />
  );
}
