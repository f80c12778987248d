import type { ReviewDraft } from "@/domain/reviewSelection";
import type { Photo } from "@/domain/schemas/photo";
import type { ReviewUpload } from "@/services/api/apiClient";
import type { DeviceServices } from "@/services/DeviceServices";
import { prepareUploadPhoto } from "@/services/photos/prepareUploadPhoto";

/** Writes the copies to upload into directoryUri, which the caller deletes. */
export async function prepareUpload(
  { fileSystem, photoFiles }: DeviceServices,
  draft: ReviewDraft,
  directoryUri: string
): Promise<ReviewUpload> {
  async function createParts(photos: readonly Photo[], fileNamePrefix: string): Promise<Blob[]> {
    const parts: Blob[] = [];
    // Sequential, so that only one decoded image is in memory.
    for (const [index, photo] of photos.entries()) {
      const uri = `${directoryUri}${fileNamePrefix}-${index + 1}.jpg`;
      await fileSystem.writeFile(uri, await prepareUploadPhoto(photoFiles, photo, photo.markers));
      parts.push(fileSystem.createFormPart(uri));
    }
    return parts;
  }

  return {
    request: draft.request,
    photos: await createParts(draft.photos, "photo"),
    comparePhotos: await createParts(draft.comparePhotos, "compare-photo"),
  };
}
