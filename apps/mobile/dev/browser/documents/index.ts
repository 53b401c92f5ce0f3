import type { DocumentServices } from "@/services";

export function createBrowserDocumentServices(): DocumentServices {
  return {};
}
