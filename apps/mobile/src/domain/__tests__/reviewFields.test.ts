import {
  buildAlteration,
  buildFabric,
  buildFitting,
  buildFittingChain,
  buildIssue,
  buildProject,
  buildRecords,
} from "@test/builders";

import type { ProjectRecords } from "../journal";
import { buildFieldGroups } from "../reviewFields";

function buildGroups(fields: Partial<ProjectRecords>, round: number) {
  const records = buildRecords({ fittings: buildFittingChain(3), ...fields });
  return buildFieldGroups(records, records.fittings[round - 1], [], ({ id }) => id);
}

it("treats blank text as no content", () => {
  const fittings = [buildFitting({ notes: " \n\u3000" })];

  expect(buildGroups({ fittings }, 1).notes).toStrictEqual({});
});

it.each([
  [null, ["Linen", "Muslin"]],
  ["muslin", ["Muslin"]],
  ["private", undefined],
])("lists for a round with fabricId %s the fabrics %j", (fabricId, expectedNames) => {
  const project = buildProject({
    fabrics: [
      buildFabric({ id: "linen", name: "Linen" }),
      buildFabric({ id: "muslin", name: "Muslin" }),
      buildFabric({ id: "private", name: "Silk", isPrivate: true }),
    ],
  });

  const { fabrics } = buildGroups({ project, fittings: [buildFitting({ fabricId })] }, 1).fabrics;

  expect(fabrics?.map((fabric) => fabric.name)).toEqual(expectedNames);
});

describe("issues", () => {
  it("lists the round's own issues and the earlier ones that are still open", () => {
    const issues = [
      buildIssue({ title: "Earlier and open" }),
      buildIssue({ id: "issue-2", title: "Earlier and closed", status: "wontfix" }),
      buildIssue({ id: "issue-3", title: "Own", fittingId: "fitting-2", status: "wontfix" }),
      buildIssue({ id: "issue-4", title: "Later", fittingId: "fitting-3" }),
    ];

    expect(buildGroups({ issues }, 2).issues.issues).toMatchObject([
      { title: "Earlier and open" },
      { title: "Own" },
    ]);
  });

  it("does not report an issue as fixed before the round that solved it", () => {
    const followUpResults = [{ fittingId: "fitting-3", result: "resolved" as const }];
    const issues = [buildIssue({ status: "fixed", followUpResults })];

    expect(buildGroups({ issues }, 1).issues.issues).toMatchObject([{ status: "confirmed" }]);
  });
});

describe("history", () => {
  it("gives each change the result of the round that first tried it", () => {
    const issue = buildIssue({
      followUpResults: [
        { fittingId: "fitting-2", result: "worsened" },
        { fittingId: "fitting-3", result: "improved" },
      ],
    });
    const alterations = [
      buildAlteration({ id: "first", issueId: issue.id }),
      buildAlteration({ id: "second", issueId: issue.id, fittingId: "fitting-2" }),
    ];

    expect(buildGroups({ issues: [issue], alterations }, 3).history.history).toMatchObject([
      { change: "first", afterRound: 1, issueTitle: issue.title, result: "worsened" },
      { change: "second", afterRound: 2, issueTitle: issue.title, result: "improved" },
    ]);
  });

  it("omits a change decided at the round itself", () => {
    expect(buildGroups({ alterations: [buildAlteration()] }, 1).history).toEqual({});
  });

  it("omits a change outside the round's chain", () => {
    const [first, second, third] = buildFittingChain(3);
    const fittings = [first, second, { ...third, previousFittingId: first.id }];
    const alterations = [buildAlteration({ fittingId: second.id })];

    expect(buildGroups({ fittings, alterations }, 3).history).toEqual({});
  });

  it.each([
    [2, false],
    [3, true],
  ])("reports at round %d a change undone at round 2 with isReverted %s", (round, isReverted) => {
    const alterations = [buildAlteration({ revertedAtFittingId: "fitting-2" })];

    expect(buildGroups({ alterations }, round).history.history).toMatchObject([{ isReverted }]);
  });

  it("includes the pattern changes written before the round, but not its own", () => {
    const project = buildProject({ basePatternChanges: "Base" });
    const fittings = buildFittingChain(3).map((fitting) => ({
      ...fitting,
      patternChanges: `Before round ${fitting.round}`,
    }));

    expect(buildGroups({ project, fittings }, 3).history.history).toEqual([
      { change: "Base" },
      { change: "Before round 1" },
      { change: "Before round 2", afterRound: 1 },
    ]);
  });
});
