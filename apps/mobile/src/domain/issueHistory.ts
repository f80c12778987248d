import { listChainIds, sortFittingsNewestFirst } from "./fittingChain";
import { isIssueUnresolved } from "./issues";
import type { ProjectRecords } from "./journal";
import { filterByFitting, findById } from "./recordList";
import type { Alteration } from "./schemas/alteration";
import type { Fitting } from "./schemas/fitting";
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

/** Returns the issues of earlier rounds that the fitting has checked or can check. */
export function listEarlierIssues(
  records: ProjectRecords,
  { id, previousFittingId }: Fitting
): Issue[] {
  if (previousFittingId === null) return [];
  const openIssues = listIssuesOpenAtFitting(records, previousFittingId);
  return listChainIssues(records, previousFittingId).filter(
    (issue) => openIssues.includes(issue) || findFollowUpResult(issue, id) !== null
  );
}

/** Returns the round whose follow-up result for the issue is "resolved". */
export function findResolvingFitting(records: ProjectRecords, issue: Issue): Fitting | undefined {
  const resolution = issue.followUpResults.find((followUp) => followUp.result === "resolved");
  return findById(records.fittings, resolution?.fittingId);
}

/** What happened to an issue at one round. */
export interface IssueHistoryEntry {
  /** Null means before round 1. */
  round: number | null;
  isOrigin: boolean;
  result: FollowUpResult | null;
  revertedAlterations: Alteration[];
  addedAlterations: Alteration[];
}

/** Returns an entry for each round that found or checked the issue or altered it, oldest first. */
export function listIssueHistory(records: ProjectRecords, issue: Issue): IssueHistoryEntry[] {
  const alterations = records.alterations.filter((alteration) => alteration.issueId === issue.id);
  return [{ id: null, round: null }, ...sortFittingsNewestFirst(records.fittings).reverse()]
    .map(({ id, round }) => ({
      round,
      isOrigin: id === issue.fittingId,
      result: id === null ? null : findFollowUpResult(issue, id),
      revertedAlterations: alterations.filter(
        (alteration) => id !== null && alteration.revertedAtFittingId === id
      ),
      addedAlterations: filterByFitting(alterations, id),
    }))
    .filter(
      ({ isOrigin, result, revertedAlterations, addedAlterations }) =>
        isOrigin || result !== null || revertedAlterations.length + addedAlterations.length > 0
    );
}
