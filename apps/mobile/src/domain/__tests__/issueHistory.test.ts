import {
  buildAlteration,
  buildFitting,
  buildFittingChain,
  buildIssue,
  buildRecords,
} from "@test/builders";

import { listEarlierIssues, listIssueHistory } from "../issueHistory";
import type { Issue } from "../schemas/issue";

describe("listEarlierIssues", () => {
  const branch = buildFitting({ id: "fitting-5", round: 5, previousFittingId: "fitting-1" });
  const fittings = [...buildFittingChain(4), branch];

  it.each<[string, number[], Partial<Issue>]>([
    ["an open issue of round 1", [2, 3, 4, 5], {}],
    ["an open issue of round 2", [3, 4], { fittingId: "fitting-2" }],
    ["a won't-fix issue", [], { status: "wontfix" }],
    [
      "a won't-fix issue checked at round 2",
      [2],
      { status: "wontfix", followUpResults: [{ fittingId: "fitting-2", result: "unchanged" }] },
    ],
    [
      "an issue resolved at round 3",
      [2, 3, 5],
      { status: "fixed", followUpResults: [{ fittingId: "fitting-3", result: "resolved" }] },
    ],
  ])(
    "shows %s in rounds %j when round 5 branches from round 1",
    (_name, expectedRounds, fields) => {
      const records = buildRecords({ fittings, issues: [buildIssue(fields)] });
      const rounds = fittings
        .filter((fitting) => listEarlierIssues(records, fitting).length > 0)
        .map(({ round }) => round);
      expect(rounds).toEqual(expectedRounds);
    }
  );
});

it("lists an issue's changes and checks by round and skips rounds without either", () => {
  const issue = buildIssue({ followUpResults: [{ fittingId: "fitting-3", result: "worsened" }] });
  const alteration = buildAlteration({ issueId: issue.id, revertedAtFittingId: "fitting-3" });
  const records = buildRecords({
    fittings: buildFittingChain(3),
    issues: [issue],
    alterations: [alteration, buildAlteration({ id: "unrelated", fittingId: "fitting-2" })],
  });

  expect(listIssueHistory(records, issue)).toEqual([
    {
      round: 1,
      isOrigin: true,
      result: null,
      addedAlterations: [alteration],
      revertedAlterations: [],
    },
    {
      round: 3,
      isOrigin: false,
      result: "worsened",
      addedAlterations: [],
      revertedAlterations: [alteration],
    },
  ]);
});
