import { clearCaches } from "@/services/cacheDirectories";
import type { DeviceServices } from "@/services/DeviceServices";

import type { AppStores } from "./AppStores";
import { PENDING_DELETION_KEY, PREFERENCES_KEY } from "./persistence/storageKeys";
import { deleteQuarantine } from "./quarantine";

/**
 * If it fails before its first write, nothing is deleted. If it fails later, the journal's status
 * is "deletionPending" until loadStores finishes the deletion.
 */
export async function deleteAllData(stores: AppStores, services: DeviceServices): Promise<void> {
  const { beginDeletion, load } = stores.journalStore.getState();
  await beginDeletion();
  try {
    await finishDeletion(stores, services);
  } finally {
    await load();
  }
}

/** Every step can be repeated, and the last one removes the key that makes a launch repeat them. */
export async function finishDeletion(stores: AppStores, services: DeviceServices): Promise<void> {
  const { fileSystem, photoFiles, storage } = services;
  // Files go first, because on a full disk even removing a key needs free space.
  await fileSystem.deleteDirectory(photoFiles.directoryUri);
  await deleteQuarantine(services);
  await clearCaches(fileSystem);

  await stores.fittingDraftStore.getState().updateDraft(() => null);
  const keys = (await storage.getAllKeys()).filter(
    (key) => key !== PENDING_DELETION_KEY && key !== PREFERENCES_KEY
  );
  if (keys.length > 0) await storage.multiRemove(keys);
  await stores.preferencesStore.getState().resetPreferences();
  await storage.multiRemove([PENDING_DELETION_KEY]);
}
