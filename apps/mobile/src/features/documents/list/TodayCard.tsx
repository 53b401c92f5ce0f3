import { t } from "i18next";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Line, Svg } from "react-native-svg";

import { Banner, Icon, Text } from "@/components";
import type { TripDocument } from "@/data/repositories/documents";
import type { ItineraryItem } from "@/domain/itinerary";
import { joinParts } from "@/i18n";
import { getItemVisual, useTheme } from "@/theme";

import { formatFileSummary, formatPercentage } from "../format";
import { openDocument } from "../navigation";
import { useTransfer } from "../useTransfer";

/** iOS cannot draw a dashed border on one side of a view. */
function DashedDivider(): ReactNode {
  const { colors } = useTheme();
  return (
    <View className="-mx-2 flex-row items-center gap-1">
      <View className="h-4 w-4 rounded-pill bg-screen" />
      <View className="flex-1 opacity-40">
        <Svg width="100%" height={2}>
          <Line
            x1={0}
            y1={1}
            x2="100%"
            y2={1}
            stroke={colors.onPrimary}
            strokeWidth={2}
            strokeDasharray="6 4"
          />
        </Svg>
      </View>
      <View className="h-4 w-4 rounded-pill bg-screen" />
    </View>
  );
}

export function TodayCard({ document, item }: { document: TripDocument; item: ItineraryItem }): ReactNode {
  const { status, progress, retry } = useTransfer(document);

  function formatStatus(): string {
    if (status === "notDownloaded") return t("documents.transfer.notDownloaded");
    if (status === "downloading" || status === "uploading")
      return `${t(`documents.transfer.${status}`)} · ${formatPercentage(progress)}`;
    return `${t("documents.onThisPhone")} · ${formatFileSummary(document)}`;
  }

  return (
    <View className="gap-2 pb-2">
      <Pressable
        testID="document-card"
        role="button"
        onPress={() => openDocument(document)}
        className="overflow-hidden rounded-card bg-primary active:bg-primary-pressed"
      >
        <View className="flex-row items-center gap-3 px-4 pb-2 pt-4">
          <View className="flex-1">
            <Text variant="label" color="onPrimary" tabular>
              {joinParts([t(`documents.types.${document.type}`), item.time])}
            </Text>
            <Text variant="title" color="onPrimary" numberOfLines={2}>
              {document.title}
            </Text>
          </View>
          <Icon name={getItemVisual(item).icon} size={30} color="onPrimary" />
        </View>
        <DashedDivider />
        <View className="flex-row items-center gap-1.5 px-4 pb-3 pt-1">
          <Icon
            name={document.localPath ? "checkmark-circle" : "cloud-download-outline"}
            size={16}
            color="onPrimary"
          />
          <Text variant="caption" color="onPrimary" className="flex-1">
            {formatStatus()}
          </Text>
          <Text variant="subheading" color="onPrimary">
            {t("documents.open")}
          </Text>
        </View>
      </Pressable>
      {status === "uploadFailed" && (
        <Banner
          testID="document-retry"
          tone="danger"
          icon="refresh"
          message={`${t("documents.transfer.uploadFailed")} ${t("common.retry")}`}
          onPress={retry}
        />
      )}
    </View>
  );
}
