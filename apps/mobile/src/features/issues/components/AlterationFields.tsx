import type { ReactElement } from "react";
import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Field } from "@/design-system";
import { amountBasisSchema, bodySideSchema, type Direction } from "@/domain/schemas/alteration";
import { FormLengthField } from "@/shared/forms/FormLengthField";

import type { AlterationFormValues } from "../alterationForm";
import { BodyAreaField } from "./BodyAreaField";
import { OptionalChoice } from "./OptionalChoice";

const DIRECTION_PAIRS: Direction[][] = [
  ["add", "remove"],
  ["raise", "lower"],
  ["forward", "backward"],
];

/** The direction and the amount of the form's alteration at `index`. */
export function AmountFields({ index }: { index: number }): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<AlterationFormValues>();
  return (
    <>
      <Field label={t("alterations.direction")}>
        <OptionalChoice
          name={`alterations.${index}.direction`}
          dependentName={`alterations.${index}.amount`}
          label={t("alterations.direction")}
          valueGroups={DIRECTION_PAIRS}
          formatValue={(direction) => t(`vocabulary.direction.${direction}`)}
        />
      </Field>
      <FormLengthField
        control={control}
        name={`alterations.${index}.amount`}
        label={t("alterations.amount")}
      />
    </>
  );
}

/** The area, the amount basis and the body side of the form's alteration at `index`. */
export function PlacementFields({ index }: { index: number }): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<AlterationFormValues>();
  return (
    <>
      <BodyAreaField control={control} name={`alterations.${index}.area`} />
      <Field label={t("alterations.amountBasis")}>
        <OptionalChoice
          name={`alterations.${index}.amountBasis`}
          label={t("alterations.amountBasis")}
          valueGroups={amountBasisSchema.options.map((amountBasis) => [amountBasis])}
          formatValue={(amountBasis) => t(`vocabulary.amountBasis.${amountBasis}`)}
        />
      </Field>
      <Field label={t("alterations.bodySide")}>
        <OptionalChoice
          name={`alterations.${index}.bodySide`}
          label={t("alterations.bodySide")}
          valueGroups={bodySideSchema.options.map((bodySide) => [bodySide])}
          formatValue={(bodySide) => t(`vocabulary.bodySide.${bodySide}`)}
        />
      </Field>
    </>
  );
}
