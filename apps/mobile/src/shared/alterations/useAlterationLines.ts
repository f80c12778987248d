import { useTranslation } from "react-i18next";

import type { AlterationSum } from "@/domain/alterationSum";
import { findById } from "@/domain/recordList";
import type { Alteration } from "@/domain/schemas/alteration";
import type { Fitting } from "@/domain/schemas/fitting";
import { joinDetails } from "@/i18n/formatters";
import { useFormatters } from "@/i18n/LanguageProvider";

/** The text of one alteration or sum, for a row on screen or a line on the clipboard. */
export interface AlterationLine {
  id: string;
  description: string;
  amount: string;
  /** The side and basis without which the amount would be misread, such as "Left only · Per seam". */
  qualifier: string;
  details: string[];
  isStruckThrough?: boolean;
}

interface AlterationLines {
  /** The details name each part and its round. */
  describeSum: (sum: AlterationSum, options: { includesArea: boolean }) => AlterationLine;
  /** The details name the area, the round and any reversal. */
  describeAlteration: (alteration: Alteration) => AlterationLine;
}

export function useAlterationLines(fittings: readonly Fitting[]): AlterationLines {
  const { t } = useTranslation();
  const { formatAmount, formatBodyArea, formatPlacement } = useFormatters();

  function formatOrigin({ fittingId }: Alteration): string {
    const fitting = findById(fittings, fittingId);
    return fitting
      ? t("finalNotes.afterRound", { round: fitting.round })
      : t("vocabulary.beforeFirstRound");
  }

  function formatTotal(sum: AlterationSum): string {
    if (!sum.isCancelled) return formatAmount(sum);
    return t(sum.isApproximate ? "finalNotes.approximatelyCancelled" : "finalNotes.cancelled");
  }

  return {
    describeSum(sum, { includesArea }) {
      const area = includesArea ? formatBodyArea(sum.area) : "";
      const details =
        sum.parts.length === 1
          ? [joinDetails([area, formatOrigin(sum.parts[0])])]
          : [
              area,
              ...sum.parts.map((part) => joinDetails([formatOrigin(part), formatAmount(part)])),
            ];
      return {
        id: sum.parts[0].id,
        description: sum.description,
        amount: formatTotal(sum),
        qualifier: formatPlacement({ ...sum, area: "" }),
        details: details.filter((detail) => detail !== ""),
      };
    },
    describeAlteration(alteration) {
      const revertedAt = findById(fittings, alteration.revertedAtFittingId);
      return {
        id: alteration.id,
        description: alteration.description,
        amount: formatAmount(alteration),
        qualifier: formatPlacement({ ...alteration, area: "" }),
        details: [
          joinDetails([formatBodyArea(alteration.area), formatOrigin(alteration)]),
          ...(revertedAt ? [t("vocabulary.undoneAtRound", { round: revertedAt.round })] : []),
        ],
      };
    },
  };
}
