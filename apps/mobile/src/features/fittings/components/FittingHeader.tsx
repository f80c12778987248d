import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Text, useConfirmation, type SheetAction } from "@/design-system";
import { deleteFitting } from "@/domain/fittingDeletion";
import { findById } from "@/domain/recordList";
import { joinDetails } from "@/i18n/formatters";
import { useFormatters } from "@/i18n/LanguageProvider";
import type { AppNavigation } from "@/navigation/types";
import { ScreenHeader } from "@/shared/components/ScreenHeader";
import { useRecordDeletion } from "@/shared/hooks/useRecordDeletion";

import { describeDeletion, describeDeletionConflict } from "../describeDeletion";
import type { FittingProps } from "./FittingProps";

/** The round's title and menu, above a line with its date, its fabric and, for a branch, its origin. */
export function FittingHeader({ records, fitting }: FittingProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation<AppNavigation>();
  const { projectId, id: fittingId, round } = fitting;
  const requestConfirmation = useConfirmation();
  const requestDeletion = useRecordDeletion(projectId);
  const previousFitting = findById(records.fittings, fitting.previousFittingId);

  const title = t("vocabulary.round", { round });

  async function confirmDeletion(): Promise<void> {
    const conflict = describeDeletionConflict(t, records, fitting);
    if (conflict !== null) {
      await requestConfirmation({
        title: t("fittings.deletion.conflictTitle", { round }),
        message: conflict,
        confirmLabel: t("common.close"),
        isNotice: true,
      });
      return;
    }
    await requestDeletion({
      title: t("fittings.deletion.title", { round }),
      message: describeDeletion(t, records, fitting),
      successMessage: t("fittings.deletion.done"),
      update: (current) => deleteFitting(current, fittingId),
    });
  }

  const actions: SheetAction[] = [
    {
      label: t("fittings.detail.editFitting"),
      icon: "create-outline",
      onPress: () => navigation.navigate("FittingEditor", { projectId, fittingId }),
    },
    {
      label: t("fittings.detail.deleteFitting"),
      icon: "trash-outline",
      isDestructive: true,
      onPress: confirmDeletion,
    },
  ];
  return (
    <>
      <ScreenHeader title={title} menu={{ title, actions }} />
      <Text variant="note" color="textTertiary" align="center">
        {joinDetails([
          formatDate(fitting.date),
          findById(records.project.fabrics, fitting.fabricId)?.name,
          previousFitting &&
            previousFitting.round !== round - 1 &&
            t("fittings.detail.followsRound", { round: previousFitting.round }),
        ])}
      </Text>
    </>
  );
}
