import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Column, Row, Text } from "@/design-system";
import type { ProjectRecords } from "@/domain/journal";
import { findProjectCover } from "@/domain/photos";
import { joinDetails } from "@/i18n/formatters";
import { useFormatters } from "@/i18n/LanguageProvider";
import { WearableBadge } from "@/shared/components/StatusBadges";

import { ProjectCover } from "./ProjectCover";

export function ProjectHeader({ records }: { records: ProjectRecords }): ReactElement {
  const { t } = useTranslation();
  const { formatGarmentType } = useFormatters();
  const { project } = records;
  const garmentText = joinDetails([
    formatGarmentType(project.garmentType),
    project.sizeCut && t("vocabulary.size", { size: project.sizeCut }),
  ]);
  return (
    <Row gap="lg">
      <ProjectCover
        photo={findProjectCover(records)}
        garmentType={project.garmentType}
        width={104}
      />
      <Column fill gap="xs">
        {garmentText !== "" && (
          <Text variant="overline" color="textTertiary">
            {garmentText}
          </Text>
        )}
        <Text variant="display" role="heading">
          {project.name}
        </Text>
        {project.patternSource !== "" && (
          <Text variant="secondary" color="textSecondary">
            {project.patternSource}
          </Text>
        )}
        {project.wearableFittingId !== null && (
          <Row>
            <WearableBadge />
          </Row>
        )}
      </Column>
    </Row>
  );
}
