import { listRoundAlterations } from "./alterations";
import { getNextRound } from "./fittingChain";
import { listEarlierIssues } from "./issueHistory";
import type { ActionContext, ProjectRecords } from "./journal";
import { patchProject } from "./projects";
import { filterByFitting, findById, patchById, upsertById } from "./recordList";
import { findLatestReview } from "./reviews";
import type { Fitting, FittingDetails } from "./schemas/fitting";

/** Updates the fitting, or creates it as the project's next round. */
export function saveFitting(
  records: ProjectRecords,
  fittingId: string,
  details: FittingDetails,
  { now }: ActionContext
): ProjectRecords {
  const fitting = findById(records.fittings, fittingId) ?? {
    id: fittingId,
    projectId: records.project.id,
    round: getNextRound(records.fittings),
    rating: null,
    createdAt: now,
  };
  // The fabric can be removed from the project while the fitting editor is open.
  const fabricId = findById(records.project.fabrics, details.fabricId)?.id ?? null;
  return {
    ...records,
    fittings: upsertById(records.fittings, { ...fitting, ...details, fabricId }),
  };
}

export function rateFitting(
  records: ProjectRecords,
  fittingId: string,
  rating: number | null
): ProjectRecords {
  return { ...records, fittings: patchById(records.fittings, fittingId, { rating }) };
}

/** Marks one round as wearable, which clears the previous one. Null leaves the project without one. */
export function setWearableFitting(
  records: ProjectRecords,
  fittingId: string | null
): ProjectRecords {
  return patchProject(records, { wearableFittingId: fittingId });
}

/** Returns the next-fitting guidance of the fitting's latest completed review. */
export function listNextSteps(records: ProjectRecords, fittingId: string): string[] {
  return findLatestReview(records, fittingId)?.nextSteps ?? [];
}

/** Whether the fitting has no text, no record of its own and no earlier issue to check. */
export function isFittingEmpty(records: ProjectRecords, fitting: Fitting): boolean {
  const { photos, issues, alterations, reviews } = records;
  return [
    fitting.patternChanges.trim(),
    fitting.notes.trim(),
    filterByFitting(photos, fitting.id),
    filterByFitting(issues, fitting.id),
    filterByFitting(reviews, fitting.id),
    listRoundAlterations(alterations, fitting.id),
    listEarlierIssues(records, fitting),
  ].every((content) => content.length === 0);
}
