import { v5 as createNamedUuid } from "uuid";

import type { ProjectRecords } from "@/domain/journal";
import { BODY_AREAS, GARMENT_TYPES } from "@/domain/vocabulary";
import {
  buildAlteration,
  buildFabric,
  buildFitting,
  buildIssue,
  buildPhoto,
  buildProject,
  buildRecords,
  buildReview,
} from "@test/builders";

export const JOURNAL_PROJECT_COUNTS = { usual: 100, large: 1000 };

const ROUNDS = [1, 2, 3, 4];
const VIEW_ANGLES = ["front", "side", "back"] as const;
const SENTENCE = "Diagonal folds run from the bust point to the side seam. 前腰缝比后腰缝高。";

/** Each project has 4 fittings, and each fitting 3 photos, 3 issues, 3 alterations and a review. */
export function generateJournal(projectCount: number): ProjectRecords[] {
  return Array.from({ length: projectCount }, (_, index) => generateProject(index));
}

function generateProject(index: number): ProjectRecords {
  const createId = (...path: (string | number)[]): string =>
    createNamedUuid([index, ...path].join("/"), createNamedUuid.URL);
  const projectId = createId("project");
  const garmentType = GARMENT_TYPES[index % GARMENT_TYPES.length];
  const views = ROUNDS.flatMap((round) =>
    VIEW_ANGLES.map((viewAngle) => ({ round, viewAngle, fittingId: createId("fitting", round) }))
  );

  return buildRecords({
    project: buildProject({
      id: projectId,
      name: `Pattern ${index + 1}`,
      garmentType,
      fabrics: [buildFabric()],
      notes: SENTENCE.repeat(index % 5),
      updatedAt: new Date(Date.UTC(2026, 11, 31, -index)).toISOString(),
    }),
    fittings: ROUNDS.map((round) =>
      buildFitting({
        id: createId("fitting", round),
        projectId,
        round,
        previousFittingId: round === 1 ? null : createId("fitting", round - 1),
        patternChanges: SENTENCE.repeat(round % 3),
        notes: SENTENCE.repeat(round),
      })
    ),
    photos: views.map(({ round, viewAngle, fittingId }) =>
      buildPhoto({
        id: createId("photo", round, viewAngle),
        fittingId,
        viewAngle,
        width: 120,
        height: 160,
      })
    ),
    issues: views.map(({ round, viewAngle, fittingId }, viewIndex) =>
      buildIssue({
        id: createId("issue", round, viewAngle),
        fittingId,
        area: BODY_AREAS[viewIndex],
        description: SENTENCE,
        status: round < ROUNDS.length ? "fixed" : "open",
      })
    ),
    alterations: views.map(({ round, viewAngle, fittingId }, viewIndex) =>
      buildAlteration({
        id: createId("alteration", round, viewAngle),
        projectId,
        fittingId,
        issueId: createId("issue", round, viewAngle),
        area: BODY_AREAS[viewIndex],
        direction: "add",
        amount: round / 2,
      })
    ),
    reviews: ROUNDS.map((round) =>
      buildReview({
        id: createId("review", round),
        fittingId: createId("fitting", round),
        evidence: Array<string>(6).fill(SENTENCE.repeat(2)),
        plans: Array<string>(4).fill(SENTENCE.repeat(3)),
        fabricNotes: [SENTENCE.repeat(2)],
        nextSteps: Array<string>(3).fill(SENTENCE),
        suggestedIssues: VIEW_ANGLES.map((viewAngle) => ({
          title: `Folds in the ${viewAngle} view`,
          area: "bust",
          description: SENTENCE.repeat(3),
          confidence: "med",
          decision: "open",
        })),
      })
    ),
  });
}
