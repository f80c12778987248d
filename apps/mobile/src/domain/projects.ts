import type { Journal, ProjectRecords } from "./journal";
import { findById } from "./recordList";
import type { Project } from "./schemas/project";

/** Returns the records of a new project in which every field absent from `fields` is empty. */
export function createProjectRecords(
  fields: Partial<Project> & Pick<Project, "id" | "name">,
  now: string
): ProjectRecords {
  const project: Project = {
    wearerName: "",
    garmentType: "",
    patternSource: "",
    sizeCut: "",
    fabrics: [],
    measurements: [],
    notes: "",
    basePatternChanges: "",
    finalFitNotes: "",
    cuttingNotes: "",
    wearableFittingId: null,
    copiedFromId: null,
    createdAt: now,
    updatedAt: now,
    ...fields,
  };
  return { project, fittings: [], photos: [], issues: [], alterations: [], reviews: [], cards: [] };
}

export function putProject(journal: Journal, records: ProjectRecords): Journal {
  return new Map(journal).set(records.project.id, records);
}

export function patchProject(records: ProjectRecords, patch: Partial<Project>): ProjectRecords {
  return { ...records, project: { ...records.project, ...patch } };
}

/** Like patchProject, and clears the fabricId of each fitting whose fabric `details` removes. */
export function saveProjectDetails(
  records: ProjectRecords,
  details: Partial<Project> & Pick<Project, "fabrics">
): ProjectRecords {
  const fittings = records.fittings.map((fitting) =>
    fitting.fabricId === null || findById(details.fabrics, fitting.fabricId)
      ? fitting
      : { ...fitting, fabricId: null }
  );
  return { ...patchProject(records, details), fittings };
}

/** Deletes the project with all its records, and unlinks the projects copied from it. */
export function deleteProject(journal: Journal, projectId: string): Journal {
  const nextJournal = new Map(journal);
  nextJournal.delete(projectId);
  for (const records of nextJournal.values()) {
    if (records.project.copiedFromId === projectId) {
      nextJournal.set(records.project.id, patchProject(records, { copiedFromId: null }));
    }
  }
  return nextJournal;
}

export function sortProjectsByUpdate(journal: Journal): ProjectRecords[] {
  return sortProjectsNewestFirst(journal, "updatedAt");
}

export function sortProjectsByCreation(journal: Journal): ProjectRecords[] {
  return sortProjectsNewestFirst(journal, "createdAt");
}

function sortProjectsNewestFirst(
  journal: Journal,
  key: "createdAt" | "updatedAt"
): ProjectRecords[] {
  // ISO timestamps sort as plain strings; localeCompare is far slower on Hermes.
  return [...journal.values()].sort(
    ({ project: first }, { project: second }) =>
      Number(first[key] < second[key]) - Number(first[key] > second[key])
  );
}
