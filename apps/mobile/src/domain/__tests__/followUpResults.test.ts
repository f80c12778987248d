import { buildAlteration, buildFittingChain, buildIssue, buildRecords } from "@test/builders";

import { listResolutionCandidates, recordFollowUpResult } from "../followUpResults";

const ROUND_2 = { issueId: "issue-1", fittingId: "fitting-2" };
const ROUND_3 = { issueId: "issue-1", fittingId: "fitting-3" };

const records = buildRecords({
  fittings: buildFittingChain(3),
  issues: [buildIssue()],
  alterations: [buildAlteration({ issueId: "issue-1" })],
});
const resolvedRecords = recordFollowUpResult(records, ROUND_3, "resolved");

it("keeps one result per round", () => {
  const worsenedRecords = recordFollowUpResult(records, ROUND_2, "worsened");
  expect(recordFollowUpResult(worsenedRecords, ROUND_2, "improved").issues).toMatchObject([
    { status: "open", followUpResults: [{ fittingId: "fitting-2", result: "improved" }] },
  ]);
});

it("fixes a resolved issue that has an alteration", () => {
  expect(resolvedRecords.issues[0].status).toBe("fixed");
});

it("only confirms a resolved issue that has no alteration", () => {
  const { issues } = recordFollowUpResult({ ...records, alterations: [] }, ROUND_2, "resolved");
  expect(issues[0].status).toBe("confirmed");
});

it.each(["improved", null] as const)("reopens the issue when resolved becomes %s", (result) => {
  expect(recordFollowUpResult(resolvedRecords, ROUND_3, result).issues[0].status).toBe("confirmed");
});

it("keeps the issue fixed when another round's result changes", () => {
  expect(recordFollowUpResult(resolvedRecords, ROUND_2, "worsened").issues[0].status).toBe("fixed");
});

it("resolves an issue at one round only", () => {
  expect(
    recordFollowUpResult(resolvedRecords, ROUND_2, "resolved").issues[0].followUpResults
  ).toEqual([{ fittingId: "fitting-2", result: "resolved" }]);
});

it("offers as a resolution only tried alterations that answer no issue", () => {
  const alterations = [
    ...records.alterations,
    buildAlteration({ id: "tried" }),
    buildAlteration({ id: "untried", fittingId: "fitting-2" }),
    buildAlteration({ id: "reverted", revertedAtFittingId: "fitting-3" }),
  ];
  expect(listResolutionCandidates({ ...records, alterations }, "fitting-2")).toMatchObject([
    { id: "tried" },
  ]);
});
