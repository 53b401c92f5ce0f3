import { useIsFocused, useLocalSearchParams, useNavigation } from "expo-router";
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from "react";
import { useReducedMotion } from "react-native-reanimated";

import { clampDate, getDayOffset, listDates, type DateRange } from "@/domain/dates";
import { useCurrentTrip } from "@/features/trips";
import { useToday } from "@/services";

import type { DayListHandle } from "./list/useListScroll";

/** A longer animated scroll would pass rows that are not rendered. */
const MAX_ANIMATED_DAY_OFFSET = 1;

export interface SelectedDay {
  date: string;
  listRef: RefObject<DayListHandle | null>;
  /** Selects a day that is already in view. */
  setDate(date: string): void;
  /** Selects a day and scrolls the list to it. */
  showDate(date: string): void;
}

/** Returns `requestedDate` if it is a day of the trip, else the day nearest to `today`. */
export function resolveTripDate(trip: DateRange, requestedDate: string | undefined, today: string): string {
  return listDates(trip).find((date) => date === requestedDate) ?? clampDate(today, trip);
}

/** Starts on today, and follows the route's `date` parameter. */
export function useSelectedDay(): SelectedDay {
  const { trip } = useCurrentTrip();
  const today = useToday();
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const navigation = useNavigation<{ setParams(params: { date: undefined }): void }>();
  const { date: requestedDate } = useLocalSearchParams<{ date?: string }>();
  const listRef = useRef<DayListHandle>(null);
  const [date, setDate] = useState(() => resolveTripDate(trip, requestedDate, today));

  function showDate(nextDate: string): void {
    const isNearby = Math.abs(getDayOffset(date, nextDate)) <= MAX_ANIMATED_DAY_OFFSET;
    listRef.current?.scrollToDay(nextDate, isNearby && !isMotionReduced);
    setDate(nextDate);
  }

  const [previousRequestedDate, setPreviousRequestedDate] = useState(requestedDate);
  if (requestedDate !== previousRequestedDate) {
    setPreviousRequestedDate(requestedDate);
    if (requestedDate !== undefined) setDate(resolveTripDate(trip, requestedDate, today));
  }

  const [previousStartDate, setPreviousStartDate] = useState(trip.startDate);
  if (trip.startDate !== previousStartDate) {
    setPreviousStartDate(trip.startDate);
    setDate(resolveTripDate(trip, date, today));
  } else if (date > trip.endDate) {
    setDate(trip.endDate);
  }

  const scrollToRequestedDate = useEffectEvent(() => {
    listRef.current?.scrollToDay(date, false);
    // Clearing the parameter lets a later link request the same date again.
    navigation.setParams({ date: undefined });
  });
  useEffect(() => {
    if (isFocused && requestedDate !== undefined) scrollToRequestedDate();
  }, [isFocused, requestedDate]);

  return { date: clampDate(date, trip), listRef, setDate, showDate };
}
