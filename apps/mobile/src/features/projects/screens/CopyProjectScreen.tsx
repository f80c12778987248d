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
      <ScreenHeader title={t("projectCopy.screenTitle")} />
      <CopiedRoundBanner
        source={source}
        onChooseRound={() => navigation.navigate("FinalNotes", { projectId })}
      />
      <CopyContents copy={copy} />
      <CopyExclusions source={source} />
    </Screen>
  );
}

interface CopiedRoundBannerProps {
  source: ProjectRecords;
  onChooseRound: () => void;
}

function CopiedRoundBanner({ source, onChooseRound }: CopiedRoundBannerProps): ReactElement {
  const { t } = useTranslation();
  const round = findById(source.fittings, getCopiedFittingId(source))?.round;
  if (round === undefined) return <Banner message={t("projectCopy.basis.noFittings")} />;
  const isWearable = source.project.wearableFittingId !== null;
  return (
    <Banner
      tone={isWearable ? "success" : "warning"}
      icon={isWearable ? "checkmark-circle" : undefined}
      message={t(`projectCopy.basis.${isWearable ? "wearable" : "latest"}`, { round })}
      action={{
        label: t(isWearable ? "projectCopy.changeRound" : "projectCopy.chooseRound"),
        onPress: onChooseRound,
      }}
    />
  );
}
