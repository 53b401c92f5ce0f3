import type { ReminderServices } from "@/services";

import { createBrowserStorage } from "../storage";

/** Delivers nothing. The schedule is kept in localStorage, where `notifications/permission` can be set to `denied`. */
export function createBrowserReminderServices(): ReminderServices {
  const storage = createBrowserStorage("notifications");
  const hasPermission = async (): Promise<boolean> => storage.getItem("permission") === "granted";
  return {
    notifications: {
      hasPermission,
      requestPermission() {
        if (storage.getItem("permission") === null) storage.setItem("permission", "granted");
        return hasPermission();
      },
      openPermissionSettings: async () => storage.setItem("permission", "granted"),
      replaceScheduled: async (notifications) => storage.setItem("scheduled", JSON.stringify(notifications)),
      subscribeToTaps: () => () => {},
    },
    requestStoreReview: async () => false,
  };
}
