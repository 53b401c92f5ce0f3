import { filetypemime } from "magic-bytes.js";

import { getDayOffset } from "./dates";
import { getArrivalDate, type ItineraryItem } from "./itinerary";
import { truncateText } from "./text";

export const MAX_DOCUMENT_BYTES = 20 * 1_024 * 1_024;
export const MAX_DOCUMENT_TITLE_LENGTH = 120;
const MAX_FILE_NAME_LENGTH = 255;
/** The number of leading bytes that `detectMimeType` needs. */
export const FILE_SIGNATURE_BYTES = 1_024;
/** The subdirectory of the app's document directory that holds every stored file. */
export const FILE_DIRECTORY = "documents";
/** Most countries in the region require a passport that is valid for six more months. */
const EXPIRY_WARNING_DAYS = { passport: 183, other: 30 };
/** magic-bytes.js lacks the `heix` brand of 10-bit photos. */
const HEIC_SIGNATURE_PATTERN = /^.{4}ftyp(?:.{4}){0,6}hei[cx]/s;

export const DOCUMENT_TYPES = ["ticket", "booking", "insurance", "passport", "other"] as const;
export type DocumentType = (typeof DOCUMENT_TYPES)[number];

export const FILE_FORMATS = {
  "application/pdf": { extension: "pdf", label: "PDF" },
  "image/jpeg": { extension: "jpg", label: "JPEG" },
  "image/png": { extension: "png", label: "PNG" },
  "image/heic": { extension: "heic", label: "HEIC" },
};
export type DocumentMimeType = keyof typeof FILE_FORMATS;

type ExpiryStatus = "valid" | "expiring" | "expired";

function isDocumentMimeType(mimeType: string): mimeType is DocumentMimeType {
  return mimeType in FILE_FORMATS;
}

export function detectMimeType(leadingBytes: Uint8Array): DocumentMimeType | null {
  const header = String.fromCharCode(...leadingBytes);
  if (HEIC_SIGNATURE_PATTERN.test(header)) return "image/heic";
  const mimeTypes = filetypemime(leadingBytes).filter((mimeType) => !mimeType.startsWith("text/"));
  // Some booking sites emit text before the header, and PDF readers accept it within the first 1,024 bytes.
  if (mimeTypes.length === 0 && header.includes("%PDF-")) return "application/pdf";
  return mimeTypes.find(isDocumentMimeType) ?? null;
}

function removeExtension(fileName: string): string {
  return fileName.replace(/\.(pdf|jpe?g|png|hei[cf])$/i, "");
}

/** Returns `name` with the extension of `mimeType` in place of any document extension that it has. */
export function createFileName(name: string, mimeType: DocumentMimeType): string {
  const extension = `.${FILE_FORMATS[mimeType].extension}`;
  return truncateText(removeExtension(name), MAX_FILE_NAME_LENGTH - extension.length) + extension;
}

/** iOS reports file names in NFD, which doubles the length of a Vietnamese title. */
export function suggestTitle(fileName: string): string {
  const title = removeExtension(fileName)
    .normalize("NFC")
    .replace(/[_\s]+/g, " ")
    .trim()
    .replace(/^./u, (character) => character.toUpperCase());
  return truncateText(title, MAX_DOCUMENT_TITLE_LENGTH).trim();
}

const TYPE_PATTERNS: [DocumentType, RegExp][] = [
  ["passport", /passport/i],
  ["insurance", /insurance|policy/i],
  ["ticket", /ticket|boarding|12go/i],
  ["booking", /booking|reservation|hos?tel/i],
];

export function suggestType(fileName: string): DocumentType | null {
  return TYPE_PATTERNS.find(([, pattern]) => pattern.test(fileName))?.[0] ?? null;
}

export function isPrivateByDefault(type: DocumentType): boolean {
  return type === "passport";
}

export function getExpiryStatus(type: DocumentType, expiryDate: string, today: string): ExpiryStatus {
  const remainingDays = getDayOffset(today, expiryDate);
  if (remainingDays < 0) return "expired";
  return remainingDays < EXPIRY_WARNING_DAYS[type === "passport" ? type : "other"] ? "expiring" : "valid";
}

/** The ticket of an overnight leg is needed until the day of arrival. */
export function isDocumentNeededOn(item: Pick<ItineraryItem, "dayId" | "leg">, date: string): boolean {
  return item.dayId <= date && date <= getArrivalDate(item);
}
