import { listTriedAlterations, sortAlterationsByRound } from "./alterationHistory";
import { removeCaseAndSpacing, sumAlterations, type AlterationSum } from "./alterationSum";
import { listChainIds } from "./fittingChain";
import type { ProjectRecords } from "./journal";
import { listPatternNotes } from "./patternNotes";
import type { Alteration } from "./schemas/alteration";
import type { Fitting } from "./schemas/fitting";
import { BODY_AREAS } from "./vocabulary";

export interface AreaGroup {
  area: string;
  sums: AlterationSum[];
}

/** Every alteration of the project is in exactly one of areaGroups, untried and reverted. */
export interface NetAlterations {
  /** What the round's garment was sewn with: the changes to make to a fresh copy of the pattern. */
  areaGroups: AreaGroup[];
  /** The same for changes written as text, which are never summed. */
  patternNotes: string[];
  /** Parts of areaGroups that were reverted only after the garment was sewn, and so still count. */
  revertedLater: Alteration[];
  /** Decided at the round itself or outside its chain. */
  untried: Alteration[];
  /** The rounds outside the chain that have patternChanges text. */
  untriedNoteFittings: Fitting[];
  /** Reverted, and not in the round's garment. */
  reverted: Alteration[];
}

/** Describes the garment tried on at the fitting, or with null the pattern before round 1. */
export function calculateNetAlterations(
  records: ProjectRecords,
  fittingId: string | null
): NetAlterations {
  const triedSet = new Set(listTriedAlterations(records, fittingId));
  const alterations = sortAlterationsByRound(records.alterations, records.fittings);
  const counted = alterations.filter((alteration) => triedSet.has(alteration));
  const uncounted = alterations.filter((alteration) => !triedSet.has(alteration));
  const chainIds = listChainIds(records.fittings, fittingId);
  return {
    areaGroups: groupByArea(sumAlterations(counted)),
    patternNotes: listPatternNotes(records, fittingId),
    revertedLater: counted.filter(isReverted),
    untried: uncounted.filter((alteration) => !isReverted(alteration)),
    untriedNoteFittings: records.fittings.filter(
      (fitting) => !chainIds.includes(fitting.id) && fitting.patternChanges.trim() !== ""
    ),
    reverted: uncounted.filter(isReverted),
  };
}

function isReverted(alteration: Alteration): boolean {
  return alteration.revertedAtFittingId !== null;
}

/** Listed areas come first, from the top down, then the user's own areas, then changes without one. */
function groupByArea(sums: readonly AlterationSum[]): AreaGroup[] {
  const groups = new Map<string, AreaGroup>(
    BODY_AREAS.map((area) => [removeCaseAndSpacing(area), { area, sums: [] }])
  );
  for (const sum of sums) {
    const key = removeCaseAndSpacing(sum.area);
    const group = groups.get(key) ?? { area: sum.area, sums: [] };
    group.sums.push(sum);
    groups.set(key, group);
  }
  return [...groups.values()]
    .filter((group) => group.sums.length > 0)
    .sort((first, second) => Number(first.area === "") - Number(second.area === ""));
}
