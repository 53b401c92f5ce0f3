import type { SyncServices } from "@/services";

export function createBrowserSyncServices(): SyncServices {
  return {};
}
