import { t } from "i18next";
import type { ReactNode } from "react";

import { Button, NoticeCard } from "@/components";
import type { Trip } from "@/data/repositories/trips";
import { useItinerary } from "@/features/trips";
import { useToday } from "@/services";

import { useReminderSetting } from "./useReminderSetting";

/** Offers reminders once `trip` has a departure ahead, until the traveller answers. */
export function ReminderPrompt({ trip }: { trip: Trip }): ReactNode {
  const today = useToday();
  const { status, enableReminders, disableReminders } = useReminderSetting();
  const hasDeparture = useItinerary(trip.id).data?.items.some(({ leg, dayId }) => leg && dayId >= today);
  if (status !== "unanswered" || !hasDeparture || trip.readOnlyReason !== null) return null;
  return (
    <NoticeCard
      testID="reminder-prompt"
      icon="notifications"
      color="primary"
      title={t("reminders.prompt.title")}
      message={t("reminders.prompt.message")}
    >
      <Button
        testID="enable-reminders"
        variant="secondary"
        size="small"
        title={t("reminders.prompt.accept")}
        onPress={enableReminders}
      />
      <Button
        testID="decline-reminders"
        variant="neutral"
        size="small"
        title={t("reminders.prompt.decline")}
        onPress={disableReminders}
      />
    </NoticeCard>
  );
}
