import type { MapServices } from "@/services";

export function createTestMapServices(): MapServices {
  return {};
}
