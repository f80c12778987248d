import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { useConfirmation, useToast } from "@/design-system";
import { BackupError } from "@/domain/backupError";
import { deleteExports } from "@/services/backup/exportFiles";
import { writeBackup } from "@/services/backup/writeBackup";
import { useServices } from "@/services/DeviceServices";
import { formatBackupError } from "@/shared/backup/formatBackupError";
import { usePercent } from "@/shared/backup/TransferProgress";
import { useStores } from "@/stores/AppStores";

interface BackupFlow {
  isWriting: boolean;
  percent: number;
  errorMessage: string | null;
  startBackup: (includesOriginals: boolean) => Promise<void>;
  cancelBackup: () => void;
}

/** Writes and shares a backup. Leaving the screen cancels it. */
export function useBackup(): BackupFlow {
  const { t } = useTranslation();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const services = useServices();
  const { journalStore, preferencesStore } = useStores();
  const [isWriting, setIsWriting] = useState(false);
  const [percent, setProgress] = usePercent();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function confirmBackupSaved(): Promise<boolean> {
    return requestConfirmation({
      title: t("backup.create.check.title"),
      message: t("backup.create.check.message"),
      confirmLabel: t("backup.create.check.confirm"),
      cancelLabel: t("backup.create.check.cancel"),
    });
  }

  async function shareBackup(includesOriginals: boolean, signal: AbortSignal): Promise<void> {
    const zipUri = await writeBackup(services, journalStore.getState().journal, {
      includesOriginals,
      signal,
      onProgress: setProgress,
    });
    const result = await services.shareSheet.shareFiles([zipUri], "application/zip");
    if (result === "cancelled") return deleteExports(services);
    if (result === "unknown" && !(await confirmBackupSaved())) return;
    const lastBackupAt = services.clock.now().toISOString();
    // The backup has succeeded even if its date cannot be stored.
    await Promise.allSettled([preferencesStore.getState().updatePreferences({ lastBackupAt })]);
    showToast({ message: t("backup.create.done") });
  }

  async function startBackup(includesOriginals: boolean): Promise<void> {
    const controller = new AbortController();
    controllerRef.current = controller;
    setProgress(0);
    setErrorMessage(null);
    setIsWriting(true);
    try {
      await shareBackup(includesOriginals, controller.signal);
    } catch (error) {
      if (controller.signal.aborted) return;
      setErrorMessage(
        error instanceof BackupError ? formatBackupError(t, error) : t("backup.create.failed")
      );
    } finally {
      setIsWriting(false);
    }
  }

  const cancelBackup = (): void => controllerRef.current?.abort();
  return { isWriting, percent, errorMessage, startBackup, cancelBackup };
}
