import { useTranslation } from "react-i18next";

import { useConfirmation, useToast } from "@/design-system";
import type { ProjectUpdate } from "@/stores/journalStore";

import { useProjectUpdate } from "./useProjectUpdate";

export interface RecordDeletion {
  title: string;
  /** Says what goes and what stays. */
  message: string;
  /** Defaults to "Delete". */
  confirmLabel?: string;
  successMessage: string;
  update: ProjectUpdate;
}

/** Returns a function that asks for confirmation, applies the deletion and shows its outcome. */
export function useRecordDeletion(projectId: string): (deletion: RecordDeletion) => Promise<void> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const updateProject = useProjectUpdate(projectId);
  return async ({ title, message, confirmLabel = t("common.delete"), successMessage, update }) => {
    if (!(await requestConfirmation({ title, message, confirmLabel, isDestructive: true }))) return;
    if (await updateProject(update)) showToast({ message: successMessage });
  };
}
