import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useConfirmation, useToast, type SheetAction } from "@/design-system";
import { findById } from "@/domain/recordList";
import { deleteReview, discardUnfinishedReview } from "@/domain/reviews";
import type { ScreenProps } from "@/navigation/types";
import { ScreenHeader } from "@/shared/components/ScreenHeader";
import { useProjectUpdate } from "@/shared/hooks/useProjectUpdate";
import { useProjectRecords } from "@/stores/AppStores";

import { ReviewFailure } from "../components/ReviewFailure";
import { ReviewProgress } from "../components/ReviewProgress";
import { ReviewSections } from "../components/ReviewSections";

export function ReviewResultScreen({
  navigation,
  route,
}: ScreenProps<"ReviewResult">): ReactElement | null {
  const { t } = useTranslation();
  const { projectId, reviewId } = route.params;
  const records = useProjectRecords(projectId);
  const updateProject = useProjectUpdate(projectId);
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const review = records && findById(records.reviews, reviewId);
  if (!review) return null;

  function closeScreen(): void {
    // After a double tap, the second call finds the screen already closed.
    if (navigation.isFocused()) navigation.goBack();
  }

  async function cancelReview(): Promise<void> {
    if (await updateProject((current) => discardUnfinishedReview(current, reviewId))) closeScreen();
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("reviews.deletion.title"),
      message: t("reviews.deletion.message"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed && (await updateProject((current) => deleteReview(current, reviewId)))) {
      showToast({ message: t("reviews.deletion.done") });
      closeScreen();
    }
  }

  const title = t(`reviews.title.${review.kind}`);
  const deleteAction: SheetAction = {
    label: t("reviews.deletion.action"),
    icon: "trash-outline",
    isDestructive: true,
    onPress: confirmDeletion,
  };
  return (
    <>
      <ScreenHeader
        title={title}
        menu={review.status === "pending" ? undefined : { title, actions: [deleteAction] }}
      />
      {review.status === "pending" && (
        <ReviewProgress records={records} review={review} onCancel={cancelReview} />
      )}
      {review.status === "done" && <ReviewSections records={records} review={review} />}
      {review.status === "failed" && (
        <ReviewFailure
          records={records}
          review={review}
          onRetry={() =>
            navigation.replace("ReviewRequest", {
              projectId,
              fittingId: review.fittingId,
              compareFittingId: review.compareFittingId ?? undefined,
              retryReviewId: reviewId,
            })
          }
        />
      )}
    </>
  );
}
