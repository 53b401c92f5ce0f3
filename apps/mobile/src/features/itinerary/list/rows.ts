import type { TripDocument } from "@/data/repositories/documents";
import { computeDistanceMeters } from "@/domain/geo";
import {
  isOvernightLeg,
  type ItemMove,
  type ItineraryItem,
  type Schedule,
  type ScheduleDay,
} from "@/domain/itinerary";

import { getDayCaption } from "../format";
import { CARD_PADDING, ICON_TILE_SIZE, type RowMetrics } from "./row-metrics";

const CARD_GAP = 8;
const CARD_BORDER_WIDTH = 1;
const MIN_DISTANCE_METERS = 10;

export interface DayRowData {
  type: "day";
  day: ScheduleDay;
  /** True for the day that introduces a plan without items. */
  isIntroduction: boolean;
  captionLineCount: number;
}

export interface ItemRowData {
  type: "item";
  item: ItineraryItem;
  document: TripDocument | undefined;
  /** The straight-line distance from the previous item, if both have a place. */
  distanceMeters: number | null;
  titleLineCount: number;
  hasBadges: boolean;
  cardHeight: number;
}

type SizedRow = (DayRowData | ItemRowData | { type: "outside" }) & {
  id: string;
  /** Null in the section of items outside the trip's dates. */
  dayId: string | null;
  length: number;
};

export type Row = SizedRow & { offset: number };

export interface RowOptions {
  metrics: RowMetrics;
  documents: TripDocument[];
  /** The day that the list opens on. */
  initialDate: string;
}

function computeItemDistance(
  previousItem: ItineraryItem | undefined,
  { place }: ItineraryItem,
): number | null {
  const meters = previousItem?.place && place ? computeDistanceMeters(previousItem.place, place) : 0;
  return meters < MIN_DISTANCE_METERS ? null : meters;
}

function buildItemRow(
  { metrics, documents }: RowOptions,
  item: ItineraryItem,
  dayId: string | null,
  previousItem?: ItineraryItem,
): SizedRow {
  const document = item.documentId === null ? undefined : documents.find(({ id }) => id === item.documentId);
  const distanceMeters = computeItemDistance(previousItem, item);
  const titleLineCount = item.title.length > metrics.titleLineLength ? 2 : 1;
  const hasBadges = document !== undefined || isOvernightLeg(item);
  const textHeight = titleLineCount * metrics.titleLineHeight + metrics.captionLineHeight;
  const contentHeight = Math.max(ICON_TILE_SIZE, textHeight) + (hasBadges ? metrics.badgeRowHeight : 0);
  const cardHeight = contentHeight + 2 * (CARD_PADDING + CARD_BORDER_WIDTH);
  const length = cardHeight + (distanceMeters === null ? CARD_GAP : metrics.annotationHeight);
  return {
    type: "item",
    id: item.id,
    dayId,
    length,
    item,
    document,
    distanceMeters,
    titleLineCount,
    hasBadges,
    cardHeight,
  };
}

function buildDayRow(metrics: RowMetrics, day: ScheduleDay, isIntroduction: boolean): SizedRow {
  const captionLineCount = Math.ceil((getDayCaption(day) ?? "").length / metrics.captionLineLength);
  const placeholderHeight = isIntroduction ? metrics.emptyPlanHeight : metrics.emptyDayHeight;
  const length =
    metrics.headingHeight +
    captionLineCount * metrics.captionLineHeight +
    day.continuations.length * metrics.annotationHeight +
    (day.items.length === 0 ? placeholderHeight : 0);
  return { type: "day", id: day.id, dayId: day.id, length, day, isIntroduction, captionLineCount };
}

/** Flattens the schedule, so that a drag can cross days in one list. */
export function buildRows({ days, outsideItems }: Schedule, options: RowOptions): Row[] {
  const isPlanEmpty = days.every((day) => day.items.length === 0);
  const rows = days.flatMap((day) => [
    buildDayRow(options.metrics, day, isPlanEmpty && day.id === options.initialDate),
    ...day.items.map((item, index) => buildItemRow(options, item, day.id, day.items[index - 1])),
  ]);
  if (outsideItems.length > 0) {
    rows.push({ type: "outside", id: "outside", dayId: null, length: options.metrics.headingHeight });
    rows.push(...outsideItems.map((item) => buildItemRow(options, item, null)));
  }

  let endOffset = 0;
  return rows.map((row) => {
    endOffset += row.length;
    return { ...row, offset: endOffset - row.length };
  });
}

/** Returns the move that dropping row `from` at index `to` means. A drop beyond either end counts as that end. */
export function resolveDrop(rows: Row[], from: number, to: number): ItemMove | null {
  const draggedRow = rows[from];
  const otherRows = rows.filter((row) => row !== draggedRow && row.dayId !== null);
  const staysOutside = draggedRow?.dayId === null && to > otherRows.length;
  if (draggedRow?.type !== "item" || staysOutside) return null;

  const precedingRows = otherRows.slice(0, Math.max(1, to));
  const dayRowIndex = precedingRows.findLastIndex((row) => row.type === "day");
  return {
    itemId: draggedRow.id,
    dayId: precedingRows[dayRowIndex].id,
    index: precedingRows.length - 1 - dayRowIndex,
  };
}

/** Returns the heading of the day that contains `offset`. */
export function findDayRow(rows: Row[], offset: number): Row {
  return rows.findLast((row) => row.type === "day" && row.offset <= Math.round(offset)) ?? rows[0];
}

/** Returns how far the day at `scrollOffset` has moved between `previousRows` and `rows`. */
export function computeAnchorShift(previousRows: Row[], rows: Row[], scrollOffset: number): number {
  const anchor = findDayRow(previousRows, scrollOffset);
  return (rows.find((row) => row.id === anchor.id) ?? anchor).offset - anchor.offset;
}
