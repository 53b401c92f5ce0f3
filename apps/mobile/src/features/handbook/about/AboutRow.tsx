import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Icon, ListRow } from "@/components";

export function AboutRow(): ReactNode {
  const { t } = useTranslation();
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
