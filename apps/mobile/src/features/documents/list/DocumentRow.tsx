import { t } from "i18next";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Badge, Button, Icon, IconTile, ListRow, memoizeRow, ProgressBar, Text } from "@/components";
import type { TripDocument } from "@/data/repositories/documents";
import type { ItineraryItem } from "@/domain/itinerary";
import { useCurrentTrip } from "@/features/trips";
import { getItemVisual } from "@/theme";

import {
  DOCUMENT_TYPE_VISUALS,
  formatFileSummary,
  formatPercentage,
  getVaultCaption,
  type Caption,
} from "../format";
import { openDocument } from "../navigation";
import { useTransfer } from "../useTransfer";

interface DocumentRowProps {
  document: TripDocument;
  /** The first item that links the document. */
  item?: ItineraryItem;
  today: string;
}

export const DocumentRow = memoizeRow(function DocumentRow({
  document,
  item,
  today,
}: DocumentRowProps): ReactNode {
  const { trip, members } = useCurrentTrip();
  const { status, progress, retry } = useTransfer(document);
  const isTransferring = status === "uploading" || status === "downloading";

  function getCaption(): Caption {
    if (status === "uploadFailed") return { text: t("documents.transfer.uploadFailed"), color: "danger" };
    if (status === "notDownloaded") return { text: t("documents.transfer.notDownloaded"), color: "warning" };
    if (status === "queued") return { text: t("documents.transfer.queued"), color: "textSecondary" };
    if (document.vaultItemId) return getVaultCaption(document, today);
    const author = members.find(({ id }) => id === document.addedBy && id !== trip.selfMemberId);
    const detail = author
      ? t("documents.addedBy", { name: author.displayName })
      : formatFileSummary(document);
    return { text: `${t(`documents.types.${document.type}`)} · ${detail}`, color: "textSecondary" };
  }

  function renderSubtitle(): ReactNode {
    if (isTransferring)
      return (
        <View className="py-1.5">
          <ProgressBar label={t(`documents.transfer.${status}`)} ratio={progress} />
        </View>
      );
    const { text, color } = getCaption();
    return (
      <Text variant="caption" color={color} numberOfLines={2}>
        {text}
      </Text>
    );
  }

  function renderTrailing(): ReactNode {
    if (isTransferring) return formatPercentage(progress);
    if (document.isPrivate) return <Badge label={t("common.onlyMe")} icon="lock-closed" />;
    if (status === "notDownloaded") return <Icon name="cloud-download-outline" color="warning" />;
    if (status === "queued") return <Icon name="cloud-upload-outline" color="textSecondary" />;
    if (status !== "synced") return null;
    return (
      <View testID="document-synced" accessible role="img" aria-label={t("documents.shared")}>
        <Icon name="cloud-done-outline" color="success" />
      </View>
    );
  }

  return (
    <ListRow
      testID="document-row"
      title={document.title}
      subtitle={renderSubtitle()}
      leading={<IconTile {...(item?.leg ? getItemVisual(item) : DOCUMENT_TYPE_VISUALS[document.type])} />}
      trailing={renderTrailing()}
      hasChevron={status === "localOnly" && !document.isPrivate}
      action={
        status === "uploadFailed" && (
          <Button
            testID="document-retry"
            title={t("common.retry")}
            accessibilityLabel={t("documents.transfer.retryFor", { title: document.title })}
            variant="secondary"
            size="small"
            onPress={retry}
            className="mr-1.5"
          />
        )
      }
      onPress={() => openDocument(document)}
    />
  );
});
