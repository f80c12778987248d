import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { Button, EmptyState, Screen, StitchedCircle, useTheme } from "@/design-system";
import type { ProjectRecords } from "@/domain/journal";
import type { Review } from "@/domain/schemas/review";

import { SentSummary } from "./SentSummary";

interface ReviewProgressProps {
  records: ProjectRecords;
  review: Review;
  onCancel: () => void;
}

/** The indicator is indeterminate, because the server reports nothing before the result. */
export function ReviewProgress({ records, review, onCancel }: ReviewProgressProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Screen>
      <EmptyState
        illustration={
          <StitchedCircle diameter={88}>
            <ActivityIndicator
              size="large"
              color={colors.primary}
              aria-label={t("reviews.status.pending")}
            />
          </StitchedCircle>
        }
        title={t(`reviews.progress.title.${review.kind}`)}
        message={t("reviews.progress.message")}
      >
        {/* In the bottom bar, it would receive the second tap of a double tap on Send. */}
        <Button variant="secondary" label={t("common.cancel")} onPress={onCancel} />
      </EmptyState>
      <SentSummary records={records} review={review} />
    </Screen>
  );
}
