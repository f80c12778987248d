import type { ReactElement } from "react";
import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Field } from "@/design-system";
import { amountBasisSchema, bodySideSchema, directionSchema } from "@/domain/schemas/alteration";
import { FormLengthField } from "@/shared/forms/FormLengthField";

import type { AlterationFormValues } from "../alterationForm";
import { BodyAreaField } from "./BodyAreaField";
import { OptionalChoice } from "./OptionalChoice";

/** The direction and the amount of the form's alteration at `index`. */
export function AmountFields({ index }: { index: number }): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<AlterationFormValues>();
  return (
    <>
      <OptionalChoice
        name={`alterations.${index}.direction`}
        dependentName={`alterations.${index}.amount`}
        label={t("alterations.direction")}
        values={directionSchema.options}
        formatValue={(direction) => t(`vocabulary.direction.${direction}`)}
      />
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
          values={amountBasisSchema.options}
          formatValue={(amountBasis) => t(`vocabulary.amountBasis.${amountBasis}`)}
        />
      </Field>
      <Field label={t("alterations.bodySide")}>
        <OptionalChoice
          name={`alterations.${index}.bodySide`}
          label={t("alterations.bodySide")}
          values={bodySideSchema.options}
          formatValue={(bodySide) => t(`vocabulary.bodySide.${bodySide}`)}
        />
      </Field>
    </>
  );
}
