import { sanitizeFileName } from "@/domain/text";
import type { Services } from "@/services";

import { DateTimePickerStandIn } from "../stand-ins/DateTimePickerStandIn";
import { createBrowserDocumentServices } from "./documents";
import { downloadBlob } from "./download";
import { createBrowserMapServices } from "./maps";
import { apiUrl, httpAdapter, network } from "./network";
import { createBrowserReminderServices } from "./reminders";
import { devSettings } from "./settings";
import { openBrowserSqlite } from "./sqlite";
import { createBrowserStorage } from "./storage";
import { createBrowserSyncServices } from "./sync";

const POPUP_POLL_INTERVAL_MS = 200;

async function openPopup(url: string): Promise<void> {
  const popup = window.open(url, "_blank", "width=390,height=844");
  if (!popup) throw new Error(`The browser blocked the popup for url=${url}`);
  while (!popup.closed) await new Promise((resolve) => setTimeout(resolve, POPUP_POLL_INTERVAL_MS));
}

function getInstallationId(): string {
  const storage = createBrowserStorage("installation");
  const id = storage.getItem("id") ?? crypto.randomUUID();
  storage.setItem("id", id);
  return id;
}

export function createBrowserServices(): Services {
  return {
    executeSql: openBrowserSqlite(),
    settingsStorage: createBrowserStorage("settings"),
    cacheStorage: createBrowserStorage("cache"),
    secureStorage: createBrowserStorage("secure"),
    network,
    apiUrl,
    httpAdapter,
    DateTimePicker: DateTimePickerStandIn,
    getCurrentTime: () => new Date(Date.now() + devSettings.getState().clockOffsetMs),
    createId: () => crypto.randomUUID(),
    getInstallationId,
    getRegionCode: () => new Intl.Locale(navigator.language).region ?? null,
    setNativeAppearance(appearance) {
      document.documentElement.style.colorScheme = appearance === "system" ? "light dark" : appearance;
    },
    interceptBackButton(listener) {
      const handleKey = (event: KeyboardEvent): void => {
        if (event.key === "Escape") listener();
      };
      window.addEventListener("keyup", handleKey);
      return () => window.removeEventListener("keyup", handleKey);
    },
    shareText: async (text) => downloadBlob(new Blob([text], { type: "text/plain" }), "shared.txt"),
    shareTextFile: async ({ fileName, mimeType, text }) =>
      downloadBlob(new Blob([text], { type: mimeType }), sanitizeFileName(fileName)),
    openBrowser: openPopup,
    openExternalUrl: async (url) => void window.open(url, "_blank", "noopener"),
    ...createBrowserDocumentServices(),
    ...createBrowserMapServices(),
    ...createBrowserReminderServices(),
    ...createBrowserSyncServices(),
  };
}
