import { getNextRound } from "./fittingChain";
import type { ActionContext, ProjectRecords } from "./journal";
import { patchProject } from "./projects";
import { findById, patchById, upsertById } from "./recordList";
import type { FittingDetails } from "./schemas/fitting";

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
  return { ...records, fittings: upsertById(records.fittings, { ...fitting, ...details }) };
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
