import { useTranslation } from "react-i18next";

import { findLatestFitting } from "@/domain/fittingChain";
import { sortProjectsByUpdate } from "@/domain/projects";
import { joinDetails } from "@/i18n/formatters";
import { useJournalStore } from "@/stores/AppStores";

const MAX_TARGET_COUNT = 8;

interface IssueTarget {
  label: string;
  projectId: string;
  fittingId: string;
}

/** Returns the latest round of each of the most recently updated projects. */
export function useIssueTargets(): IssueTarget[] {
  const { t } = useTranslation();
  const journal = useJournalStore((state) => state.journal);
  return sortProjectsByUpdate(journal)
    .slice(0, MAX_TARGET_COUNT)
    .flatMap(({ project, fittings }) => {
      const fitting = findLatestFitting(fittings);
      if (!fitting) return [];
      const label = joinDetails([project.name, t("vocabulary.round", { round: fitting.round })]);
      return { label, projectId: project.id, fittingId: fitting.id };
    });
}
