import { t } from "i18next";
import { useMemo, type ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Button, Divider, IconTile, ListRow, Text } from "@/components";
import type { TripDocument } from "@/data/repositories/documents";
import type { Trip } from "@/data/repositories/trips";
import { getDayOffset } from "@/domain/dates";
import { clipItinerary } from "@/domain/itinerary";
import { listUpcomingItems, type UpcomingItem } from "@/domain/today";
import { openDocument, useTripDocuments } from "@/features/documents";
import { useItineraryLink } from "@/features/itinerary";
import { openNewItem, useItinerary } from "@/features/trips";
import { formatDate, joinParts } from "@/i18n";
import { useClockTime, useToday } from "@/services";
import { getItemVisual } from "@/theme";

interface ItemRowProps {
  tripId: string;
  entry: UpcomingItem & { document: TripDocument | undefined };
  position: "next" | "later";
}

function formatTiming(
  { item, isInProgress }: UpcomingItem,
  position: ItemRowProps["position"],
  today: string,
): string {
  const { dayId, time, leg } = item;
  const dayOffset = getDayOffset(today, dayId);
  const parts = isInProgress
    ? [t("today.now"), leg?.arrivalTime ? t("today.arrives", { time: leg.arrivalTime }) : time]
    : [
        (position === "next" || dayOffset === 0) && t(`today.${position}`),
        dayOffset === 1 && t("today.tomorrow"),
        dayOffset > 1 && formatDate(dayId, "dayMonth"),
        time,
      ];
  return joinParts(parts);
}

function ItemRow({ tripId, entry, position }: ItemRowProps): ReactNode {
  const today = useToday();
  const { item, document } = entry;
  const linkProps = useItineraryLink(tripId, item.dayId);
  return (
    <View className="flex-row items-center gap-2 pr-3.5">
      <Pressable
        testID={`today-${position}`}
        role="button"
        {...linkProps}
        className="flex-1 flex-row items-center gap-3 py-3 pl-3.5 active:opacity-60"
      >
        <IconTile {...getItemVisual(item)} />
        <View className="flex-1">
          <Text variant="label" color={position === "next" ? "warning" : "textSecondary"} tabular>
            {formatTiming(entry, position, today)}
          </Text>
          <Text variant="subheading" numberOfLines={2}>
            {item.title}
          </Text>
        </View>
      </Pressable>
      {document && (
        <Button
          testID={`today-${position}-document`}
          variant="secondary"
          size="small"
          title={t(
            `documents.types.${item.kind === "stay" || document.type === "booking" ? "booking" : "ticket"}`,
          )}
          accessibilityLabel={t("today.openDocument", { title: document.title })}
          onPress={() => openDocument(document)}
        />
      )}
    </View>
  );
}

function EmptyPlanRow({ trip }: { trip: Trip }): ReactNode {
  const today = useToday();
  return (
    <ListRow
      testID="today-empty"
      title={t("today.nothingPlanned")}
      leading={<IconTile icon="sunny" color="shopping" />}
      action={
        trip.readOnlyReason === null && (
          <Button
            testID="today-add-item"
            variant="secondary"
            size="small"
            icon="add"
            title={t("today.addItem")}
            accessibilityLabel={t("today.addItemLabel")}
            className="mr-1.5"
            onPress={() => openNewItem(trip.id, today)}
          />
        )
      }
    />
  );
}

/** Shows the next item and, if it belongs to a later item, the next ticket. */
export function NextItems({ trip }: { trip: Trip }): ReactNode {
  const today = useToday();
  const time = useClockTime();
  const itinerary = useItinerary(trip.id).data;
  const documents = useTripDocuments(trip.id).data;
  const entries = useMemo(() => {
    if (!itinerary || !documents) return undefined;
    const documentsById = new Map<string | null, TripDocument>(
      documents.map((document) => [document.id, document]),
    );
    const { items } = clipItinerary(itinerary, trip);
    return listUpcomingItems(items, today, time).map((entry) => ({
      ...entry,
      document: documentsById.get(entry.item.documentId),
    }));
  }, [trip, itinerary, documents, today, time]);

  if (!entries) return null;
  if (entries.length === 0) return <EmptyPlanRow trip={trip} />;
  const ticketIndex = entries.findIndex(({ item, document }) => document && item.kind !== "stay");
  return (
    <>
      <ItemRow tripId={trip.id} entry={entries[0]} position="next" />
      {ticketIndex > 0 && (
        <>
          <Divider isInset />
          <ItemRow tripId={trip.id} entry={entries[ticketIndex]} position="later" />
        </>
      )}
    </>
  );
}
