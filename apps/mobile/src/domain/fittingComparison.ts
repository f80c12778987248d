import { listTriedAlterations, sortAlterationsByRound } from "./alterationHistory";
import { sumAlterations, type AlterationSum } from "./alterationSum";
import { listChainIds, sortFittingsNewestFirst } from "./fittingChain";
import { listIssuesOpenAtFitting } from "./issueHistory";
import type { ProjectRecords } from "./journal";
import { filterByFitting, findById } from "./recordList";
import type { Alteration } from "./schemas/alteration";
import type { Fitting } from "./schemas/fitting";
import type { Issue } from "./schemas/issue";
import type { Review } from "./schemas/review";

export interface FittingPair {
  earlier: Fitting;
  later: Fitting;
}

export function createFittingPair(first: Fitting, second: Fitting): FittingPair {
  return first.round < second.round
    ? { earlier: first, later: second }
    : { earlier: second, later: first };
}

/** Returns the latest round and the one it follows, or else the next latest. Null below two rounds. */
export function findDefaultPair(fittings: readonly Fitting[]): FittingPair | null {
  const [latest, nextLatest] = sortFittingsNewestFirst(fittings);
  if (!latest || !nextLatest) return null;
  return { earlier: findById(fittings, latest.previousFittingId) ?? nextLatest, later: latest };
}

export interface AlterationDifference {
  /** Only in the later garment. */
  added: AlterationSum[];
  /** Only in the earlier garment: reverted since, or made on another chain. */
  removed: Alteration[];
}

export function compareAlterations(
  records: ProjectRecords,
  { earlier, later }: FittingPair
): AlterationDifference {
  const listAlterations = ({ id }: Fitting): Alteration[] =>
    sortAlterationsByRound(listTriedAlterations(records, id), records.fittings);
  const before = listAlterations(earlier);
  const after = listAlterations(later);
  return {
    added: sumAlterations(after.filter((alteration) => !before.includes(alteration))),
    removed: before.filter((alteration) => !after.includes(alteration)),
  };
}

/** In display order. "unchecked" is an issue of a chain that the later round does not follow. */
const ISSUE_OUTCOMES = ["resolved", "unresolved", "new", "wontfix", "unchecked"] as const;
export type IssueOutcome = (typeof ISSUE_OUTCOMES)[number];

export interface ComparedIssue {
  issue: Issue;
  outcome: IssueOutcome;
}

/** Lists the issues that were present at the earlier round or since, as the later round left them. */
export function compareIssues(
  records: ProjectRecords,
  { earlier, later }: FittingPair
): ComparedIssue[] {
  const laterChainIds = listChainIds(records.fittings, later.id);
  const priorIds = listChainIds(records.fittings, earlier.previousFittingId);
  const comparedIds = [earlier.id, ...laterChainIds.filter((id) => !priorIds.includes(id))];
  const openAtEarlier = listIssuesOpenAtFitting(records, earlier.id);
  const openAtLater = listIssuesOpenAtFitting(records, later.id);

  function getOutcome(issue: Issue): IssueOutcome {
    if (issue.fittingId === later.id) return "new";
    if (issue.status === "wontfix") return "wontfix";
    if (!laterChainIds.includes(issue.fittingId)) return "unchecked";
    if (!openAtLater.includes(issue) && !wasObservedAt(issue, [later.id])) return "resolved";
    return [earlier.id, ...priorIds].includes(issue.fittingId) ? "unresolved" : "new";
  }

  const issues = records.issues.filter(
    (issue) =>
      openAtEarlier.includes(issue) ||
      openAtLater.includes(issue) ||
      wasObservedAt(issue, comparedIds)
  );
  return ISSUE_OUTCOMES.flatMap((outcome) =>
    issues.filter((issue) => getOutcome(issue) === outcome).map((issue) => ({ issue, outcome }))
  );
}

/** An issue that was closed in its editor has no round of resolution, only rounds that observed it. */
function wasObservedAt(issue: Issue, fittingIds: readonly string[]): boolean {
  return (
    fittingIds.includes(issue.fittingId) ||
    issue.followUpResults.some(
      ({ fittingId, result }) => result !== "resolved" && fittingIds.includes(fittingId)
    )
  );
}

export function findLatestComparison(
  records: ProjectRecords,
  { earlier, later }: FittingPair
): Review | undefined {
  return filterByFitting(records.reviews, later.id)
    .filter((review) => review.compareFittingId === earlier.id)
    .at(-1);
}
