import { SCREEN_GUTTER, TYPOGRAPHY } from "@slowboat/tokens";
import { t } from "i18next";
import { memo, useEffect, useMemo, useRef, type ReactNode } from "react";
import { FlatList, Pressable, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { Text } from "@/components";
import { listDates } from "@/domain/dates";
import { useCurrentTrip } from "@/features/trips";
import { formatDate } from "@/i18n";
import { useToday } from "@/services";
import { playHaptic } from "@/theme";

import { formatDayDate } from "./format";
import type { Viewport } from "./useViewport";

const TAB_WIDTH = 48;
const TAB_GAP = 7;

interface DayTabProps {
  date: string;
  dayNumber: number;
  width: number;
  isSelected: boolean;
  today: string;
  onSelect(date: string): void;
}

const DayTab = memo(function DayTab({
  date,
  dayNumber,
  width,
  isSelected,
  today,
  onSelect,
}: DayTabProps): ReactNode {
  const idleClassName = date === today ? "border-primary bg-primary-subtle" : "border-border bg-surface";
  return (
    <Pressable
      testID={`day-tab-${date}`}
      role="tab"
      aria-label={`${t("trips.dayNumber", { day: dayNumber })}, ${formatDayDate(date, today)}`}
      aria-selected={isSelected}
      onPress={() => {
        playHaptic("selection");
        onSelect(date);
      }}
      className={`items-center rounded-control border py-[7px] active:opacity-70 ${isSelected ? "border-primary bg-primary" : idleClassName}`}
      style={{ width, marginRight: TAB_GAP }}
    >
      <Text variant="label" color={isSelected ? "onPrimary" : "textSecondary"}>
        {formatDate(date, "weekday")}
      </Text>
      <Text variant="heading" color={isSelected ? "onPrimary" : "text"}>
        {formatDate(date, "day")}
      </Text>
    </Pressable>
  );
});

interface DayStripProps extends Pick<Viewport, "width" | "fontScale"> {
  selectedDate: string;
  onSelect(date: string): void;
}

export const DayStrip = memo(function DayStrip({
  selectedDate,
  width,
  fontScale,
  onSelect,
}: DayStripProps): ReactNode {
  const { startDate, endDate } = useCurrentTrip().trip;
  const today = useToday();
  const isMotionReduced = useReducedMotion();
  const list = useRef<FlatList<string>>(null);
  const dates = useMemo(() => listDates({ startDate, endDate }), [startDate, endDate]);

  const tabWidth = Math.ceil(
    TAB_WIDTH * Math.min(Math.max(1, fontScale), TYPOGRAPHY.label.maxFontSizeMultiplier),
  );
  const tabStride = tabWidth + TAB_GAP;
  const visibleCount = Math.floor((width - SCREEN_GUTTER) / tabStride);
  const centredIndex = dates.indexOf(selectedDate) - Math.floor(visibleCount / 2);
  const firstIndex = Math.max(0, Math.min(centredIndex, dates.length - visibleCount));
  const previousFirstIndex = useRef(firstIndex);

  useEffect(() => {
    if (firstIndex !== previousFirstIndex.current)
      list.current?.scrollToOffset({ offset: firstIndex * tabStride, animated: !isMotionReduced });
    previousFirstIndex.current = firstIndex;
  }, [firstIndex, tabStride, isMotionReduced]);

  return (
    <View className="pt-3">
      <FlatList
        ref={list}
        role="tablist"
        aria-label={t("itinerary.days")}
        horizontal
        showsHorizontalScrollIndicator={false}
        data={dates}
        keyExtractor={(date) => date}
        getItemLayout={(_, index) => ({ index, offset: index * tabStride, length: tabStride })}
        initialScrollIndex={firstIndex}
        initialNumToRender={visibleCount + 1}
        windowSize={2}
        contentContainerStyle={{ paddingLeft: SCREEN_GUTTER, paddingRight: SCREEN_GUTTER - TAB_GAP }}
        renderItem={({ item: date, index }) => (
          <DayTab
            date={date}
            dayNumber={index + 1}
            width={tabWidth}
            isSelected={date === selectedDate}
            today={today}
            onSelect={onSelect}
          />
        )}
      />
    </View>
  );
});
