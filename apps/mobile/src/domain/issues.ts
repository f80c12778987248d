import type { ProjectRecords } from "./journal";
import type { Issue, IssueStatus } from "./schemas/issue";

/** Returns an open issue of medium priority in which every field absent from `fields` is empty. */
export function createIssue(
  fields: Partial<Issue> & Pick<Issue, "id" | "fittingId" | "title">,
  now: string
): Issue {
  return {
    reviewId: null,
    markerId: null,
    guideEntryId: null,
    area: "",
    description: "",
    priority: "medium",
    status: "open",
    followUpResults: [],
    createdAt: now,
    ...fields,
  };
}

/** "Open issues" covers the statuses open and confirmed. */
export function isIssueUnresolved(issue: Issue): boolean {
  return issue.status === "open" || issue.status === "confirmed";
}

/** Sets the status. Only a fixed issue keeps the follow-up result that solved it. */
export function applyIssueStatus(issue: Issue, status: IssueStatus): Issue {
  const followUpResults = issue.followUpResults.filter(
    (followUp) => status === "fixed" || followUp.result !== "resolved"
  );
  return { ...issue, status, followUpResults };
}

/** Deletes the issues. Their alterations are still on the pattern, so they stay without an issue. */
export function deleteIssues(records: ProjectRecords, issueIds: readonly string[]): ProjectRecords {
  const isRetained = (issueId: string | null): boolean => !issueIds.some((id) => id === issueId);
  return {
    ...records,
    issues: records.issues.filter((issue) => isRetained(issue.id)),
    alterations: records.alterations.map((alteration) =>
      isRetained(alteration.issueId) ? alteration : { ...alteration, issueId: null }
    ),
    cards: records.cards.map((card) =>
      card.issueIds.every(isRetained)
        ? card
        : { ...card, issueIds: card.issueIds.filter(isRetained) }
    ),
  };
}
