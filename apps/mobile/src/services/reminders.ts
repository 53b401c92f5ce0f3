import type { Unsubscribe } from "./core";

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** Milliseconds since the epoch. */
  triggerTime: number;
  /** The app path that a tap opens. */
  path: string;
}

export interface Notifications {
  hasPermission(): Promise<boolean>;
  /** Resolves to false without a prompt once the system has stopped asking. */
  requestPermission(): Promise<boolean>;
  openPermissionSettings(): Promise<void>;
  /** Cancels every pending notification and schedules `notifications`. */
  replaceScheduled(notifications: LocalNotification[]): Promise<void>;
  /** Calls `listener` for each tapped notification, including the one that launched the app. */
  subscribeToTaps(listener: (path: string) => void): Unsubscribe;
}

export interface ReminderServices {
  notifications: Notifications;
  /** Resolves to false if this installation has no store to ask. */
  requestStoreReview(): Promise<boolean>;
}
