import type { DocumentServices } from "@/services";

export function createTestDocumentServices(): DocumentServices {
  return {};
}
