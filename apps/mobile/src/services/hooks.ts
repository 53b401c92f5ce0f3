import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { formatIsoDate, formatIsoTime } from "@/domain/dates";

import { useServices } from "./context";
import type { Unsubscribe } from "./core";

const CLOCK_INTERVAL_MS = 30_000;

function subscribeToClock(listener: () => void): Unsubscribe {
  const interval = setInterval(listener, CLOCK_INTERVAL_MS);
  const subscription = AppState.addEventListener("change", listener);
  return () => {
    clearInterval(interval);
    subscription.remove();
  };
}

/** Returns the device's local date as `YYYY-MM-DD`, and renders again when it changes. */
export function useToday(): string {
  const { getCurrentTime } = useServices();
  return useSyncExternalStore(subscribeToClock, () => formatIsoDate(getCurrentTime()));
}

/** Returns the device's local time as `HH:mm`, and renders again when it changes. */
export function useClockTime(): string {
  const { getCurrentTime } = useServices();
  return useSyncExternalStore(subscribeToClock, () => formatIsoTime(getCurrentTime()));
}

export function useIsOnline(): boolean {
  const { network } = useServices();
  return useSyncExternalStore(network.subscribe, network.isOnline);
}
