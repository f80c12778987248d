import type { ProjectRecords } from "@/domain/journal";

import {
  buildAlteration,
  buildCard,
  buildFabric,
  buildFitting,
  buildIssue,
  buildPhoto,
  buildProject,
  buildReview,
} from "./builders";

/** Builds "project-<number>" with every entity type. No two numbers share an ID or a file name. */
export function buildFullProject(number: number, text = "胸省太高 🧵"): ProjectRecords {
  const projectId = `project-${number}`;
  const fittingId = `fitting-${number}`;
  const photoId = `photo-${number}`;
  const issueId = `issue-${number}`;
  const reviewId = `review-${number}`;
  const markerId = `marker-${number}`;
  const alterationId = `alteration-${number}`;
  return {
    project: buildProject({
      id: projectId,
      name: `Project ${number}`,
      notes: text,
      fabrics: [buildFabric()],
      measurements: [{ id: "measurement-1", label: "bustGirth", value: 39.5, unit: "in" }],
      wearableFittingId: fittingId,
    }),
    fittings: [buildFitting({ id: fittingId, projectId, fabricId: "fabric-1", notes: text })],
    photos: [
      buildPhoto({
        id: photoId,
        fittingId,
        originalFileUri: `${photoId}-original.jpg`,
        originalCrop: { x: 0, y: 0.1, w: 1, h: 0.9, quarterTurns: 1 },
        faceHidden: true,
        masks: [{ x: 0.4, y: 0, w: 0.2, h: 0.2, style: "solid" }],
        markers: [{ id: markerId, n: 1, x: 0.5, y: 0.5, label: "Drag lines" }],
      }),
    ],
    issues: [buildIssue({ id: issueId, fittingId, reviewId, markerId, status: "fixed" })],
    alterations: [
      buildAlteration({ id: alterationId, projectId, fittingId, issueId, amount: 1.5 }),
    ],
    reviews: [
      buildReview({
        id: reviewId,
        fittingId,
        sentPhotoIds: [photoId],
        evidence: [text],
        suggestedIssues: [
          {
            title: "Drag lines",
            area: "bust",
            description: "",
            confidence: "high",
            decision: "accepted",
          },
        ],
      }),
    ],
    cards: [
      buildCard({
        id: `card-${number}`,
        projectId,
        fittingId,
        issueIds: [issueId],
        alterationIds: [alterationId],
        photoIds: [photoId],
      }),
    ],
  };
}

export function buildFullProjects(count: number, text?: string): ProjectRecords[] {
  return Array.from({ length: count }, (_, index) => buildFullProject(index + 1, text));
}
