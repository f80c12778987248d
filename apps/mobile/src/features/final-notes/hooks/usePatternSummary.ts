import { useTranslation } from "react-i18next";

import type { ProjectRecords } from "@/domain/journal";
import { calculateNetAlterations } from "@/domain/netAlterations";
import type { Fitting } from "@/domain/schemas/fitting";
import { joinDetails } from "@/i18n/formatters";
import { useFormatters } from "@/i18n/LanguageProvider";
import { useAlterationLines } from "@/shared/alterations/useAlterationLines";

import type { PatternSummary, SummaryGroup } from "../patternSummary";

/** Summarizes the garment tried on at `fitting`, or without one the pattern before round 1. */
export function usePatternSummary(
  records: ProjectRecords,
  fitting: Fitting | undefined
): PatternSummary {
  const { t } = useTranslation();
  const { formatBodyArea } = useFormatters();
  const { describeSum, describeAlteration } = useAlterationLines(records.fittings);
  const net = calculateNetAlterations(records, fitting?.id ?? null);

  const mainGroups = [
    ...net.areaGroups.map(({ area, sums }) => ({
      heading: area === "" ? t("finalNotes.noArea") : formatBodyArea(area),
      lines: sums.map((sum) => describeSum(sum, { includesArea: false })),
    })),
    { heading: t("finalNotes.alsoNoted"), notes: net.patternNotes },
  ].filter(hasContent);
  const hasChanges = mainGroups.length > 0;
  if (!fitting) {
    const scope = t(hasChanges ? "finalNotes.scope.noRound" : "finalNotes.scope.noRoundUnchanged");
    return { scope, mainGroups, otherGroups: [] };
  }

  const { round } = fitting;
  const otherGroups = [
    {
      heading: t("finalNotes.revertedLater.heading"),
      caption: t("finalNotes.revertedLater.caption", { round }),
      lines: net.revertedLater.map(describeAlteration),
    },
    {
      heading: t("finalNotes.untried.heading"),
      caption: t("finalNotes.untried.caption", { round }),
      lines: net.untried.map(describeAlteration),
      notes: net.untriedNoteFittings.map((other) =>
        joinDetails([t("vocabulary.round", { round: other.round }), other.patternChanges])
      ),
    },
    {
      heading: t("finalNotes.reverted.heading"),
      caption: t("finalNotes.reverted.caption"),
      lines: net.reverted.map((part) => ({ ...describeAlteration(part), isStruckThrough: true })),
    },
  ].filter(hasContent);
  const scope = t(hasChanges ? "finalNotes.scope.round" : "finalNotes.scope.roundUnchanged", {
    round,
  });
  return { scope, mainGroups, otherGroups };
}

function hasContent({ lines = [], notes = [] }: SummaryGroup): boolean {
  return lines.length + notes.length > 0;
}
