import type { components } from "@/services/api/schema.gen";

import type { Language } from "./fields";
import type { ProjectRecords } from "./journal";
import { filterByFitting, findById } from "./recordList";
import {
  buildFieldGroups,
  listPhotoDetails,
  REVIEW_FIELD_NAMES,
  type FieldGroups,
  type FittingFields,
  type FormatAlteration,
  type ReviewFieldName,
} from "./reviewFields";
import type { Fitting } from "./schemas/fitting";
import type { Marker, Photo } from "./schemas/photo";
import type { MeasurementUnit } from "./schemas/project";
import type { Review } from "./schemas/review";

/** The limit per round, so a comparison can hold twice as many. */
export const MAX_REVIEW_PHOTO_COUNT = 4;

const OPT_IN_FIELD_NAMES: readonly ReviewFieldName[] = ["measurements", "notes"];

export interface ReviewTarget {
  records: ProjectRecords;
  fitting: Fitting;
  /** The earlier round of a comparison. */
  compareFitting?: Fitting;
}

/** In a comparison, fieldNames applies to both rounds. */
export interface ReviewSelection {
  fieldNames: readonly ReviewFieldName[];
  photoIds: readonly string[];
}

export interface ReviewOptions {
  language: Language;
  unit: MeasurementUnit;
  formatAlteration: FormatAlteration;
}

/** A detail that has content, with what it adds to the request for each round, earliest first. */
export interface FieldOption {
  name: ReviewFieldName;
  isSelected: boolean;
  values: { round: number; fields: FittingFields }[];
}

export interface ReviewDraft {
  request: components["schemas"]["ReviewRequest"];
  /** The selected photos, each with only the markers to draw on its uploaded copy. */
  photos: Photo[];
  comparePhotos: Photo[];
  fieldOptions: FieldOption[];
  sentFields: ReviewFieldName[];
  sentPhotoIds: string[];
}

interface RoundDraft {
  round: number;
  fieldGroups: FieldGroups;
  fields: FittingFields;
  photos: Photo[];
}

/** Returns the target's rounds, earliest first. */
export function listTargetFittings({ fitting, compareFitting }: ReviewTarget): Fitting[] {
  return compareFitting ? [compareFitting, fitting] : [fitting];
}

export function createDefaultSelection(target: ReviewTarget): ReviewSelection {
  const photos = listTargetFittings(target).flatMap((fitting) =>
    filterByFitting(target.records.photos, fitting.id)
      .filter((photo) => photo.faceHidden)
      .slice(0, MAX_REVIEW_PHOTO_COUNT)
  );
  return {
    fieldNames: REVIEW_FIELD_NAMES.filter((name) => !OPT_IN_FIELD_NAMES.includes(name)),
    photoIds: photos.map((photo) => photo.id),
  };
}

/** Adds each photo whose face was hidden since previousPhotos, if its round has room for it. */
export function selectNewlyMaskedPhotos(
  selection: ReviewSelection,
  previousPhotos: readonly Photo[],
  photos: readonly Photo[]
): ReviewSelection {
  const photoIds = new Set(selection.photoIds);
  for (const photo of photos) {
    const isNewlyMasked =
      photo.faceHidden && findById(previousPhotos, photo.id)?.faceHidden === false;
    const selectedCount = filterByFitting(photos, photo.fittingId).filter(({ id }) =>
      photoIds.has(id)
    ).length;
    if (isNewlyMasked && selectedCount < MAX_REVIEW_PHOTO_COUNT) photoIds.add(photo.id);
  }
  return { ...selection, photoIds: [...photoIds] };
}

export function getSentSelection(review: Review): ReviewSelection {
  return {
    fieldNames: REVIEW_FIELD_NAMES.filter((name) => review.sentFields.includes(name)),
    photoIds: review.sentPhotoIds,
  };
}

export function listSelectedMarkers(photo: Photo, selection: ReviewSelection): Marker[] {
  return selection.fieldNames.includes("markers") ? photo.markers : [];
}

/** Builds the request and the options that describe it from the same field groups. */
export function buildReviewDraft(
  { records, fitting, compareFitting }: ReviewTarget,
  selection: ReviewSelection,
  { language, unit, formatAlteration }: ReviewOptions
): ReviewDraft {
  const roundDraft = buildRoundDraft(records, fitting, selection, formatAlteration);
  const compareDraft =
    compareFitting && buildRoundDraft(records, compareFitting, selection, formatAlteration);
  const roundDrafts = compareDraft ? [compareDraft, roundDraft] : [roundDraft];
  const fieldOptions = listFieldOptions(roundDrafts, selection);
  return {
    request: {
      kind: compareDraft ? "compare" : "review",
      fields: roundDraft.fields,
      compareFields: compareDraft?.fields,
      language,
      unit,
    },
    photos: roundDraft.photos,
    comparePhotos: compareDraft?.photos ?? [],
    fieldOptions,
    sentFields: fieldOptions.filter((option) => option.isSelected).map((option) => option.name),
    sentPhotoIds: roundDrafts.flatMap((draft) => draft.photos).map((photo) => photo.id),
  };
}

function buildRoundDraft(
  records: ProjectRecords,
  fitting: Fitting,
  selection: ReviewSelection,
  formatAlteration: FormatAlteration
): RoundDraft {
  const selectedPhotos = filterByFitting(records.photos, fitting.id).filter((photo) =>
    selection.photoIds.includes(photo.id)
  );
  const fieldGroups = buildFieldGroups(records, fitting, selectedPhotos, formatAlteration);
  const photos = selectedPhotos.map((photo) => ({
    ...photo,
    markers: listSelectedMarkers(photo, selection),
  }));
  const fields = selection.fieldNames.reduce<FittingFields>(
    (result, name) => ({ ...result, ...fieldGroups[name] }),
    { round: fitting.round, photoDetails: listPhotoDetails(photos) }
  );
  return { round: fitting.round, fieldGroups, fields, photos };
}

function listFieldOptions(
  roundDrafts: readonly RoundDraft[],
  selection: ReviewSelection
): FieldOption[] {
  return REVIEW_FIELD_NAMES.map((name) => ({
    name,
    isSelected: selection.fieldNames.includes(name),
    values: roundDrafts.map(({ round, fieldGroups }) => ({ round, fields: fieldGroups[name] })),
  })).filter(({ values }) => values.some(({ fields }) => Object.keys(fields).length > 0));
}
