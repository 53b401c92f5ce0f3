import type { Bytes } from "@/services";

export function createBlobUploadBody(bytes: Bytes, mimeType: string): FormData {
  const body = new FormData();
  body.append("file", new Blob([bytes], { type: mimeType }));
  return body;
}
