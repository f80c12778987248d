import { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Badge, EmptyState, Row, spacing, Text } from "@/design-system";
import { filterByFitting } from "@/domain/recordList";
import { listTargetFittings, type ReviewTarget } from "@/domain/reviewSelection";
import type { Review } from "@/domain/schemas/review";

import { FieldChecklist } from "./FieldChecklist";
import { PhotoChecklist } from "./PhotoChecklist";
import { SendBar } from "./SendBar";
import { useQuotaStatus } from "../hooks/useQuotaStatus";
import { useReviewDraft } from "../hooks/useReviewDraft";
import { useReviewSubmission } from "../hooks/useReviewSubmission";

interface ReviewRequestFormProps {
  target: ReviewTarget;
  /** The failed review that this request repeats. */
  retryReview: Review | undefined;
  onHideFace: (photoId: string) => void;
  onSubmitted: (reviewId: string) => void;
}

export function ReviewRequestForm({
  target,
  retryReview,
  onHideFace,
  onSubmitted,
}: ReviewRequestFormProps): ReactElement {
  const { t } = useTranslation();
  const quotaStatus = useQuotaStatus();
  const { selection, draft, missingPhotoIds, toggleField, togglePhoto } = useReviewDraft(
    target,
    retryReview
  );
  const submission = useReviewSubmission({ target, retryReviewId: retryReview?.id, onSubmitted });
  const photoGroups = listTargetFittings(target).map(({ id, round }) => ({
    round,
    photos: filterByFitting(target.records.photos, id),
  }));
  const hasOptions =
    draft.fieldOptions.length > 0 || photoGroups.some(({ photos }) => photos.length > 0);

  return (
    <>
      <BottomSheetScrollView contentContainerStyle={styles.content}>
        <Row wrap gap="sm" justify="space-between" style={styles.header}>
          <Text variant="title" role="heading">
            {t(`reviews.request.title.${draft.request.kind}`)}
          </Text>
          <Badge {...quotaStatus.badge} />
        </Row>
        {photoGroups.map(({ round, photos }) => (
          <PhotoChecklist
            key={round}
            photos={photos}
            roundLabel={target.compareFitting && t("vocabulary.round", { round })}
            selection={selection}
            missingPhotoIds={missingPhotoIds}
            onToggle={togglePhoto}
            onHideFace={onHideFace}
          />
        ))}
        <FieldChecklist options={draft.fieldOptions} onToggle={toggleField} />
        {!hasOptions && (
          <EmptyState
            icon="camera-outline"
            title={t("reviews.request.empty.title")}
            message={t("reviews.request.empty.message")}
          />
        )}
      </BottomSheetScrollView>
      <SendBar
        draft={draft}
        quotaStatus={quotaStatus}
        submissionStatus={submission.status}
        onSend={() => submission.submitDraft(draft)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.screen, paddingBottom: spacing.lg },
  header: { paddingBottom: spacing.md },
});
