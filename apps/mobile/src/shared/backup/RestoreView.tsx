import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, Card, EmptyState, Screen, Text, useAnnouncement } from "@/design-system";
import { BackupError } from "@/domain/backupError";
import { isEmptyPlan } from "@/domain/restorePlan";

import { formatBackupError } from "./formatBackupError";
import { JournalIllustration } from "./JournalIllustration";
import { RestorePreview } from "./RestorePreview";
import { TransferProgress } from "./TransferProgress";
import type { RestoreFlow } from "./useRestore";
import { LabeledGroup } from "../components/LabeledGroup";

/** The faults that can be repaired in a text editor, given the position, field or ID. */
const REPAIRABLE_ERROR_CODES: readonly BackupError["code"][] = [
  "damaged",
  "invalidRecord",
  "brokenReference",
  "unsafeFileName",
  "duplicateId",
  "conflict",
];

export function RestoreView({ flow }: { flow: RestoreFlow }): ReactElement {
  const { t } = useTranslation();
  const { state } = flow;
  return (
    <Screen actions={<RestoreActions {...flow} />}>
      {(state.status === "idle" || state.status === "reading") && (
        <EmptyState
          illustration={<JournalIllustration />}
          title={t("backup.restore.headline")}
          message={t("backup.restore.message")}
        />
      )}
      {"prepared" in state && (
        <RestorePreview {...state.prepared} isRestoring={state.status === "restoring"} />
      )}
      {state.status === "failed" && <RestoreFailure error={state.error} />}
    </Screen>
  );
}

function RestoreActions({ state, percent, chooseFile, confirmRestore }: RestoreFlow): ReactElement {
  const { t } = useTranslation();
  if (state.status === "reading" || state.status === "restoring")
    return <TransferProgress label={t(`backup.restore.${state.status}`)} percent={percent} />;
  if (state.status === "idle")
    return <Button grow label={t("backup.restore.chooseFile")} onPress={chooseFile} />;
  if (state.status === "failed" || isEmptyPlan(state.prepared.plan))
    return <Button grow label={t("backup.restore.chooseAnother")} onPress={chooseFile} />;
  return (
    <>
      <Button
        grow
        variant="secondary"
        label={t("backup.restore.changeFile")}
        onPress={chooseFile}
      />
      <Button
        grow
        label={t("backup.restore.confirm")}
        onPress={() => confirmRestore(state.prepared)}
      />
    </>
  );
}

function RestoreFailure({ error }: { error: unknown }): ReactElement {
  const { t } = useTranslation();
  const isBackupError = error instanceof BackupError;
  const message = isBackupError ? formatBackupError(t, error) : t("backup.restore.failed");
  useAnnouncement(message);
  return (
    <>
      <EmptyState
        icon="alert-circle-outline"
        title={t("backup.restore.errorTitle")}
        message={message}
      />
      {isBackupError && REPAIRABLE_ERROR_CODES.includes(error.code) && (
        <LabeledGroup label={t("backup.restore.technicalDetails")}>
          <Card>
            <Text selectable variant="caption" color="textSecondary">
              {error.message}
            </Text>
          </Card>
        </LabeledGroup>
      )}
    </>
  );
}
