import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  Badge,
  Card,
  Column,
  createStyles,
  radii,
  Row,
  spacing,
  StarRating,
  StitchLine,
  Text,
} from "@/design-system";
import type { ProjectRecords } from "@/domain/journal";
import { findFittingCover } from "@/domain/photos";
import { summarizeRound } from "@/domain/roundSummary";
import type { Fitting } from "@/domain/schemas/fitting";
import { joinDetails } from "@/i18n/formatters";
import { useFormatters } from "@/i18n/LanguageProvider";
import { OpenIssuesBadge, WearableBadge } from "@/shared/components/StatusBadges";

import { ProjectCover } from "./ProjectCover";
import { useToday } from "../hooks/useToday";

interface TimelineRowProps {
  records: ProjectRecords;
  fitting: Fitting;
  isLatest: boolean;
  onPress: () => void;
}

export function TimelineRow({
  records,
  fitting,
  isLatest,
  onPress,
}: TimelineRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatRecentDate } = useFormatters();
  const today = useToday();
  const styles = useStyles();
  const { openIssueCount, fixedIssueCount, changeDescriptions } = summarizeRound(records, fitting);

  return (
    <Row gap="md" align="stretch">
      <Column align="center">
        <StitchLine isVertical />
        <View style={[styles.node, isLatest && styles.latestNode]} />
        <StitchLine isVertical />
      </Column>
      <Card onPress={onPress} style={styles.card}>
        <ProjectCover
          photo={findFittingCover(records, fitting.id)}
          garmentType={records.project.garmentType}
          width={56}
        />
        <Column fill gap="xs">
          <Row wrap justify="space-between">
            <Text variant="bodyStrong">{t("vocabulary.round", { round: fitting.round })}</Text>
            {fitting.rating !== null && <StarRating rating={fitting.rating} />}
          </Row>
          <Text variant="caption" color="textTertiary" numberOfLines={1}>
            {joinDetails([
              formatRecentDate(fitting.date, today),
              changeDescriptions.join(t("common.listSeparator")),
            ])}
          </Text>
          <Row wrap gap="xs">
            {records.project.wearableFittingId === fitting.id && <WearableBadge />}
            {openIssueCount > 0 && <OpenIssuesBadge count={openIssueCount} />}
            {fixedIssueCount > 0 && (
              <Badge
                tone="success"
                label={t("projects.detail.fixedIssueCount", { count: fixedIssueCount })}
              />
            )}
            {openIssueCount === 0 && fixedIssueCount === 0 && (
              <Badge tone="info" label={t("projects.detail.noOpenIssues")} />
            )}
          </Row>
        </Column>
      </Card>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  node: {
    width: 14,
    height: 14,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.accent,
  },
  latestNode: { backgroundColor: colors.accent },
  card: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    marginVertical: spacing.md / 2,
    padding: 10,
    paddingRight: spacing.md,
  },
}));
