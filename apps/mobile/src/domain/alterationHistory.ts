import { listChainIds } from "./fittingChain";
import type { ProjectRecords } from "./journal";
import { findById } from "./recordList";
import type { Alteration } from "./schemas/alteration";

/** Returns the alterations on the pattern after the fitting's own changes. Null means before round 1. */
export function listAlterationsAfterFitting(
  records: ProjectRecords,
  fittingId: string | null
): Alteration[] {
  const chainIds = new Set<string | null>(listChainIds(records.fittings, fittingId));
  return records.alterations.filter(
    (alteration) =>
      (alteration.fittingId === null || chainIds.has(alteration.fittingId)) &&
      !chainIds.has(alteration.revertedAtFittingId)
  );
}

/** Returns the alterations that the garment tried on at the fitting was sewn with. */
export function listTriedAlterations(records: ProjectRecords, fittingId: string): Alteration[] {
  const previousFittingId = findById(records.fittings, fittingId)?.previousFittingId ?? null;
  return listAlterationsAfterFitting(records, previousFittingId);
}
