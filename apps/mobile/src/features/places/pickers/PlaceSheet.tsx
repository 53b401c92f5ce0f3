import { t } from "i18next";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { Button, EmptyState, QueryView, SearchField, SegmentedControl, Sheet } from "@/components";
import { createItemPlace, usePlaceSearch } from "@/data/content";
import { computeDistanceMeters, type Coordinates } from "@/domain/geo";
import type { DestinationRef, ItemPlace, PlaceCategory } from "@/domain/itinerary";
import { useFirstLocation } from "@/features/maps";
import { formatDistance } from "@/i18n";

import { PlaceRow } from "../PlaceRow";
import { PickerList } from "./PickerList";
import { PinPicker } from "./PinPicker";

export interface PlacePickerOptions {
  /** Results are sorted by their distance from here. Defaults to `destination`, then to the trip's first. */
  near?: Coordinates | null;
  destination?: DestinationRef | null;
  category?: PlaceCategory;
}

type PickerMode = "search" | "pin";
type PlaceSheetProps = PlacePickerOptions & { onClose(place?: ItemPlace): void };

function PlacePicker({
  center,
  destination,
  category,
  onClose,
}: PlaceSheetProps & { center: Coordinates }): ReactNode {
  const [mode, setMode] = useState<PickerMode>("search");
  const [text, setText] = useState("");
  const query = usePlaceSearch({ query: text, category, lat: center.lat, lon: center.lon });
  const dropPinButton = (
    <Button
      testID="drop-pin"
      icon="location"
      title={t("places.picker.dropPin")}
      onPress={() => setMode("pin")}
    />
  );

  return (
    <>
      <View className="gap-3 px-gutter pb-3">
        <SegmentedControl<PickerMode>
          testID="picker-mode"
          options={[
            { value: "search", label: t("places.picker.search") },
            { value: "pin", label: t("places.picker.dropPin") },
          ]}
          value={mode}
          onChange={setMode}
        />
        {mode === "search" && (
          <SearchField
            testID="place-search"
            autoFocus
            label={t(`places.search.fields.${category ?? "all"}`)}
            value={text}
            onChangeText={setText}
          />
        )}
      </View>
      {mode === "pin" ? (
        <PinPicker center={center} destination={destination ?? null} initialName={text} onSelect={onClose} />
      ) : (
        <PickerList
          query={query}
          searchKey={query.requestKey}
          empty={
            <EmptyState
              illustration="no-results"
              title={t("places.search.emptyTitle")}
              message={t("places.picker.noPlacesMessage")}
            >
              {dropPinButton}
            </EmptyState>
          }
          offline={
            <EmptyState
              illustration="offline"
              title={t("handbook.offline.search.title")}
              message={t("places.picker.offlineMessage")}
            >
              {dropPinButton}
            </EmptyState>
          }
          renderRow={(place) => (
            <PlaceRow
              place={place}
              trailing={formatDistance(computeDistanceMeters(center, place))}
              onPress={() => onClose(createItemPlace(place))}
            />
          )}
        />
      )}
    </>
  );
}

export function PlaceSheet(props: PlaceSheetProps): ReactNode {
  const { data: firstLocation, isError, refetch } = useFirstLocation();
  return (
    <Sheet title={t("places.picker.placeTitle")} isFullHeight onClose={props.onClose}>
      <QueryView query={{ data: props.near ?? props.destination ?? firstLocation, isError, refetch }}>
        {(center) => <PlacePicker {...props} center={center} />}
      </QueryView>
    </Sheet>
  );
}
