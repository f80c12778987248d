import { findById } from "@/domain/recordList";
import { listPhotoFileNames } from "@/domain/schemas/photo";
import type { DeviceServices } from "@/services/DeviceServices";
import { UnreadableImageError } from "@/services/imageConverter";
import type { PhotoSource } from "@/services/imagePicker";
import { importPhoto } from "@/services/photos/importPhoto";
import { clearImportCache } from "@/services/photos/photoCaches";

import type { AppStores } from "./AppStores";
import { attemptCleanup } from "./persistence/cleanup";

export interface ImportProgress {
  completedCount: number;
  totalCount: number;
}

interface ImportFailures {
  unreadableCount: number;
  unsavedCount: number;
}

export type ImportOutcome =
  | ({ status: "finished" } & ImportFailures)
  | { status: "denied"; source: PhotoSource }
  | { status: "pickerFailed" };

type ProgressListener = (progress: ImportProgress) => void;

interface ImportOptions {
  /** The fitting that the images were picked for. By default, that of the current draft. */
  fittingId?: string;
  onProgress?: ProgressListener;
}

const latestImports = new WeakMap<AppStores["fittingDraftStore"], Promise<ImportOutcome>>();

/** Resolves when the photos that the user has picked are in the draft. */
export async function waitForImport({ fittingDraftStore }: AppStores): Promise<void> {
  await latestImports.get(fittingDraftStore);
}

/** Opens the camera or the library and imports its images into the fitting draft. Never rejects. */
export function pickDraftPhotos(
  stores: AppStores,
  services: DeviceServices,
  source: PhotoSource,
  onProgress?: ProgressListener
): Promise<ImportOutcome> {
  const options = { fittingId: getDraftFittingId(stores), onProgress };
  // waitForImport covers the picker too: iOS closes it first and then downloads the selection.
  const outcome = services.imagePicker.pickImages(source).then<ImportOutcome, ImportOutcome>(
    async (result) => {
      if (result.status === "denied") return { status: "denied", source };
      const failures = await importDraftPhotos(stores, services, result.uris, options);
      return { status: "finished", ...failures };
    },
    async () => {
      await attemptCleanup(() => clearImportCache(services.fileSystem));
      return { status: "pickerFailed" };
    }
  );
  latestImports.set(stores.fittingDraftStore, outcome);
  return outcome;
}

/**
 * Imports the result of a picker that outlived the Activity or the process. Android never settles
 * that picker's own promise, so waitForImport must stop waiting for it.
 */
export async function importPendingPhotos(
  stores: AppStores,
  services: DeviceServices
): Promise<void> {
  latestImports.delete(stores.fittingDraftStore);
  const uris = await services.imagePicker.getPendingImageUris();
  if (uris.length > 0) await importDraftPhotos(stores, services, uris);
}

/**
 * Imports picked images into the fitting draft, one at a time to bound memory, and clears the
 * picker's copies. It stops when the draft is discarded.
 */
export async function importDraftPhotos(
  stores: AppStores,
  services: DeviceServices,
  uris: readonly string[],
  { fittingId = getDraftFittingId(stores), onProgress }: ImportOptions = {}
): Promise<ImportFailures> {
  const failures = { unreadableCount: 0, unsavedCount: 0 };
  for (const [index, uri] of uris.entries()) {
    if (fittingId === undefined || getDraftFittingId(stores) !== fittingId) {
      failures.unsavedCount += uris.length - index;
      break;
    }
    onProgress?.({ completedCount: index, totalCount: uris.length });
    try {
      await addDraftPhoto(stores, services, uri, fittingId);
    } catch (error) {
      if (error instanceof UnreadableImageError) failures.unreadableCount += 1;
      else failures.unsavedCount += 1;
    }
  }
  await attemptCleanup(() => clearImportCache(services.fileSystem));
  return failures;
}

async function addDraftPhoto(
  { fittingDraftStore }: AppStores,
  services: DeviceServices,
  uri: string,
  fittingId: string
): Promise<void> {
  const photo = await importPhoto(services, uri, fittingId);
  try {
    await fittingDraftStore
      .getState()
      .updateDraft((draft) =>
        draft?.fittingId === fittingId
          ? { ...draft, addedPhotos: [...draft.addedPhotos, photo] }
          : draft
      );
  } finally {
    if (!findById(fittingDraftStore.getState().draft?.addedPhotos ?? [], photo.id)) {
      await attemptCleanup(() => services.photoFiles.deleteFiles(listPhotoFileNames([photo])));
    }
  }
}

function getDraftFittingId({ fittingDraftStore }: AppStores): string | undefined {
  return fittingDraftStore.getState().draft?.fittingId;
}
