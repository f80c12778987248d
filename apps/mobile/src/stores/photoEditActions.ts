import type { PhotoEdit } from "@/domain/photoEdit";
import { savePhotos } from "@/domain/photos";
import { findById, patchById, removeById, upsertById } from "@/domain/recordList";
import { listPhotoFileNames, type Photo } from "@/domain/schemas/photo";
import type { DeviceServices } from "@/services/DeviceServices";
import { clearPhotoCopies } from "@/services/photos/photoCaches";
import { writeEditedPhoto } from "@/services/photos/writePhotoFiles";

import type { AppStores } from "./AppStores";
import { waitForImport } from "./draftPhotos";
import { attemptCleanup } from "./persistence/cleanup";

/** Returns the project's photos from both the journal and the fitting draft. */
export function listProjectPhotos(
  { journalStore, fittingDraftStore }: AppStores,
  projectId: string
): Photo[] {
  const { draft } = fittingDraftStore.getState();
  const draftPhotos = draft?.projectId === projectId ? draft.addedPhotos : [];
  const savedPhotos = journalStore.getState().journal.get(projectId)?.photos ?? [];
  return savedPhotos.reduce(upsertById, draftPhotos);
}

/**
 * Saves an edit to the journal or the draft, whichever holds the photo. Afterwards only the files of
 * the stored record exist: the new ones if the save succeeded, or else the previous ones.
 */
export async function savePhotoEdit(
  stores: AppStores,
  { photoFiles, fileSystem }: DeviceServices,
  { projectId, photo, edit }: { projectId: string; photo: Photo; edit: PhotoEdit }
): Promise<void> {
  await waitForImport(stores);
  const editedPhoto = await writeEditedPhoto(photoFiles, photo, edit);
  try {
    await replacePhoto(stores, projectId, editedPhoto);
  } finally {
    const storedFileNames = listPhotoFileNames(listProjectPhotos(stores, projectId));
    const unusedFileNames = listPhotoFileNames([photo, editedPhoto]).filter(
      (fileName) => !storedFileNames.includes(fileName)
    );
    await attemptCleanup(() => photoFiles.deleteFiles(unusedFileNames));
  }
  if (editedPhoto.fileUri !== photo.fileUri)
    await attemptCleanup(() => clearPhotoCopies(fileSystem));
}

async function replacePhoto(stores: AppStores, projectId: string, photo: Photo): Promise<void> {
  const { journal, updateProject } = stores.journalStore.getState();
  const updateDraftPhotos = (update: (photos: Photo[]) => Photo[]): Promise<void> =>
    stores.fittingDraftStore
      .getState()
      .updateDraft((draft) => draft && { ...draft, addedPhotos: update(draft.addedPhotos) });

  if (!findById(journal.get(projectId)?.photos ?? [], photo.id)) {
    return updateDraftPhotos((photos) => patchById(photos, photo.id, photo));
  }
  // A draft that outlived its commit still lists the photo, and would restore the unedited record.
  await updateDraftPhotos((photos) => removeById(photos, photo.id));
  await updateProject(projectId, (records) => savePhotos(records, [photo]));
}
