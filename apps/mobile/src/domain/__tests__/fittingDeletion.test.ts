import {
  buildAlteration,
  buildCard,
  buildFitting,
  buildFittingChain,
  buildIssue,
  buildPhoto,
  buildProject,
  buildRecords,
  buildReview,
} from "@test/builders";

import { listTriedAlterations } from "../alterationHistory";
import { deleteFitting } from "../fittingDeletion";
import type { ProjectRecords } from "../journal";

function deleteRoundOfThree(round: number, fields: Partial<ProjectRecords> = {}): ProjectRecords {
  const records = buildRecords({ fittings: buildFittingChain(3), ...fields });
  return deleteFitting(records, `fitting-${round}`);
}

describe("deleteFitting", () => {
  it("relinks every follower and renumbers no round", () => {
    const branch = buildFitting({ id: "fitting-4", round: 4, previousFittingId: "fitting-2" });
    const { fittings } = deleteRoundOfThree(2, { fittings: [...buildFittingChain(3), branch] });
    expect(fittings).toMatchObject([
      { round: 1, previousFittingId: null },
      { round: 3, previousFittingId: "fitting-1" },
      { round: 4, previousFittingId: "fitting-1" },
    ]);
  });

  it("deletes the round's photos, reviews and cards", () => {
    const fields = { photos: [buildPhoto()], reviews: [buildReview()], cards: [buildCard()] };
    expect(deleteRoundOfThree(1, fields)).toMatchObject({ photos: [], reviews: [], cards: [] });
  });

  it("deletes a comparison with the round and keeps the issue accepted from it", () => {
    const records = deleteRoundOfThree(1, {
      reviews: [buildReview({ fittingId: "fitting-3", compareFittingId: "fitting-1" })],
      issues: [buildIssue({ fittingId: "fitting-3", reviewId: "review-1" })],
    });
    expect(records).toMatchObject({ reviews: [], issues: [{ reviewId: null }] });
  });

  it.each([
    [2, null],
    [1, "fitting-2"],
  ])("of round %i sets a wearable round 2 to %s", (round, expectedId) => {
    const project = buildProject({ wearableFittingId: "fitting-2" });
    expect(deleteRoundOfThree(round, { project }).project.wearableFittingId).toBe(expectedId);
  });
});

describe("deleteFitting of a round that another follows", () => {
  it.each([
    [2, "fitting-1"],
    [1, null],
  ])("moves the alterations of round %i to %s", (round, expectedId) => {
    const alterations = [buildAlteration({ fittingId: `fitting-${round}` })];
    expect(deleteRoundOfThree(round, { alterations }).alterations).toMatchObject([
      { fittingId: expectedId },
    ]);
  });

  it("moves a reversal to the previous round", () => {
    const alterations = [buildAlteration({ fittingId: null, revertedAtFittingId: "fitting-2" })];
    expect(deleteRoundOfThree(2, { alterations }).alterations).toMatchObject([
      { revertedAtFittingId: "fitting-1" },
    ]);
  });

  it("does not restore an alteration that round 1 reverted", () => {
    const alterations = [buildAlteration({ fittingId: null, revertedAtFittingId: "fitting-1" })];
    expect(listTriedAlterations(deleteRoundOfThree(1, { alterations }), "fitting-2")).toEqual([]);
  });

  it("moves an unresolved issue to the next round without its marker", () => {
    const { issues } = deleteRoundOfThree(1, {
      photos: [buildPhoto({ markers: [{ id: "marker-1", n: 1, x: 0, y: 0, label: "" }] })],
      issues: [buildIssue({ markerId: "marker-1" })],
    });
    expect(issues).toMatchObject([{ fittingId: "fitting-2", markerId: null }]);
  });

  it("keeps an issue that a later round solved", () => {
    const followUpResults = [{ fittingId: "fitting-3", result: "resolved" as const }];
    const { issues } = deleteRoundOfThree(1, {
      issues: [buildIssue({ status: "fixed", followUpResults })],
      alterations: [buildAlteration({ issueId: "issue-1" })],
    });
    expect(issues).toMatchObject([{ fittingId: "fitting-2", status: "fixed", followUpResults }]);
  });

  it("deletes an issue closed in that round and keeps its alteration", () => {
    const records = deleteRoundOfThree(1, {
      issues: [buildIssue({ status: "fixed" })],
      alterations: [buildAlteration({ issueId: "issue-1" })],
    });
    expect(records).toMatchObject({ issues: [], alterations: [{ issueId: null }] });
  });
});

describe("deleteFitting of a round that none follows", () => {
  it("deletes its issues and alterations", () => {
    const records = deleteRoundOfThree(3, {
      issues: [buildIssue({ fittingId: "fitting-3" })],
      alterations: [buildAlteration({ fittingId: "fitting-3" })],
    });
    expect(records).toMatchObject({ issues: [], alterations: [] });
  });

  it("restores an alteration that it reverted", () => {
    const alterations = [buildAlteration({ revertedAtFittingId: "fitting-3" })];
    expect(deleteRoundOfThree(3, { alterations }).alterations).toEqual([buildAlteration()]);
  });

  it("reopens an issue that it solved", () => {
    const followUpResults = [{ fittingId: "fitting-3", result: "resolved" as const }];
    const { issues } = deleteRoundOfThree(3, {
      issues: [buildIssue({ status: "fixed", followUpResults })],
      alterations: [buildAlteration({ issueId: "issue-1" })],
    });
    expect(issues).toMatchObject([{ status: "confirmed", followUpResults: [] }]);
  });
});
