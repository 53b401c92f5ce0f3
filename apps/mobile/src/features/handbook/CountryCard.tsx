import type { ColorName } from "@slowboat/tokens";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Cover, Flag, PressableCard, Text } from "@/components";
import type { CountryOption, PackStatus } from "@/data/content";
import { formatFileSize } from "@/i18n";

import { PackButton } from "./packs/PackButton";
import { usePackControl } from "./packs/usePackControl";

const STATE_COLORS: Partial<Record<PackStatus["state"], ColorName>> = {
  failed: "danger",
  outdated: "warning",
};

export function CountryCard({ country: { code, name, cover } }: { country: CountryOption }): ReactNode {
  const control = usePackControl(code, name);
  const { state, sizeBytes, stateLabel } = control;
  return (
    <View className="grow">
      <PressableCard testID={`guide-${code}`} className="grow" onPress={() => router.push(`/guides/${code}`)}>
        <Cover name={cover} className="h-[104px]" />
        <View className="px-3 pb-2.5 pt-3">
          <View className="flex-row items-center gap-1.5">
            <Flag country={code} />
            <Text variant="subheading" numberOfLines={1} adjustsFontSizeToFit className="flex-1">
              {name}
            </Text>
          </View>
          <Text variant="caption" color={STATE_COLORS[state] ?? "textSecondary"}>
            {state === "missing" && sizeBytes !== null ? formatFileSize(sizeBytes) : stateLabel}
          </Text>
        </View>
      </PressableCard>
      <View className="absolute right-1.5 top-[76px]">
        <PackButton control={control} />
      </View>
    </View>
  );
}
