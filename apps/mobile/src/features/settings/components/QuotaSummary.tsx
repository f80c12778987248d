import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";

import { Button, Column, ProgressBar, Row, spacing, Text, useTheme } from "@/design-system";
import { useFormatters } from "@/i18n/LanguageProvider";
import { getRemainingCount, useQuota } from "@/shared/hooks/useQuota";

export function QuotaSummary(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatTime } = useFormatters();
  const { data: quota, isError, isFetching, refetch } = useQuota();

  // After a failed request, a cached count may belong to an earlier day.
  if (quota && !isError) {
    const remaining = getRemainingCount(quota);
    return (
      <Column gap="xs" style={styles.summary}>
        <Text variant="title">
          {t("settings.quota.remaining", { remaining, limit: quota.limit })}
        </Text>
        <ProgressBar
          label={t("settings.quota.reset", { time: formatTime(new Date(quota.resetsAt)) })}
          progress={remaining / Math.max(1, quota.limit)}
        />
      </Column>
    );
  }
  if (isError && !isFetching) {
    return (
      <Row wrap gap="md" style={styles.summary}>
        <Column fill gap="xs" style={styles.errorText}>
          <Text variant="heading">{t("settings.quota.unknownTitle")}</Text>
          <Text variant="note" color="textSecondary">
            {t("settings.quota.unknownMessage")}
          </Text>
        </Column>
        <Button variant="secondary" size="small" label={t("common.retry")} onPress={refetch} />
      </Row>
    );
  }
  return (
    <Row gap="md" justify="center" style={styles.summary}>
      <ActivityIndicator color={colors.primary} aria-hidden />
      <Text color="textSecondary">{t("settings.quota.loading")}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  // The minimum height keeps the rows below from moving when the count arrives.
  summary: {
    minHeight: 96,
    alignContent: "center",
    paddingTop: spacing.md,
    paddingBottom: spacing.lg,
  },
  // With large text the button wraps to its own line instead of squeezing the title.
  errorText: { minWidth: "70%" },
});
