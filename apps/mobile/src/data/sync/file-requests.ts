import type { Bytes } from "@/services";

import { ApiError, type ApiSchemas } from "../api";
import { sendTransferRequest, type TransferOptions } from "../api/transfer";
import type { documents } from "../database";
import { getAuthorizationHeaders, type Session } from "./session";

export type DocumentRow = typeof documents.$inferSelect;
export type ProgressListener = TransferOptions["onProgress"];

export async function uploadFile(
  session: Session,
  { tripId, id, mimeType }: DocumentRow,
  path: string,
  onProgress: ProgressListener,
): Promise<void> {
  const { data } = await sendTransferRequest<ApiSchemas["UploadResponse"]>(
    session.services,
    {
      method: "post",
      url: "/documents",
      params: { tripId, documentId: id },
      data: await session.services.createUploadBody(path, mimeType),
      headers: getAuthorizationHeaders(session),
    },
    { direction: "upload", onProgress },
  );
  if (data.remoteKey !== id) throw new ApiError("offline");
}

/** Returns null if the file is not uploaded yet. */
export async function downloadFile(
  session: Session,
  { id, sizeBytes }: DocumentRow,
  onProgress: ProgressListener,
): Promise<Bytes | null> {
  try {
    const { data } = await sendTransferRequest<ArrayBuffer>(
      session.services,
      { url: `/documents/${id}`, responseType: "arraybuffer", headers: getAuthorizationHeaders(session) },
      { direction: "download", onProgress },
    );
    // A captive portal's page or a truncated body must not become the document.
    if (data.byteLength !== sizeBytes) throw new ApiError("offline");
    return new Uint8Array(data);
  } catch (error) {
    if (error instanceof ApiError && error.details.status === 404) return null;
    throw error;
  }
}
