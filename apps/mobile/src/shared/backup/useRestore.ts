import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { useToast } from "@/design-system";
import { deleteRestoreFiles } from "@/services/backup/readBackup";
import { useServices } from "@/services/DeviceServices";
import { useStores } from "@/stores/AppStores";
import { attemptCleanup } from "@/stores/persistence/cleanup";
import { applyRestore, prepareRestore, type PreparedRestore } from "@/stores/restoreBackup";

import { usePercent } from "./TransferProgress";

type RestoreState =
  | { status: "idle" }
  | { status: "reading" }
  | { status: "preview" | "restoring"; prepared: PreparedRestore }
  | { status: "failed"; error: unknown };

export interface RestoreFlow {
  state: RestoreState;
  percent: number;
  /** While true, the screen must not close, since closing deletes the extracted files. */
  isBusy: boolean;
  chooseFile: () => Promise<void>;
  confirmRestore: (prepared: PreparedRestore) => Promise<void>;
}

export function useRestore(onRestored: () => void): RestoreFlow {
  const { t } = useTranslation();
  const showToast = useToast();
  const services = useServices();
  const stores = useStores();
  const [state, setState] = useState<RestoreState>({ status: "idle" });
  const [percent, setProgress] = usePercent();

  useEffect(() => () => void attemptCleanup(() => deleteRestoreFiles(services)), [services]);

  async function chooseFile(): Promise<void> {
    setProgress(0);
    setState({ status: "reading" });
    try {
      await deleteRestoreFiles(services);
      const uri = await services.documentPicker.pickDocument();
      if (uri === null) return setState({ status: "idle" });
      const prepared = await prepareRestore(stores, services, uri, setProgress);
      setState({ status: "preview", prepared });
    } catch (error) {
      setState({ status: "failed", error });
    }
  }

  async function confirmRestore(prepared: PreparedRestore): Promise<void> {
    setProgress(0);
    setState({ status: "restoring", prepared });
    try {
      await applyRestore(stores, services, prepared, setProgress);
    } catch (error) {
      return setState({ status: "failed", error });
    }
    showToast({ message: t("backup.restore.done") });
    onRestored();
  }

  const isBusy = state.status === "reading" || state.status === "restoring";
  return { state, percent, isBusy, chooseFile, confirmRestore };
}
