import {
  buildAlteration,
  buildFitting,
  buildFittingChain,
  buildIssue,
  buildRecords,
  buildReview,
} from "@test/builders";

import {
  compareAlterations,
  compareIssues,
  findDefaultPair,
  findLatestComparison,
} from "../fittingComparison";
import type { FollowUpResult, Issue } from "../schemas/issue";

/** Rounds 1 to 5 form a chain, and round 6 follows round 1. */
const fittings = [
  ...buildFittingChain(5),
  buildFitting({ id: "fitting-6", round: 6, previousFittingId: "fitting-1" }),
];

function getPair(earlierRound: number, laterRound: number) {
  return { earlier: fittings[earlierRound - 1], later: fittings[laterRound - 1] };
}

describe("findDefaultPair", () => {
  it("returns the latest round and the one it follows", () => {
    expect(findDefaultPair(fittings)).toEqual(getPair(1, 6));
  });

  it("returns the two latest rounds when the latest follows none", () => {
    const unlinkedFitting = buildFitting({ id: "fitting-7", round: 7 });

    expect(findDefaultPair([...fittings, unlinkedFitting])).toEqual({
      earlier: fittings[5],
      later: unlinkedFitting,
    });
  });

  it.each([0, 1])("returns null for %i rounds", (roundCount) => {
    expect(findDefaultPair(buildFittingChain(roundCount))).toBeNull();
  });
});

describe("compareAlterations", () => {
  it("sums the changes from the earlier round up to, but not including, the later", () => {
    const alterations = [1, 2, 3, 4].map((round) =>
      buildAlteration({
        id: `alteration-${round}`,
        fittingId: `fitting-${round}`,
        direction: "add",
        amount: round,
      })
    );

    expect(
      compareAlterations(buildRecords({ fittings, alterations }), getPair(2, 4))
    ).toMatchObject({
      added: [{ amount: 5, parts: alterations.slice(1, 3) }],
      removed: [],
    });
  });

  it.each([
    ["reverted since", { revertedAtFittingId: "fitting-3" }, 4],
    ["made on another chain", { fittingId: "fitting-2" }, 6],
  ])("lists a change that was %s as removed", (_name, fields, laterRound) => {
    const alterations = [buildAlteration(fields)];

    expect(
      compareAlterations(buildRecords({ fittings, alterations }), getPair(3, laterRound))
    ).toEqual({
      added: [],
      removed: alterations,
    });
  });
});

describe("compareIssues", () => {
  function buildFixedFields(round: number, result: FollowUpResult = "resolved"): Partial<Issue> {
    return { status: "fixed", followUpResults: [{ fittingId: `fitting-${round}`, result }] };
  }
  function listOutcomes(fields: Partial<Issue>, pair = getPair(2, 4)) {
    const records = buildRecords({ fittings, issues: [buildIssue(fields)] });
    return compareIssues(records, pair).map(({ outcome }) => outcome);
  }

  it.each<[string, string, Partial<Issue>]>([
    ["solved at round 4", "resolved", buildFixedFields(4)],
    ["solved at round 3", "resolved", buildFixedFields(3)],
    [
      "found at round 2 and fixed in its editor",
      "resolved",
      { fittingId: "fitting-2", status: "fixed" },
    ],
    ["checked at round 2 and fixed in its editor", "resolved", buildFixedFields(2, "improved")],
    ["open since round 1", "unresolved", {}],
    ["solved only at round 5", "unresolved", buildFixedFields(5)],
    ["worse at round 4 and fixed afterwards", "unresolved", buildFixedFields(4, "worsened")],
    ["found at round 3", "new", { fittingId: "fitting-3" }],
    ["found at round 4 and fixed afterwards", "new", { fittingId: "fitting-4", status: "fixed" }],
    ["found at round 2 and accepted", "wontfix", { fittingId: "fitting-2", status: "wontfix" }],
  ])("reports an issue %s as %s between rounds 2 and 4", (_name, expectedOutcome, fields) => {
    expect(listOutcomes(fields)).toEqual([expectedOutcome]);
  });

  it.each<[string, Partial<Issue>]>([
    ["solved at round 2", buildFixedFields(2)],
    ["found at round 5", { fittingId: "fitting-5" }],
  ])("omits an issue %s between rounds 2 and 4", (_name, fields) => {
    expect(listOutcomes(fields)).toEqual([]);
  });

  it("does not report an issue of another chain as resolved", () => {
    expect(listOutcomes({ fittingId: "fitting-2" }, getPair(2, 6))).toEqual(["unchecked"]);
  });
});

it("finds the latest comparison of exactly the two rounds", () => {
  const comparison = {
    kind: "compare",
    fittingId: "fitting-3",
    compareFittingId: "fitting-2",
  } as const;
  const reviews = [
    buildReview({ ...comparison, id: "older" }),
    buildReview({ ...comparison, id: "latest" }),
    buildReview({ ...comparison, id: "other-pair", compareFittingId: "fitting-1" }),
    buildReview({ id: "single-round", fittingId: "fitting-3" }),
  ];

  expect(findLatestComparison(buildRecords({ fittings, reviews }), getPair(2, 3))?.id).toBe(
    "latest"
  );
});
