import {
  ENTITY_TYPES,
  listRecords,
  type EntityType,
  type JournalDocuments,
  type JournalRecord,
  type ProjectRecords,
} from "./journal";
import { findById } from "./recordList";
import { listPhotoFileNames } from "./schemas/photo";

/** Returns a description of each broken rule among one project's records. */
export function listIntegrityErrors(records: ProjectRecords): string[] {
  return [
    ...listDuplicateIdErrors(records),
    ...listDanglingIdErrors(records),
    ...listChainErrors(records),
    ...listFixedIssueErrors(records),
  ];
}

/**
 * Describes the first record ID or photo file name that two projects share. Loading groups records
 * by fitting ID and deleting a photo deletes its files, so neither may be shared.
 */
export function findProjectCollision(projects: readonly ProjectRecords[]): string | undefined {
  return findDuplicate(
    projects.flatMap((records) => [
      ...ENTITY_TYPES.flatMap((entityType) =>
        describeIds(entityType, listRecords(records, entityType))
      ),
      ...new Set(listPhotoFileNames(records.photos).map((fileName) => `file name ${fileName}`)),
    ])
  );
}

/** Describes the first ID that repeats within its entity type. */
export function findDuplicateId(documents: JournalDocuments): string | undefined {
  return findDuplicate(
    ENTITY_TYPES.flatMap((entityType) => describeIds(entityType, documents[entityType]))
  );
}

function describeIds(entityType: EntityType, records: readonly JournalRecord[]): string[] {
  return records.map((record) => `${entityType} id ${record.id}`);
}

function findDuplicate(values: readonly string[]): string | undefined {
  const seenValues = new Set<string>();
  for (const value of values) {
    if (seenValues.has(value)) return value;
    seenValues.add(value);
  }
  return undefined;
}

function listDuplicateIdErrors(records: ProjectRecords): string[] {
  return ENTITY_TYPES.filter((entityType) => {
    const ids = listRecords(records, entityType).map((record) => record.id);
    return new Set(ids).size !== ids.length;
  }).map((entityType) => `${entityType} of project ${records.project.id} repeat an id`);
}

function listDanglingIdErrors(records: ProjectRecords): string[] {
  const { project, fittings, photos, issues, alterations, reviews, cards } = records;
  const markers = photos.flatMap((photo) => photo.markers);
  const errors: string[] = [];

  function checkIds(
    fieldName: string,
    ids: (string | null)[],
    targets: readonly { id: string }[]
  ): void {
    for (const id of ids) {
      if (id !== null && !findById(targets, id)) errors.push(`${fieldName} ${id} does not exist`);
    }
  }

  checkIds("project.wearableFittingId", [project.wearableFittingId], fittings);
  for (const fitting of fittings) {
    checkIds("fitting.projectId", [fitting.projectId], [project]);
    checkIds("fitting.previousFittingId", [fitting.previousFittingId], fittings);
    checkIds("fitting.fabricId", [fitting.fabricId], project.fabrics);
  }
  for (const photo of photos) {
    checkIds("photo.fittingId", [photo.fittingId], fittings);
  }
  for (const issue of issues) {
    const followUpFittingIds = issue.followUpResults.map((followUp) => followUp.fittingId);
    checkIds("issue.fittingId", [issue.fittingId], fittings);
    checkIds("issue.followUpResults.fittingId", followUpFittingIds, fittings);
    checkIds("issue.reviewId", [issue.reviewId], reviews);
    checkIds("issue.markerId", [issue.markerId], markers);
  }
  for (const alteration of alterations) {
    checkIds("alteration.projectId", [alteration.projectId], [project]);
    checkIds("alteration.fittingId", [alteration.fittingId], fittings);
    checkIds("alteration.revertedAtFittingId", [alteration.revertedAtFittingId], fittings);
    checkIds("alteration.issueId", [alteration.issueId], issues);
  }
  for (const review of reviews) {
    checkIds("review.fittingId", [review.fittingId], fittings);
    checkIds("review.compareFittingId", [review.compareFittingId], fittings);
    checkIds("review.sentPhotoIds", review.sentPhotoIds, photos);
  }
  for (const card of cards) {
    checkIds("card.projectId", [card.projectId], [project]);
    checkIds("card.fittingId", [card.fittingId], fittings);
    checkIds("card.issueIds", card.issueIds, issues);
    checkIds("card.alterationIds", card.alterationIds, alterations);
    checkIds("card.photoIds", card.photoIds, photos);
  }
  return errors;
}

/** A fitting follows only an earlier round, which rules out cycles. */
function listChainErrors({ fittings }: ProjectRecords): string[] {
  return fittings
    .filter(
      (fitting) => (findById(fittings, fitting.previousFittingId)?.round ?? 0) >= fitting.round
    )
    .map((fitting) => `fitting ${fitting.id} does not follow a round before ${fitting.round}`);
}

function listFixedIssueErrors({ issues, alterations }: ProjectRecords): string[] {
  const answeredIssueIds = new Set(
    alterations
      .filter((alteration) => alteration.revertedAtFittingId === null)
      .map((alteration) => alteration.issueId)
  );
  return issues
    .filter((issue) => issue.status === "fixed" && !answeredIssueIds.has(issue.id))
    .map((issue) => `fixed issue ${issue.id} has no unreverted alteration`);
}
