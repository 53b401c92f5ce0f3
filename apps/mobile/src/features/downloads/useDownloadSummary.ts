import { useTranslation } from "react-i18next";

import { usePacks } from "@/data/content";

interface DownloadSummary {
  /** Such as "2 countries, 3 maps". */
  contents: string;
  sizeBytes: number;
}

export function useDownloadSummary(): DownloadSummary {
  const { t } = useTranslation();
  const packs = usePacks().data ?? [];
  const counts = [packs.length > 0 && t("handbook.downloads.countryCount", { count: packs.length })];
  return {
    contents: counts.filter(Boolean).join(", ") || t("handbook.downloads.none"),
    sizeBytes: packs.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0),
  };
}
