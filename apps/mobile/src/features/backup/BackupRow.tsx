import { router } from "expo-router";
import { t } from "i18next";
import type { ReactNode } from "react";

import { IconTile, ListRow } from "@/components";

export function BackupRow(): ReactNode {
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
