import { t } from "i18next";
import type { ReactNode } from "react";

import { Icon, SwitchRow } from "@/components";

import { useReminderSetting } from "./useReminderSetting";

export function RemindersRow(): ReactNode {
  const { status, enableReminders, disableReminders } = useReminderSetting();
  return (
    <SwitchRow
      testID="reminders-switch"
      title={t("reminders.title")}
      subtitle={t(status === "blocked" ? "reminders.blockedDescription" : "reminders.description")}
      leading={<Icon name="notifications-outline" color="textSecondary" />}
      value={status === "enabled"}
      onChange={(isEnabled) => (isEnabled ? enableReminders() : disableReminders())}
    />
  );
}
