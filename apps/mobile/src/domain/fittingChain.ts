import { findById } from "./recordList";
import type { Fitting } from "./schemas/fitting";

export function sortFittingsNewestFirst(fittings: readonly Fitting[]): Fitting[] {
  return [...fittings].sort((first, second) => second.round - first.round);
}

export function findLatestFitting(fittings: readonly Fitting[]): Fitting | undefined {
  return sortFittingsNewestFirst(fittings)[0];
}

export function getNextRound(fittings: readonly Fitting[]): number {
  return (findLatestFitting(fittings)?.round ?? 0) + 1;
}

/** Returns the fitting and every round it follows through previousFittingId, oldest first. */
export function listFittingChain(
  fittings: readonly Fitting[],
  fittingId: string | null
): Fitting[] {
  const fitting = findById(fittings, fittingId);
  return fitting ? [...listFittingChain(fittings, fitting.previousFittingId), fitting] : [];
}

export function listChainIds(fittings: readonly Fitting[], fittingId: string | null): string[] {
  return listFittingChain(fittings, fittingId).map((fitting) => fitting.id);
}
