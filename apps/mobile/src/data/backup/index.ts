export { shareBackup, summarizeBackup, type BackupSummary } from "./create-backup";
export * from "./errors";
export type { ProgressListener } from "./progress";
export * from "./restore-backup";
