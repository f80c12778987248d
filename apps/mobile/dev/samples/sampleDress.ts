import type { ProjectRecords } from "@/domain/journal";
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

import { getPastDate, getPastTimestamp } from "./sampleDates";

/** A finished project: three rounds with photos, markers, a review, issues and alterations. */
export function createSampleDress(): ProjectRecords {
  return buildRecords({
    project: buildProject({
      patternSource: "Self-drafted",
      sizeCut: "14–16",
      fabrics: [
        buildFabric({ id: "linen", fiber: "Linen", weight: "185 g/m²", stretchPct: 0 }),
        buildFabric({ id: "muslin", name: "Unbleached muslin", fiber: "Cotton" }),
      ],
      measurements: [
        { id: "high-bust", label: "highBust", value: 36, unit: "in" },
        { id: "bust", label: "bustGirth", value: 39.5, unit: "in" },
        { id: "waist", label: "waistGirth", value: 31, unit: "in" },
        { id: "hip", label: "hipGirth", value: 42.25, unit: "in" },
      ],
      notes: "For summer. Wash the linen twice before cutting.",
      finalFitNotes: "Comfortable sitting and reaching. Would take a firmer fabric well.",
      cuttingNotes: "Cut the front on a single layer. Keep 1″ side seam allowances.",
      wearableFittingId: "fitting-3",
      updatedAt: getPastTimestamp(0),
    }),
    fittings: [
      buildFitting({
        date: getPastDate(10),
        rating: 2,
        fabricId: "muslin",
        notes: "Tight across the front, and the waist rides up.",
      }),
      buildFitting({
        id: "fitting-2",
        round: 2,
        previousFittingId: "fitting-1",
        date: getPastDate(4),
        rating: 3,
        fabricId: "muslin",
        patternChanges: "Traced a new front and trued the side seam",
        notes: "Pulls when I reach forward. The back hangs well now.",
      }),
      buildFitting({
        id: "fitting-3",
        round: 3,
        previousFittingId: "fitting-2",
        date: getPastDate(0),
        rating: 5,
        fabricId: "linen",
        patternChanges: "Traced a new facing and trued the armhole seam",
        notes: "Sits well when standing. I can reach forward now.",
      }),
    ],
    photos: [
      buildPhoto({
        viewAngle: "front",
        faceHidden: true,
        markers: [{ id: "marker-bust", n: 1, x: 0.64, y: 0.5, label: "Drag lines below the bust" }],
      }),
      buildPhoto({
        id: "photo-2",
        fittingId: "fitting-2",
        viewAngle: "front",
        faceHidden: true,
        markers: [
          { id: "marker-folds", n: 1, x: 0.64, y: 0.5, label: "Softer folds" },
          { id: "marker-armhole", n: 2, x: 0.31, y: 0.34, label: "Armhole gapes" },
        ],
      }),
      buildPhoto({ id: "photo-3", fittingId: "fitting-2", viewAngle: "detail", faceHidden: true }),
      buildPhoto({ id: "photo-4", fittingId: "fitting-2", viewAngle: "side" }),
      buildPhoto({ id: "photo-5", fittingId: "fitting-3", viewAngle: "front", faceHidden: true }),
    ],
    issues: [
      buildIssue({
        status: "fixed",
        priority: "high",
        markerId: "marker-bust",
        reviewId: "review-1",
        description: "Folds point at the bust on both sides.",
        followUpResults: [
          { fittingId: "fitting-2", result: "improved" },
          { fittingId: "fitting-3", result: "resolved" },
        ],
      }),
      buildIssue({
        id: "issue-2",
        title: "Fabric pools at the back waist",
        area: "back",
        status: "fixed",
        followUpResults: [{ fittingId: "fitting-2", result: "resolved" }],
      }),
      buildIssue({
        id: "issue-3",
        fittingId: "fitting-2",
        title: "Armhole gapes at the front",
        area: "armhole",
        markerId: "marker-armhole",
      }),
    ],
    alterations: [
      buildAlteration({
        issueId: "issue-1",
        direction: "add",
        amount: 0.625,
        amountUnit: "in",
        amountBasis: "perSide",
      }),
      buildAlteration({
        id: "alteration-2",
        issueId: "issue-2",
        description: "Back bodice length",
        area: "back",
        direction: "remove",
        amount: 0.5,
        amountUnit: "in",
      }),
      buildAlteration({
        id: "alteration-3",
        fittingId: "fitting-2",
        issueId: "issue-1",
        direction: "add",
        amount: 0.25,
        amountUnit: "in",
        amountBasis: "perSide",
      }),
      buildAlteration({
        id: "alteration-4",
        fittingId: "fitting-2",
        description: "Bust dart",
        direction: "lower",
        amount: 0.375,
        amountUnit: "in",
      }),
      buildAlteration({
        id: "alteration-5",
        fittingId: "fitting-2",
        description: "Back bodice length",
        area: "back",
        direction: "add",
        amount: 0.125,
        amountUnit: "in",
      }),
    ],
    reviews: [
      buildReview({
        sentFields: ["garment"],
        sentPhotoIds: ["photo-1"],
        evidence: [
          "This is a sample review.",
          "Diagonal folds run from the bust point to the side seam, near marker 1.",
        ],
        suggestedIssues: [
          {
            title: "Drag lines below the bust",
            area: "bust",
            description: "Folds point at the bust on both sides.",
            confidence: "high",
            decision: "accepted",
          },
          {
            title: "Front neckline stands away",
            area: "neck",
            description: "The edge lifts near the centre front.",
            confidence: "low",
            decision: "open",
          },
        ],
        plans: ["Slash the muslin over the bust point and measure how far it opens."],
        fabricNotes: ["Linen relaxes with wear, so do not overfit."],
        nextSteps: ["Check that the waist seam is level from the side."],
        createdAt: getPastTimestamp(10),
      }),
    ],
  });
}
