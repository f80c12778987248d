import { listChainIds } from "./fittingChain";
import type { ProjectRecords } from "./journal";
import { findById } from "./recordList";
import type { Alteration } from "./schemas/alteration";
import type { Fitting } from "./schemas/fitting";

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

/** Returns the alterations that the garment tried on at the fitting was sewn with. Null means before round 1. */
export function listTriedAlterations(
  records: ProjectRecords,
  fittingId: string | null
): Alteration[] {
  const previousFittingId = findById(records.fittings, fittingId)?.previousFittingId ?? null;
  return listAlterationsAfterFitting(records, previousFittingId);
}

/** Orders alterations by the round at which they were decided, those from before round 1 first. */
export function sortAlterationsByRound(
  alterations: readonly Alteration[],
  fittings: readonly Fitting[]
): Alteration[] {
  const getRound = ({ fittingId }: Alteration): number => findById(fittings, fittingId)?.round ?? 0;
  return [...alterations].sort((first, second) => getRound(first) - getRound(second));
}
