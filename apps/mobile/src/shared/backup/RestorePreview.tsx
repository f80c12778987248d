import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  Banner,
  Button,
  Card,
  Icon,
  Row,
  StitchLine,
  Text,
  useAnnouncement,
} from "@/design-system";
import { isEmptyPlan } from "@/domain/restorePlan";
import type { Project } from "@/domain/schemas/project";
import { joinDetails } from "@/i18n/formatters";
import { useFormatters } from "@/i18n/LanguageProvider";
import type { PreparedRestore } from "@/stores/restoreBackup";

import { JournalCounts } from "./JournalCounts";
import { LabeledGroup } from "../components/LabeledGroup";
import { ScreenIntro } from "../components/ScreenIntro";

const INITIAL_NAME_COUNT = 6;
const NAME_PAGE_SIZE = 100;

interface RestorePreviewProps extends PreparedRestore {
  isRestoring: boolean;
}

export function RestorePreview({
  exportedAt,
  plan,
  isRestoring,
}: RestorePreviewProps): ReactElement {
  const { t } = useTranslation();
  const { formatTimestampDate } = useFormatters();
  const { addedProjects, skippedProjects, recoveredPhotoCount, missingPhotoCount } = plan;
  const title = t(
    isEmptyPlan(plan) ? "backup.restore.nothingTitle" : "backup.restore.previewTitle"
  );
  const date = formatTimestampDate(exportedAt);
  useAnnouncement(title);
  return (
    <>
      <ScreenIntro
        title={isRestoring ? t("backup.restore.restoringTitle") : title}
        message={t("backup.restore.backupDate", { date })}
      />
      {isEmptyPlan(plan) && <Banner message={t("backup.restore.nothingMessage")} />}
      {recoveredPhotoCount > 0 && (
        <Banner
          tone="success"
          icon="images-outline"
          message={t("backup.restore.recoveredPhotos", { count: recoveredPhotoCount })}
        />
      )}
      {missingPhotoCount > 0 && (
        <Banner
          tone="warning"
          icon="image-outline"
          message={t("backup.restore.missingPhotos", { count: missingPhotoCount })}
        />
      )}
      {addedProjects.size > 0 && (
        <LabeledGroup label={t("backup.restore.added")}>
          <Card>
            <JournalCounts journal={addedProjects} />
            <StitchLine />
            <ProjectNames
              icon={<Icon name="add-circle" color="success" />}
              projects={[...addedProjects.values()].map((records) => records.project)}
            />
          </Card>
        </LabeledGroup>
      )}
      {skippedProjects.length > 0 && (
        <LabeledGroup label={t("backup.restore.skipped")}>
          <Card>
            <ProjectNames
              icon={<Icon name="checkmark-circle-outline" color="textTertiary" />}
              projects={skippedProjects}
            />
          </Card>
          <Text variant="caption" color="textTertiary">
            {t("backup.restore.skippedHint")}
          </Text>
        </LabeledGroup>
      )}
    </>
  );
}

interface ProjectNamesProps {
  icon: ReactElement;
  projects: readonly Project[];
}

function ProjectNames({ icon, projects }: ProjectNamesProps): ReactElement {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(INITIAL_NAME_COUNT);
  return (
    <>
      {projects.slice(0, visibleCount).map((project) => (
        <Row key={project.id} gap="sm">
          {icon}
          <Text variant="bodyStrong">{joinDetails([project.name, project.wearerName])}</Text>
        </Row>
      ))}
      {projects.length > visibleCount && (
        <Button
          variant="secondary"
          size="small"
          label={t("backup.restore.showMore", { count: projects.length - visibleCount })}
          onPress={() => setVisibleCount(visibleCount + NAME_PAGE_SIZE)}
        />
      )}
    </>
  );
}
