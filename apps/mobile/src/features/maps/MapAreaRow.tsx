import { t } from "i18next";
import type { ReactNode } from "react";

import { IconTile, ListRow } from "@/components";
import type { DestinationRef } from "@/domain/itinerary";
import { useServices, type MapArea } from "@/services";

import { useMapAreaState } from "./map-area-hooks";
import { createMapArea } from "./map-area-store";
import { MapAreaActions, MapAreaStatus } from "./MapAreaActions";

/** Renders nothing in a build without offline maps. */
export function MapAreaRow(props: { destination: DestinationRef } | { area: MapArea }): ReactNode {
  const { offlineMaps } = useServices();
  const area = "area" in props ? props.area : createMapArea(props.destination);
  const entry = useMapAreaState().entries[area.id];
  if (!offlineMaps) return null;
  return (
    <ListRow
      testID={`map-area-${area.id}`}
      title={t("maps.areas.rowTitle", { name: area.name })}
      subtitle={entry ? <MapAreaStatus entry={entry} /> : t("maps.areas.missing")}
      leading={<IconTile icon="map" color="primary" />}
      action={<MapAreaActions area={area} entry={entry} />}
    />
  );
}
