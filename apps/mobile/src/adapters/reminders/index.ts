import { isAvailableAsync, requestReview } from "expo-store-review";

import type { ReminderServices } from "@/services";

import { createNativeNotifications } from "./notifications";

export function createNativeReminderServices(): ReminderServices {
  return {
    notifications: createNativeNotifications(),
    async requestStoreReview() {
      if (!(await isAvailableAsync())) return false;
      await requestReview();
      return true;
    },
  };
}
