import { listTriedAlterations } from "./alterationHistory";
import { hasUnrevertedAlteration } from "./alterations";
import { findFollowUpResult } from "./issueHistory";
import { applyIssueStatus } from "./issues";
import type { ProjectRecords } from "./journal";
import { findById, patchById, upsertById } from "./recordList";
import type { Alteration } from "./schemas/alteration";
import type { FollowUpResult, Issue } from "./schemas/issue";

/** An issue and the later round that checks it. */
export interface FollowUpReference {
  issueId: string;
  fittingId: string;
}

export function removeFollowUpResult(issue: Issue, fittingId: string): Issue {
  if (findFollowUpResult(issue, fittingId) === null) return issue;
  const followUpResults = issue.followUpResults.filter(
    (followUp) => followUp.fittingId !== fittingId
  );
  return { ...issue, followUpResults };
}

/**
 * Records how the issue looks at the round; null clears the result. "resolved" fixes an issue that
 * has an alteration and confirms one that has none yet. Replacing "resolved" reopens the issue.
 */
export function recordFollowUpResult(
  records: ProjectRecords,
  { issueId, fittingId }: FollowUpReference,
  result: FollowUpResult | null
): ProjectRecords {
  const savedIssue = findById(records.issues, issueId);
  if (!savedIssue) return records;
  const replacesResolution = [result, findFollowUpResult(savedIssue, fittingId)].includes(
    "resolved"
  );
  const issue = removeFollowUpResult(
    replacesResolution ? applyIssueStatus(savedIssue, "confirmed") : savedIssue,
    fittingId
  );
  const isFixed = result === "resolved" && hasUnrevertedAlteration(records.alterations, issueId);
  const issues = upsertById(records.issues, {
    ...issue,
    status: isFixed ? "fixed" : issue.status,
    followUpResults: result
      ? [...issue.followUpResults, { fittingId, result }]
      : issue.followUpResults,
  });
  return { ...records, issues };
}

/** Returns the unreverted alterations that the round was sewn with and that answer no issue. */
export function listResolutionCandidates(records: ProjectRecords, fittingId: string): Alteration[] {
  return listTriedAlterations(records, fittingId).filter(
    (alteration) => alteration.issueId === null && alteration.revertedAtFittingId === null
  );
}

/** Links one of listResolutionCandidates to the issue and records the issue as resolved. */
export function resolveIssueWithAlteration(
  records: ProjectRecords,
  reference: FollowUpReference,
  alterationId: string
): ProjectRecords {
  const alterations = patchById(records.alterations, alterationId, { issueId: reference.issueId });
  return recordFollowUpResult({ ...records, alterations }, reference, "resolved");
}
