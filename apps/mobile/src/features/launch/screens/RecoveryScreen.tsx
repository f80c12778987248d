import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, EmptyState, Screen, type IconName } from "@/design-system";
import { DeleteAllForm } from "@/shared/backup/DeleteAllForm";
import { RestoreView } from "@/shared/backup/RestoreView";
import { useRestore } from "@/shared/backup/useRestore";
import type { RecoveryStatus } from "@/stores/journalStore";

import { LaunchLayout } from "../components/LaunchLayout";
import { RecoveryHeader } from "../components/RecoveryHeader";
import { RecoveryOptions } from "../components/RecoveryOptions";

const STATUS_ICONS: Record<RecoveryStatus, IconName> = {
  unreadable: "medkit-outline",
  newerFormat: "arrow-up-circle-outline",
  deletionPending: "trash-outline",
};

interface RecoveryScreenProps {
  status: RecoveryStatus;
  /** Loads the stores again. */
  onReload: () => void;
}

export function RecoveryScreen({ status, onReload }: RecoveryScreenProps): ReactElement {
  const { t } = useTranslation();
  const [page, setPage] = useState<"overview" | "restore" | "deleteAll">("overview");
  const showOverview = (): void => setPage("overview");
  return (
    <LaunchLayout>
      {page === "overview" && (
        <Screen actions={<Button grow label={t("common.retry")} onPress={onReload} />}>
          <EmptyState
            icon={STATUS_ICONS[status]}
            title={t(`launch.recovery.${status}.title`)}
            message={t(`launch.recovery.${status}.message`)}
          />
          {status !== "deletionPending" && (
            <RecoveryOptions
              onRestore={() => setPage("restore")}
              onDeleteAll={() => setPage("deleteAll")}
            />
          )}
        </Screen>
      )}
      {page === "restore" && <RestorePage onBack={showOverview} onRestored={onReload} />}
      {page === "deleteAll" && (
        <>
          <RecoveryHeader title={t("backup.deleteAll.title")} onBack={showOverview} />
          <DeleteAllForm />
        </>
      )}
    </LaunchLayout>
  );
}

interface RestorePageProps {
  onBack: () => void;
  onRestored: () => void;
}

function RestorePage({ onBack, onRestored }: RestorePageProps): ReactElement {
  const { t } = useTranslation();
  const flow = useRestore(onRestored);
  return (
    <>
      <RecoveryHeader
        title={t("backup.restore.title")}
        isBackDisabled={flow.isBusy}
        onBack={onBack}
      />
      <RestoreView flow={flow} />
    </>
  );
}
