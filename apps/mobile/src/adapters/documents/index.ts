import type { DocumentServices } from "@/services";

export function createNativeDocumentServices(): DocumentServices {
  return {};
}
