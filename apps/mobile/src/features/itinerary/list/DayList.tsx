import { t } from "i18next";
import { useCallback, useMemo, useState, type ReactElement, type ReactNode, type Ref } from "react";
import { View } from "react-native";
import ReorderableList from "react-native-reorderable-list";

import { useListBottomPadding, useRowDrag, useStableCallback, LIST_WINDOWING_PROPS } from "@/components";
import type { ItemMove, Schedule } from "@/domain/itinerary";
import { useCurrentTrip } from "@/features/trips";
import { useToday } from "@/services";

import { useDayMenu } from "../actions/useDayMenu";
import { useItemMenu } from "../actions/useItemMenu";
import { DayHeading } from "../DayHeading";
import type { Viewport } from "../useViewport";
import { DayRow } from "./DayRow";
import { ItemRow } from "./ItemRow";
import { computeRowMetrics } from "./row-metrics";
import { buildRows, resolveDrop, type Row, type RowOptions } from "./rows";
import { useListScroll, type DayListHandle } from "./useListScroll";
import { useRowKeys } from "./useRowKeys";
import { useVisibleDay } from "./useVisibleDay";

/** Before its first layout the viewport has the window's height, of which the list takes about this part. */
const INITIAL_HEIGHT_RATIO = 0.6;

interface DayListProps {
  ref: Ref<DayListHandle>;
  schedule: Schedule;
  documents: RowOptions["documents"];
  viewport: Viewport;
  selectedDate: string;
  onVisibleDayChange(date: string): void;
  onShowMap(date: string): void;
  /** A null move returns the dropped row to its index. */
  onMove(move: ItemMove | null): void;
}

export function DayList({
  ref,
  schedule,
  documents,
  viewport,
  onVisibleDayChange,
  onShowMap,
  onMove,
  selectedDate,
}: DayListProps): ReactNode {
  const { isReadOnly } = useCurrentTrip();
  const today = useToday();
  const bottomPadding = useListBottomPadding();
  const [initialDate] = useState(selectedDate);
  const { width, height, fontScale } = viewport;

  const metrics = useMemo(() => computeRowMetrics(width, fontScale), [width, fontScale]);
  const currentRows = useMemo(
    () => buildRows(schedule, { metrics, documents, initialDate }),
    [schedule, metrics, documents, initialDate],
  );
  const drag = useRowDrag(currentRows, (dragRows, from, to) => onMove(resolveDrop(dragRows, from, to)));
  const rows = drag.frozenRows ?? currentRows;
  // The list scrolls as soon as this index first exceeds 0, so it must not follow the selected day.
  const [initialIndex] = useState(() => rows.findIndex((row) => row.id === initialDate));
  const [initialRowCount] = useState(
    () =>
      rows
        .slice(initialIndex)
        .filter((row) => row.offset < rows[initialIndex].offset + height * INITIAL_HEIGHT_RATIO).length,
  );
  const list = useListScroll(ref, { rows, initialDate, visibleHeight: height - bottomPadding });
  const handleScroll = useVisibleDay({
    list,
    rows,
    isDragging: drag.frozenRows !== null,
    onChange: onVisibleDayChange,
  });

  const showMap = useStableCallback(onShowMap);
  const showDayMenu = useStableCallback(useDayMenu());
  const showItemMenu = useStableCallback(useItemMenu(rows, onMove));

  // The list renders every cell again when one of its props changes.
  const renderRow = useCallback(
    ({ item: row }: { item: Row }): ReactElement => {
      if (row.type === "item") return <ItemRow row={row} metrics={metrics} onShowMenu={showItemMenu} />;
      if (row.type === "day")
        return (
          <DayRow row={row} metrics={metrics} today={today} onShowMap={showMap} onShowMenu={showDayMenu} />
        );
      return (
        <View className="px-gutter">
          <DayHeading
            title={t("itinerary.outside.title")}
            subtitle={t(isReadOnly ? "itinerary.outside.readOnlyMessage" : "itinerary.outside.message")}
            height={row.length}
          />
        </View>
      );
    },
    [metrics, today, isReadOnly, showMap, showDayMenu, showItemMenu],
  );
  const getRowKey = useRowKeys(rows);
  const getRowLayout = useCallback(
    (_: unknown, index: number) => ({ index, offset: rows[index].offset, length: rows[index].length }),
    [rows],
  );

  // The padding lets the last day scroll to the top, where it becomes the selected day.
  const lastDayRows = rows.slice(rows.findLastIndex((row) => row.type === "day"));
  const lastDayHeight = lastDayRows.reduce((total, row) => total + row.length, 0);
  const paddingBottom = Math.max(bottomPadding, height - lastDayHeight);
  const contentStyle = useMemo(() => ({ paddingBottom }), [paddingBottom]);

  return (
    <ReorderableList
      ref={list}
      testID="itinerary-list"
      data={rows}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      getItemLayout={getRowLayout}
      initialScrollIndex={Math.min(initialIndex, rows.length - 1)}
      initialNumToRender={initialRowCount}
      {...LIST_WINDOWING_PROPS}
      contentContainerStyle={contentStyle}
      shouldUpdateActiveItem
      onScroll={handleScroll}
      {...drag.listProps}
    />
  );
}
