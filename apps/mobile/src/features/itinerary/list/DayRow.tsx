import { Image } from "expo-image";
import { t } from "i18next";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Chip, Icon, IconButton, memoizeRow, Text } from "@/components";
import type { ScheduleDay } from "@/domain/itinerary";
import { openNewItem, useCurrentTrip } from "@/features/trips";
import { getItemVisual, ILLUSTRATIONS } from "@/theme";

import { DayHeading } from "../DayHeading";
import { formatContinuation, formatDayDate, formatDayTitle, getDayCaption } from "../format";
import { Annotation } from "./Annotation";
import type { RowMetrics } from "./row-metrics";
import type { DayRowData } from "./rows";

const PLACEHOLDER_CLASS_NAME =
  "mt-2 flex-1 items-center justify-center gap-2 rounded-card border border-dashed border-border-strong/50 px-6 py-3";

function DayPlaceholder({ day, isIntroduction }: Pick<DayRowData, "day" | "isIntroduction">): ReactNode {
  const { trip, isReadOnly } = useCurrentTrip();
  if (isReadOnly) {
    return (
      <View className={PLACEHOLDER_CLASS_NAME}>
        <Text variant="caption" color="textSecondary">
          {t("itinerary.emptyDayReadOnly")}
        </Text>
      </View>
    );
  }
  return (
    <Pressable
      testID={`add-to-day-${day.id}`}
      role="button"
      aria-label={t("itinerary.emptyDayLabel", { day: formatDayTitle(day) })}
      onPress={() => openNewItem(trip.id, day.id)}
      className={`${PLACEHOLDER_CLASS_NAME} active:opacity-60`}
    >
      {isIntroduction && (
        <>
          <Image
            source={ILLUSTRATIONS["no-trips"]}
            alt=""
            contentFit="contain"
            style={{ flex: 1, alignSelf: "stretch" }}
          />
          <Text variant="caption" color="textSecondary" className="text-center">
            {t("itinerary.emptyPlan")}
          </Text>
        </>
      )}
      <View className="flex-row items-center gap-1">
        <Icon name="add" size={17} color="primary" />
        <Text variant="caption" weight={700} color="primary">
          {t("itinerary.emptyDay")}
        </Text>
      </View>
    </Pressable>
  );
}

interface DayRowProps {
  row: DayRowData & { length: number };
  metrics: RowMetrics;
  today: string;
  onShowMap(date: string): void;
  onShowMenu(day: ScheduleDay): void;
}

export const DayRow = memoizeRow(function DayRow({
  row: { day, length, isIntroduction, captionLineCount },
  metrics,
  today,
  onShowMap,
  onShowMenu,
}: DayRowProps): ReactNode {
  const { isReadOnly } = useCurrentTrip();
  const title = formatDayTitle(day);
  return (
    <View testID={`day-${day.id}`} className="px-gutter" style={{ height: length }}>
      <DayHeading title={title} subtitle={formatDayDate(day.id, today)} height={metrics.headingHeight}>
        {day.items.some((item) => item.place !== null) && (
          <Chip
            testID={`show-map-${day.id}`}
            icon="map-outline"
            label={t("itinerary.map.show")}
            onPress={() => onShowMap(day.id)}
          />
        )}
        {!isReadOnly && (
          <IconButton
            testID={`day-menu-${day.id}`}
            icon="ellipsis-horizontal"
            variant="plain"
            label={t("common.optionsFor", { name: title })}
            onPress={() => onShowMenu(day)}
          />
        )}
      </DayHeading>
      {captionLineCount > 0 && (
        <Text
          variant="caption"
          weight={700}
          color="primary"
          numberOfLines={captionLineCount}
          style={{ height: captionLineCount * metrics.captionLineHeight }}
        >
          {getDayCaption(day)}
        </Text>
      )}
      <View className="top-1">
        {day.continuations.map((continuation) => (
          <Annotation
            key={continuation.item.id}
            {...getItemVisual(continuation.item)}
            text={formatContinuation(continuation)}
            time={continuation.item.leg?.arrivalTime}
            metrics={metrics}
          />
        ))}
      </View>
      {day.items.length === 0 && <DayPlaceholder day={day} isIntroduction={isIntroduction} />}
    </View>
  );
});
