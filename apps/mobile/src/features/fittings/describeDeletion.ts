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
  } = summarizeFittingDeletion(records, fitting.id);
  const previousRound = findById(records.fittings, fitting.previousFittingId)?.round;
  const nextRound = findNextFitting(records.fittings, fitting.id)?.round;
  const separator = t("common.listSeparator");
  const items = deletedCounts
    .map(({ entityType, count }) => t(`vocabulary.recordCount.${entityType}`, { count }))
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
    fitting.patternChanges.trim() !== "" &&
      nextRound !== undefined &&
      t("fittings.deletion.textMoves", { round: nextRound }),
    movedIssueCount > 0 &&
      nextRound !== undefined &&
      t("fittings.deletion.issuesMove", { count: movedIssueCount, round: nextRound }),
    restoredAlterationCount > 0 &&
      t("fittings.deletion.changesRestored", { count: restoredAlterationCount }),
    reopenedIssueCount > 0 && t("fittings.deletion.issuesReopen", { count: reopenedIssueCount }),
    records.project.wearableFittingId === fitting.id && t("fittings.deletion.wearableCleared"),
  ];
  return paragraphs.filter(Boolean).join("\n\n");
}

/** Returns why deleting the fitting would falsify or lose another round's changes, or null if it would not. */
export function describeDeletionConflict(
  t: TFunction,
  records: ProjectRecords,
  fitting: Fitting
): string | null {
  const {
    affectedRounds: [affectedRound],
    overlongRounds: [overlongRound],
  } = summarizeFittingDeletion(records, fitting.id);
  if (affectedRound) return t("fittings.deletion.branchConflict", { round: affectedRound });
  if (overlongRound) return t("fittings.deletion.lengthConflict", { round: overlongRound });
  return null;
}
