import { t } from "i18next";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Banner, Button } from "@/components";
import type { DestinationRef } from "@/domain/itinerary";

import { useDownloadMapAreas, useMapAreaState, useMissingMapAreas } from "./map-area-hooks";

export function TripMapsButton({ destinations }: { destinations: DestinationRef[] }): ReactNode {
  const { loadStatus, entries } = useMapAreaState();
  const missingAreas = useMissingMapAreas(destinations);
  const download = useDownloadMapAreas();
  const totalCount = destinations.length;

  if (loadStatus === "loading") return <View className="h-[50px]" />;
  if (missingAreas.length === 0) {
    return (
      <View className="flex-1">
        <Banner
          testID="trip-maps-saved"
          icon="checkmark-circle"
          tone="success"
          message={t("maps.overview.mapsSaved")}
        />
      </View>
    );
  }
  const isDownloading = missingAreas.every(({ id }) => entries[id]?.status === "downloading");
  return (
    <Button
      testID="trip-maps-download"
      icon="download-outline"
      title={
        isDownloading
          ? t("maps.overview.savingMaps", { savedCount: totalCount - missingAreas.length, totalCount })
          : t("maps.overview.saveMaps", { count: missingAreas.length })
      }
      isLoading={isDownloading}
      onPress={() => download.mutate(missingAreas)}
      className="flex-1"
    />
  );
}
