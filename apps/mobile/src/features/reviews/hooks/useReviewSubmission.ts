import { useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { v4 as createUuid } from "uuid";

import { useToast } from "@/design-system";
import { addPendingReview, discardUnfinishedReview } from "@/domain/reviews";
import type { ReviewDraft, ReviewTarget } from "@/domain/reviewSelection";
import type { AppNavigation } from "@/navigation/types";
import { useServices } from "@/services/DeviceServices";
import { useProjectUpdate } from "@/shared/hooks/useProjectUpdate";
import { useStores } from "@/stores/AppStores";

import { runReview } from "../runReview";

export type SubmissionStatus = "idle" | "submitting" | "offline";

interface SubmissionOptions {
  target: ReviewTarget;
  /** The failed review that the new one replaces. */
  retryReviewId: string | undefined;
  onSubmitted: (reviewId: string) => void;
}

interface ReviewSubmission {
  status: SubmissionStatus;
  /** Stores a pending review and starts its request, which continues after the screen closes. */
  submitDraft: (draft: ReviewDraft) => Promise<void>;
}

export function useReviewSubmission({
  target,
  retryReviewId,
  onSubmitted,
}: SubmissionOptions): ReviewSubmission {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const showToast = useToast();
  const services = useServices();
  const stores = useStores();
  const queryClient = useQueryClient();
  const projectId = target.records.project.id;
  const updateProject = useProjectUpdate(projectId);
  const [status, setStatus] = useState<SubmissionStatus>("idle");
  // A second tap can arrive before the render that disables the button.
  const isSubmittingRef = useRef(false);

  function changeStatus(nextStatus: SubmissionStatus): void {
    isSubmittingRef.current = nextStatus === "submitting";
    setStatus(nextStatus);
  }

  function storePendingReview(reviewId: string, draft: ReviewDraft): Promise<boolean> {
    const fields = {
      id: reviewId,
      kind: draft.request.kind,
      fittingId: target.fitting.id,
      compareFittingId: target.compareFitting?.id ?? null,
      sentFields: draft.sentFields,
      sentPhotoIds: draft.sentPhotoIds,
    };
    return updateProject((records, context) => {
      const nextRecords = addPendingReview(records, fields, context);
      return retryReviewId ? discardUnfinishedReview(nextRecords, retryReviewId) : nextRecords;
    });
  }

  /** Shows the outcome as a toast if the user has left the result screen. */
  async function runAndAnnounceReview(reviewId: string, draft: ReviewDraft): Promise<void> {
    try {
      const dependencies = { services, stores, queryClient };
      const review = await runReview(dependencies, { projectId, reviewId, draft });
      if (!review || navigation.getState().routes.at(-1)?.name === "ReviewResult") return;
      if (review.status === "done") showToast({ message: t(`reviews.ready.${review.kind}`) });
      else showToast({ message: t(`reviews.failed.${review.kind}`), isError: true });
    } catch {
      showToast({ message: t("reviews.notSaved"), isError: true });
    }
  }

  async function submitDraft(draft: ReviewDraft): Promise<void> {
    if (isSubmittingRef.current) return;
    changeStatus("submitting");
    if (await services.connectivity.isOffline()) return changeStatus("offline");
    const reviewId = createUuid();
    if (!(await storePendingReview(reviewId, draft))) return changeStatus("idle");
    onSubmitted(reviewId);
    await runAndAnnounceReview(reviewId, draft);
  }

  return { status, submitDraft };
}
