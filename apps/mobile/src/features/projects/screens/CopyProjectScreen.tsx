import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner, Button, Screen } from "@/design-system";
import type { ProjectRecords } from "@/domain/journal";
import { getCopiedFittingId } from "@/domain/projectCopy";
import { findById } from "@/domain/recordList";
import type { ScreenProps } from "@/navigation/types";
import { ScreenHeader } from "@/shared/components/ScreenHeader";
import { useProjectRecords } from "@/stores/AppStores";

import { CopyContents } from "../components/CopyContents";
import { CopyExclusions } from "../components/CopyExclusions";
import { useProjectCopy } from "../hooks/useProjectCopy";

export function CopyProjectScreen({
  navigation,
  route,
}: ScreenProps<"CopyProject">): ReactElement | null {
  const { t } = useTranslation();
  const { projectId } = route.params;
  const source = useProjectRecords(projectId);
  const copy = useProjectCopy(source);
  if (!source || !copy) return null;

  return (
    <Screen
      actions={
        <Button
          grow
          label={t("projectCopy.confirm")}
          onPress={() => navigation.replace("ProjectEditor", { copyFromProjectId: projectId })}
        />
      }
    >
      <ScreenHeader title={t("projectCopy.title")} />
      <CopiedRoundBanner source={source} />
      <CopyContents copy={copy} />
      <CopyExclusions source={source} />
    </Screen>
  );
}

function CopiedRoundBanner({ source }: { source: ProjectRecords }): ReactElement {
  const { t } = useTranslation();
  const round = findById(source.fittings, getCopiedFittingId(source))?.round;
  if (round === undefined) return <Banner message={t("projectCopy.basis.noFittings")} />;
  return source.project.wearableFittingId === null ? (
    <Banner tone="warning" message={t("projectCopy.basis.latest", { round })} />
  ) : (
    <Banner
      tone="success"
      icon="checkmark-circle"
      message={t("projectCopy.basis.wearable", { round })}
    />
  );
}
