import { useTranslation } from "react-i18next";

import { useToast } from "@/design-system";
import { useJournalStore } from "@/stores/AppStores";
import type { ProjectUpdate } from "@/stores/journalStore";

/**
 * For one-tap changes outside an editor. The returned function shows a failed save as a toast and
 * resolves to whether the save succeeded.
 */
export function useProjectUpdate(projectId: string): (update: ProjectUpdate) => Promise<boolean> {
  const { t } = useTranslation();
  const showToast = useToast();
  const updateProject = useJournalStore((state) => state.updateProject);
  return async (update) => {
    try {
      await updateProject(projectId, update);
      return true;
    } catch {
      showToast({ message: t("common.saveFailed"), isError: true });
      return false;
    }
  };
}
