import type { ProjectRecords } from "@/domain/journal";
import { createI18n } from "@/i18n/createI18n";
import {
  buildAlteration,
  buildFitting,
  buildFittingChain,
  buildIssue,
  buildPhoto,
  buildProject,
  buildRecords,
  buildReview,
} from "@test/builders";

import { describeDeletion, describeDeletionConflict } from "../describeDeletion";

function listParagraphs(round: number, fields: Partial<ProjectRecords>): string[] {
  const records = buildRecords({ fittings: buildFittingChain(2), ...fields });
  return describeDeletion(createI18n("en").t, records, records.fittings[round - 1]).split("\n\n");
}

it("lists the deleted and the moved records when another round follows", () => {
  const paragraphs = listParagraphs(1, {
    photos: [buildPhoto(), buildPhoto({ id: "photo-2" })],
    reviews: [buildReview()],
    issues: [buildIssue()],
    alterations: [buildAlteration()],
  });
  expect(paragraphs).toEqual([
    "Deleted for good: its notes, 2 photos, 1 AI review.",
    "1 change stays and moves to before round 1.",
    "1 issue stays and moves to round 2.",
  ]);
});

it("lists what is rolled back when no round follows", () => {
  const paragraphs = listParagraphs(2, {
    project: buildProject({ wearableFittingId: "fitting-2" }),
    issues: [buildIssue({ status: "fixed" })],
    alterations: [
      buildAlteration({ revertedAtFittingId: "fitting-2" }),
      buildAlteration({ id: "alteration-2", fittingId: "fitting-2", issueId: "issue-1" }),
    ],
  });
  expect(paragraphs).toEqual([
    "Deleted for good: its notes, 1 change.",
    "1 change that you undid in this round counts again.",
    "1 earlier issue is open again.",
    "The project will have no wearable round.",
  ]);
});

describe("describeDeletionConflict for round 2 of 3", () => {
  function describeConflict(fittings) {
    const records = buildRecords({
      fittings,
      alterations: [buildAlteration({ fittingId: "fitting-2" })],
    });
    return describeDeletionConflict(createI18n("en").t, records, fittings[1]);
  }

  it("finds none in a single chain", () => {
    expect(describeConflict(buildFittingChain(3))).toBeNull();
  });

  it("names a round of another branch that the moved changes would reach", () => {
    const branch = buildFitting({ id: "fitting-4", round: 4, previousFittingId: "fitting-1" });

    expect(describeConflict([...buildFittingChain(3), branch])).toContain("round 4 was not");
  });

  it("names a round whose length limit the moved text would exceed", () => {
    const fittings = buildFittingChain(3).map((fitting) => ({
      ...fitting,
      patternChanges: "a".repeat(10_000),
    }));

    expect(describeConflict(fittings)).toContain("round 3, which has no room");
  });
});
