import { router, type Href } from "expo-router";
import { t } from "i18next";
import { useEffect } from "react";

import { useDialogs } from "@/components";
import { useServices } from "@/services";

import { startReminderScheduler } from "./scheduler";

/** Schedules reminders for as long as the app runs, and opens the screen of a tapped one. */
export function useReminderDelivery(): void {
  const services = useServices();
  const { showToast } = useDialogs();
  useEffect(
    () => startReminderScheduler(services, () => showToast(t("reminders.scheduleFailed"))),
    [services, showToast],
  );
  useEffect(() => services.notifications.subscribeToTaps((path) => router.push(path as Href)), [services]);
}
