import type { Services } from "@/services";

import { createNativeCoreServices } from "./core";
import { createNativeDocumentServices } from "./documents";
import { createNativeMapServices } from "./maps";
import { createNativeReminderServices } from "./reminders";
import { createNativeSyncServices } from "./sync";

export function createNativeServices(): Services {
  return {
    ...createNativeCoreServices(),
    ...createNativeDocumentServices(),
    ...createNativeMapServices(),
    ...createNativeReminderServices(),
    ...createNativeSyncServices(),
  };
}
