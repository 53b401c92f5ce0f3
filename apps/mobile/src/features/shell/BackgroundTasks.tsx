import { useEffect } from "react";

import { startBackgroundSync } from "@/data/sync";
import { useFileCleanup } from "@/features/documents";
import { useAutomaticDownloads } from "@/features/downloads";
import { useReminderDelivery } from "@/features/reminders";
import { useFinishedTripReview } from "@/features/store-review";
import { useServices } from "@/services";

import { useMutationErrorToasts } from "./useMutationErrorToasts";

/** Runs the work that lasts as long as the app. It is a leaf, so that its state changes render no screen. */
export function BackgroundTasks(): null {
  const services = useServices();
  useEffect(() => startBackgroundSync(services), [services]);
  useMutationErrorToasts();
  useAutomaticDownloads();
  useFileCleanup();
  useReminderDelivery();
  useFinishedTripReview();
  return null;
}
