import type { TFunction } from "i18next";
import { v4 as createUuid } from "uuid";
import { z } from "zod";

import { resolveSignedAmount, type AlterationDetails } from "@/domain/alterations";
import { lineSchema } from "@/domain/fields";
import type { LengthUnit } from "@/domain/length";
import { alterationSchema } from "@/domain/schemas/alteration";
import {
  createLengthInput,
  createLengthInputSchema,
  type LengthInput,
} from "@/shared/forms/lengthInput";

/** The description is optional here because each editor decides when it is required. */
const plainFieldsSchema = alterationSchema
  .pick({
    id: true,
    fittingId: true,
    area: true,
    direction: true,
    amountBasis: true,
    bodySide: true,
    revertedAtFittingId: true,
  })
  .extend({ description: lineSchema });

export type AlterationInput = z.infer<typeof plainFieldsSchema> & { amount: LengthInput };

/** The values that both editors have, so that they can share the alteration fields. */
export interface AlterationFormValues {
  alterations: AlterationInput[];
}

export function createBlankAlterationInput(
  fittingId: string | null,
  unit: LengthUnit
): AlterationInput {
  return {
    id: createUuid(),
    fittingId,
    description: "",
    area: "",
    direction: null,
    amount: createLengthInput(null, unit),
    amountBasis: null,
    bodySide: null,
    revertedAtFittingId: null,
  };
}

/** A stored amount keeps its own unit; preferredUnit applies only where there is none. */
export function createAlterationInput(
  alteration: AlterationDetails,
  preferredUnit: LengthUnit
): AlterationInput {
  const { amount, amountUnit, isApproximate } = alteration;
  return {
    ...plainFieldsSchema.parse(alteration),
    amount: createLengthInput(amount, amount === null ? preferredUnit : amountUnit, isApproximate),
  };
}

export function createAlterationInputSchema(
  t: TFunction
): z.ZodType<AlterationDetails, AlterationInput> {
  return plainFieldsSchema
    .extend({ amount: createLengthInputSchema(t) })
    .transform(({ amount: length, ...fields }, context) => {
      const directedAmount = resolveSignedAmount(length?.value ?? null, fields.direction);
      if (!directedAmount) {
        context.addIssue({
          code: "custom",
          path: ["amount"],
          message: t("validation.length.notPositive"),
        });
        return z.NEVER;
      }
      return {
        ...fields,
        ...directedAmount,
        amountUnit: length?.unit ?? "cm",
        isApproximate: length?.isApproximate ?? false,
      };
    });
}

/** The schema of the alteration editor, in which the description is always required. */
export function createAlterationFormSchema(
  t: TFunction
): z.ZodType<{ alterations: AlterationDetails[] }, AlterationFormValues> {
  const describedSchema = createAlterationInputSchema(t).refine(
    ({ description }) => description !== "",
    {
      path: ["description"],
      message: t("alterations.descriptionRequired"),
    }
  );
  return z.object({ alterations: z.array(describedSchema) });
}
