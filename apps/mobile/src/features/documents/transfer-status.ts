import type { TripDocument } from "@/data/repositories/documents";
import type { Trip } from "@/data/repositories/trips";

const UPLOAD_STATUSES = {
  local: "queued",
  uploading: "uploading",
  uploaded: "synced",
  failed: "uploadFailed",
} as const;

export type TransferStatus =
  "localOnly" | "notDownloaded" | "downloading" | (typeof UPLOAD_STATUSES)[keyof typeof UPLOAD_STATUSES];

/** `progress` is null unless the file is being transferred. */
export function getTransferStatus(
  document: Pick<TripDocument, "localPath" | "isPrivate" | "uploadState">,
  trip: Pick<Trip, "accountId" | "readOnlyReason">,
  progress: number | null,
): TransferStatus {
  if (document.localPath === null) return progress === null ? "notDownloaded" : "downloading";
  if (document.isPrivate || trip.accountId === null || trip.readOnlyReason !== null) return "localOnly";
  return progress === null ? UPLOAD_STATUSES[document.uploadState] : "uploading";
}
