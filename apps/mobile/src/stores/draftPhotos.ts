import type { DeviceServices } from "@/services/DeviceServices";
import { clearImportCache, importPhoto } from "@/services/photos/importPhoto";

import type { AppStores } from "./AppStores";
import { attemptCleanup } from "./persistence/cleanup";

/**
 * Imports picked images into the fitting draft, one at a time to bound memory, and clears the
 * picker's copies. Returns the number of images that could not be imported.
 */
export async function importDraftPhotos(
  { fittingDraftStore }: AppStores,
  services: DeviceServices,
  uris: readonly string[]
): Promise<number> {
  let failureCount = 0;
  for (const uri of uris) {
    const { draft, updateDraft } = fittingDraftStore.getState();
    if (!draft) break;
    try {
      const photo = await importPhoto(services, uri, draft.fittingId);
      await updateDraft(
        (current) => current && { ...current, addedPhotos: [...current.addedPhotos, photo] }
      );
    } catch {
      failureCount += 1;
    }
  }
  await attemptCleanup(() => clearImportCache(services));
  return failureCount;
}
