import { useNavigation } from "@react-navigation/native";
import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";

import { useConfirmation, useToast } from "@/design-system";
import { ENTITY_TYPES, type ProjectRecords } from "@/domain/journal";
import { deleteProject } from "@/domain/projects";
import type { AppNavigation } from "@/navigation/types";
import { useJournalStore } from "@/stores/AppStores";

/** Returns a function that asks for confirmation, deletes the project and returns to the list. */
export function useProjectDeletion(): (records: ProjectRecords) => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const updateJournal = useJournalStore((state) => state.updateJournal);

  return async (records) => {
    const isConfirmed = await requestConfirmation({
      title: t("projects.deletion.title", { name: records.project.name }),
      message: describeDeletion(records, t),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await updateJournal((journal) => deleteProject(journal, records.project.id));
      navigation.popTo("Projects");
      showToast({ message: t("projects.deletion.done") });
    } catch {
      showToast({ message: t("projects.deletion.failed"), isError: true });
    }
  };
}

function describeDeletion(records: ProjectRecords, t: TFunction): string {
  const countTexts = ENTITY_TYPES.filter((entityType) => entityType !== "projects")
    .filter((entityType) => records[entityType].length > 0)
    .map((entityType) =>
      t(`vocabulary.recordCount.${entityType}`, { count: records[entityType].length })
    );
  return countTexts.length === 0
    ? t("projects.deletion.message")
    : t("projects.deletion.messageWithRecords", {
        records: countTexts.join(t("common.listSeparator")),
      });
}
