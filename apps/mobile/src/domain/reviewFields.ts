import type { components } from "@/services/api/schema.gen";

import { listTriedAlterations } from "./alterationHistory";
import { listFittingChain } from "./fittingChain";
import { findFollowUpResult, listIssuesOpenAtFitting } from "./issueHistory";
import type { ProjectRecords } from "./journal";
import { filterByFitting, findById } from "./recordList";
import type { Alteration } from "./schemas/alteration";
import type { Fitting } from "./schemas/fitting";
import type { Photo } from "./schemas/photo";
import type { Project } from "./schemas/project";

type ApiSchemas = components["schemas"];
export type FittingFields = ApiSchemas["FittingFields"];
export type FormatAlteration = (alteration: Alteration) => string;

/** The details that the user can select, in display order. */
export const REVIEW_FIELD_NAMES = [
  "garment",
  "patternSource",
  "fabrics",
  "patternChanges",
  "markers",
  "issues",
  "history",
  "measurements",
  "notes",
] as const;
export type ReviewFieldName = (typeof REVIEW_FIELD_NAMES)[number];

/** What each detail adds to a request. A detail without content is an empty object. */
export type FieldGroups = Record<ReviewFieldName, FittingFields>;

/** Copies each value by name, so a property that is not listed here never leaves the phone. */
export function buildFieldGroups(
  records: ProjectRecords,
  fitting: Fitting,
  selectedPhotos: readonly Photo[],
  formatAlteration: FormatAlteration
): FieldGroups {
  const { project } = records;
  const hasMarkers = selectedPhotos.some((photo) => photo.markers.length > 0);
  return {
    garment: omitEmptyValues({ garmentType: project.garmentType, sizeCut: project.sizeCut }),
    patternSource: omitEmptyValues({ patternSource: project.patternSource }),
    fabrics: omitEmptyValues({ fabrics: listFabricDetails(project, fitting) }),
    patternChanges: omitEmptyValues({ patternChanges: fitting.patternChanges.trim() }),
    markers: hasMarkers ? { photoDetails: listPhotoDetails(selectedPhotos) } : {},
    issues: omitEmptyValues({ issues: listIssueDetails(records, fitting) }),
    history: omitEmptyValues({ history: listHistoryEntries(records, fitting, formatAlteration) }),
    measurements: omitEmptyValues({
      measurements: project.measurements.map(({ label, value, unit }) => ({ label, value, unit })),
    }),
    notes: omitEmptyValues({ notes: fitting.notes.trim() }),
  };
}

export function listPhotoDetails(photos: readonly Photo[]): ApiSchemas["PhotoDetail"][] {
  return photos.map(({ viewAngle, markers }) => ({
    viewAngle: viewAngle ?? undefined,
    markers: markers.map(({ n, label }) => ({ number: n, label })),
  }));
}

function omitEmptyValues(fields: Omit<FittingFields, "round">): FittingFields {
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value.length > 0));
}

/** If the round names its fabric, the project's other fabrics would misdescribe the garment. */
function listFabricDetails(project: Project, fitting: Fitting): ApiSchemas["FabricDetail"][] {
  const roundFabric = findById(project.fabrics, fitting.fabricId);
  return (roundFabric ? [roundFabric] : project.fabrics)
    .filter((fabric) => !fabric.isPrivate)
    .map(({ name, fiber, weight, stretchPct }) => ({
      name,
      fiber,
      weight,
      stretchPct: stretchPct ?? undefined,
    }));
}

/** Lists the round's own issues and the earlier ones that it left open. */
function listIssueDetails(records: ProjectRecords, fitting: Fitting): ApiSchemas["IssueDetail"][] {
  const openIssues = new Set(listIssuesOpenAtFitting(records, fitting.id));
  return records.issues
    .filter((issue) => issue.fittingId === fitting.id || openIssues.has(issue))
    .map((issue) => {
      const { title, area, description, status } = issue;
      const isFixedInLaterRound = status === "fixed" && openIssues.has(issue);
      return { title, area, description, status: isFixedInLaterRound ? "confirmed" : status };
    });
}

/** Lists the changes that led to the fitting, each with its result in the round that first tried it. */
function listHistoryEntries(
  records: ProjectRecords,
  fitting: Fitting,
  formatAlteration: FormatAlteration
): ApiSchemas["HistoryEntry"][] {
  const triedAlterations = new Set(listTriedAlterations(records, fitting.id));
  const chain = listFittingChain(records.fittings, fitting.id);
  const chainEntries = chain.flatMap((chainFitting, index): ApiSchemas["HistoryEntry"][] => {
    const afterRound = chain[index - 1]?.round;
    const alterations = filterByFitting(records.alterations, chainFitting.previousFittingId);
    const entries = alterations.map((alteration) => {
      const issue = findById(records.issues, alteration.issueId);
      return {
        change: formatAlteration(alteration),
        afterRound,
        issueTitle: issue?.title,
        result: (issue && findFollowUpResult(issue, chainFitting.id)) ?? undefined,
        isReverted: !triedAlterations.has(alteration),
      };
    });
    // The fitting's own patternChanges is selected separately.
    if (chainFitting.id === fitting.id) return entries;
    return [...entries, { change: chainFitting.patternChanges.trim(), afterRound }];
  });
  return [{ change: records.project.basePatternChanges.trim() }, ...chainEntries].filter(
    (entry) => entry.change !== ""
  );
}
