import type { Issue } from "./schemas/issue";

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
