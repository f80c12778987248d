import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Field, ListCard } from "@/design-system";
import { listRoundAlterations } from "@/domain/alterations";
import type { ProjectRecords } from "@/domain/journal";
import type { Fitting } from "@/domain/schemas/fitting";
import { AlterationRow } from "@/shared/components/AlterationRow";

interface PreviousChangesProps {
  records: ProjectRecords;
  /** Without one, the list holds the changes made before round 1. */
  previousFitting: Fitting | undefined;
}

/** The changes that are already recorded, so that nobody types them a second time. */
export function PreviousChanges({
  records,
  previousFitting,
}: PreviousChangesProps): ReactElement | null {
  const { t } = useTranslation();
  const alterations = listRoundAlterations(records.alterations, previousFitting?.id ?? null);
  if (alterations.length === 0) return null;
  const label = previousFitting
    ? t("fittings.editor.previousChanges", { round: previousFitting.round })
    : t("fittings.editor.initialChanges");
  return (
    <Field label={label}>
      <ListCard>
        {alterations.map((alteration) => (
          <AlterationRow key={alteration.id} alteration={alteration} fittings={records.fittings} />
        ))}
      </ListCard>
    </Field>
  );
}
