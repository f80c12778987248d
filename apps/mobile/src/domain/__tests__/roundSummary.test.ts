import {
  buildAlteration,
  buildFitting,
  buildFittingChain,
  buildIssue,
  buildRecords,
} from "@test/builders";

import type { ProjectRecords } from "../journal";
import { summarizeRound } from "../roundSummary";

function summarizeRounds(fields: Partial<ProjectRecords>) {
  const records = buildRecords({ fittings: buildFittingChain(3), ...fields });
  return records.fittings.map((fitting) => summarizeRound(records, fitting));
}

it("counts an unresolved issue in the round that found it and in later rounds", () => {
  const summaries = summarizeRounds({
    issues: [buildIssue({ fittingId: "fitting-2", status: "confirmed" })],
  });

  expect(summaries.map((summary) => summary.openIssueCount)).toEqual([0, 1, 1]);
});

it("does not carry an issue into a round outside its chain", () => {
  const summaries = summarizeRounds({
    fittings: [buildFitting(), buildFitting({ id: "fitting-2", round: 2 })],
    issues: [buildIssue()],
  });

  expect(summaries.map((summary) => summary.openIssueCount)).toEqual([1, 0]);
});

it("counts a fixed issue only in the round that found it", () => {
  const summaries = summarizeRounds({ issues: [buildIssue({ status: "fixed" })] });

  expect(summaries.map((summary) => summary.fixedIssueCount)).toEqual([1, 0, 0]);
});

it("counts a won't-fix issue as neither open nor fixed", () => {
  const [summary] = summarizeRounds({ issues: [buildIssue({ status: "wontfix" })] });

  expect(summary).toMatchObject({ openIssueCount: 0, fixedIssueCount: 0 });
});

it("describes a round by the alterations decided at the round before it", () => {
  const summaries = summarizeRounds({ alterations: [buildAlteration()] });

  expect(summaries.map((summary) => summary.changeDescriptions)).toEqual([
    [],
    ["Full bust adjustment"],
    [],
  ]);
});

it("prefers the round's own patternChanges to the alterations", () => {
  const [summary] = summarizeRounds({
    fittings: [buildFitting({ patternChanges: "Traced view B" })],
    alterations: [buildAlteration({ fittingId: null })],
  });

  expect(summary.changeDescriptions).toEqual(["Traced view B"]);
});
