import type { MapServices } from "@/services";

export function createBrowserMapServices(): MapServices {
  return {};
}
