import { router } from "expo-router";
import { t } from "i18next";
import type { ReactNode } from "react";

import { IconTile, ListRow } from "@/components";
import { formatFileSize } from "@/i18n";

import { useDownloadSummary } from "./useDownloadSummary";

export function DownloadsRow(): ReactNode {
  const { contents, sizeBytes } = useDownloadSummary();
  return (
    <ListRow
      testID="offline-downloads"
      hasChevron
      title={t("handbook.downloads.title")}
      subtitle={sizeBytes > 0 ? `${contents} · ${formatFileSize(sizeBytes)}` : contents}
      leading={<IconTile icon="cloud-download" color="transport" />}
      onPress={() => router.push("/downloads")}
    />
  );
}
