import type { MapServices } from "@/services";

export function createNativeMapServices(): MapServices {
  return {};
}
