import { isCancel, type AxiosProgressEvent, type AxiosRequestConfig } from "axios";
import debounce from "lodash.debounce";

import type { Bytes } from "@/services";

import { ApiError, getApiClient, REQUEST_TIMEOUT_MS, type ApiSchemas } from "../api";
import type { documents } from "../database";
import { getAuthorizationHeaders, type Session } from "./session";

export type DocumentRow = typeof documents.$inferSelect;
export type ProgressListener = (transferredBytes: number) => void;

/** A transfer has no time limit, but fails after `REQUEST_TIMEOUT_MS` without progress. */
async function sendFileRequest<Data>(
  session: Session,
  config: AxiosRequestConfig,
  progressOption: "onUploadProgress" | "onDownloadProgress",
  onProgress: ProgressListener,
): Promise<Data> {
  const controller = new AbortController();
  const scheduleAbort = debounce(() => controller.abort(), REQUEST_TIMEOUT_MS);
  let isSettled = false;
  function handleProgress({ loaded }: AxiosProgressEvent): void {
    // axios throttles progress events, so the last one can follow the response.
    if (isSettled) return;
    scheduleAbort();
    onProgress(loaded);
  }

  scheduleAbort();
  try {
    const response = await getApiClient(session.services).request<Data>({
      ...config,
      headers: { ...config.headers, ...getAuthorizationHeaders(session) },
      timeout: 0,
      signal: controller.signal,
      [progressOption]: handleProgress,
    });
    return response.data;
  } catch (error) {
    throw isCancel(error) ? new ApiError("offline") : error;
  } finally {
    isSettled = true;
    scheduleAbort.cancel();
  }
}

export async function uploadFile(
  session: Session,
  { tripId, id, mimeType }: DocumentRow,
  path: string,
  onProgress: ProgressListener,
): Promise<void> {
  const config = {
    method: "post",
    url: "/documents",
    params: { tripId, documentId: id },
    // Without it, axios on React Native labels the body as URL-encoded. The native layer adds the boundary.
    headers: { "Content-Type": "multipart/form-data" },
    data: await session.services.createUploadBody(path, mimeType),
  };
  const response = await sendFileRequest<ApiSchemas["UploadResponse"]>(
    session,
    config,
    "onUploadProgress",
    onProgress,
  );
  if (response.remoteKey !== id) throw new ApiError("offline");
}

/** Returns null if the file is not uploaded yet. */
export async function downloadFile(
  session: Session,
  { id, sizeBytes }: DocumentRow,
  onProgress: ProgressListener,
): Promise<Bytes | null> {
  try {
    const config = { url: `/documents/${id}`, responseType: "arraybuffer" } as const;
    const buffer = await sendFileRequest<ArrayBuffer>(session, config, "onDownloadProgress", onProgress);
    // A captive portal's page or a truncated body must not become the document.
    if (buffer.byteLength !== sizeBytes) throw new ApiError("offline");
    return new Uint8Array(buffer);
  } catch (error) {
    if (error instanceof ApiError && error.details.status === 404) return null;
    throw error;
  }
}
