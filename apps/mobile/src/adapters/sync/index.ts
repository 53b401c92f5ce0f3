import type { SyncServices } from "@/services";

export function createNativeSyncServices(): SyncServices {
  return {};
}
