import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { compareAlterations } from "@/domain/fittingComparison";
import { AlterationLineRow } from "@/shared/alterations/AlterationLineRow";
import { useAlterationLines } from "@/shared/alterations/useAlterationLines";

import { ListSection } from "./ListSection";
import type { PairProps } from "./PairProps";

export function AlterationsSection({ records, pair }: PairProps): ReactElement {
  const { t } = useTranslation();
  const { describeSum, describeAlteration } = useAlterationLines(records.fittings);
  const { added, removed } = compareAlterations(records, pair);
  const lines = [
    ...added.map((sum) => describeSum(sum, { includesArea: true })),
    ...removed.map(describeAlteration).map((line) => ({
      ...line,
      details: [...line.details, t("compare.alterations.removed", { round: pair.later.round })],
      isStruckThrough: true,
    })),
  ];
  return (
    <ListSection
      title={t("compare.alterations.title")}
      emptyMessage={t("compare.alterations.none")}
    >
      {lines.map((line) => (
        <AlterationLineRow key={line.id} line={line} />
      ))}
    </ListSection>
  );
}
