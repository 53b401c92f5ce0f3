import type { ColorName } from "@slowboat/tokens";
import { t } from "i18next";

import { FILE_FORMATS, getExpiryStatus, type DocumentMimeType, type DocumentType } from "@/domain/documents";
import { formatDate, formatFileSize } from "@/i18n";
import type { Visual } from "@/theme";

const EXPIRY_COLORS = { valid: "textSecondary", expiring: "warning", expired: "danger" } as const;

export const DOCUMENT_TYPE_VISUALS: Record<DocumentType, Visual> = {
  ticket: { icon: "ticket", color: "transport" },
  booking: { icon: "bed", color: "stay" },
  insurance: { icon: "shield-checkmark", color: "activities" },
  passport: { icon: "id-card", color: "primary" },
  other: { icon: "document-text", color: "other" },
};

export interface FileSummary {
  mimeType: DocumentMimeType;
  sizeBytes: number;
}

export interface Caption {
  text: string;
  color: ColorName;
}

export function formatFileSummary({ mimeType, sizeBytes }: FileSummary): string {
  return `${FILE_FORMATS[mimeType].label}, ${formatFileSize(sizeBytes)}`;
}

/** Describes the expiry date of `item`, or its file if it has none. */
export function getVaultCaption(
  item: FileSummary & { type: DocumentType; expiryDate: string | null },
  today: string,
): Caption {
  if (item.expiryDate === null) return { text: formatFileSummary(item), color: "textSecondary" };
  const status = getExpiryStatus(item.type, item.expiryDate, today);
  const date = formatDate(item.expiryDate, status === "valid" ? "monthYear" : "dayMonthYear");
  return { text: t(`documents.expiry.${status}`, { date }), color: EXPIRY_COLORS[status] };
}

export function formatPercentage(ratio: number): string {
  return t("documents.transfer.percentage", { value: Math.round(ratio * 100) });
}
