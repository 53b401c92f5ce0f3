import { t } from "i18next";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Banner, IconTile, ListRow, RowGroup, SectionHeader, Skeleton, SkeletonBlock } from "@/components";
import { useServices } from "@/services";

import { useMapAreaState } from "./map-area-hooks";
import { getMapAreaStore } from "./map-area-store";
import { MapAreaRow } from "./MapAreaRow";

/** The maps section of Offline downloads. Renders nothing in a build without offline maps. */
export function MapAreaList(): ReactNode {
  const services = useServices();
  const { loadStatus, entries } = useMapAreaState();
  const areas = Object.values(entries)
    .map(({ area }) => area)
    .sort((first, second) => first.name.localeCompare(second.name));

  if (!services.offlineMaps) return null;
  return (
    <View className="gap-3">
      <SectionHeader title={t("maps.areas.title")} />
      {loadStatus === "loading" && (
        <Skeleton>
          <SkeletonBlock className="h-16" />
        </Skeleton>
      )}
      {loadStatus === "error" && (
        <Banner
          testID="map-areas-error"
          icon="refresh"
          tone="danger"
          message={t("maps.areas.loadFailed")}
          onPress={getMapAreaStore(services).loadAreas}
        />
      )}
      {loadStatus === "ready" && (
        <RowGroup>
          {areas.map((area) => (
            <MapAreaRow key={area.id} area={area} />
          ))}
          {areas.length === 0 && (
            <ListRow
              testID="map-areas-empty"
              title={t("maps.areas.emptyTitle")}
              subtitle={t("maps.areas.emptyMessage")}
              leading={<IconTile icon="map" color="other" />}
            />
          )}
        </RowGroup>
      )}
    </View>
  );
}
