import { useMutation } from "@tanstack/react-query";
import { LinearGradient } from "expo-linear-gradient";
import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { BackButton, IconButton, Text } from "@/components";
import type { Place } from "@/data/content";
import { useServices } from "@/services";
import { useTheme } from "@/theme";

/** The link opens on any phone, with or without a map app. */
function formatShareText({ name, address, lat, lon }: Place): string {
  return [name, address, `https://www.google.com/maps/search/?api=1&query=${lat}%2C${lon}`]
    .filter(Boolean)
    .join("\n");
}

/** Floats above the gallery, and becomes an opaque bar with a title once the gallery has scrolled away. */
export function PlaceToolbar({ place, isOpaque }: { place: Place; isOpaque: boolean }): ReactNode {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { scrim } = useTheme().colors;
  const { shareText } = useServices();
  const isFocused = useIsFocused();
  const share = useMutation({ mutationFn: () => shareText(formatShareText(place)) });
  const variant = isOpaque ? "surface" : "cover";
  return (
    <View
      className={`absolute inset-x-0 top-0 ${isOpaque ? "border-b border-border bg-screen" : "bg-screen/0"}`}
      style={{ paddingTop: top }}
    >
      {!isOpaque && <LinearGradient colors={[`${scrim}8C`, `${scrim}00`]} style={StyleSheet.absoluteFill} />}
      {!isOpaque && isFocused && <StatusBar style="light" />}
      <View className="min-h-14 flex-row items-center justify-between gap-2 px-3.5 py-1.5">
        <BackButton variant={variant} />
        {isOpaque && (
          <Text variant="heading" numberOfLines={1} className="flex-1 text-center">
            {place.name}
          </Text>
        )}
        <IconButton
          testID="share-place"
          icon="share-outline"
          label={t("common.share")}
          variant={variant}
          onPress={share.mutate}
        />
      </View>
    </View>
  );
}
