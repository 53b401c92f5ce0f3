import { createPersistedStore } from "@/data/persisted-store";

import { createBrowserStorage } from "./storage";

export interface DevSettings {
  apiUrl: string;
  clockOffsetMs: number;
  isOffline: boolean;
  hasApiDelay: boolean;
  hasApiError: boolean;
  hasDatabaseDelay: boolean;
  hasDatabaseError: boolean;
  usesFakeApi: boolean;
  isResetPending: boolean;
}

export const devSettings = createPersistedStore<DevSettings>(createBrowserStorage("dev"), "settings", {
  apiUrl: "",
  clockOffsetMs: 0,
  isOffline: false,
  hasApiDelay: false,
  hasApiError: false,
  hasDatabaseDelay: false,
  hasDatabaseError: false,
  usesFakeApi: false,
  isResetPending: false,
});

const SIMULATED_DELAY_MS = 3_000;

export function simulateDelay(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, SIMULATED_DELAY_MS));
}
