import { createAppStores } from "@/stores/AppStores";
import { loadStores } from "@/stores/loadStores";

import { buildFitting, buildRecords } from "./builders";
import { createFakeServices } from "./createFakeServices";
import { storeProjects } from "./storedJournal";

/** Returns loaded stores as they are while the editor of a project's first round is open. */
export async function createDraftStores() {
  const services = createFakeServices();
  await storeProjects(services, [buildRecords()]);
  const stores = createAppStores(services);
  await loadStores(stores, services);
  await stores.fittingDraftStore.getState().updateDraft(() => ({
    projectId: "project-1",
    fittingId: "fitting-1",
    details: buildFitting(),
    addedPhotos: [],
    removedPhotoIds: [],
  }));
  return {
    services,
    stores,
    getDraft: () => stores.fittingDraftStore.getState().draft!,
    /** Lists the files of every app directory, caches included. */
    listAllFileNames: () =>
      [...services.fileSystem.files.keys()].map((uri) => uri.split("/").at(-1)).sort(),
  };
}
