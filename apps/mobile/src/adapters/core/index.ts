import { focusManager } from "@tanstack/react-query";
import { getAdapter } from "axios";
import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { openURL } from "expo-linking";
import { getLocales } from "expo-localization";
import { Appearance, AppState, BackHandler } from "react-native";

import type { CoreServices } from "@/services";

import { openBrowser } from "./browser";
import { getInstallationId } from "./installation";
import { NativeDateTimePicker } from "./NativeDateTimePicker";
import { createNetwork } from "./network";
import { shareText, shareTextFile } from "./sharing";
import { openSqlite } from "./sqlite";
import { createMmkvStorage, secureStorage } from "./storage";

const DEVELOPMENT_API_PORT = 8000;

/** `assertApiUrl` requires the variable in a release build; a development build defaults to Metro's host. */
function getApiUrl(): string {
  const metroHost = Constants.expoConfig?.hostUri?.split(":")[0] ?? "localhost";
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${metroHost}:${DEVELOPMENT_API_PORT}`;
}

export function createNativeCoreServices(): CoreServices {
  // TanStack Query detects a return to the app only in a browser. Permissions can change in the meantime.
  AppState.addEventListener("change", (state) => focusManager.setFocused(state !== "background"));

  return {
    executeSql: openSqlite("slowboat.db"),
    settingsStorage: createMmkvStorage("settings"),
    cacheStorage: createMmkvStorage("cache"),
    secureStorage,
    network: createNetwork(),
    apiUrl: getApiUrl(),
    httpAdapter: getAdapter("xhr"),
    DateTimePicker: NativeDateTimePicker,
    getCurrentTime: () => new Date(),
    createId: randomUUID,
    getInstallationId,
    getRegionCode: () => getLocales()[0].regionCode,
    setNativeAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === "system" ? "unspecified" : appearance),
    interceptBackButton(listener) {
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        listener();
        return true;
      });
      return () => subscription.remove();
    },
    shareText,
    shareTextFile,
    openBrowser,
    async openExternalUrl(url) {
      await openURL(url);
    },
  };
}
