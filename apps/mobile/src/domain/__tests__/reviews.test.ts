import { actionContext, buildFitting, buildRecords, buildReview } from "@test/builders";
import { REVIEW_CONTENT } from "@test/fakes/fakeApiTransport";

import {
  acceptSuggestion,
  completeReview,
  deleteReview,
  discardUnfinishedReview,
  failInterruptedReviews,
  failReview,
  findSuggestion,
  setSuggestionDecision,
} from "../reviews";

const reference = { reviewId: "review-1", suggestionIndex: 0 };
const pendingRecords = buildRecords({
  fittings: [buildFitting()],
  reviews: [buildReview({ status: "pending" })],
});
const doneRecords = completeReview(pendingRecords, "review-1", REVIEW_CONTENT);
const acceptedRecords = acceptSuggestion(doneRecords, reference, actionContext);

it("completes a pending review with undecided suggestions", () => {
  expect(doneRecords.reviews).toMatchObject([
    { status: "done", suggestedIssues: Array(3).fill({ decision: "open" }) },
  ]);
});

it("drops a reply for a deleted review", () => {
  const records = deleteReview(pendingRecords, "review-1");

  expect(completeReview(records, "review-1", REVIEW_CONTENT)).toBe(records);
});

it("does not fail a review that is done", () => {
  expect(failReview(doneRecords, "review-1", "timeout")).toBe(doneRecords);
});

it("fails only the pending reviews as interrupted", () => {
  const records = {
    ...pendingRecords,
    reviews: [...pendingRecords.reviews, buildReview({ id: "review-2" })],
  };

  const journal = failInterruptedReviews(new Map([["project-1", records]]));

  expect(journal.get("project-1").reviews).toMatchObject([
    { status: "failed", error: "interrupted" },
    { status: "done", error: null },
  ]);
});

it("creates one issue when a suggestion is accepted twice", () => {
  expect(acceptSuggestion(acceptedRecords, reference, actionContext).issues).toHaveLength(1);
});

it("keeps an accepted suggestion accepted when a dismissal follows", () => {
  const records = setSuggestionDecision(acceptedRecords, reference, "dismissed");

  expect(findSuggestion(records, reference).decision).toBe("accepted");
});

it("keeps the issues of a deleted review and clears their reviewId", () => {
  expect(deleteReview(acceptedRecords, "review-1")).toMatchObject({
    reviews: [],
    issues: [{ title: "Too little room at the bust", reviewId: null }],
  });
});

it("discards a pending review", () => {
  expect(discardUnfinishedReview(pendingRecords, "review-1").reviews).toEqual([]);
});

it("does not discard a review that completed first", () => {
  expect(discardUnfinishedReview(doneRecords, "review-1")).toBe(doneRecords);
});
