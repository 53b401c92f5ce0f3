import { Tabs, type BottomTabBarProps } from "expo-router/js-tabs";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { TabStrip } from "@/components";
import { TripStatusBanner } from "@/features/members";
import { useCurrentTrip } from "@/features/trips";
import { useTheme } from "@/theme";

import { TripHeader } from "./TripHeader";

const SECTIONS = ["itinerary", "expenses", "documents", "checklists", "notes", "members"] as const;

interface SectionBarProps {
  selectedSection: string;
  navigation: BottomTabBarProps["navigation"];
}

/** Memoized, because the navigator renders three times for each change of section. */
const SectionBar = memo(function SectionBar({ selectedSection, navigation }: SectionBarProps): ReactNode {
  const { t } = useTranslation();
  const { trip } = useCurrentTrip();
  return (
    <View>
      <TripHeader isExpanded={selectedSection === "itinerary"} />
      <TabStrip<string>
        testID="section"
        options={SECTIONS.map((section) => ({
          value: section,
          label: t(`trips.sections.${section}`),
        }))}
        value={selectedSection}
        onChange={(section) => navigation.navigate(section, { tripId: trip.id })}
      />
      <TripStatusBanner />
    </View>
  );
});

export function TripSections(): ReactNode {
  const { colors } = useTheme();
  return (
    <Tabs
      backBehavior="none"
      tabBar={({ state, navigation }) => (
        <SectionBar selectedSection={state.routes[state.index].name} navigation={navigation} />
      )}
      screenOptions={{
        headerShown: false,
        tabBarPosition: "top",
        sceneStyle: { backgroundColor: colors.screen },
      }}
    />
  );
}
