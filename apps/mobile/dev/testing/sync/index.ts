import type { EventStreamOptions, Services, SyncServices } from "@/services";

import { createBlobUploadBody } from "../../stand-ins/upload-body";

/** A test delivers an event or an error by calling the listeners in `openStreams`. */
export function createTestSyncServices(): SyncServices & { openStreams: Set<EventStreamOptions> } {
  const openStreams = new Set<EventStreamOptions>();
  return {
    openStreams,
    openEventStream(options) {
      openStreams.add(options);
      return () => void openStreams.delete(options);
    },
    async createUploadBody(this: Services, path, mimeType) {
      return createBlobUploadBody(await this.fileStore.readBytes(path), mimeType);
    },
  };
}
