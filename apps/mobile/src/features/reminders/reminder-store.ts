import { createPersistedStore } from "@/data/persisted-store";
import { memoizePerServices } from "@/services";

export type ReminderChoice = "unanswered" | "enabled" | "disabled";

export const getReminderStore = memoizePerServices(({ settingsStorage }) =>
  createPersistedStore<{ choice: ReminderChoice }>(settingsStorage, "reminders", { choice: "unanswered" }),
);
