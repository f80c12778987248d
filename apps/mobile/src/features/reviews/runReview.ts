import type { QueryClient } from "@tanstack/react-query";

import { findById } from "@/domain/recordList";
import { completeReview, failReview } from "@/domain/reviews";
import type { ReviewDraft } from "@/domain/reviewSelection";
import type { Review, ReviewContent, ReviewErrorCode } from "@/domain/schemas/review";
import { createApiClient, type Quota, type ReviewUpload } from "@/services/api/apiClient";
import { ApiError } from "@/services/api/apiError";
import { getCacheDirectoryUri } from "@/services/cacheDirectories";
import type { DeviceServices } from "@/services/DeviceServices";
import { getQuotaQueryKey } from "@/shared/hooks/useQuota";
import type { AppStores } from "@/stores/AppStores";
import { attemptCleanup } from "@/stores/persistence/cleanup";

import { prepareUpload } from "./prepareUpload";

interface ReviewDependencies {
  services: DeviceServices;
  stores: AppStores;
  queryClient: QueryClient;
}

interface ReviewJob {
  projectId: string;
  reviewId: string;
  draft: ReviewDraft;
}

/**
 * Sends the draft of a pending review and resolves to the settled review. Removing the review from
 * the journal, alone or with its fitting, aborts the request and resolves to undefined. Rejects only
 * if storage refuses to record even the failure.
 */
export async function runReview(
  dependencies: ReviewDependencies,
  { projectId, reviewId, draft }: ReviewJob
): Promise<Review | undefined> {
  const { services, stores } = dependencies;
  const { updateProject } = stores.journalStore.getState();
  const directoryUri = `${getCacheDirectoryUri(services.fileSystem, "uploads")}${reviewId}/`;

  function findReview(): Review | undefined {
    return findById(stores.journalStore.getState().journal.get(projectId)?.reviews ?? [], reviewId);
  }

  function saveFailure(code: ReviewErrorCode): Promise<void> {
    return updateProject(projectId, (records) => failReview(records, reviewId, code));
  }

  async function saveContent(content: ReviewContent): Promise<void> {
    try {
      await updateProject(projectId, (records) => completeReview(records, reviewId, content));
    } catch {
      await saveFailure("saveFailed");
    }
  }

  const controller = new AbortController();
  const unsubscribe = stores.journalStore.subscribe(() => {
    if (!findReview()) controller.abort();
  });
  try {
    await prepareUpload(services, draft, directoryUri)
      .then((upload) => sendUpload(dependencies, upload, controller.signal))
      .then(saveContent, (error) =>
        saveFailure(error instanceof ApiError ? error.code : "photoUnavailable")
      );
    return findReview();
  } finally {
    unsubscribe();
    await attemptCleanup(() => services.fileSystem.deleteDirectory(directoryUri));
  }
}

/** Calls the API and updates the cached quota from its response. */
async function sendUpload(
  { services, stores, queryClient }: ReviewDependencies,
  upload: ReviewUpload,
  signal: AbortSignal
): Promise<ReviewContent> {
  const { installId } = stores.preferencesStore.getState().preferences;
  const apiClient = createApiClient(services.apiTransport, installId);
  const queryKey = getQuotaQueryKey(installId);
  try {
    const { quota, ...content } = await apiClient.createReview(upload, signal);
    queryClient.setQueryData(queryKey, quota);
    return content;
  } catch (error) {
    if (error instanceof ApiError && error.code === "quotaExhausted") {
      queryClient.setQueryData<Quota>(
        queryKey,
        (quota) => quota && { ...quota, used: quota.limit }
      );
    }
    throw error;
  }
}
