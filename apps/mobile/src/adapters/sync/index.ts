import type { SyncServices } from "@/services";

import { resolveStoredFile } from "../documents/file-store";
import { openEventStream } from "./event-stream";

async function createUploadBody(path: string, mimeType: string): Promise<FormData> {
  const { uri, name } = resolveStoredFile(path);
  const body = new FormData();
  // React Native reads a part that has a `uri` in native code. The DOM's types do not describe it.
  body.append("file", { uri, name, type: mimeType } as unknown as Blob);
  return body;
}

export function createNativeSyncServices(): SyncServices {
  return { openEventStream, createUploadBody };
}
