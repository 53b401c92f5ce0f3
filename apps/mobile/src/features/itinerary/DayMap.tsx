import { t } from "i18next";
import { useMemo, useState, type ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Card, Chip, EmptyState, IconButton, IconTile, ListRow } from "@/components";
import type { ItemPlace, ItineraryItem, ScheduleDay } from "@/domain/itinerary";
import { openItem, useCurrentTrip } from "@/features/trips";
import { joinParts } from "@/i18n";
import { useServices, useToday, type MapPin } from "@/services";
import { getItemVisual } from "@/theme";

import { DayHeading } from "./DayHeading";
import { formatDayDate, formatDayTitle, listItemFacts } from "./format";

const MIN_BOTTOM_PADDING = 12;

type LocatedItem = ItineraryItem & { place: ItemPlace };

function createPin({ id, title, place }: LocatedItem, index: number): MapPin {
  return { id, label: title, number: index + 1, lat: place.lat, lon: place.lon };
}

function StopMap({ label, stops }: { label: string; stops: LocatedItem[] }): ReactNode {
  const { trip } = useCurrentTrip();
  const { MapView } = useServices();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const pins = useMemo(() => stops.map(createPin), [stops]);
  const lines = useMemo(() => (pins.length > 1 ? [{ coordinates: pins }] : []), [pins]);
  const selectedIndex = Math.max(
    0,
    stops.findIndex((stop) => stop.id === selectedId),
  );
  const stop = stops[selectedIndex];

  return (
    <>
      <Card className="flex-1">
        <MapView
          testID="day-map"
          label={label}
          pins={pins}
          lines={lines}
          selectedPinId={stop.id}
          onPinPress={setSelectedId}
        />
      </Card>
      <Card>
        <ListRow
          testID="map-stop"
          title={`${selectedIndex + 1}. ${stop.title}`}
          subtitle={joinParts([stop.time, listItemFacts(stop)[0]]) || undefined}
          leading={<IconTile {...getItemVisual(stop)} />}
          onPress={() => openItem(trip.id, stop.id)}
          action={
            stops.length > 1 && (
              <IconButton
                testID="next-stop"
                icon="arrow-forward"
                label={t("itinerary.map.nextStop")}
                onPress={() => setSelectedId(stops[(selectedIndex + 1) % stops.length].id)}
              />
            )
          }
        />
      </Card>
    </>
  );
}

export function DayMap({ day, onClose }: { day: ScheduleDay; onClose(): void }): ReactNode {
  const today = useToday();
  const { bottom } = useSafeAreaInsets();
  const stops = useMemo(() => day.items.filter((item): item is LocatedItem => item.place !== null), [day]);
  const title = formatDayTitle(day);
  return (
    <View className="flex-1 gap-2 px-gutter" style={{ paddingBottom: Math.max(bottom, MIN_BOTTOM_PADDING) }}>
      <DayHeading title={title} subtitle={formatDayDate(day.id, today)}>
        <Chip testID="show-list" icon="list" label={t("itinerary.map.hide")} onPress={onClose} />
      </DayHeading>
      {stops.length > 0 ? (
        <StopMap label={t("itinerary.map.label", { day: title })} stops={stops} />
      ) : (
        <EmptyState
          illustration="no-results"
          title={t("itinerary.map.emptyTitle")}
          message={t("itinerary.map.emptyMessage")}
        />
      )}
    </View>
  );
}
