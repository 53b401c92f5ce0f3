import { t } from "i18next";
import type { ReactNode } from "react";
import { useController, useWatch } from "react-hook-form";
import { View } from "react-native";

import { Button, SelectField } from "@/components";
import { clipItinerary } from "@/domain/itinerary";
import { listTripStops } from "@/domain/trip-route";
import { openPlace, usePlacePicker } from "@/features/places";
import { useCurrentTrip, useItinerary } from "@/features/trips";

import type { ItemFormApi } from "./item-schema";

export function PlaceField({ control }: Pick<ItemFormApi, "control">): ReactNode {
  const { trip } = useCurrentTrip();
  const { data: itinerary = { days: [], items: [] } } = useItinerary(trip.id);
  const pickPlace = usePlacePicker();
  const [kind, dayId] = useWatch({ control, name: ["kind", "dayId"] });
  // A place can stand for the title, so choosing one validates the title again.
  const { value: place, onChange: setPlace } = useController({
    control,
    name: "place",
    rules: { deps: "title" },
  }).field;

  async function changePlace(): Promise<void> {
    const { days, items } = clipItinerary(itinerary, trip);
    const reachedStops = listTripStops({
      days: days.filter((day) => day.id <= dayId),
      items: items.filter((item) => item.dayId < dayId),
    });
    const pickedPlace = await pickPlace({
      near: place,
      destination: reachedStops.at(-1)?.destination,
      category: kind === "stay" ? "stay" : undefined,
    });
    if (pickedPlace) setPlace(pickedPlace);
  }

  const placeId = place?.id;
  return (
    <View className="flex-row items-end gap-2.5">
      <SelectField
        testID="item-place"
        icon="location-outline"
        label={t("itinerary.form.place")}
        placeholder={t("itinerary.form.placePlaceholder")}
        value={place?.name ?? null}
        onPress={changePlace}
        onClear={() => setPlace(null)}
        className="flex-1"
      />
      {placeId ? (
        <Button
          testID="item-place-open"
          variant="secondary"
          title={t("itinerary.form.placeDetails")}
          onPress={() => openPlace(placeId)}
        />
      ) : null}
    </View>
  );
}
