import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, EmptyState, Screen } from "@/design-system";
import { isFittingEmpty } from "@/domain/fittings";
import { findById } from "@/domain/recordList";
import type { ScreenProps } from "@/navigation/types";
import { CloseScreen } from "@/shared/components/CloseScreen";
import { NoteCard } from "@/shared/components/NoteCard";
import { PhotoCarousel } from "@/shared/photos/PhotoCarousel";
import { useProjectRecords } from "@/stores/AppStores";

import { AlterationsSection } from "../components/AlterationsSection";
import { FittingActions } from "../components/FittingActions";
import { FittingHeader } from "../components/FittingHeader";
import { GuidanceCard } from "../components/GuidanceCard";
import { IssuesSection } from "../components/IssuesSection";
import { RatingCard } from "../components/RatingCard";
import { ReviewsSection } from "../components/ReviewsSection";

export function FittingDetailScreen({
  navigation,
  route,
}: ScreenProps<"FittingDetail">): ReactElement {
  const { t } = useTranslation();
  const { projectId, fittingId } = route.params;
  const records = useProjectRecords(projectId);
  const fitting = records && findById(records.fittings, fittingId);
  if (!fitting) return <CloseScreen />;

  const previousFitting = findById(records.fittings, fitting.previousFittingId);
  return (
    <Screen actions={<FittingActions projectId={projectId} fittingId={fittingId} />}>
      <FittingHeader records={records} fitting={fitting} />
      {isFittingEmpty(records, fitting) && (
        <EmptyState
          icon="camera-outline"
          title={t("fittings.detail.empty.title")}
          message={t("fittings.detail.empty.message")}
        >
          <Button
            variant="secondary"
            size="small"
            label={t("fittings.detail.empty.action")}
            onPress={() => navigation.navigate("FittingEditor", { projectId, fittingId })}
          />
        </EmptyState>
      )}
      <PhotoCarousel records={records} fittingId={fittingId} />
      <RatingCard records={records} fitting={fitting} />
      <IssuesSection records={records} fitting={fitting} />
      {previousFitting && <GuidanceCard records={records} previousFitting={previousFitting} />}
      <ReviewsSection records={records} fittingId={fittingId} />
      <AlterationsSection records={records} fitting={fitting} />
      <NoteCard label={t("fittings.patternChanges")} text={fitting.patternChanges} />
      <NoteCard label={t("fittings.notes")} text={fitting.notes} />
    </Screen>
  );
}
