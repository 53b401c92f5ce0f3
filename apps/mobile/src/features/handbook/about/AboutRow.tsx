import { router } from "expo-router";
import { t } from "i18next";
import type { ReactNode } from "react";

import { Icon, ListRow } from "@/components";

export function AboutRow(): ReactNode {
  return (
    <ListRow
      testID="about"
      isPlain
      hasChevron
      title={t("handbook.about.title")}
      leading={<Icon name="information-circle-outline" color="textSecondary" />}
      onPress={() => router.push("/about")}
    />
  );
}
