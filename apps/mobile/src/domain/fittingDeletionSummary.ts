import { listTriedAlterations } from "./alterationHistory";
import { listRoundAlterations } from "./alterations";
import { MAX_FREE_TEXT_LENGTH } from "./fields";
import { deleteFitting, findNextFitting } from "./fittingDeletion";
import type { ProjectRecords } from "./journal";
import { filterByFitting, findById } from "./recordList";

const OWNED_ENTITY_TYPES = ["photos", "issues", "alterations", "reviews", "cards"] as const;

export interface FittingDeletionSummary {
  deletedCounts: { entityType: (typeof OWNED_ENTITY_TYPES)[number]; count: number }[];
  /** Alterations and reversals that move to the previous round. */
  movedAlterationCount: number;
  /** Alterations whose reversal is deleted. */
  restoredAlterationCount: number;
  movedIssueCount: number;
  reopenedIssueCount: number;
  /**
   * Rounds of another branch whose tried alterations would differ. Rounds that follow the same round
   * share one pattern, so an alteration that moves there applies to all of them.
   */
  affectedRounds: number[];
  /** Rounds whose patternChanges would exceed MAX_FREE_TEXT_LENGTH with the moved text. */
  overlongRounds: number[];
}

/** Describes the effect of deleteFitting by comparing the records before and after it. */
export function summarizeFittingDeletion(
  records: ProjectRecords,
  fittingId: string
): FittingDeletionSummary {
  const result = deleteFitting(records, fittingId);
  const isFollowed = findNextFitting(records.fittings, fittingId) !== undefined;
  const retainedAlterationCount = listRoundAlterations(records.alterations, fittingId).filter(
    ({ id }) => findById(result.alterations, id)
  ).length;
  return {
    deletedCounts: OWNED_ENTITY_TYPES.map((entityType) => ({
      entityType,
      count: records[entityType].length - result[entityType].length,
    })).filter(({ count }) => count > 0),
    movedAlterationCount: isFollowed ? retainedAlterationCount : 0,
    restoredAlterationCount: isFollowed ? 0 : retainedAlterationCount,
    movedIssueCount: filterByFitting(records.issues, fittingId).filter(({ id }) =>
      findById(result.issues, id)
    ).length,
    reopenedIssueCount: result.issues.filter(
      ({ id, status }) => status !== findById(records.issues, id)?.status
    ).length,
    affectedRounds: result.fittings
      .filter(({ id }) => joinTriedIds(records, id) !== joinTriedIds(result, id))
      .map((fitting) => fitting.round),
    overlongRounds: result.fittings
      .filter((fitting) => fitting.patternChanges.length > MAX_FREE_TEXT_LENGTH)
      .map((fitting) => fitting.round),
  };
}

function joinTriedIds(records: ProjectRecords, fittingId: string): string {
  return listTriedAlterations(records, fittingId)
    .map((alteration) => alteration.id)
    .join();
}
