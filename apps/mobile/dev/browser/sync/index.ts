import { openEventStream } from "@/adapters/sync/event-stream";
import type { SyncServices } from "@/services";

import { createBlobUploadBody } from "../../stand-ins/upload-body";
import { fileStore } from "../documents/file-store";
import { devSettings } from "../settings";

export function createBrowserSyncServices(): SyncServices {
  return {
    // The fake API serves one device, so it has no events.
    openEventStream: (options) => (devSettings.getState().usesFakeApi ? () => {} : openEventStream(options)),
    createUploadBody: async (path, mimeType) =>
      createBlobUploadBody(await fileStore.readBytes(path), mimeType),
  };
}
