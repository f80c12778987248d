import type { z } from "zod";

import { alterationSchema, type Alteration } from "./schemas/alteration";
import { cardSchema, type Card } from "./schemas/card";
import { fittingSchema, type Fitting } from "./schemas/fitting";
import { issueSchema, type Issue } from "./schemas/issue";
import { photoSchema, type Photo } from "./schemas/photo";
import { projectSchema, type Project } from "./schemas/project";
import { reviewSchema, type Review } from "./schemas/review";

/** The version of the stored journal, the JSON export and the backup. */
export const FORMAT_VERSION = 1;

/** A project with every record that belongs to it. Each list is in creation order. */
export interface ProjectRecords {
  readonly project: Project;
  readonly fittings: readonly Fitting[];
  readonly photos: readonly Photo[];
  readonly issues: readonly Issue[];
  readonly alterations: readonly Alteration[];
  readonly reviews: readonly Review[];
  readonly cards: readonly Card[];
}

/** Records by project ID. Updates are immutable, so an untouched project keeps its identity. */
export type Journal = ReadonlyMap<string, ProjectRecords>;

/** The time and the ID source of a journal action, passed in to keep actions pure. */
export interface ActionContext {
  now: string;
  createId: () => string;
}

export interface RecordByEntityType {
  projects: Project;
  fittings: Fitting;
  photos: Photo;
  issues: Issue;
  alterations: Alteration;
  reviews: Review;
  cards: Card;
}
export type EntityType = keyof RecordByEntityType;
export type JournalRecord = RecordByEntityType[EntityType];

/** The journal as one list per entity type, the form in which it is stored and exported. */
export type JournalDocuments = { [Type in EntityType]: RecordByEntityType[Type][] };

export const RECORD_SCHEMAS: { [Type in EntityType]: z.ZodType<RecordByEntityType[Type]> } = {
  projects: projectSchema,
  fittings: fittingSchema,
  photos: photoSchema,
  issues: issueSchema,
  alterations: alterationSchema,
  reviews: reviewSchema,
  cards: cardSchema,
};

export const ENTITY_TYPES = Object.keys(RECORD_SCHEMAS) as EntityType[];

export function listRecords(
  records: ProjectRecords,
  entityType: EntityType
): readonly JournalRecord[] {
  return entityType === "projects" ? [records.project] : records[entityType];
}

export function listJournalPhotos(journal: Journal): Photo[] {
  return [...journal.values()].flatMap((records) => records.photos);
}

export function createJournal(projects: readonly ProjectRecords[]): Journal {
  return new Map(projects.map((records) => [records.project.id, records]));
}

export class MissingParentError extends Error {
  constructor(parentId: string) {
    super(`parent record ${parentId} does not exist`);
  }
}

/** Groups documents by project. Throws if a record has no parent or a project ID repeats. */
export function groupDocuments(documents: JournalDocuments): Journal {
  type Group = { project: Project } & Omit<JournalDocuments, "projects">;
  const groupsByProjectId = new Map<string, Group>();
  const groupsByFittingId = new Map<string, Group>();

  function getGroup(groups: Map<string, Group>, parentId: string): Group {
    const group = groups.get(parentId);
    if (!group) throw new MissingParentError(parentId);
    return group;
  }

  for (const project of documents.projects) {
    if (groupsByProjectId.has(project.id))
      throw new Error(`project id ${project.id} is not unique`);
    groupsByProjectId.set(project.id, {
      project,
      fittings: [],
      photos: [],
      issues: [],
      alterations: [],
      reviews: [],
      cards: [],
    });
  }
  for (const fitting of documents.fittings) {
    const group = getGroup(groupsByProjectId, fitting.projectId);
    group.fittings.push(fitting);
    groupsByFittingId.set(fitting.id, group);
  }
  for (const photo of documents.photos)
    getGroup(groupsByFittingId, photo.fittingId).photos.push(photo);
  for (const issue of documents.issues)
    getGroup(groupsByFittingId, issue.fittingId).issues.push(issue);
  for (const review of documents.reviews)
    getGroup(groupsByFittingId, review.fittingId).reviews.push(review);
  for (const alteration of documents.alterations)
    getGroup(groupsByProjectId, alteration.projectId).alterations.push(alteration);
  for (const card of documents.cards) getGroup(groupsByProjectId, card.projectId).cards.push(card);
  return groupsByProjectId;
}

/** Returns the projects of `journal` that are absent from, or different in, `otherJournal`. */
export function listDifferingProjects(journal: Journal, otherJournal: Journal): ProjectRecords[] {
  return [...journal.values()].filter(
    (records) => otherJournal.get(records.project.id) !== records
  );
}
