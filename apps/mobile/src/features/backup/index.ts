export { BackupRow } from "./BackupRow";
export { BackupScreen } from "./BackupScreen";
