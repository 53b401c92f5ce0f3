import { t } from "i18next";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { useIsActive } from "react-native-reorderable-list";

import { Badge, DragHandle, IconTile, memoizeRow, Text } from "@/components";
import { estimateWalkingMinutes } from "@/domain/geo";
import { isOvernightLeg, type ItineraryItem } from "@/domain/itinerary";
import { DOCUMENT_TYPE_VISUALS, openDocument } from "@/features/documents";
import { openItem, useCurrentTrip } from "@/features/trips";
import { formatDate, formatDistance, formatDuration, joinParts } from "@/i18n";
import { getItemVisual } from "@/theme";

import { listItemFacts } from "../format";
import { Annotation } from "./Annotation";
import { CARD_PADDING, CARD_TEXT_INSET, ICON_TILE_SIZE, type RowMetrics } from "./row-metrics";
import type { ItemRowData } from "./rows";
import { TimedLine } from "./TimedLine";

const MAX_WALKING_METERS = 3_000;

function Distance({ meters, metrics }: { meters: number; metrics: RowMetrics }): ReactNode {
  const isWalkable = meters <= MAX_WALKING_METERS;
  const text = t(isWalkable ? "itinerary.walkingDistance" : "itinerary.distance", {
    distance: formatDistance(meters),
    duration: formatDuration(estimateWalkingMinutes(meters)),
  });
  return (
    <Annotation
      icon={isWalkable ? "walk-outline" : "navigate-outline"}
      color="textSecondary"
      text={text}
      metrics={metrics}
    />
  );
}

/** A sibling of the card's button, because screen readers cannot reach a nested control. */
function ItemBadges({ item, document }: Pick<ItemRowData, "item" | "document">): ReactNode {
  return (
    <View
      className="absolute bottom-0 right-1.5 h-touch flex-row items-center gap-1.5"
      style={{ left: CARD_TEXT_INSET }}
    >
      {document && (
        <Pressable
          testID="item-document"
          role="button"
          aria-label={t("documents.openDocument", { title: document.title })}
          onPress={() => openDocument(document)}
          className="h-touch justify-center active:opacity-60"
        >
          <Badge
            tone="primary"
            icon={DOCUMENT_TYPE_VISUALS[document.type].icon}
            label={t(`documents.types.${document.type}`)}
          />
        </Pressable>
      )}
      {isOvernightLeg(item) && <Badge icon="moon" label={t("itinerary.overnight")} />}
    </View>
  );
}

interface ItemRowProps {
  row: ItemRowData & { dayId: string | null; length: number };
  metrics: RowMetrics;
  onShowMenu(item: ItineraryItem): void;
}

export const ItemRow = memoizeRow(function ItemRow({ row, metrics, onShowMenu }: ItemRowProps): ReactNode {
  const { trip, isReadOnly } = useCurrentTrip();
  const isDragged = useIsActive();
  const { item, distanceMeters, hasBadges } = row;
  const subtitle = joinParts([row.dayId === null ? formatDate(item.dayId) : null, listItemFacts(item)[0]]);
  const badgeRowHeight = hasBadges ? metrics.badgeRowHeight : 0;

  return (
    <View testID="item-row" className="justify-end px-gutter" style={{ height: row.length }}>
      {distanceMeters !== null && !isDragged && <Distance meters={distanceMeters} metrics={metrics} />}
      <TimedLine time={item.time} metrics={metrics} height={row.cardHeight} timeBottomInset={badgeRowHeight}>
        <View
          className={`flex-1 flex-row items-center self-stretch rounded-card border bg-surface ${isDragged ? "border-primary" : "border-border"}`}
          style={{ paddingBottom: badgeRowHeight, paddingRight: isReadOnly ? CARD_PADDING : 0 }}
        >
          <Pressable
            testID="item"
            role="button"
            onPress={() => openItem(trip.id, item.id)}
            className="flex-1 flex-row items-center self-stretch active:opacity-60"
            style={{
              gap: CARD_PADDING,
              paddingLeft: CARD_PADDING,
              paddingBottom: badgeRowHeight,
              marginBottom: -badgeRowHeight,
            }}
          >
            <IconTile {...getItemVisual(item)} size={ICON_TILE_SIZE} />
            <View className="flex-1">
              <Text
                testID="item-title"
                variant="subheading"
                weight={item.kind === "text" ? 500 : 700}
                numberOfLines={row.titleLineCount + (subtitle ? 0 : 1)}
              >
                {item.title}
              </Text>
              {subtitle !== "" && (
                <Text variant="caption" color="textSecondary" numberOfLines={1}>
                  {subtitle}
                </Text>
              )}
            </View>
          </Pressable>
          {hasBadges && <ItemBadges item={item} document={row.document} />}
          {!isReadOnly && (
            <DragHandle testID="item-handle" name={item.title} onPress={() => onShowMenu(item)} />
          )}
        </View>
      </TimedLine>
    </View>
  );
});
