import { openSettings } from "expo-linking";
import * as ExpoNotifications from "expo-notifications";
import { t } from "i18next";
import { Platform } from "react-native";

import type { Notifications } from "@/services";

const CHANNEL_ID = "reminders";

/** Android 13 shows its permission prompt only after a channel exists. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t("reminders.title"),
    importance: ExpoNotifications.AndroidImportance.HIGH,
  });
}

export function createNativeNotifications(): Notifications {
  // Without a handler, a notification is dropped while the app is in the foreground.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    hasPermission: async () => (await ExpoNotifications.getPermissionsAsync()).granted,
    async requestPermission() {
      await createChannel();
      return (await ExpoNotifications.requestPermissionsAsync()).granted;
    },
    openPermissionSettings: openSettings,
    async replaceScheduled(notifications) {
      await ExpoNotifications.cancelAllScheduledNotificationsAsync();
      if (notifications.length > 0) await createChannel();
      for (const { id, title, body, path, triggerTime } of notifications) {
        await ExpoNotifications.scheduleNotificationAsync({
          identifier: id,
          content: { title, body, sound: true, data: { path } },
          trigger: {
            type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
            date: triggerTime,
            channelId: CHANNEL_ID,
          },
        });
      }
    },
    subscribeToTaps(listener) {
      function handleResponse(response: ExpoNotifications.NotificationResponse | null): void {
        const path = response?.notification.request.content.data?.path;
        if (typeof path !== "string") return;
        ExpoNotifications.clearLastNotificationResponse();
        listener(path);
      }
      handleResponse(ExpoNotifications.getLastNotificationResponse());
      const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
