import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { Card, Column, Icon, Row, Text, useTheme } from "@/design-system";
import { toCalendarDate } from "@/domain/calendarDate";
import { findLatestComparison } from "@/domain/fittingComparison";
import { joinDetails } from "@/i18n/formatters";
import { useFormatters } from "@/i18n/LanguageProvider";
import type { AppNavigation } from "@/navigation/types";
import { useServices } from "@/services/DeviceServices";

import type { PairProps } from "./PairProps";

/** The pair's latest stored AI comparison, if it has one. */
export function AiComparisonCard({ records, pair }: PairProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatRecentDate } = useFormatters();
  const { clock } = useServices();
  const { colors } = useTheme();
  const navigation = useNavigation<AppNavigation>();
  const review = findLatestComparison(records, pair);
  if (!review) return null;

  const { id: reviewId, status, summary, error, createdAt } = review;
  const date = formatRecentDate(toCalendarDate(new Date(createdAt)), clock.now());
  return (
    <Card
      onPress={() =>
        navigation.navigate("ReviewResult", { projectId: records.project.id, reviewId })
      }
    >
      <Column gap="sm">
        <Row gap="sm">
          {status === "pending" && <ActivityIndicator color={colors.primary} aria-hidden />}
          {status === "done" && <Icon name="sparkles-outline" size={18} color="primary" />}
          {status === "failed" && <Icon name="alert-circle" size={18} color="error" />}
          <Text variant="overline" color="textTertiary">
            {joinDetails([t("reviews.title.compare"), date])}
          </Text>
        </Row>
        {status === "pending" && <Text color="textSecondary">{t("compare.ai.pending")}</Text>}
        {error && <Text>{t(`reviews.error.${error}`)}</Text>}
        {status === "done" && (
          <>
            <Text>{summary}</Text>
            <Text variant="caption" color="textTertiary">
              {t("compare.ai.caveat")}
            </Text>
          </>
        )}
        <Row gap="xs">
          <Text variant="label" color="primary">
            {t(`compare.ai.open.${status}`)}
          </Text>
          <Icon name="chevron-forward" size={16} color="primary" />
        </Row>
      </Column>
    </Card>
  );
}
