import { createIssue } from "@/domain/issues";
import type { ActionContext, ProjectRecords } from "@/domain/journal";
import { createProjectRecords } from "@/domain/projects";
import type { Alteration } from "@/domain/schemas/alteration";
import type { Card } from "@/domain/schemas/card";
import type { Fitting } from "@/domain/schemas/fitting";
import type { Issue } from "@/domain/schemas/issue";
import type { Photo } from "@/domain/schemas/photo";
import type { Fabric, Project } from "@/domain/schemas/project";
import type { Review } from "@/domain/schemas/review";

// By default every record belongs to "project-1" and "fitting-1".

export const NOW = "2027-01-08T10:00:00.000Z";

let idCount = 0;

export const actionContext: ActionContext = { now: NOW, createId: () => `generated-${++idCount}` };

export function buildProject(fields: Partial<Project> = {}): Project {
  return createProjectRecords(
    { id: "project-1", name: "Linen shift dress", garmentType: "dress", ...fields },
    NOW
  ).project;
}

export function buildRecords(fields: Partial<ProjectRecords> = {}): ProjectRecords {
  return { ...createProjectRecords(buildProject(), NOW), ...fields };
}

export function buildFabric(fields: Partial<Fabric> = {}): Fabric {
  return {
    id: "fabric-1",
    name: "Washed linen",
    fiber: "",
    weight: "",
    stretchPct: null,
    isPrivate: false,
    ...fields,
  };
}

export function buildFitting(fields: Partial<Fitting> = {}): Fitting {
  return {
    id: "fitting-1",
    projectId: "project-1",
    round: 1,
    previousFittingId: null,
    date: "2027-01-04",
    fabricId: null,
    patternChanges: "",
    notes: "",
    rating: null,
    createdAt: NOW,
    ...fields,
  };
}

/** Builds "fitting-1" to "fitting-<count>", each following the one before. */
export function buildFittingChain(count: number): Fitting[] {
  return Array.from({ length: count }, (_, index) =>
    buildFitting({
      id: `fitting-${index + 1}`,
      round: index + 1,
      previousFittingId: index === 0 ? null : `fitting-${index}`,
    })
  );
}

export function buildPhoto({ id = "photo-1", ...fields }: Partial<Photo> = {}): Photo {
  return {
    id,
    fittingId: "fitting-1",
    fileUri: `${id}.jpg`,
    thumbnailUri: `${id}-thumbnail.jpg`,
    originalFileUri: null,
    originalCrop: null,
    width: 900,
    height: 1200,
    viewAngle: null,
    faceHidden: false,
    masks: [],
    markers: [],
    createdAt: NOW,
    ...fields,
  };
}

export function buildIssue(fields: Partial<Issue> = {}): Issue {
  return createIssue(
    {
      id: "issue-1",
      fittingId: "fitting-1",
      title: "Drag lines below the bust",
      area: "bust",
      ...fields,
    },
    NOW
  );
}

export function buildAlteration(fields: Partial<Alteration> = {}): Alteration {
  return {
    id: "alteration-1",
    projectId: "project-1",
    fittingId: "fitting-1",
    issueId: null,
    description: "Full bust adjustment",
    area: "bust",
    direction: null,
    amount: null,
    amountUnit: "cm",
    isApproximate: false,
    amountBasis: null,
    bodySide: null,
    revertedAtFittingId: null,
    createdAt: NOW,
    ...fields,
  };
}

/** Builds "alteration-1" onwards. Each is "add 1 cm" unless its fields override that. */
export function buildAlterations(fieldsList: Partial<Alteration>[]): Alteration[] {
  return fieldsList.map((fields, index) =>
    buildAlteration({ id: `alteration-${index + 1}`, direction: "add", amount: 1, ...fields })
  );
}

export function buildReview(fields: Partial<Review> = {}): Review {
  return {
    id: "review-1",
    fittingId: "fitting-1",
    kind: "review",
    compareFittingId: null,
    sentFields: [],
    sentPhotoIds: [],
    status: "done",
    evidence: [],
    suggestedIssues: [],
    plans: [],
    fabricNotes: [],
    nextSteps: [],
    summary: null,
    error: null,
    createdAt: NOW,
    ...fields,
  };
}

export function buildCard(fields: Partial<Card> = {}): Card {
  return {
    id: "card-1",
    projectId: "project-1",
    fittingId: "fitting-1",
    language: "en",
    audience: "teacher",
    amountDisplay: "asEntered",
    issueIds: [],
    alterationIds: [],
    includePatternNotes: false,
    photoIds: [],
    hideFabric: false,
    hidePrivate: true,
    createdAt: NOW,
    ...fields,
  };
}
