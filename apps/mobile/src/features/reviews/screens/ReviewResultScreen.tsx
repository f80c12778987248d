import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { type SheetAction } from "@/design-system";
import { findById } from "@/domain/recordList";
import { deleteReview, discardUnfinishedReview } from "@/domain/reviews";
import type { ScreenProps } from "@/navigation/types";
import { CloseScreen } from "@/shared/components/CloseScreen";
import { ScreenHeader } from "@/shared/components/ScreenHeader";
import { useProjectUpdate } from "@/shared/hooks/useProjectUpdate";
import { useRecordDeletion } from "@/shared/hooks/useRecordDeletion";
import { useProjectRecords } from "@/stores/AppStores";

import { ReviewFailure } from "../components/ReviewFailure";
import { ReviewProgress } from "../components/ReviewProgress";
import { ReviewSections } from "../components/ReviewSections";

export function ReviewResultScreen({
  navigation,
  route,
}: ScreenProps<"ReviewResult">): ReactElement {
  const { t } = useTranslation();
  const { projectId, reviewId } = route.params;
  const records = useProjectRecords(projectId);
  const updateProject = useProjectUpdate(projectId);
  const requestDeletion = useRecordDeletion(projectId);
  const review = records && findById(records.reviews, reviewId);
  if (!review) return <CloseScreen />;

  function cancelReview(): void {
    void updateProject((current) => discardUnfinishedReview(current, reviewId));
  }

  function confirmDeletion(): Promise<void> {
    return requestDeletion({
      title: t("reviews.deletion.title"),
      message: t("reviews.deletion.message"),
      successMessage: t("reviews.deletion.done"),
      update: (current) => deleteReview(current, reviewId),
    });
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
