import { listTriedAlterations } from "./alterationHistory";
import { listChainIssues } from "./issueHistory";
import { isIssueUnresolved } from "./issues";
import type { ProjectRecords } from "./journal";
import { filterByFitting } from "./recordList";
import type { Fitting } from "./schemas/fitting";

export interface RoundSummary {
  /** Unresolved issues that the round found or carries from an earlier round of its chain. */
  openIssueCount: number;
  /** Issues that the round found and that have been fixed since. */
  fixedIssueCount: number;
  /** What was new in this round's garment: its patternChanges, or else the alterations before it. */
  changeDescriptions: string[];
}

export function summarizeRound(records: ProjectRecords, fitting: Fitting): RoundSummary {
  const issues = listChainIssues(records, fitting.id);
  const patternChanges = fitting.patternChanges.trim();
  const newAlterations = filterByFitting(
    listTriedAlterations(records, fitting.id),
    fitting.previousFittingId
  );
  return {
    openIssueCount: issues.filter(isIssueUnresolved).length,
    fixedIssueCount: filterByFitting(issues, fitting.id).filter((issue) => issue.status === "fixed")
      .length,
    changeDescriptions:
      patternChanges === ""
        ? newAlterations.map((alteration) => alteration.description)
        : [patternChanges],
  };
}
