import { useState } from "react";

import { useExclusiveMutation } from "@/components";
import { BackupError, type BackupErrorCode, type ProgressListener } from "@/data/backup";
import { playHaptic } from "@/theme";

export interface BackupTask {
  start(): void;
  isRunning: boolean;
  /** From 0 to 1; null until the task reports progress and after it ends. */
  progress: number | null;
  errorCode: BackupErrorCode | undefined;
}

/** A `BackupError` becomes `errorCode`. The app shell shows a toast for any other failure, such as a full disk. */
export function useBackupTask(runTask: (onProgress: ProgressListener) => Promise<void>): BackupTask {
  const [progress, setProgress] = useState<number | null>(null);
  const mutation = useExclusiveMutation({
    async mutationFn(): Promise<BackupErrorCode | undefined> {
      try {
        await runTask(setProgress);
      } catch (error) {
        if (!(error instanceof BackupError)) throw error;
        playHaptic("warning");
        return error.code;
      } finally {
        setProgress(null);
      }
    },
  });

  return { start: mutation.mutate, isRunning: mutation.isPending, progress, errorCode: mutation.data };
}
