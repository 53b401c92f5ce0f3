import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconTile, ListRow } from "@/components";

import { useVaultItems } from "../queries";

export function VaultRow(): ReactNode {
  const { t } = useTranslation();
  const count = useVaultItems().data?.length ?? 0;
  return (
    <ListRow
      testID="open-vault"
      hasChevron
      title={t("documents.vault.title")}
      subtitle={t("documents.vault.summary", { count })}
      leading={<IconTile icon="lock-closed" color="primary" />}
      onPress={() => router.push("/vault")}
    />
  );
}
