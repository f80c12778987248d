import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListCard, Section, Text } from "@/design-system";
import { compareAlterations } from "@/domain/fittingComparison";
import { AlterationLineRow } from "@/shared/alterations/AlterationLineRow";
import { useAlterationLines } from "@/shared/alterations/useAlterationLines";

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
    <Section title={t("compare.alterations.title")}>
      {lines.length === 0 ? (
        <Text variant="secondary" color="textSecondary">
          {t("compare.alterations.none")}
        </Text>
      ) : (
        <ListCard>
          {lines.map((line) => (
            <AlterationLineRow key={line.id} line={line} />
          ))}
        </ListCard>
      )}
    </Section>
  );
}
