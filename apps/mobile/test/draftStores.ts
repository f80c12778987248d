import type { Photo } from "@/domain/schemas/photo";

import { createInstance, getDraft, type AppInstance } from "./appInstance";
import { buildFitting, buildPhoto, buildRecords } from "./builders";

async function storeDraft({ stores }: AppInstance, projectId: string, addedPhotos: Photo[]) {
  await stores.fittingDraftStore.getState().updateDraft(() => ({
    projectId,
    fittingId: "fitting-1",
    details: buildFitting(),
    addedPhotos,
    removedPhotoIds: [],
  }));
}

/** Stores a draft with one photo, whose only file is "draft.jpg". */
export async function storeDraftWithPhoto(instance: AppInstance, projectId: string): Promise<void> {
  const { fileSystem, photoFiles } = instance.services;
  await fileSystem.writeFile(`${photoFiles.directoryUri}draft.jpg`, "draft");
  await storeDraft(instance, projectId, [buildPhoto({ id: "draft" })]);
}

/** Returns loaded stores as they are while the editor of a project's first round is open. */
export async function createDraftStores() {
  const instance = await createInstance([buildRecords()]);
  await storeDraft(instance, "project-1", []);
  return {
    ...instance,
    getDraft: () => getDraft(instance)!,
    /** Lists the files of every app directory, caches included. */
    listAllFileNames: () =>
      [...instance.services.fileSystem.files.keys()].map((uri) => uri.split("/").at(-1)).sort(),
  };
}
