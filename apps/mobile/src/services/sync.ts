import type { Unsubscribe } from "./core";

export interface EventStreamOptions {
  url: string;
  headers: Record<string, string>;
  /** Called for each `changed` event. */
  onChange(): void;
  /** Called when the connection fails. The stream is then closed. */
  onError(): void;
}

export interface SyncServices {
  openEventStream(options: EventStreamOptions): Unsubscribe;
  /** Returns a multipart body whose `file` part is the stored file at `path`. */
  createUploadBody(path: string, mimeType: string): Promise<FormData>;
}
