import { SCREEN_GUTTER } from "@slowboat/tokens";
import { t } from "i18next";
import { useState, type ReactNode } from "react";
import { Keyboard } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Chip, Icon, MapOverlay } from "@/components";
import type { Bounds } from "@/domain/geo";
import { useServices, type MapPin } from "@/services";

import { createPlacePin } from "../presentation";
import { MapStatusCard, SelectedPlaceCard } from "./MapCards";
import { NearMeChip } from "./NearMeChip";
import { computeViewBounds, findDefaultResult } from "./search-area";
import { SearchHeader } from "./SearchHeader";
import type { CategorySearch } from "./useCategorySearch";

export function ResultMap({ search, onShowList }: { search: CategorySearch; onShowList(): void }): ReactNode {
  const { MapView } = useServices();
  const { bottom } = useSafeAreaInsets();
  const [headerHeight, setHeaderHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const [pressedId, setPressedId] = useState<string | null>(null);
  const [movement, setMovement] = useState<{ viewKey: string; bounds: Bounds } | null>(null);
  // "Search this area" keeps the bounds that the map was last given, so that its camera stays still.
  const [retainedBounds, setRetainedBounds] = useState<Bounds | null>(null);

  const { area, results, cameraKey } = search;
  const places = results.data ?? [];
  const viewBounds = (area.kind === "bounds" && retainedBounds) || computeViewBounds(area, places);
  const viewKey = JSON.stringify([viewBounds, cameraKey]);
  if (movement && movement.viewKey !== viewKey) setMovement(null);

  const selectedPlace = places.find(({ id }) => id === pressedId) ?? findDefaultResult(area, places);
  const pins = places.map((place): MapPin => ({
    ...createPlacePin(place),
    ...(place === selectedPlace && { color: "primary" }),
  }));
  const total = `${places.length}${results.hasMore ? "+" : ""}`;

  function searchBounds(bounds: Bounds): void {
    setRetainedBounds(viewBounds);
    setMovement(null);
    search.selectArea({ kind: "bounds", bounds });
  }

  return (
    <>
      <MapView
        testID="result-map"
        label={
          area.kind === "location" ? t("maps.mapOf", { name: area.center.name }) : t("places.search.map")
        }
        pins={pins}
        selectedPinId={selectedPlace?.id}
        userLocation={area.kind === "userLocation" ? area.center : undefined}
        bounds={viewBounds}
        cameraKey={cameraKey}
        padding={{ top: headerHeight, bottom: footerHeight }}
        onPinPress={setPressedId}
        onMapPress={() => Keyboard.dismiss()}
        onBoundsChange={(bounds) => setMovement({ viewKey, bounds })}
      />
      <MapOverlay
        className="absolute inset-x-0 top-0"
        onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
      >
        <SearchHeader search={search}>
          {movement && (
            <Chip
              testID="search-this-area"
              label={t("places.search.searchArea")}
              leading={<Icon name="refresh" size={16} color="primary" />}
              onPress={() => searchBounds(movement.bounds)}
            />
          )}
        </SearchHeader>
      </MapOverlay>
      <MapOverlay
        className="absolute inset-x-0 bottom-0 gap-1.5 px-gutter"
        style={{ paddingBottom: Math.max(bottom, SCREEN_GUTTER) }}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        <MapOverlay className="flex-row justify-between gap-2">
          <Chip
            testID="show-list"
            icon="list"
            label={places.length > 0 ? t("places.search.listWithCount", { total }) : t("places.search.list")}
            onPress={onShowList}
          />
          <NearMeChip {...search.userLocation} />
        </MapOverlay>
        {selectedPlace ? <SelectedPlaceCard place={selectedPlace} /> : <MapStatusCard search={search} />}
      </MapOverlay>
    </>
  );
}
