import type { TFunction } from "i18next";

import { InsufficientSpaceError, type BackupError } from "@/domain/backupError";
import { BYTES_PER_MEGABYTE } from "@/services/backup/diskSpace";
import { MAX_JSON_MEGABYTES } from "@/services/backup/readBackup";

export function formatBackupError(t: TFunction, error: BackupError): string {
  const missingBytes = error instanceof InsufficientSpaceError ? error.missingBytes : 0;
  return t(`backup.error.${error.code}`, {
    maximum: MAX_JSON_MEGABYTES,
    size: formatSize(missingBytes),
  });
}

/** Rounds up, so that freeing the stated size is enough. */
function formatSize(byteCount: number): string {
  const megabytes = Math.ceil(byteCount / BYTES_PER_MEGABYTE);
  return megabytes < 1000 ? `${megabytes}\u00A0MB` : `${Math.ceil(megabytes / 100) / 10}\u00A0GB`;
}
