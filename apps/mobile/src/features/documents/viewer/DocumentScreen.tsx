import { useMutation } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  Banner,
  BottomBar,
  Button,
  EmptyState,
  IconButton,
  ProgressBar,
  QueryScreen,
  Screen,
  Text,
  useOpenRecord,
} from "@/components";
import { useIsSignedIn } from "@/data/auth-store";
import type { TripDocument } from "@/data/repositories/documents";
import { useCurrentTrip } from "@/features/trips";
import { useIsOnline } from "@/services";

import { formatFileSummary } from "../format";
import { useTripDocuments } from "../queries";
import { useTransfer } from "../useTransfer";
import { FileViewer } from "./FileViewer";
import { ShareButton } from "./ShareButton";
import { useDocumentMenu } from "./useDocumentMenu";

function DownloadState({ document }: { document: TripDocument }): ReactNode {
  const { t } = useTranslation();
  const { trip, isReadOnly } = useCurrentTrip();
  const { status, progress, retry } = useTransfer(document);
  const download = useMutation({ mutationFn: retry });
  const isOnline = useIsOnline();
  const isSignedIn = useIsSignedIn();

  function getReason(): "readOnly" | "signedOut" | "offline" | "online" {
    if (isReadOnly || trip.accountId === null) return "readOnly";
    if (!isSignedIn) return "signedOut";
    return isOnline ? "online" : "offline";
  }

  if (status === "downloading")
    return (
      <EmptyState
        illustration="no-documents"
        title={t("documents.transfer.downloading")}
        message={formatFileSummary(document)}
      >
        <ProgressBar label={t("documents.transfer.downloading")} ratio={progress} isThick />
      </EmptyState>
    );
  return (
    <EmptyState
      illustration="offline"
      title={t("documents.transfer.notDownloaded")}
      message={t(`documents.viewer.notDownloaded.${getReason()}`)}
    >
      {getReason() === "online" && download.isSuccess && (
        <Banner
          testID="download-unavailable"
          icon="time-outline"
          message={t("documents.transfer.unavailable")}
        />
      )}
      {getReason() === "online" && (
        <Button
          testID="download-document"
          title={t("documents.transfer.download")}
          icon="cloud-download-outline"
          isLoading={download.isPending}
          onPress={download.mutate}
        />
      )}
    </EmptyState>
  );
}

function DocumentView({ document, isRemoved }: { document: TripDocument; isRemoved: boolean }): ReactNode {
  const { t } = useTranslation();
  const { isReadOnly } = useCurrentTrip();
  const { mode } = useLocalSearchParams<{ mode?: "preview" }>();
  const { status } = useTransfer(document);
  const showMenu = useDocumentMenu(document);
  const file = document.localPath === null ? null : { ...document, localPath: document.localPath };

  function formatStatus(): string {
    if (isRemoved) return t("documents.viewer.removed");
    if (document.isPrivate) return t("common.onlyMe");
    if (status === "localOnly") return t("documents.onThisPhone");
    return t(status === "synced" ? "documents.shared" : `documents.transfer.${status}`);
  }

  return (
    <Screen
      testID="document-screen"
      title={document.title}
      actions={
        !isReadOnly &&
        mode !== "preview" && (
          <IconButton
            testID="document-menu"
            icon="ellipsis-horizontal"
            label={t("common.optionsFor", { name: document.title })}
            isDisabled={isRemoved}
            onPress={showMenu}
          />
        )
      }
    >
      <View className="flex-1">
        {file ? <FileViewer file={file} /> : <DownloadState document={document} />}
      </View>
      {file && (
        <BottomBar>
          <View className="flex-1">
            <Text variant="subheading">{formatStatus()}</Text>
            <Text variant="caption" color="textSecondary">
              {`${t(`documents.types.${document.type}`)} · ${formatFileSummary(document)}`}
            </Text>
          </View>
          <ShareButton file={file} />
        </BottomBar>
      )}
    </Screen>
  );
}

export function DocumentScreen(): ReactNode {
  const { documentId } = useLocalSearchParams<{ documentId: string }>();
  const { query, isRemoved } = useOpenRecord(useTripDocuments(useCurrentTrip().trip.id), documentId);
  return (
    <QueryScreen query={query}>
      {(document) => <DocumentView document={document} isRemoved={isRemoved} />}
    </QueryScreen>
  );
}
