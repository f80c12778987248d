import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import {
  Badge,
  Button,
  Column,
  EmptyState,
  Screen,
  spacing,
  Text,
  useAnnouncement,
  type IconName,
} from "@/design-system";
import type { ProjectRecords } from "@/domain/journal";
import type { Review, ReviewErrorCode } from "@/domain/schemas/review";

import { SentSummary } from "./SentSummary";
import { useQuotaStatus } from "../hooks/useQuotaStatus";

const ERROR_ICONS: Record<ReviewErrorCode, IconName> = {
  timeout: "hourglass-outline",
  unreachable: "cloud-offline-outline",
  serverError: "construct-outline",
  serverBusy: "people-outline",
  quotaExhausted: "time-outline",
  requestRejected: "alert-circle-outline",
  unreadableReply: "document-text-outline",
  interrupted: "pause-circle-outline",
  photoUnavailable: "image-outline",
  saveFailed: "save-outline",
};

interface ReviewFailureProps {
  records: ProjectRecords;
  review: Review;
  onRetry: () => void;
}

export function ReviewFailure({ records, review, onRetry }: ReviewFailureProps): ReactElement {
  const { t } = useTranslation();
  const errorCode = review.error ?? "serverError";
  const title = t(`reviews.error.${errorCode}`);
  useAnnouncement(title);
  return (
    <Screen>
      <EmptyState
        icon={ERROR_ICONS[errorCode]}
        title={title}
        message={t(`reviews.errorAdvice.${errorCode}`)}
      >
        {errorCode === "quotaExhausted" && <CurrentQuota />}
        <Button icon="refresh" label={t("common.retry")} onPress={onRetry} />
      </EmptyState>
      <SentSummary records={records} review={review} />
    </Screen>
  );
}

function CurrentQuota(): ReactElement {
  const { badge, resetMessage } = useQuotaStatus();
  return (
    <Column gap="sm" align="center" style={styles.quota}>
      <Badge {...badge} />
      {resetMessage && (
        <Text variant="label" color="warning" align="center">
          {resetMessage}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  quota: { marginTop: -spacing.sm, marginBottom: spacing.md },
});
