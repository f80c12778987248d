import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Card, Column, Row, spacing, Text } from "@/design-system";
import { toCalendarDate } from "@/domain/calendarDate";
import { isIssueUnresolved } from "@/domain/issues";
import type { ProjectRecords } from "@/domain/journal";
import { findProjectCover } from "@/domain/photos";
import { joinDetails } from "@/i18n/formatters";
import { useFormatters } from "@/i18n/LanguageProvider";
import { OpenIssuesBadge, WearableBadge } from "@/shared/components/StatusBadges";

import { ProjectCover } from "./ProjectCover";
import { useToday } from "../hooks/useToday";

interface ProjectRowProps {
  records: ProjectRecords;
  onOpen: (projectId: string) => void;
}

export const ProjectRow = memo(function ProjectRow({
  records,
  onOpen,
}: ProjectRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatGarmentType, formatRecentDate } = useFormatters();
  const today = useToday();
  const { project, fittings, issues } = records;
  const openIssueCount = issues.filter(isIssueUnresolved).length;
  const isWearable = project.wearableFittingId !== null;

  return (
    <Card onPress={() => onOpen(project.id)} style={styles.card}>
      <ProjectCover
        photo={findProjectCover(records)}
        garmentType={project.garmentType}
        width={84}
      />
      <Column fill gap="xs">
        <Text variant="heading" numberOfLines={2}>
          {project.name}
        </Text>
        <Text variant="secondary" color="textSecondary" numberOfLines={2}>
          {joinDetails([
            formatGarmentType(project.garmentType),
            t("projects.fittingCount", { count: fittings.length }),
            project.wearerName,
          ])}
        </Text>
        <Row wrap gap="xs" style={styles.footer}>
          {isWearable && <WearableBadge />}
          {!isWearable && openIssueCount > 0 && <OpenIssuesBadge count={openIssueCount} />}
          <Text variant="caption" color="textTertiary" style={styles.date}>
            {formatRecentDate(toCalendarDate(new Date(project.updatedAt)), today)}
          </Text>
        </Row>
      </Column>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: 14,
    marginBottom: spacing.md,
    padding: 10,
    paddingRight: 14,
  },
  footer: { marginTop: spacing.xs },
  date: { marginLeft: "auto" },
});
