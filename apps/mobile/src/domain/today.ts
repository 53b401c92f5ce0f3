import { getDayOffset, MINUTES_PER_DAY, parseMinuteOfDay } from "./dates";
import type { ItineraryItem } from "./itinerary";

/** How long an item stays current after its start. Departures run late, and the ticket is checked on board. */
const ITEM_GRACE_MINUTES = 15;
const LEG_GRACE_MINUTES = 90;

export interface UpcomingItem {
  item: ItineraryItem;
  isInProgress: boolean;
}

/** Minutes are counted from the start of today. */
interface ItemInterval {
  item: ItineraryItem;
  startMinute: number;
  endMinute: number;
}

/** `nextTime` is the time of the first timed item that follows `item` on its day. */
function computeInterval(item: ItineraryItem, nextTime: string | null, today: string): ItemInterval {
  const { time, leg } = item;
  const dayStart = getDayOffset(today, item.dayId) * MINUTES_PER_DAY;
  const dayEnd = dayStart + MINUTES_PER_DAY - 1;
  const arrivalMinute = leg?.arrivalTime
    ? dayStart + leg.arrivalDayOffset * MINUTES_PER_DAY + parseMinuteOfDay(leg.arrivalTime)
    : null;

  if (time !== null) {
    const startMinute = dayStart + parseMinuteOfDay(time);
    const graceEnd = startMinute + (leg ? LEG_GRACE_MINUTES : ITEM_GRACE_MINUTES);
    // A westbound leg can arrive at an earlier wall-clock time than it leaves.
    return {
      item,
      startMinute,
      endMinute: Math.max(arrivalMinute ?? graceEnd, startMinute + ITEM_GRACE_MINUTES),
    };
  }
  const deadline = nextTime === null ? dayEnd : dayStart + parseMinuteOfDay(nextTime);
  // An untimed leg keeps its position in the day. Any other untimed item yields to the timed ones.
  return { item, startMinute: leg ? deadline : dayEnd, endMinute: arrivalMinute ?? deadline };
}

/** Returns the items that are not over yet, the most urgent first. `items` is sorted by day, then by order. */
export function listUpcomingItems(
  items: readonly ItineraryItem[],
  today: string,
  time: string,
): UpcomingItem[] {
  const currentMinute = parseMinuteOfDay(time);
  const nextTimes = new Map<string, string>();
  const intervals: ItemInterval[] = [];
  for (const item of [...items].reverse()) {
    intervals.push(computeInterval(item, nextTimes.get(item.dayId) ?? null, today));
    if (item.time !== null) nextTimes.set(item.dayId, item.time);
  }
  return intervals
    .reverse()
    .filter(({ endMinute }) => endMinute >= currentMinute)
    .sort((first, second) => first.startMinute - second.startMinute)
    .map(({ item, startMinute }) => ({ item, isInProgress: startMinute < currentMinute }));
}
