import { Tabs, type BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { TabStrip } from "@/components";
import { TripStatusBanner } from "@/features/members";
import { useCurrentTrip } from "@/features/trips";
import { useTheme } from "@/theme";

import { TripHeader } from "./TripHeader";

const SECTIONS = ["itinerary", "expenses", "documents", "checklists", "notes", "members"] as const;

function SectionBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const { trip } = useCurrentTrip();
  const selectedSection = state.routes[state.index].name;
  return (
    <View>
      <TripHeader isExpanded={selectedSection === "itinerary"} />
      <TabStrip<string>
        testID="section"
        options={SECTIONS.filter((section) => state.routeNames.includes(section)).map((section) => ({
          value: section,
          label: t(`trips.sections.${section}`),
        }))}
        value={selectedSection}
        onChange={(section) => navigation.navigate(section, { tripId: trip.id })}
      />
      <TripStatusBanner />
    </View>
  );
}

export function TripSections(): ReactNode {
  const { colors } = useTheme();
  return (
    <Tabs
      backBehavior="none"
      tabBar={(props) => <SectionBar {...props} />}
      screenOptions={{
        headerShown: false,
        tabBarPosition: "top",
        sceneStyle: { backgroundColor: colors.screen },
      }}
    />
  );
}
