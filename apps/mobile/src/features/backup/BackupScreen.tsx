import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner, Button, QueryView, Screen, ScrollBody, Stat, StatRow, useDialogs } from "@/components";
import {
  restoreBackup,
  shareBackup,
  summarizeBackup,
  type BackupSummary,
  type RecordCounts,
  type RestoreResult,
} from "@/data/backup";
import { documents, trips, vaultItems } from "@/data/database";
import { useLocalQuery } from "@/data/queries";
import { useAccountId } from "@/features/trips";
import { formatFileSize } from "@/i18n";
import { useServices } from "@/services";
import { playHaptic } from "@/theme";

import { TaskCard } from "./TaskCard";
import { useBackupTask } from "./useBackupTask";

function CreateCard({ summary }: { summary: BackupSummary }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const task = useBackupTask((onProgress) => {
    onProgress(0);
    return shareBackup(services, onProgress);
  });
  const isEmpty = summary.tripCount + summary.vaultItemCount === 0;
  return (
    <TaskCard
      kind="create"
      visual={{ icon: "archive", color: "shopping" }}
      task={task}
      action={
        <Button
          testID="create-backup"
          title={t("backup.create.action")}
          icon="share-outline"
          isDisabled={isEmpty}
          onPress={task.start}
        />
      }
    >
      {isEmpty ? (
        <Banner
          testID="backup-empty"
          tone="neutral"
          icon="information-circle"
          message={t("backup.create.empty")}
        />
      ) : (
        <>
          <StatRow>
            <Stat label={t("backup.create.trips")} value={String(summary.tripCount)} />
            <Stat label={t("backup.create.vault")} value={String(summary.vaultItemCount)} />
            <Stat
              label={t("backup.create.files")}
              value={`${summary.fileCount} · ${formatFileSize(summary.sizeBytes)}`}
            />
          </StatRow>
          <Banner testID="backup-warning" icon="lock-open" message={t("backup.create.warning")} />
        </>
      )}
    </TaskCard>
  );
}

function RestoreCard(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const dialogs = useDialogs();

  /** Omits each count of zero, and returns no line if both are zero. */
  function formatCountLines(
    outcome: "added" | "skipped",
    { tripCount, vaultItemCount }: RecordCounts,
  ): string[] {
    const counts = [
      tripCount > 0 && t("backup.trips", { count: tripCount }),
      vaultItemCount > 0 && t("backup.vaultItems", { count: vaultItemCount }),
    ].filter(Boolean);
    return counts.length > 0
      ? [t(`backup.restore.${outcome}`, { counts: counts.join(t("backup.countSeparator")) })]
      : [];
  }

  async function reportResult({
    added,
    skipped,
    privateDocumentCount,
    unsentChangeCount,
  }: RestoreResult): Promise<void> {
    const lines = [...formatCountLines("added", added), ...formatCountLines("skipped", skipped)];
    if (privateDocumentCount > 0)
      lines.push(t("backup.restore.privateDocuments", { count: privateDocumentCount }));
    if (unsentChangeCount > 0) lines.push(t("backup.restore.unsentChanges", { count: unsentChangeCount }));
    playHaptic("success");
    const isConfirmed = await dialogs.confirmAction({
      title: t(
        added.tripCount + added.vaultItemCount + privateDocumentCount + unsentChangeCount > 0
          ? "backup.restore.done"
          : "backup.restore.nothingNew",
      ),
      message: lines.join("\n"),
      confirmLabel: t("backup.restore.viewTrips"),
      cancelLabel: t("common.done"),
    });
    if (isConfirmed) router.dismissTo("/");
  }

  const task = useBackupTask(async (onProgress) => {
    const archive = await services.pickFile();
    if (!archive) return;
    onProgress(0);
    void reportResult(await restoreBackup(services, archive, onProgress).finally(archive.release));
  });

  return (
    <TaskCard
      kind="restore"
      visual={{ icon: "refresh", color: "transport" }}
      task={task}
      action={
        <Button
          testID="restore-backup"
          title={t("backup.restore.action")}
          icon="folder-open-outline"
          variant="secondary"
          isLoading={task.isRunning}
          onPress={task.start}
        />
      }
    />
  );
}

export function BackupScreen(): ReactNode {
  const { t } = useTranslation();
  const accountId = useAccountId();
  const query = useLocalQuery({
    queryKey: ["backup-summary", accountId],
    tables: [trips, documents, vaultItems],
    read: (db) => summarizeBackup(db, accountId),
  });
  return (
    <Screen testID="backup-screen" title={t("backup.title")}>
      <QueryView query={query}>
        {(summary) => (
          <ScrollBody>
            <CreateCard summary={summary} />
            <RestoreCard />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
