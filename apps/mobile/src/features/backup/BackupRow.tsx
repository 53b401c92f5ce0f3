import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconTile, ListRow } from "@/components";

export function BackupRow(): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      testID="open-backup"
      hasChevron
      title={t("backup.title")}
      subtitle={t("backup.summary")}
      leading={<IconTile icon="archive" color="shopping" />}
      onPress={() => router.push("/backup")}
    />
  );
}
