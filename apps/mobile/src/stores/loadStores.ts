import { failInterruptedReviews } from "@/domain/reviews";
import { listPhotoFileNames } from "@/domain/schemas/photo";
import type { DeviceServices } from "@/services/DeviceServices";

import type { AppStores } from "./AppStores";
import { importDraftPhotos } from "./draftPhotos";
import { attemptCleanup } from "./persistence/cleanup";

/** Loads every store at launch and finishes what a killed process left undone. Never rejects. */
export async function loadStores(stores: AppStores, services: DeviceServices): Promise<void> {
  // Unreadable preferences or an unreadable draft must not lock the user out of the journal.
  const [draftResult] = await Promise.allSettled([
    stores.fittingDraftStore.getState().load(),
    stores.preferencesStore.getState().load(),
    stores.journalStore.getState().load(),
  ]);
  const { status, hasManifest, updateJournal } = stores.journalStore.getState();
  if (status !== "ready") return;
  await attemptCleanup(() => updateJournal(failInterruptedReviews));
  if (draftResult.status === "rejected") return;

  await attemptCleanup(async () => {
    await importDraftPhotos(stores, services, await services.imagePicker.getPendingImageUris());
  });
  if (hasManifest()) await attemptCleanup(() => deleteUnreferencedPhotoFiles(stores, services));
}

async function deleteUnreferencedPhotoFiles(
  stores: AppStores,
  { photoFiles }: DeviceServices
): Promise<void> {
  const savedPhotos = [...stores.journalStore.getState().journal.values()].flatMap(
    (records) => records.photos
  );
  const draftPhotos = stores.fittingDraftStore.getState().draft?.addedPhotos ?? [];
  const referencedFileNames = new Set(listPhotoFileNames([...savedPhotos, ...draftPhotos]));
  const fileNames = await photoFiles.listFileNames();
  await photoFiles.deleteFiles(fileNames.filter((fileName) => !referencedFileNames.has(fileName)));
}
