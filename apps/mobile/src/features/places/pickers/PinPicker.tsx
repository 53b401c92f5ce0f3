import { t } from "i18next";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { Badge, Button, Card, TextField } from "@/components";
import { usePlaceSearch } from "@/data/content";
import { clampCoordinates, computeBoundsAround, computeDistanceMeters, type Coordinates } from "@/domain/geo";
import {
  createDestinationRef,
  MAX_ITEM_TITLE_LENGTH,
  type DestinationRef,
  type ItemPlace,
} from "@/domain/itinerary";
import { truncateText } from "@/domain/text";
import { useServices, type MapPin } from "@/services";
import { playHaptic } from "@/theme";

import { createPlacePin } from "../presentation";

const PIN_ID = "dropped";
const INITIAL_RADIUS_METERS = 700;
/** A pin further than this from the day's destination does not belong to it. */
const MAX_DESTINATION_DISTANCE_METERS = 50_000;

interface PinPickerProps {
  center: Coordinates;
  destination: DestinationRef | null;
  initialName: string;
  onSelect(place: ItemPlace): void;
}

export function PinPicker({ center, destination, initialName, onSelect }: PinPickerProps): ReactNode {
  const { MapView } = useServices();
  const [position, setPosition] = useState<Coordinates | null>(null);
  const [name, setName] = useState(initialName);
  // Known places help the traveller to orient, above all on a map without streets.
  const landmarkPins = (usePlaceSearch({ lat: center.lat, lon: center.lon }).data ?? []).map(createPlacePin);
  const pinName = truncateText(name.trim(), MAX_ITEM_TITLE_LENGTH) || t("places.picker.droppedPin");
  const pins: MapPin[] = position
    ? [{ ...position, id: PIN_ID, label: pinName, icon: "location" }, ...landmarkPins]
    : landmarkPins;

  function dropPin(coordinates: Coordinates): void {
    playHaptic("selection");
    setPosition(clampCoordinates(coordinates));
  }

  function selectPosition(): void {
    if (!position) return;
    const isInDestination =
      destination && computeDistanceMeters(destination, position) <= MAX_DESTINATION_DISTANCE_METERS;
    onSelect({
      ...position,
      id: null,
      name: pinName,
      category: null,
      address: null,
      destination: isInDestination ? createDestinationRef(destination) : null,
    });
  }

  return (
    <View className="flex-1 gap-3 px-gutter">
      <Card className="flex-1">
        <MapView
          testID="pin-map"
          label={t("places.picker.dropHint")}
          pins={pins}
          selectedPinId={PIN_ID}
          bounds={computeBoundsAround(center, INITIAL_RADIUS_METERS)}
          onMapPress={dropPin}
          onPinPress={(pinId) => pins.filter(({ id }) => id === pinId).forEach(dropPin)}
        />
        {!position && (
          <View
            className="absolute inset-x-0 top-3 flex-row justify-center"
            style={{ pointerEvents: "none" }}
          >
            <Badge label={t("places.picker.dropHint")} icon="location" tone="cover" />
          </View>
        )}
      </Card>
      <TextField
        testID="pin-name"
        label={t("places.picker.pinName")}
        placeholder={t("places.picker.droppedPin")}
        maxLength={MAX_ITEM_TITLE_LENGTH}
        returnKeyType="done"
        value={name}
        onChangeText={setName}
      />
      <Button
        testID="pin-submit"
        title={t("places.picker.usePin")}
        isDisabled={!position}
        onPress={selectPosition}
      />
    </View>
  );
}
