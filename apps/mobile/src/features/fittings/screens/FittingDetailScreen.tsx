import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, ListCard, Screen, StarRatingInput, type SheetAction } from "@/design-system";
import { rateFitting } from "@/domain/fittings";
import { filterByFitting, findById } from "@/domain/recordList";
import type { ScreenProps } from "@/navigation/types";
import { NoteCard } from "@/shared/components/NoteCard";
import { ScreenHeader } from "@/shared/components/ScreenHeader";
import { useProjectUpdate } from "@/shared/hooks/useProjectUpdate";
import { PhotoCarousel } from "@/shared/photos/PhotoCarousel";
import { useProjectRecords } from "@/stores/AppStores";

import { IssuesSection } from "../components/IssuesSection";
import { ReviewsSection } from "../components/ReviewsSection";

export function FittingDetailScreen({
  navigation,
  route,
}: ScreenProps<"FittingDetail">): ReactElement | null {
  const { t } = useTranslation();
  const { projectId, fittingId } = route.params;
  const records = useProjectRecords(projectId);
  const updateProject = useProjectUpdate(projectId);
  const fitting = records && findById(records.fittings, fittingId);
  if (!fitting) return null;

  const title = t("vocabulary.round", { round: fitting.round });
  const menuActions: SheetAction[] = [
    {
      label: t("fittings.detail.editFitting"),
      icon: "create-outline",
      onPress: () => navigation.navigate("FittingEditor", { projectId, fittingId }),
    },
  ];
  return (
    <Screen
      actions={
        <>
          <Button
            grow
            icon="sparkles-outline"
            label={t("fittings.detail.requestReview")}
            onPress={() => navigation.navigate("ReviewRequest", { projectId, fittingId })}
          />
          <Button
            grow
            variant="secondary"
            label={t("fittings.detail.followUp")}
            onPress={() =>
              navigation.navigate("FittingEditor", { projectId, previousFittingId: fittingId })
            }
          />
        </>
      }
    >
      <ScreenHeader title={title} menu={{ title, actions: menuActions }} />
      <PhotoCarousel records={records} fittingId={fittingId} />
      <ListCard>
        <StarRatingInput
          rating={fitting.rating}
          onChange={(rating) => updateProject((current) => rateFitting(current, fittingId, rating))}
        />
      </ListCard>
      <IssuesSection issues={filterByFitting(records.issues, fittingId)} />
      <NoteCard label={t("fittings.patternChanges")} text={fitting.patternChanges} />
      <NoteCard label={t("fittings.notes")} text={fitting.notes} />
      <ReviewsSection records={records} fittingId={fittingId} />
    </Screen>
  );
}
