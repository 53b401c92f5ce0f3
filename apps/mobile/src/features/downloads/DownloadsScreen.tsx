import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconTile, QueryView, Screen, ScrollBody, SectionHeader, Text } from "@/components";
import { usePacks } from "@/data/content";
import { MapAreaList } from "@/features/maps";
import { formatFileSize } from "@/i18n";

import { PackList } from "./PackList";
import { useDownloadSummary } from "./useDownloadSummary";

function StorageSummary(): ReactNode {
  const { t } = useTranslation();
  const { contents, sizeBytes } = useDownloadSummary();
  return (
    <View
      testID="downloads-summary"
      accessible
      className="flex-row items-center gap-3 rounded-card bg-primary-subtle p-4"
    >
      <View className="flex-1">
        <Text variant="label" color="primary">
          {t("handbook.downloads.total")}
        </Text>
        <Text variant="display">{formatFileSize(sizeBytes)}</Text>
        <Text variant="caption" color="textSecondary">
          {contents}
        </Text>
      </View>
      <IconTile icon="cloud-download" color="primary" size={52} isFilled />
    </View>
  );
}

export function DownloadsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen testID="downloads-screen" title={t("handbook.downloads.title")}>
      <QueryView query={usePacks()}>
        {(packs) => (
          <ScrollBody>
            <StorageSummary />
            <SectionHeader title={t("handbook.downloads.countries")} />
            <PackList packs={packs} />
            <Text variant="caption" color="textSecondary">
              {t("handbook.downloads.countriesHint")}
            </Text>
            <MapAreaList />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
