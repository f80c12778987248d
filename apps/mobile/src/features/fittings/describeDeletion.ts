import type { TFunction } from "i18next";

import { findNextFitting } from "@/domain/fittingDeletion";
import { summarizeFittingDeletion } from "@/domain/fittingDeletionSummary";
import type { ProjectRecords } from "@/domain/journal";
import { findById } from "@/domain/recordList";
import type { Fitting } from "@/domain/schemas/fitting";

/** Returns the confirmation text for deleting the fitting: one paragraph for each consequence. */
export function describeDeletion(t: TFunction, records: ProjectRecords, fitting: Fitting): string {
  const {
    deletedCounts,
    movedAlterationCount,
    restoredAlterationCount,
    movedIssueCount,
    reopenedIssueCount,
    affectedRounds,
  } = summarizeFittingDeletion(records, fitting.id);
  const previousRound = findById(records.fittings, fitting.previousFittingId)?.round;
  const nextRound = findNextFitting(records.fittings, fitting.id)?.round;
  const separator = t("projects.listSeparator");
  const items = deletedCounts
    .map(({ entityType, count }) => t(`projects.deletion.${entityType}`, { count }))
    .join(separator);
  const paragraphs = [
    items === ""
      ? t("fittings.deletion.notesOnly")
      : t("fittings.deletion.notesAndItems", { items }),
    movedAlterationCount > 0 &&
      (previousRound === undefined
        ? t("fittings.deletion.changesMoveToStart", { count: movedAlterationCount })
        : t("fittings.deletion.changesMove", {
            count: movedAlterationCount,
            round: previousRound,
          })),
    movedIssueCount > 0 &&
      nextRound !== undefined &&
      t("fittings.deletion.issuesMove", { count: movedIssueCount, round: nextRound }),
    restoredAlterationCount > 0 &&
      t("fittings.deletion.changesRestored", { count: restoredAlterationCount }),
    reopenedIssueCount > 0 && t("fittings.deletion.issuesReopen", { count: reopenedIssueCount }),
    records.project.wearableFittingId === fitting.id && t("fittings.deletion.wearableCleared"),
    affectedRounds.length > 0 &&
      t("fittings.deletion.affectedRounds", {
        count: affectedRounds.length,
        rounds: affectedRounds.join(separator),
      }),
  ];
  return paragraphs.filter(Boolean).join("\n\n");
}
