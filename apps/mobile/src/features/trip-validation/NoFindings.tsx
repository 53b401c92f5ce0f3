import { Image } from "expo-image";
import { t } from "i18next";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components";
import { getTripPhase } from "@/domain/trips";
import { useCurrentTrip } from "@/features/trips";
import { useToday } from "@/services";
import { ILLUSTRATIONS } from "@/theme";

const ILLUSTRATION_HEIGHT = 170;

export function NoFindings({ isPlanEmpty }: { isPlanEmpty: boolean }): ReactNode {
  const isPast = getTripPhase(useCurrentTrip().trip, useToday()) === "past";
  const planState = isPlanEmpty ? "empty" : "clear";
  const state = isPast ? "past" : planState;
  return (
    <View testID="no-findings" className="gap-1.5 px-5 py-3">
      <Image
        source={ILLUSTRATIONS["no-checklists"]}
        alt=""
        contentFit="contain"
        style={{ height: ILLUSTRATION_HEIGHT }}
      />
      <Text role="heading" variant="title" className="text-center">
        {t(`tripCheck.summary.${state}.title`)}
      </Text>
      <Text color="textSecondary" className="text-center">
        {t(`tripCheck.summary.${state}.message`)}
      </Text>
    </View>
  );
}
