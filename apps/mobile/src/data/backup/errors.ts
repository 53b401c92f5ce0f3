export type BackupErrorCode = "foreign" | "damaged" | "newerVersion" | "entryTooLarge" | "archiveTooLarge";

export class BackupError extends Error {
  readonly code: BackupErrorCode;

  constructor(code: BackupErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}
