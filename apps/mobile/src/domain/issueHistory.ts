import { listChainIds } from "./fittingChain";
import { isIssueUnresolved } from "./issues";
import type { ProjectRecords } from "./journal";
import type { FollowUpResult, Issue } from "./schemas/issue";

export function findFollowUpResult(issue: Issue, fittingId: string): FollowUpResult | null {
  return issue.followUpResults.find((followUp) => followUp.fittingId === fittingId)?.result ?? null;
}

/** Returns the issues found at the fitting or at an earlier round of its chain. */
export function listChainIssues(records: ProjectRecords, fittingId: string): Issue[] {
  const chainIds = listChainIds(records.fittings, fittingId);
  return records.issues.filter((issue) => chainIds.includes(issue.fittingId));
}

/** Returns the chain's issues that the fitting left open, including those that a later round solved. */
export function listIssuesOpenAtFitting(records: ProjectRecords, fittingId: string): Issue[] {
  const chainIds = listChainIds(records.fittings, fittingId);
  return listChainIssues(records, fittingId).filter((issue) => {
    if (isIssueUnresolved(issue)) return true;
    const resolutions = issue.followUpResults.filter((followUp) => followUp.result === "resolved");
    return (
      resolutions.length > 0 &&
      resolutions.every((followUp) => !chainIds.includes(followUp.fittingId))
    );
  });
}
