import type { ReminderServices } from "@/services";

export function createTestReminderServices(): ReminderServices {
  return {};
}
