import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Column, Row, spacing, Text } from "@/design-system";
import type { ProjectRecords } from "@/domain/journal";
import { findProjectCover } from "@/domain/photos";
import { joinDetails } from "@/i18n/formatters";
import { useFormatters } from "@/i18n/LanguageProvider";
import { WearableBadge } from "@/shared/components/StatusBadges";

import { ProjectCover } from "./ProjectCover";

/** A longer name takes more than two lines of display type beside the cover. */
const MAX_DISPLAY_NAME_LENGTH = 28;

export function ProjectHeader({ records }: { records: ProjectRecords }): ReactElement {
  const { t } = useTranslation();
  const { formatGarmentType } = useFormatters();
  const { project } = records;
  const garmentText = joinDetails([
    formatGarmentType(project.garmentType),
    project.sizeCut && t("vocabulary.size", { size: project.sizeCut }),
  ]);
  const originText = joinDetails([
    project.patternSource,
    project.wearerName && t("projects.forWearer", { name: project.wearerName }),
  ]);
  const hasLongName = project.name.length > MAX_DISPLAY_NAME_LENGTH;
  return (
    <Row gap="lg" align="stretch">
      <ProjectCover
        photo={findProjectCover(records)}
        garmentType={project.garmentType}
        width={104}
      />
      <Column fill gap="xs" justify="center">
        {garmentText !== "" && (
          <Text variant="overline" color="textTertiary">
            {garmentText}
          </Text>
        )}
        <Text variant={hasLongName ? "heading" : "display"} role="heading">
          {project.name}
        </Text>
        {originText !== "" && (
          <Text variant="secondary" color="textSecondary">
            {originText}
          </Text>
        )}
        {project.wearableFittingId !== null && (
          <Row style={styles.badge}>
            <WearableBadge />
          </Row>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { marginTop: spacing.xs },
});
