import { useStore } from "zustand";

import { getRegionCurrency } from "@/domain/money";
import { memoizePerServices, useServices, type Appearance } from "@/services";

import { createPersistedStore } from "./persisted-store";

const FALLBACK_CURRENCY = "USD";

export interface Preferences {
  appearance: Appearance;
  defaultCurrency: string | null;
  passportCountry: string | null;
}

export const getPreferencesStore = memoizePerServices(({ settingsStorage }) =>
  createPersistedStore<Preferences>(settingsStorage, "preferences", {
    appearance: "system",
    defaultCurrency: null,
    passportCountry: null,
  }),
);

export function usePreference<Key extends keyof Preferences>(
  key: Key,
): [Preferences[Key], (value: Preferences[Key]) => void] {
  const store = getPreferencesStore(useServices());
  return [useStore(store, (preferences) => preferences[key]), (value) => store.setState({ [key]: value })];
}

/** Returns the currency set in Profile, else the device region's, else US dollars. */
export function useDefaultCurrency(): string {
  const { getRegionCode } = useServices();
  const [defaultCurrency] = usePreference("defaultCurrency");
  return defaultCurrency ?? getRegionCurrency(getRegionCode()) ?? FALLBACK_CURRENCY;
}
