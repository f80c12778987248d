import fc from "fast-check";

import { deleteAlteration, listReversalFittings, saveAlteration } from "@/domain/alterations";
import { findLatestFitting } from "@/domain/fittingChain";
import { deleteFitting } from "@/domain/fittingDeletion";
import { saveFitting, setWearableFitting } from "@/domain/fittings";
import {
  listResolutionCandidates,
  recordFollowUpResult,
  resolveIssueWithAlteration,
} from "@/domain/followUpResults";
import { saveIssue } from "@/domain/issueEditing";
import { listChainIssues, listEarlierIssues } from "@/domain/issueHistory";
import { deleteIssues } from "@/domain/issues";
import type { ProjectRecords } from "@/domain/journal";
import { deletePhotos, savePhotos } from "@/domain/photos";
import { acceptSuggestion, addPendingReview, completeReview, deleteReview } from "@/domain/reviews";
import { fittingDetailsSchema, type Fitting } from "@/domain/schemas/fitting";
import { followUpResultSchema, issueStatusSchema } from "@/domain/schemas/issue";

import {
  actionContext,
  buildAlteration,
  buildCard,
  buildFitting,
  buildFittingChain,
  buildIssue,
  buildPhoto,
  buildRecords,
} from "./builders";

/** Selects an item by the step's next random number. Returns undefined for an empty list. */
type PickItem = <Item>(items: readonly Item[]) => Item;
/** What a user can do while looking at `fitting`. */
type JournalAction = (
  records: ProjectRecords,
  fitting: Fitting,
  pickItem: PickItem
) => ProjectRecords;

const { createId } = actionContext;

function listIds(items: readonly { id: string }[]): string[] {
  return items.map(({ id }) => id);
}

function putFitting(records: ProjectRecords, id: string, previousFittingId: string | null) {
  return saveFitting(
    records,
    id,
    fittingDetailsSchema.parse(buildFitting({ previousFittingId })),
    actionContext
  );
}

/** Actions after which every round still follows the one before it. */
export const LINEAR_ACTIONS: Record<string, JournalAction> = {
  addFollowUp: (records) =>
    putFitting(records, createId(), findLatestFitting(records.fittings)!.id),
  deleteFitting: (records, { id }) => deleteFitting(records, id),
  markWearable: (records, { id }) => setWearableFitting(records, id),
  addPhoto(records, { id: fittingId }) {
    const markers = [{ id: createId(), n: 1, x: 0, y: 0, label: "" }];
    return savePhotos(records, [buildPhoto({ id: createId(), fittingId, markers })]);
  },
  deletePhoto: (records, _fitting, pickItem) =>
    deletePhotos(records, [pickItem(listIds(records.photos))]),
  addIssue(records, { id: fittingId }, pickItem) {
    const markerId = pickItem(listIds(records.photos.flatMap((photo) => photo.markers))) ?? null;
    const issue = buildIssue({ id: createId(), fittingId, markerId });
    return saveIssue(records, { ...issue, alterations: [] }, actionContext);
  },
  editIssue(records, { id: fittingId }, pickItem) {
    const issue = pickItem(listChainIssues(records, fittingId));
    if (!issue) return records;
    const saved = records.alterations.filter(({ issueId }) => issueId === issue.id);
    const alterations = pickItem([
      [...saved, buildAlteration({ id: createId(), fittingId })],
      saved.slice(1),
    ]);
    const status = pickItem(issueStatusSchema.options);
    return saveIssue(records, { ...issue, fittingId, status, alterations }, actionContext);
  },
  checkIssue(records, fitting, pickItem) {
    const issueId = pickItem(listIds(listEarlierIssues(records, fitting)));
    const result = pickItem([null, ...followUpResultSchema.options]);
    return recordFollowUpResult(records, { issueId, fittingId: fitting.id }, result);
  },
  resolveIssue(records, fitting, pickItem) {
    const issueId = pickItem(listIds(listEarlierIssues(records, fitting)));
    const alterationId = pickItem(listIds(listResolutionCandidates(records, fitting.id)));
    if (!issueId || !alterationId) return records;
    return resolveIssueWithAlteration(records, { issueId, fittingId: fitting.id }, alterationId);
  },
  deleteIssue: (records, _fitting, pickItem) =>
    deleteIssues(records, [pickItem(listIds(records.issues))]),
  addAlteration: (records, { id }, pickItem) =>
    saveAlteration(
      records,
      buildAlteration({ id: createId(), fittingId: pickItem([null, id]) }),
      actionContext
    ),
  revertAlteration(records, _fitting, pickItem) {
    const alteration = pickItem(records.alterations);
    if (!alteration) return records;
    const { id } = pickItem(listReversalFittings(records.fittings, alteration.fittingId));
    return saveAlteration(records, { ...alteration, revertedAtFittingId: id }, actionContext);
  },
  deleteAlteration: (records, _fitting, pickItem) =>
    deleteAlteration(records, pickItem(listIds(records.alterations))),
  acceptComparison(records, { id: fittingId, previousFittingId: compareFittingId }) {
    const id = createId();
    const sentPhotoIds = listIds(records.photos);
    const pendingRecords = addPendingReview(
      records,
      { id, fittingId, kind: "compare", compareFittingId, sentFields: [], sentPhotoIds },
      actionContext
    );
    const completedRecords = completeReview(pendingRecords, id, {
      evidence: [],
      plans: [],
      fabricNotes: [],
      nextSteps: [],
      suggestedIssues: [{ title: "Gaping", area: "", description: "", confidence: "low" }],
    });
    return acceptSuggestion(completedRecords, { reviewId: id, suggestionIndex: 0 }, actionContext);
  },
  deleteReview: (records, _fitting, pickItem) =>
    deleteReview(records, pickItem(listIds(records.reviews))),
  addCard(records, { id: fittingId }) {
    const card = buildCard({
      id: createId(),
      fittingId,
      issueIds: listIds(records.issues),
      alterationIds: listIds(records.alterations),
      photoIds: listIds(records.photos),
    });
    return { ...records, cards: [...records.cards, card] };
  },
};

export const ALL_ACTIONS: Record<string, JournalAction> = {
  ...LINEAR_ACTIONS,
  addBranch: (records, { id }, pickItem) => putFitting(records, createId(), pickItem([id, null])),
  relinkFitting(records, { id, round }, pickItem) {
    const earlierIds = listIds(records.fittings.filter((fitting) => fitting.round < round));
    return putFitting(records, id, pickItem([null, ...earlierIds]));
  },
};

interface JournalStep {
  actionName: string;
  randomNumbers: number[];
}

export function createStepsArbitrary(
  actions: Record<string, JournalAction>
): fc.Arbitrary<JournalStep[]> {
  const step = fc.record({
    actionName: fc.constantFrom(...Object.keys(actions)),
    randomNumbers: fc.array(fc.nat(59), { minLength: 4, maxLength: 4 }),
  });
  return fc.array(step, { maxLength: 60, size: "max" });
}

/** Applies the steps to a project of three rounds and returns the records before and after each. */
export function applySteps(steps: readonly JournalStep[]): ProjectRecords[] {
  const states = [buildRecords({ fittings: buildFittingChain(3) })];
  for (const { actionName, randomNumbers } of steps) {
    const remainingNumbers = [...randomNumbers];
    const pickItem: PickItem = (items) => items[remainingNumbers.pop()! % items.length];
    const records = states.at(-1)!;
    const fitting = pickItem(records.fittings);
    states.push(
      fitting
        ? ALL_ACTIONS[actionName](records, fitting, pickItem)
        : putFitting(records, createId(), null)
    );
  }
  return states;
}
