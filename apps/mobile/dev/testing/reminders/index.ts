import type { LocalNotification, ReminderServices } from "@/services";

interface TestReminderServices extends ReminderServices {
  listScheduledNotifications(): LocalNotification[];
  tapNotification(notification: LocalNotification): void;
}

export function createTestReminderServices(): TestReminderServices {
  const listeners = new Set<(path: string) => void>();
  let scheduledNotifications: LocalNotification[] = [];
  let isGranted = false;

  return {
    notifications: {
      hasPermission: jest.fn(async () => isGranted),
      requestPermission: jest.fn(async () => (isGranted = true)),
      openPermissionSettings: jest.fn(async () => {}),
      replaceScheduled: jest.fn(async (notifications) => void (scheduledNotifications = notifications)),
      subscribeToTaps(listener) {
        listeners.add(listener);
        return () => void listeners.delete(listener);
      },
    },
    requestStoreReview: jest.fn(async () => true),
    listScheduledNotifications: () => scheduledNotifications,
    tapNotification: ({ path }) => listeners.forEach((listener) => listener(path)),
  };
}
