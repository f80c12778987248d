import { useQueryClient } from "@tanstack/react-query";
import { v4 as createUuid } from "uuid";

import { addPendingReview, completeReview, failReview } from "@/domain/reviews";
import { buildFittingFields, type ReviewFieldName } from "@/domain/reviewSelection";
import type { Fitting } from "@/domain/schemas/fitting";
import type { Photo } from "@/domain/schemas/photo";
import type { Project } from "@/domain/schemas/project";
import { useFormatters } from "@/i18n/LanguageProvider";
import { ApiError } from "@/services/api/apiError";
import { useServices } from "@/services/DeviceServices";
import { prepareUploadPhoto } from "@/services/photos/prepareUploadPhoto";
import { useProjectUpdate } from "@/shared/hooks/useProjectUpdate";
import { QUOTA_QUERY_KEY, useApiClient } from "@/shared/hooks/useQuota";
import { usePreferencesStore } from "@/stores/AppStores";
import { attemptCleanup } from "@/stores/persistence/cleanup";

export interface ReviewSelection {
  fieldNames: ReviewFieldName[];
  photos: Photo[];
}

/**
 * Returns a function that stores a pending review and resolves to its ID, or to null if it could
 * not be stored. The request continues after the screen closes, and its outcome settles the review.
 */
export function useReviewSubmission(
  project: Project,
  fitting: Fitting
): (selection: ReviewSelection) => Promise<string | null> {
  const { fileSystem, photoFiles } = useServices();
  const { language } = useFormatters();
  const unit = usePreferencesStore((state) => state.preferences.preferredUnit);
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const updateProject = useProjectUpdate(project.id);

  async function runRequest(
    reviewId: string,
    { fieldNames, photos }: ReviewSelection
  ): Promise<void> {
    const uploadDirectoryUri = `${fileSystem.cacheDirectoryUri}uploads/${reviewId}/`;
    try {
      const photoParts: Blob[] = [];
      for (const [index, photo] of photos.entries()) {
        const uri = `${uploadDirectoryUri}photo-${index + 1}.jpg`;
        await fileSystem.writeFile(uri, await prepareUploadPhoto(photoFiles, photo));
        photoParts.push(fileSystem.createFormPart(uri));
      }
      const { quota, ...content } = await apiClient.createReview({
        request: {
          kind: "review",
          fields: buildFittingFields(project, fitting, fieldNames, photos),
          language,
          unit,
        },
        photos: photoParts,
        comparePhotos: [],
      });
      queryClient.setQueryData(QUOTA_QUERY_KEY, quota);
      await updateProject((records) => completeReview(records, reviewId, content));
    } catch (error) {
      const code = error instanceof ApiError ? error.code : "requestRejected";
      await updateProject((records) => failReview(records, reviewId, code));
    }
    await attemptCleanup(() => fileSystem.deleteDirectory(uploadDirectoryUri));
  }

  return async (selection) => {
    const fields = {
      id: createUuid(),
      fittingId: fitting.id,
      kind: "review" as const,
      compareFittingId: null,
      sentFields: selection.fieldNames,
      sentPhotoIds: selection.photos.map((photo) => photo.id),
    };
    const isStored = await updateProject((records, context) =>
      addPendingReview(records, fields, context)
    );
    if (!isStored) return null;
    void runRequest(fields.id, selection);
    return fields.id;
  };
}
