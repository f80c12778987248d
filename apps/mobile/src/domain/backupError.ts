export type BackupErrorCode =
  | "notBackup"
  | "damaged"
  | "encrypted"
  | "multipleJournals"
  | "newerFormat"
  | "tooLarge"
  | "invalidRecord"
  | "brokenReference"
  | "unsafeFileName"
  | "duplicateId"
  | "conflict"
  | "insufficientSpace";

/** A cause for which a backup cannot be written or restored. The app chooses its text by `code`. */
export class BackupError extends Error {
  constructor(
    readonly code: BackupErrorCode,
    message: string,
    options?: ErrorOptions
  ) {
    super(message, options);
  }
}

export class InsufficientSpaceError extends BackupError {
  readonly missingBytes: number;

  constructor(requiredBytes: number, availableBytes: number) {
    super(
      "insufficientSpace",
      `requiredBytes ${requiredBytes} exceeds availableBytes ${availableBytes}`
    );
    this.missingBytes = requiredBytes - availableBytes;
  }
}
