import { t } from "i18next";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Banner, Card, IconTile, ProgressBar, Text } from "@/components";
import { formatPercentage } from "@/features/documents";
import type { Visual } from "@/theme";

import type { BackupTask } from "./useBackupTask";

interface TaskCardProps {
  kind: "create" | "restore";
  visual: Visual;
  task: BackupTask;
  /** The progress bar replaces it while the task runs. */
  action: ReactNode;
  children?: ReactNode;
}

export function TaskCard({ kind, visual, task, action, children }: TaskCardProps): ReactNode {
  return (
    <Card className="gap-3 p-4">
      <View className="flex-row items-center gap-3">
        <IconTile {...visual} />
        <Text role="heading" variant="heading" className="flex-1">
          {t(`backup.${kind}.title`)}
        </Text>
      </View>
      <Text variant="caption" color="textSecondary">
        {t(`backup.${kind}.message`)}
      </Text>
      {children}
      {task.errorCode && (
        <Banner
          testID="backup-error"
          tone="danger"
          icon="alert-circle"
          message={t(`backup.errors.${task.errorCode}`)}
        />
      )}
      {task.progress === null ? (
        action
      ) : (
        <View testID="backup-progress" className="min-h-[50px] justify-center gap-2">
          <View className="flex-row justify-between gap-3">
            <Text variant="subheading" className="shrink">
              {t(`backup.${kind}.progress`)}
            </Text>
            <Text variant="subheading" color="textSecondary" tabular>
              {formatPercentage(task.progress)}
            </Text>
          </View>
          <ProgressBar label={t(`backup.${kind}.progress`)} ratio={task.progress} isThick />
        </View>
      )}
    </Card>
  );
}
