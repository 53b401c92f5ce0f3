import type { ReminderServices } from "@/services";

export function createBrowserReminderServices(): ReminderServices {
  return {};
}
