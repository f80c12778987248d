import { saveFitting } from "@/domain/fittings";
import type { ProjectRecords } from "@/domain/journal";
import { deletePhotos, savePhotos } from "@/domain/photos";
import { findById, removeById } from "@/domain/recordList";
import { listPhotoFileNames, type Photo } from "@/domain/schemas/photo";
import type { DeviceServices } from "@/services/DeviceServices";

import type { AppStores } from "./AppStores";
import { waitForImport } from "./draftPhotos";
import type { FittingDraft } from "./fittingDraftStore";
import { attemptCleanup } from "./persistence/cleanup";

/** Returns the project's records with the draft's photos added and removed. */
export function applyDraftPhotos(
  records: ProjectRecords,
  draft: FittingDraft | null
): ProjectRecords {
  if (draft?.projectId !== records.project.id) return records;
  return deletePhotos(savePhotos(records, draft.addedPhotos), draft.removedPhotoIds);
}

/** Saves the fitting with the draft's photos, those still importing too, and removes the draft. */
export async function commitDraft(
  stores: AppStores,
  { projectId, fittingId, details }: Pick<FittingDraft, "projectId" | "fittingId" | "details">
): Promise<void> {
  await waitForImport(stores);
  const { draft, updateDraft } = stores.fittingDraftStore.getState();
  await stores.journalStore
    .getState()
    .updateProject(projectId, (records, context) =>
      applyDraftPhotos(
        saveFitting(records, fittingId, details, context),
        draft?.fittingId === fittingId ? draft : null
      )
    );
  await attemptCleanup(() => updateDraft(() => null));
}

/** Removes the draft and its photo files. A running import then stops and deletes its own files. */
export async function discardDraft(stores: AppStores, services: DeviceServices): Promise<void> {
  let discardedDraft = stores.fittingDraftStore.getState().draft;
  await attemptCleanup(() =>
    stores.fittingDraftStore.getState().updateDraft((draft) => {
      // An update that was queued earlier can have added a photo.
      discardedDraft = draft;
      return null;
    })
  );
  if (!discardedDraft) return;
  const { projectId, addedPhotos } = discardedDraft;
  await deleteUnsavedPhotoFiles(stores, services, projectId, addedPhotos);
}

export async function removeDraftPhoto(
  stores: AppStores,
  services: DeviceServices,
  projectId: string,
  photo: Photo
): Promise<void> {
  await stores.fittingDraftStore.getState().updateDraft(
    (draft) =>
      draft && {
        ...draft,
        addedPhotos: removeById(draft.addedPhotos, photo.id),
        removedPhotoIds: [...draft.removedPhotoIds, photo.id],
      }
  );
  await deleteUnsavedPhotoFiles(stores, services, projectId, [photo]);
}

/** A draft also lists saved photos if the process was killed between its commit and its removal. */
function deleteUnsavedPhotoFiles(
  { journalStore }: AppStores,
  { photoFiles }: DeviceServices,
  projectId: string,
  photos: readonly Photo[]
): Promise<void> {
  const savedPhotos = journalStore.getState().journal.get(projectId)?.photos ?? [];
  const unsavedPhotos = photos.filter((photo) => !findById(savedPhotos, photo.id));
  return attemptCleanup(() => photoFiles.deleteFiles(listPhotoFileNames(unsavedPhotos)));
}
