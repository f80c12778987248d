import { replaceAlterations } from "./alterations";
import { sortFittingsNewestFirst } from "./fittingChain";
import { setWearableFitting } from "./fittings";
import { removeFollowUpResult } from "./followUpResults";
import { findFollowUpResult } from "./issueHistory";
import { applyIssueStatus, deleteIssues, isIssueUnresolved } from "./issues";
import type { ProjectRecords } from "./journal";
import { deletePhotos } from "./photos";
import { filterByFitting, findById, removeById } from "./recordList";
import { deleteReview } from "./reviews";
import type { Alteration } from "./schemas/alteration";
import type { Fitting } from "./schemas/fitting";

/** Returns the earliest round that directly follows the fitting. */
export function findNextFitting(
  fittings: readonly Fitting[],
  fittingId: string
): Fitting | undefined {
  return sortFittingsNewestFirst(fittings)
    .filter((fitting) => fitting.previousFittingId === fittingId)
    .at(-1);
}

/**
 * Deletes the fitting with its photos, issues, alterations, reviews and cards. If a round follows
 * it, its alterations and reversals move to the previous round, and its patternChanges and ongoing
 * issues to the next.
 */
export function deleteFitting(records: ProjectRecords, fittingId: string): ProjectRecords {
  const fitting = findById(records.fittings, fittingId);
  if (!fitting) return records;
  const nextFitting = findNextFitting(records.fittings, fittingId);
  const detachedRecords = nextFitting
    ? moveHistory(records, fitting, nextFitting.id)
    : rollBackHistory(records, fittingId);
  return removeFitting(deleteOwnedRecords(detachedRecords, fittingId), fitting);
}

function moveHistory(
  records: ProjectRecords,
  fitting: Fitting,
  nextFittingId: string
): ProjectRecords {
  const issues = records.issues.map((issue) => {
    // An issue that a later round checked was unresolved at this one, whatever its status is now.
    const isOngoing = isIssueUnresolved(issue) || issue.followUpResults.length > 0;
    return issue.fittingId === fitting.id && isOngoing
      ? { ...removeFollowUpResult(issue, nextFittingId), fittingId: nextFittingId }
      : issue;
  });
  const alterations = records.alterations.flatMap((alteration) =>
    moveAlteration(alteration, fitting)
  );
  const fittings = records.fittings.map((other) =>
    other.previousFittingId === fitting.id
      ? prependPatternChanges(other, fitting.patternChanges)
      : other
  );
  return replaceAlterations({ ...records, fittings, issues }, alterations);
}

function prependPatternChanges(fitting: Fitting, earlierText: string): Fitting {
  const texts = [earlierText, fitting.patternChanges].filter((text) => text.trim() !== "");
  return { ...fitting, patternChanges: texts.join("\n") };
}

function moveAlteration(alteration: Alteration, { id, previousFittingId }: Fitting): Alteration[] {
  const movedAlteration =
    alteration.fittingId === id ? { ...alteration, fittingId: previousFittingId } : alteration;
  if (alteration.revertedAtFittingId !== id) return [movedAlteration];
  // A null revertedAtFittingId means "not reverted", so a reversal cannot move before round 1.
  // No round that is left on the chain was sewn with this alteration.
  if (previousFittingId === null && movedAlteration.fittingId === null) return [];
  return [{ ...movedAlteration, revertedAtFittingId: previousFittingId }];
}

/** Returns the pattern and the earlier issues to their state before the fitting. */
function rollBackHistory(records: ProjectRecords, fittingId: string): ProjectRecords {
  const issues = records.issues.map((issue) =>
    findFollowUpResult(issue, fittingId) === "resolved"
      ? applyIssueStatus(issue, "confirmed")
      : issue
  );
  const alterations = records.alterations
    .filter((alteration) => alteration.fittingId !== fittingId)
    .map((alteration) =>
      alteration.revertedAtFittingId === fittingId
        ? { ...alteration, revertedAtFittingId: null }
        : alteration
    );
  return replaceAlterations({ ...records, issues }, alterations);
}

function deleteOwnedRecords(records: ProjectRecords, fittingId: string): ProjectRecords {
  const cards = records.cards.filter((card) => card.fittingId !== fittingId);
  const issues = records.issues.map((issue) => removeFollowUpResult(issue, fittingId));
  const issueIds = filterByFitting(issues, fittingId).map((issue) => issue.id);
  const photoIds = filterByFitting(records.photos, fittingId).map((photo) => photo.id);
  const reviewIds = records.reviews
    .filter((review) => review.fittingId === fittingId || review.compareFittingId === fittingId)
    .map((review) => review.id);
  const remainingRecords = deletePhotos(
    deleteIssues({ ...records, cards, issues }, issueIds),
    photoIds
  );
  return reviewIds.reduce(deleteReview, remainingRecords);
}

function removeFitting(
  records: ProjectRecords,
  { id, previousFittingId }: Fitting
): ProjectRecords {
  const fittings = removeById(records.fittings, id).map((fitting) =>
    fitting.previousFittingId === id ? { ...fitting, previousFittingId } : fitting
  );
  return records.project.wearableFittingId === id
    ? setWearableFitting({ ...records, fittings }, null)
    : { ...records, fittings };
}
