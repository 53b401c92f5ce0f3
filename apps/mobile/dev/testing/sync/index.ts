import type { SyncServices } from "@/services";

export function createTestSyncServices(): SyncServices {
  return {};
}
