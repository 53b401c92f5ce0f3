import { useMutation, useQuery } from "@tanstack/react-query";
import { t } from "i18next";
import { useEffect } from "react";
import { AppState } from "react-native";
import { useStore } from "zustand";

import { useDialogs } from "@/components";
import { useServices } from "@/services";

import { getReminderStore, type ReminderChoice } from "./reminder-store";

interface ReminderSetting {
  /** `blocked`: the traveller turned reminders on, but the system denies notifications. */
  status: ReminderChoice | "blocked";
  enableReminders(): void;
  disableReminders(): void;
}

export function useReminderSetting(): ReminderSetting {
  const services = useServices();
  const { confirmAction, showToast } = useDialogs();
  const store = getReminderStore(services);
  const choice = useStore(store, (state) => state.choice);
  const { data: hasPermission, refetch } = useQuery({
    queryKey: ["notification-permission"],
    queryFn: () => services.notifications.hasPermission(),
    enabled: choice === "enabled",
  });

  // The permission can change in the system's settings while the app is in the background.
  useEffect(() => {
    const subscription = AppState.addEventListener("change", () => void refetch());
    return () => subscription.remove();
  }, [refetch]);

  const activation = useMutation({
    async mutationFn() {
      const isGranted = await services.notifications.requestPermission();
      await refetch();
      store.setState({ choice: "enabled" });
      if (isGranted) return showToast(t("reminders.enabled"));
      const shouldOpenSettings = await confirmAction({
        title: t("reminders.denied.title"),
        message: t("reminders.denied.message"),
        confirmLabel: t("reminders.denied.action"),
      });
      if (shouldOpenSettings) await services.notifications.openPermissionSettings();
    },
  });

  return {
    status: choice === "enabled" && hasPermission === false ? "blocked" : choice,
    enableReminders: activation.mutate,
    disableReminders: () => store.setState({ choice: "disabled" }),
  };
}
