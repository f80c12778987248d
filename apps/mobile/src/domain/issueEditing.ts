import { applyAlterationDetails, replaceAlterations, type AlterationDetails } from "./alterations";
import { recordFollowUpResult } from "./followUpResults";
import { findResolvingFitting } from "./issueHistory";
import { applyIssueStatus, createIssue } from "./issues";
import type { ActionContext, ProjectRecords } from "./journal";
import { findById, upsertById } from "./recordList";
import { setSuggestionDecision, type SuggestionReference } from "./reviews";
import type { Issue } from "./schemas/issue";

/** The fields of an issue that its editor holds. */
export type IssueDetails = Omit<Issue, "fittingId" | "reviewId" | "followUpResults" | "createdAt">;

export interface IssueEdit extends IssueDetails {
  /** The round that the user is looking at. A new issue belongs to it. */
  fittingId: string;
  /** Every alteration that answers the issue. An empty area defaults to the issue's. */
  alterations: readonly AlterationDetails[];
  /** The suggestion that saving the issue accepts. */
  suggestion?: SuggestionReference;
}

/** Creates or updates an issue with its alterations. Fixing it at a later round resolves it there. */
export function saveIssue(
  records: ProjectRecords,
  { fittingId, alterations, suggestion, ...details }: IssueEdit,
  { now }: ActionContext
): ProjectRecords {
  const previousIssue =
    findById(records.issues, details.id) ??
    createIssue({ ...details, fittingId, reviewId: suggestion?.reviewId ?? null }, now);
  const issue = applyIssueStatus({ ...previousIssue, ...details }, details.status);
  const savedRecords = putIssue(
    suggestion ? setSuggestionDecision(records, suggestion, "accepted") : records,
    issue,
    alterations,
    now
  );
  const isNewlyFixed = issue.status === "fixed" && previousIssue.status !== "fixed";
  return isNewlyFixed && fittingId !== issue.fittingId && !findResolvingFitting(records, issue)
    ? recordFollowUpResult(savedRecords, { issueId: issue.id, fittingId }, "resolved")
    : savedRecords;
}

function putIssue(
  records: ProjectRecords,
  issue: Issue,
  alterations: readonly AlterationDetails[],
  now: string
): ProjectRecords {
  const retainedAlterations = records.alterations.filter(
    (alteration) => alteration.issueId !== issue.id || findById(alterations, alteration.id)
  );
  const issueAlterations = alterations.map((details) => ({
    ...applyAlterationDetails(records, details, now),
    issueId: issue.id,
    area: details.area || issue.area,
  }));
  return replaceAlterations(
    { ...records, issues: upsertById(records.issues, issue) },
    issueAlterations.reduce(upsertById, retainedAlterations)
  );
}
