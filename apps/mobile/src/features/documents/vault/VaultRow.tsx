import { router } from "expo-router";
import { t } from "i18next";
import type { ReactNode } from "react";

import { IconTile, ListRow } from "@/components";

import { useVaultItems } from "../queries";

export function VaultRow(): ReactNode {
  const items = useVaultItems().data ?? [];
  const sharedCount = items.filter(({ links }) => links.some((link) => !link.isPrivate)).length;
  return (
    <ListRow
      testID="open-vault"
      hasChevron
      title={t("documents.vault.title")}
      subtitle={t(sharedCount > 0 ? "documents.vault.sharedSummary" : "documents.vault.summary", {
        count: items.length,
        sharedCount,
      })}
      leading={<IconTile icon="lock-closed" color="primary" />}
      onPress={() => router.push("/vault")}
    />
  );
}
