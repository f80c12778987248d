import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Banner, Button, Column, EmptyState, Screen, spacing } from "@/design-system";
import { findById } from "@/domain/recordList";
import type { ScreenProps } from "@/navigation/types";
import { ScreenHeader } from "@/shared/components/ScreenHeader";
import { useProjectRecords } from "@/stores/AppStores";

import { ReviewSections } from "../components/ReviewSections";

export function ReviewResultScreen({
  navigation,
  route,
}: ScreenProps<"ReviewResult">): ReactElement | null {
  const { t } = useTranslation();
  const { projectId, reviewId } = route.params;
  const records = useProjectRecords(projectId);
  const review = records && findById(records.reviews, reviewId);
  if (!review) return null;

  return (
    <Column fill>
      <ScreenHeader title={t("reviews.title")} />
      {review.status === "done" && (
        <View style={styles.banner}>
          <Banner tone="warning" icon="bulb-outline" message={t("reviews.result.banner")} />
        </View>
      )}
      <Screen>
        {review.status === "done" && <ReviewSections projectId={projectId} review={review} />}
        {review.status === "pending" && (
          <EmptyState
            icon="sparkles-outline"
            title={t("reviews.result.pendingTitle")}
            message={t("reviews.result.pendingMessage")}
          />
        )}
        {review.error !== null && (
          <EmptyState
            icon="cloud-offline-outline"
            title={t("reviews.result.failedTitle")}
            message={t(`reviews.error.${review.error}`)}
          >
            <Button
              label={t("common.retry")}
              onPress={() =>
                navigation.replace("ReviewRequest", { projectId, fittingId: review.fittingId })
              }
            />
          </EmptyState>
        )}
      </Screen>
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.screen, paddingVertical: spacing.xs },
});
