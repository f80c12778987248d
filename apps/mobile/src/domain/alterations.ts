import { removeCaseAndSpacing } from "./alterationSum";
import { listChainIds, sortFittingsNewestFirst } from "./fittingChain";
import { applyIssueStatus } from "./issues";
import type { ActionContext, ProjectRecords } from "./journal";
import { findById, removeById, upsertById } from "./recordList";
import type { Alteration, Direction } from "./schemas/alteration";
import type { Fitting } from "./schemas/fitting";
import { createSearchMatcher, normalizeSearchText } from "./searchText";

/** The fields of an alteration that the editors hold. */
export type AlterationDetails = Omit<Alteration, "projectId" | "issueId" | "createdAt">;

/** Returns the saved alteration with the details applied, or a new one that answers no issue. */
export function applyAlterationDetails(
  records: ProjectRecords,
  details: AlterationDetails,
  now: string
): Alteration {
  const savedAlteration = findById(records.alterations, details.id);
  return {
    projectId: records.project.id,
    issueId: null,
    createdAt: now,
    ...savedAlteration,
    ...details,
  };
}

export function saveAlteration(
  records: ProjectRecords,
  details: AlterationDetails,
  { now }: ActionContext
): ProjectRecords {
  const alteration = applyAlterationDetails(records, details, now);
  return replaceAlterations(records, upsertById(records.alterations, alteration));
}

export function deleteAlteration(records: ProjectRecords, alterationId: string): ProjectRecords {
  return replaceAlterations(records, removeById(records.alterations, alterationId));
}

export function hasUnrevertedAlteration(
  alterations: readonly Alteration[],
  issueId: string
): boolean {
  return alterations.some(
    (alteration) => alteration.issueId === issueId && alteration.revertedAtFittingId === null
  );
}

/**
 * Sets the alteration list and removes the missing IDs from cards. A fixed issue that is left
 * without an unreverted alteration returns to confirmed.
 */
export function replaceAlterations(
  records: ProjectRecords,
  alterations: readonly Alteration[]
): ProjectRecords {
  const alterationIds = new Set(alterations.map((alteration) => alteration.id));
  const isRetained = (alterationId: string): boolean => alterationIds.has(alterationId);
  return {
    ...records,
    alterations,
    issues: records.issues.map((issue) =>
      issue.status === "fixed" && !hasUnrevertedAlteration(alterations, issue.id)
        ? applyIssueStatus(issue, "confirmed")
        : issue
    ),
    cards: records.cards.map((card) =>
      card.alterationIds.every(isRetained)
        ? card
        : { ...card, alterationIds: card.alterationIds.filter(isRetained) }
    ),
  };
}

/**
 * Converts a typed amount to the stored, positive one. A negative amount means "remove". Returns
 * null for zero, and for a negative amount with any other direction.
 */
export function resolveSignedAmount(
  amount: number | null,
  direction: Direction | null
): Pick<Alteration, "amount" | "direction"> | null {
  if (amount === null || amount > 0) return { amount, direction };
  const isRemoval = amount < 0 && (direction === null || direction === "remove");
  return isRemoval ? { amount: -amount, direction: "remove" } : null;
}

/** Returns the alterations made or reverted at the fitting. Null means before round 1. */
export function listRoundAlterations(
  alterations: readonly Alteration[],
  fittingId: string | null
): Alteration[] {
  return alterations.filter(
    (alteration) =>
      alteration.fittingId === fittingId ||
      (fittingId !== null && alteration.revertedAtFittingId === fittingId)
  );
}

/** Returns the rounds that can revert an alteration made at fittingId, newest first. */
export function listReversalFittings(
  fittings: readonly Fitting[],
  fittingId: string | null
): Fitting[] {
  return sortFittingsNewestFirst(fittings).filter(
    (fitting) => fittingId === null || listChainIds(fittings, fitting.id).includes(fittingId)
  );
}

/** Returns the latest alteration of each description that completes `text`, newest first. */
export function listAlterationSuggestions(
  alterations: readonly Alteration[],
  text: string
): Alteration[] {
  const matchesText = createSearchMatcher(text);
  const seenKeys = new Set([removeCaseAndSpacing(text)]);
  const suggestions: Alteration[] = [];
  for (const alteration of [...alterations].reverse()) {
    const key = removeCaseAndSpacing(alteration.description);
    if (seenKeys.has(key) || !matchesText(normalizeSearchText(alteration.description))) continue;
    seenKeys.add(key);
    suggestions.push(alteration);
  }
  return suggestions;
}
