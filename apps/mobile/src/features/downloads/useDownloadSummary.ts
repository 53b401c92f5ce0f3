import { t } from "i18next";

import { usePacks } from "@/data/content";
import { useMapAreaTotals } from "@/features/maps";

interface DownloadSummary {
  /** Such as "2 countries, 3 maps". */
  contents: string;
  sizeBytes: number;
}

export function useDownloadSummary(): DownloadSummary {
  const packs = usePacks().data ?? [];
  const maps = useMapAreaTotals();
  const counts = [
    packs.length > 0 && t("handbook.downloads.countryCount", { count: packs.length }),
    maps.count > 0 && t("handbook.downloads.mapCount", { count: maps.count }),
  ];
  return {
    contents: counts.filter(Boolean).join(", ") || t("handbook.downloads.none"),
    sizeBytes: packs.reduce((sum, { sizeBytes }) => sum + sizeBytes, maps.sizeBytes),
  };
}
