import type { ItineraryItem } from "./types";

export interface ItemMove {
  itemId: string;
  dayId: string;
  /** The index among the other items of `dayId`. */
  index: number;
}

/** A timed item goes before the first later item of its day. Any other item goes last. */
export function findInsertionIndex(
  siblings: readonly Pick<ItineraryItem, "time">[],
  time: string | null,
): number {
  const laterIndex =
    time === null ? -1 : siblings.findIndex((sibling) => sibling.time !== null && sibling.time > time);
  return laterIndex === -1 ? siblings.length : laterIndex;
}

/** Returns true if `time`, at `index` among `siblings`, is between the nearest times before and after it. */
export function isInTimeOrder(
  siblings: readonly Pick<ItineraryItem, "time">[],
  index: number,
  time: string,
): boolean {
  const times = siblings.map((sibling) => sibling.time);
  const previousTime = times.slice(0, index).findLast(Boolean) ?? time;
  const nextTime = times.slice(index).find(Boolean) ?? time;
  return previousTime <= time && time <= nextTime;
}

/** Returns `items` in their sequence after `move`, for display while it is written. Order keys are not updated. */
export function previewMove(items: ItineraryItem[], { itemId, dayId, index }: ItemMove): ItineraryItem[] {
  const movedItem = items.find((item) => item.id === itemId);
  if (!movedItem) return items;
  const otherItems = items.filter((item) => item !== movedItem);
  const insertionIndex = otherItems.filter((item) => item.dayId < dayId).length + index;
  return [
    ...otherItems.slice(0, insertionIndex),
    { ...movedItem, dayId },
    ...otherItems.slice(insertionIndex),
  ];
}
