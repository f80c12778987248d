import { listJournalPhotos } from "@/domain/journal";
import { failInterruptedReviews } from "@/domain/reviews";
import { listPhotoFileNames } from "@/domain/schemas/photo";
import { clearCaches } from "@/services/cacheDirectories";
import type { DeviceServices } from "@/services/DeviceServices";

import type { AppStores } from "./AppStores";
import { finishDeletion } from "./deleteAllData";
import { importPendingPhotos } from "./draftPhotos";
import { attemptCleanup } from "./persistence/cleanup";
import { finishQuarantine, isQuarantinePending } from "./quarantine";

/** Loads every store at launch and finishes what a killed process left undone. Never rejects. */
export async function loadStores(stores: AppStores, services: DeviceServices): Promise<void> {
  const { fittingDraftStore, journalStore, preferencesStore } = stores;
  const { status, load, updateJournal } = journalStore.getState();
  // After a remount in the same process, pending reviews are still running and still use the cache.
  if (status === "ready") return attemptCleanup(() => importPendingPhotos(stores, services));

  // Unreadable preferences or an unreadable draft must not lock the user out of the journal.
  const [draftResult] = await Promise.allSettled([
    fittingDraftStore.getState().load(),
    preferencesStore.getState().load(),
    load(),
  ]);
  if (journalStore.getState().status === "deletionPending") {
    await attemptCleanup(() => finishDeletion(stores, services));
    await load();
  }
  if (journalStore.getState().status !== "ready") return;

  await attemptCleanup(() => updateJournal(failInterruptedReviews));
  // An unreadable draft may reference any photo file, so all stay until another draft replaces it.
  if (draftResult.status === "fulfilled") {
    await attemptCleanup(async () => {
      await discardObsoleteDraft(stores, services);
      await removeUnreferencedPhotoFiles(stores, services);
    });
    await attemptCleanup(() => importPendingPhotos(stores, services));
  }
  await attemptCleanup(() => clearCaches(services.fileSystem));
}

/** A draft cannot be saved once its project is deleted or a restore has replaced its journal. */
async function discardObsoleteDraft(stores: AppStores, services: DeviceServices): Promise<void> {
  const { draft, updateDraft } = stores.fittingDraftStore.getState();
  if (!draft) return;
  const hasProject = stores.journalStore.getState().journal.has(draft.projectId);
  if (!hasProject || (await isQuarantinePending(services))) await updateDraft(() => null);
}

async function removeUnreferencedPhotoFiles(
  stores: AppStores,
  services: DeviceServices
): Promise<void> {
  const savedPhotos = listJournalPhotos(stores.journalStore.getState().journal);
  const draftPhotos = stores.fittingDraftStore.getState().draft?.addedPhotos ?? [];
  const referencedFileNames = new Set(listPhotoFileNames([...savedPhotos, ...draftPhotos]));
  const fileNames = (await services.photoFiles.listFileNames()).filter(
    (fileName) => !referencedFileNames.has(fileName)
  );
  if (await isQuarantinePending(services)) await finishQuarantine(services, fileNames);
  else await services.photoFiles.deleteFiles(fileNames);
}
