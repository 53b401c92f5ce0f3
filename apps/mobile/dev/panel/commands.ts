import { router, type Href } from "expo-router";
import { clear } from "idb-keyval";

import { getDatabase } from "@/data/database";
import { getPreferencesStore, type Preferences } from "@/data/preferences";
import type { Services } from "@/services";

import { devSettings, type DevSettings } from "../browser/settings";
import { loadSampleTrip, type SampleOptions } from "../samples";

export interface DevCommands {
  /** Returns the id of the new trip. */
  loadSampleTrip(options: SampleOptions): Promise<string>;
  changeSettings(settings: Partial<DevSettings>): void;
  changePreferences(preferences: Partial<Preferences>): void;
  openPath(path: string): void;
  /** Resolves once every pending read and write has finished. */
  waitForDatabase(): Promise<void>;
  resetApp(): Promise<void>;
}

declare global {
  interface Window {
    slowboatDev: DevCommands;
  }
}

export function createDevCommands(services: Services): DevCommands {
  return {
    loadSampleTrip: async (options) => (await loadSampleTrip(services, options)).id,
    changeSettings: (settings) => void devSettings.setState(settings),
    changePreferences: (preferences) => void getPreferencesStore(services).setState(preferences),
    openPath: (path) => router.push(path as Href),
    waitForDatabase: () => getDatabase(services).write(async () => {}),
    async resetApp() {
      await clear();
      localStorage.clear();
      devSettings.setState({ isResetPending: true });
      window.location.assign("/");
    },
  };
}
