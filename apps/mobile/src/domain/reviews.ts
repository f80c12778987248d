import { createIssue } from "./issues";
import type { ActionContext, Journal, ProjectRecords } from "./journal";
import { putProject } from "./projects";
import { filterByFitting, findById, patchById, removeById } from "./recordList";
import type { Review, ReviewContent, ReviewErrorCode, SuggestedIssue } from "./schemas/review";

export type ReviewRequestFields = Pick<
  Review,
  "id" | "fittingId" | "kind" | "compareFittingId" | "sentFields" | "sentPhotoIds"
>;

export interface SuggestionReference {
  reviewId: string;
  suggestionIndex: number;
}

export function addPendingReview(
  records: ProjectRecords,
  fields: ReviewRequestFields,
  { now }: ActionContext
): ProjectRecords {
  const review: Review = {
    ...fields,
    status: "pending",
    evidence: [],
    suggestedIssues: [],
    plans: [],
    fabricNotes: [],
    nextSteps: [],
    summary: null,
    error: null,
    createdAt: now,
  };
  return { ...records, reviews: [...records.reviews, review] };
}

export function completeReview(
  records: ProjectRecords,
  reviewId: string,
  content: ReviewContent
): ProjectRecords {
  return settlePendingReview(records, reviewId, {
    ...content,
    status: "done",
    summary: content.summary ?? null,
    suggestedIssues: content.suggestedIssues.map((suggestion) => ({
      ...suggestion,
      decision: "open",
    })),
  });
}

export function failReview(
  records: ProjectRecords,
  reviewId: string,
  error: ReviewErrorCode
): ProjectRecords {
  return settlePendingReview(records, reviewId, { status: "failed", error });
}

/** Fails every pending review. At launch, their requests have ended with the previous process. */
export function failInterruptedReviews(journal: Journal): Journal {
  return [...journal.values()]
    .filter((records) => records.reviews.some((review) => review.status === "pending"))
    .map((records) =>
      records.reviews.reduce(
        (result, review) => failReview(result, review.id, "interrupted"),
        records
      )
    )
    .reduce(putProject, journal);
}

/** Drops the outcome if the review was deleted or settled while its request was in flight. */
function settlePendingReview(
  records: ProjectRecords,
  reviewId: string,
  outcome: Partial<Review>
): ProjectRecords {
  if (findById(records.reviews, reviewId)?.status !== "pending") return records;
  return { ...records, reviews: patchById(records.reviews, reviewId, outcome) };
}

/** Deletes the review. The issues accepted from it stay on the fitting. */
export function deleteReview(records: ProjectRecords, reviewId: string): ProjectRecords {
  return {
    ...records,
    reviews: removeById(records.reviews, reviewId),
    issues: records.issues.map((issue) =>
      issue.reviewId === reviewId ? { ...issue, reviewId: null } : issue
    ),
  };
}

/** Deletes a pending or failed review. A result that arrived first has used quota, so it stays. */
export function discardUnfinishedReview(records: ProjectRecords, reviewId: string): ProjectRecords {
  const isDone = findById(records.reviews, reviewId)?.status === "done";
  return isDone ? records : deleteReview(records, reviewId);
}

/** Returns the fitting's latest completed review, ignoring comparisons. */
export function findLatestReview(records: ProjectRecords, fittingId: string): Review | undefined {
  return filterByFitting(records.reviews, fittingId)
    .filter((review) => review.kind === "review" && review.status === "done")
    .at(-1);
}

export function countSuggestions(review: Review, decision: SuggestedIssue["decision"]): number {
  return review.suggestedIssues.filter((suggestion) => suggestion.decision === decision).length;
}

export function findSuggestion(
  records: ProjectRecords,
  { reviewId, suggestionIndex }: SuggestionReference
): SuggestedIssue | undefined {
  return findById(records.reviews, reviewId)?.suggestedIssues[suggestionIndex];
}

/** An accepted suggestion stays accepted, because reopening it would allow a second issue. */
export function setSuggestionDecision(
  records: ProjectRecords,
  { reviewId, suggestionIndex }: SuggestionReference,
  decision: SuggestedIssue["decision"]
): ProjectRecords {
  const review = findById(records.reviews, reviewId);
  if (!review || review.suggestedIssues[suggestionIndex]?.decision === "accepted") return records;
  const suggestedIssues = review.suggestedIssues.map((suggestion, index) =>
    index === suggestionIndex ? { ...suggestion, decision } : suggestion
  );
  return { ...records, reviews: patchById(records.reviews, reviewId, { suggestedIssues }) };
}

/** Creates one open issue from an undecided suggestion. Repeating the call changes nothing. */
export function acceptSuggestion(
  records: ProjectRecords,
  reference: SuggestionReference,
  { now, createId }: ActionContext
): ProjectRecords {
  const review = findById(records.reviews, reference.reviewId);
  const suggestion = findSuggestion(records, reference);
  if (!review || suggestion?.decision !== "open") return records;
  const { title, area, description } = suggestion;
  const issue = createIssue(
    { id: createId(), fittingId: review.fittingId, reviewId: review.id, title, area, description },
    now
  );
  return setSuggestionDecision(
    { ...records, issues: [...records.issues, issue] },
    reference,
    "accepted"
  );
}
