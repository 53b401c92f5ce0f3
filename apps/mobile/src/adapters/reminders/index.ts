import type { ReminderServices } from "@/services";

export function createNativeReminderServices(): ReminderServices {
  return {};
}
