import type { components } from "@/services/api/schema.gen";

import type { Fitting } from "./schemas/fitting";
import type { Photo } from "./schemas/photo";
import type { Project } from "./schemas/project";

type FittingFields = components["schemas"]["FittingFields"];

export const MAX_REVIEW_PHOTO_COUNT = 4;

export const REVIEW_FIELD_NAMES = ["garment", "patternChanges", "notes"] as const;
export type ReviewFieldName = (typeof REVIEW_FIELD_NAMES)[number];

/** Builds the request from an explicit list of fields, so anything not listed stays on the phone. */
export function buildFittingFields(
  project: Project,
  fitting: Fitting,
  fieldNames: readonly ReviewFieldName[],
  photos: readonly Photo[]
): FittingFields {
  const fieldsByName: Record<ReviewFieldName, FittingFields> = {
    garment: { garmentType: project.garmentType, sizeCut: project.sizeCut },
    patternChanges: { patternChanges: fitting.patternChanges },
    notes: { notes: fitting.notes },
  };
  const labels: FittingFields = {
    round: fitting.round,
    photoDetails: photos.map((photo) => ({ viewAngle: photo.viewAngle ?? undefined })),
  };
  return fieldNames.reduce((fields, name) => ({ ...fields, ...fieldsByName[name] }), labels);
}
