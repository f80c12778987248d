import { BackupError } from "./backupError";
import { findProjectCollision } from "./integrity";
import { createJournal, listJournalPhotos, type Journal } from "./journal";
import { patchProject } from "./projects";
import { failInterruptedReviews } from "./reviews";
import { listPhotoFileNames } from "./schemas/photo";
import type { Project } from "./schemas/project";

/** A journal with the names of the photo files that exist for it. */
export interface JournalInventory {
  journal: Journal;
  fileNames: ReadonlySet<string>;
}

export interface RestorePlan {
  addedProjects: Journal;
  /** The phone's version of each project that is also in the backup. */
  skippedProjects: Project[];
  addedFileNames: string[];
  /** Photos already recorded on the phone that get a missing file back. */
  recoveredPhotoCount: number;
  /** Photos of the added projects whose image is neither in the backup nor on the phone. */
  missingPhotoCount: number;
}

/** Lists what a backup adds to the phone. Nothing that the phone has is overwritten. */
export function planRestore(phone: JournalInventory, backup: JournalInventory): RestorePlan {
  const addedProjects = selectAbsentProjects(phone.journal, backup.journal);
  const collision = findProjectCollision([...phone.journal.values(), ...addedProjects.values()]);
  if (collision) throw new BackupError("conflict", `${collision} is in another project`);

  const phonePhotos = listJournalPhotos(phone.journal);
  const addedPhotos = listJournalPhotos(addedProjects);
  const isRestorable = (fileName: string): boolean =>
    backup.fileNames.has(fileName) && !phone.fileNames.has(fileName);
  const referencedFileNames = new Set(listPhotoFileNames([...phonePhotos, ...addedPhotos]));
  return {
    addedProjects,
    skippedProjects: [...backup.journal.keys()].flatMap(
      (projectId) => phone.journal.get(projectId)?.project ?? []
    ),
    addedFileNames: [...referencedFileNames].filter(isRestorable),
    recoveredPhotoCount: phonePhotos.filter((photo) =>
      listPhotoFileNames([photo]).some(isRestorable)
    ).length,
    missingPhotoCount: addedPhotos.filter(
      ({ fileUri }) => !backup.fileNames.has(fileUri) && !phone.fileNames.has(fileUri)
    ).length,
  };
}

export function isEmptyPlan({ addedProjects, addedFileNames }: RestorePlan): boolean {
  return addedProjects.size === 0 && addedFileNames.length === 0;
}

function selectAbsentProjects(phoneJournal: Journal, backupJournal: Journal): Journal {
  const projects = [...backupJournal.values()]
    .filter((records) => !phoneJournal.has(records.project.id))
    .map((records) => {
      const sourceId = records.project.copiedFromId;
      const isLinkValid =
        sourceId === null || backupJournal.has(sourceId) || phoneJournal.has(sourceId);
      // A copy is complete without its source, so it is unlinked as when the source is deleted.
      return isLinkValid ? records : patchProject(records, { copiedFromId: null });
    });
  // No reply will arrive for a review that was pending when the backup was made.
  return failInterruptedReviews(createJournal(projects));
}
