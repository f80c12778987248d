import {
  actionContext,
  buildAlteration,
  buildFittingChain,
  buildIssue,
  buildRecords,
  buildReview,
} from "@test/builders";

import { saveIssue, type IssueEdit } from "../issueEditing";
import type { ProjectRecords } from "../journal";

const emptyRecords = buildRecords({ fittings: buildFittingChain(2) });
const alteration = buildAlteration({ issueId: "issue-1" });
const savedRecords = { ...emptyRecords, issues: [buildIssue()], alterations: [alteration] };

function saveEdit(records: ProjectRecords, fields: Partial<IssueEdit>): ProjectRecords {
  const edit: IssueEdit = {
    id: "issue-1",
    fittingId: "fitting-1",
    title: "Back waist gapes",
    area: "waist",
    description: "",
    priority: "medium",
    status: "open",
    markerId: null,
    guideEntryId: null,
    alterations: [],
    ...fields,
  };
  return saveIssue(records, edit, actionContext);
}

it.each([
  ["", "waist"],
  ["hip", "hip"],
])("stores the alteration area %j of a waist issue as %s", (area, expectedArea) => {
  const { alterations } = saveEdit(emptyRecords, { alterations: [buildAlteration({ area })] });
  expect(alterations).toMatchObject([{ issueId: "issue-1", area: expectedArea }]);
});

it("deletes only the issue's own alterations that the edit omits", () => {
  const unrelated = buildAlteration({ id: "unrelated" });
  const records = { ...savedRecords, alterations: [alteration, unrelated] };
  expect(saveEdit(records, { alterations: [] }).alterations).toEqual([unrelated]);
});

it("leaves an issue in the round that found it when a later round edits it", () => {
  expect(saveEdit(savedRecords, { fittingId: "fitting-2" }).issues[0].fittingId).toBe("fitting-1");
});

it.each([
  ["fitting-1", []],
  ["fitting-2", [{ fittingId: "fitting-2", result: "resolved" }]],
])("gives an issue of round 1 that is fixed at %s the results %j", (fittingId, followUpResults) => {
  const { issues } = saveEdit(savedRecords, {
    fittingId,
    status: "fixed",
    alterations: [alteration],
  });
  expect(issues).toMatchObject([{ status: "fixed", followUpResults }]);
});

it("removes the resolved result when a fixed issue is reopened", () => {
  const edit = { fittingId: "fitting-2", alterations: [alteration] };
  const fixedRecords = saveEdit(savedRecords, { ...edit, status: "fixed" });
  expect(saveEdit(fixedRecords, edit).issues).toMatchObject([
    { status: "open", followUpResults: [] },
  ]);
});

it("accepts a suggestion as one issue when the same edit is saved twice", () => {
  const review = buildReview({
    suggestedIssues: [
      { title: "Gaping", area: "", description: "", confidence: "low", decision: "open" },
    ],
  });
  const edit = { suggestion: { reviewId: review.id, suggestionIndex: 0 } };

  expect(saveEdit(saveEdit({ ...emptyRecords, reviews: [review] }, edit), edit)).toMatchObject({
    issues: [{ title: "Back waist gapes", reviewId: review.id }],
    reviews: [{ suggestedIssues: [{ decision: "accepted" }] }],
  });
});
