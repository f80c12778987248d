import { applyIssueStatus } from "./issues";
import type { ProjectRecords } from "./journal";
import type { Alteration } from "./schemas/alteration";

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
