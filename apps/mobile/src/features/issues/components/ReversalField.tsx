import type { ReactElement } from "react";
import { useController, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Column, Select, SwitchRow } from "@/design-system";
import { listReversalFittings } from "@/domain/alterations";
import { findById } from "@/domain/recordList";
import type { Fitting } from "@/domain/schemas/fitting";

import type { AlterationFormValues } from "../alterationForm";

interface ReversalFieldProps {
  index: number;
  fittings: readonly Fitting[];
  /** The round that the user is looking at. A reversal defaults to it, or else to the latest. */
  fittingId: string | null;
}

/** Marks the form's alteration at `index` as undone at a round. */
export function ReversalField({
  index,
  fittings,
  fittingId,
}: ReversalFieldProps): ReactElement | null {
  const { t } = useTranslation();
  const { control, getValues } = useFormContext<AlterationFormValues>();
  const { field } = useController({ control, name: `alterations.${index}.revertedAtFittingId` });
  const candidates = listReversalFittings(fittings, getValues(`alterations.${index}.fittingId`));
  const defaultFitting = findById(candidates, fittingId) ?? candidates[0];
  if (!defaultFitting) return null;
  return (
    <Column>
      <SwitchRow
        title={t("alterations.undone")}
        subtitle={t("alterations.undoneHint")}
        value={field.value !== null}
        onChange={(isOn) => field.onChange(isOn ? defaultFitting.id : null)}
      />
      {field.value !== null && (
        <Select
          label={t("alterations.undone")}
          options={candidates.map(({ id, round }) => ({
            value: id,
            label: t("alterations.inRound", { round }),
          }))}
          value={field.value}
          onChange={field.onChange}
        />
      )}
    </Column>
  );
}
